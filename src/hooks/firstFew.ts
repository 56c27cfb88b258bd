/** For a long run of rows outside a list: the first frame draws a screenful, and the rest follow. */
import { useDeferredValue } from 'react';

export const useFirstFew = <Item>(items: Item[], screenful: number) =>
  items.slice(0, useDeferredValue(Infinity, items.length > screenful ? screenful : Infinity));
