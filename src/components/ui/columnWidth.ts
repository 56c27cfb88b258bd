/** How wide the column is that a component stands in. */
import { useWindowDimensions } from 'react-native';

import { COLUMN_WIDTH } from '@/theme/tokens';

export const useColumnWidth = () => Math.min(useWindowDimensions().width, COLUMN_WIDTH);
