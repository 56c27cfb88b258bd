/** Whether the system's text is so large that what stands side by side must stack. */
import { useWindowDimensions } from 'react-native';

import { COLUMN_WIDTH } from '@/theme/tokens';

/** The least width that holds a row with its status, at the normal text size. */
const ROW_WIDTH = 290;

export function useLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, COLUMN_WIDTH) / fontScale < ROW_WIDTH;
}
