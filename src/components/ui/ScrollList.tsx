/** A virtualised list with the page's margins, whose end stays clear of what floats over it. */
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

import { dragDismissesKeyboard } from '@/lib/keyboard';
import { ListCell } from '@/lib/ListCell';
import { space } from '@/theme/tokens';

import { END_ROOM } from './Screen';
import { RowId } from './strayTaps';

export type ScrollListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

const margins = { paddingHorizontal: space.lg, paddingBottom: END_ROOM };
// Holding the visible rows in place would hide one added above them, such as a pitch just logged.
const noAnchor = { disabled: true };
// Drawing a screenful at once is faster than FlashList's default of two rows per layout pass.
const firstDraw = { initialDrawBatchSize: 10 };

export const ScrollList = <Item extends { id: string }>({
  renderItem,
  ...list
}: ScrollListProps<Item>) => (
  <FlashList
    keyExtractor={({ id }) => id}
    CellRendererComponent={ListCell}
    keyboardShouldPersistTaps="handled"
    {...dragDismissesKeyboard}
    maintainVisibleContentPosition={noAnchor}
    drawDistance={150}
    overrideProps={firstDraw}
    contentContainerStyle={margins}
    renderItem={(row) => <RowId value={row.item.id}>{renderItem?.(row)}</RowId>}
    {...list}
  />
);
