/** Queries for labels. */
import {
  hasLabels,
  readLabel,
  readLabelChoices,
  readLabelChoicesById,
  readLabels,
  readLabelsNamed,
} from '@/db/reads/labels';
import type { Db } from '@/db/tables';

import { readAhead, readPageAhead, usePagedRead, useRead } from './reads';

export const useHasLabels = () => useRead(['has labels'], hasLabels);

export const useLabels = (search: string) => usePagedRead('labels', search, readLabels);

export const useLabelChoices = (search: string) =>
  usePagedRead('label choices', search, readLabelChoices);
export const readLabelChoicesAhead = () => readPageAhead('label choices', '', readLabelChoices);

/** `ids` in the answer says which have been read. */
export const useLabelChoicesById = (ids: string[]) =>
  useRead(
    ['label choices by id', ids],
    ids.length === 0 ? null : async (db) => ({ ids, labels: await readLabelChoicesById(db, ids) }),
    true,
  );

const oneLabel = (id: string) => [['label', id], (db: Db) => readLabel(db, id)] as const;

export const useLabel = (id: string) => useRead(...oneLabel(id));
export const readLabelAhead = (id: string) => readAhead(...oneLabel(id));

export const useLabelsNamed = (name: string) =>
  useRead(['labels named', name], (db) => readLabelsNamed(db, name));
