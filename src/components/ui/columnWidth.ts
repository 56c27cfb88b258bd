/** How wide the column is that a component stands in. */
import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { PaneWidth } from '@/store/panes';
import { COLUMN_WIDTH, PAGE_WIDTH } from '@/theme/tokens';

export function useColumn() {
  const { width, fontScale } = useWindowDimensions();
  const pane = use(PaneWidth);
  return { width: pane ? Math.min(pane, PAGE_WIDTH) : Math.min(width, COLUMN_WIDTH), fontScale };
}

export const useColumnWidth = () => useColumn().width;
