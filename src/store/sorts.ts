/** The order that each list was last put in, remembered on this device. */
import { z } from 'zod';
import { create } from 'zustand';

import { SORTS, type SortedList, type SortOf } from '@/domain/sorts';
import { keepSecret, readSecret } from '@/lib/secrets';

const KEY = 'sorts';

const sortOf = <List extends SortedList>(list: List) => z.enum(SORTS[list]).catch(SORTS[list][0]);
const stored = z.object({
  pitches: sortOf('pitches'),
  tracks: sortOf('tracks'),
  labels: sortOf('labels'),
});

export const useSorts = create<{ [List in SortedList]: SortOf<List> }>(() => stored.parse({}));

// This ends long before the local copy is open, so no list is read in another order first.
readSecret(KEY)
  .then((text) => useSorts.setState(stored.parse(JSON.parse(text ?? '{}'))))
  .catch(console.warn);

export function chooseSort<List extends SortedList>(list: List, sort: SortOf<List>) {
  useSorts.setState({ [list]: sort });
  keepSecret(KEY, JSON.stringify(useSorts.getState())).catch(console.warn);
}
