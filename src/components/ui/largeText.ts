/** Whether the system's text is so large that what stands side by side must stack. */
import { useColumn } from './columnWidth';

/** The least width that holds a row with its status, at the normal text size. */
const ROW_WIDTH = 290;

export function useLargeText() {
  const { width, fontScale } = useColumn();
  return width / fontScale < ROW_WIDTH;
}
