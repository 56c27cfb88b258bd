/**
 * A list of pitches, read a page at a time. Only the first page and those with a row on screen follow
 * changes, so a tap far down the list costs what one at its top does.
 */
import { hashKey, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { use, useState, type ReactElement } from 'react';

import { FIRST_ROWS } from '@/db/reads/firstRows';
import type { ListedPitch, PitchFilter } from '@/db/reads/pitches';
import type { Reader } from '@/db/readTurns';
import { joinPages } from '@/domain/pages';
import { IsLive } from '@/store/liveScreen';
import { readOptions } from '@/store/readCache';

import { isUnread, keepEqualRows, useReader, useList } from './reads';

const pageOptions = (reader: Reader | undefined, filter: PitchFilter, page: number) => ({
  ...readOptions(reader, 'pitches', [filter, FIRST_ROWS, page * FIRST_ROWS]),
  structuralSharing: keepEqualRows,
});

function LivePage({ filter, page }: { filter: PitchFilter; page: number }) {
  useQuery({
    ...pageOptions(useReader(), filter, page),
    enabled: use(IsLive),
    notifyOnChangeProps: [],
  });
  return null;
}

const rowsOf = (pages: UseQueryResult<ListedPitch[]>[]) => pages.map(({ data }) => data);

const asItIs = (_pitch: ListedPitch, row: ReactElement) => <>{row}</>;

export function usePitchPages(filter: PitchFilter) {
  const reader = useReader();
  const { rows: first, readFor } = useList('pitches', filter);
  const [scrolled, setScrolled] = useState({ key: '', pages: 0 });
  const key = hashKey([readFor]);
  const count = scrolled.key === key ? scrolled.pages : 0;
  const later = useQueries({
    queries: Array.from({ length: count }, (_, index) => ({
      ...pageOptions(reader, readFor, index + 1),
      enabled: isUnread,
    })),
    combine: rowsOf,
  });
  const pages = [first, ...later];
  const { rows, pagesAt } = joinPages(pages);

  const withItsPages = ({ id }: ListedPitch, row: ReactElement) => (
    <>
      {row}
      {pagesAt
        .get(id)
        ?.map((page, at) => page > 0 && <LivePage key={at} filter={readFor} page={page} />)}
    </>
  );

  return {
    rows: first && rows,
    readFor,
    loadMore() {
      if (pages.at(-1)?.length === FIRST_ROWS) setScrolled({ key, pages: count + 1 });
    },
    /** Each row is drawn through this. While it stays the same, the list redraws only changed rows. */
    live: count === 0 ? asItIs : withItsPages,
  };
}
