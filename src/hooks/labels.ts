/** Queries for labels. */
import {
  hasLabels,
  readLabel,
  readLabelChoices,
  readLabelChoicesById,
  readLabels,
  readLabelsNamed,
} from '@/db/reads/labels';

import { usePagedRead, useRead } from './reads';

export const useHasLabels = () => useRead(['has labels'], hasLabels);

export const useLabels = (search: string) => usePagedRead('labels', search, readLabels);

export const useLabelChoices = (search: string) =>
  usePagedRead('label choices', search, readLabelChoices);

/** `ids` in the answer says which have been read. */
export const useLabelChoicesById = (ids: string[]) =>
  useRead(
    ['label choices by id', ids],
    ids.length === 0 ? null : async (db) => ({ ids, labels: await readLabelChoicesById(db, ids) }),
    true,
  );

export const useLabel = (id: string) => useRead(['label', id], (db) => readLabel(db, id));

export const useLabelsNamed = (name: string) =>
  useRead(['labels named', name], (db) => readLabelsNamed(db, name));
