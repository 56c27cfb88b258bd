/** A row's way to its item. Beside an open item, the row replaces it and is then marked. */
import { use } from 'react';

import type { ShowItem } from '@/commands/navigation';
import { InListPane } from '@/store/panes';

export function useItemLink(show: ShowItem, id: string) {
  const list = use(InListPane);
  return { current: list?.openId === id, onPress: () => show(id, list?.choose) };
}
