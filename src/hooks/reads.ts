/** Reads of the local copy, by their names in its catalogue. Each follows the changes to its tables. */
import { hashKey, keepPreviousData, replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { use, useState } from 'react';

import type { AnswerOf, ArgumentsOf, ReadName } from '@/db/reads/catalogue';
import { FIRST_ROWS } from '@/db/reads/firstRows';
import { useAccountStore } from '@/store/account';
import { IsLive } from '@/store/liveScreen';
import { readOptions } from '@/store/readCache';

export const useReader = () => useAccountStore(({ account }) => account?.copy.read);

export const isUnread = ({ state }: { state: { data: unknown } }) => state.data === undefined;

/** Matches rows by id and not by position, so that one which only moved is not drawn again. */
export function keepEqualRows(before: unknown, after: unknown) {
  const [old = [], fresh] = [before, after] as [{ id: string }[] | undefined, { id: string }[]];
  const byId = new Map(old.map((row) => [row.id, row]));
  const rows = fresh.map((row) => replaceEqualDeep(byId.get(row.id), row));
  const isSame = rows.length === old.length && rows.every((row, at) => row === old[at]);
  return isSame ? old : rows;
}

function useReadQuery<Name extends ReadName>(
  name: Name,
  args: ArgumentsOf<Name> | null,
  { keepPrevious = false, isList = false } = {},
) {
  return useQuery({
    ...readOptions(useReader(), name, args),
    // A screen out of sight makes its first read, so that it is ready. Others wait for its return.
    enabled: use(IsLive) || isUnread,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    structuralSharing: isList ? keepEqualRows : true,
  });
}

/** Undefined until read. `keepPrevious` holds the last answer while new arguments are read. */
export const useRead = <Name extends ReadName>(
  name: Name,
  args: ArgumentsOf<Name> | null,
  options?: { keepPrevious: boolean },
): AnswerOf<Name> | undefined => useReadQuery(name, args, options).data;

/** For a form: the first answer that is up to date, whatever becomes of its rows afterwards. */
export function useReadOnce<Name extends ReadName>(name: Name, args: ArgumentsOf<Name> | null) {
  const [first, setFirst] = useState<AnswerOf<Name>>();
  const { data, isStale } = useReadQuery(name, first === undefined ? args : null);
  if (first === undefined && data !== undefined && !isStale) setFirst(data);
  return first;
}

type ListName =
  'labels' | 'labelChoices' | 'tracks' | 'trackChoices' | 'allTrackChoices' | 'pitches' | 'due';
type FilterOf<Name extends ListName> = NonNullable<ArgumentsOf<Name>[0]>;

/**
 * A list is one read of its first rows, twice as many each time that its end is reached. The last
 * rows stay while a new filter is read, and `readFor` is the filter that they answer.
 */
export function useList<Name extends ListName>(
  name: Name,
  filter: FilterOf<Name>,
  first = FIRST_ROWS,
) {
  const [limit, setLimit] = useState(first);
  const [readFor, setReadFor] = useState(filter);
  const isNewFilter = hashKey([filter]) !== hashKey([readFor]);
  const args = [filter, isNewFilter ? first : limit] as ArgumentsOf<Name>;
  const { data: rows, isPlaceholderData } = useReadQuery(name, args, {
    keepPrevious: true,
    isList: true,
  });
  if (isNewFilter && !isPlaceholderData) {
    setReadFor(filter);
    setLimit(first);
  }
  const loadMore = () => void (rows?.length === limit && setLimit(2 * limit));
  return { rows, readFor, loadMore };
}
