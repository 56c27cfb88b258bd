/** A virtualised list with the page's margins, whose end stays clear of what floats over it. */
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import { ListCell } from '@/lib/ListCell';
import { space } from '@/theme/tokens';

import { FLOATING_HEIGHT } from './Screen';

export type ScrollListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

const margins = { paddingHorizontal: space.lg, paddingBottom: FLOATING_HEIGHT + space.xl };
// Otherwise a row added at the top, such as a pitch just logged, would appear out of sight.
const noAnchor = { disabled: true };
// A screenful at once costs less than the default of two rows and a layout at a time.
const firstDraw = { initialDrawBatchSize: 10 };

export const ScrollList = <Item extends { id: string }>(props: ScrollListProps<Item>) => (
  <FlashList
    keyExtractor={({ id }) => id}
    CellRendererComponent={ListCell}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={noAnchor}
    drawDistance={150}
    overrideProps={firstDraw}
    contentContainerStyle={margins}
    {...props}
  />
);
