/** Queries for labels. */
import { useList, useRead } from './reads';

export const useHasLabels = () => useRead('hasLabels', []);

export const useLabels = (search: string) => useList('labels', search);

export const useLabelChoices = (search: string) => useList('labelChoices', search);

/** `ids` in the answer says which have been read. */
export const useLabelChoicesById = (ids: string[]) =>
  useRead('labelChoicesById', ids.length > 0 ? [ids] : null, { keepPrevious: true });

export const useLabel = (id: string | undefined) => useRead('label', id ? [id] : null);

export const useLabelsNamed = (name: string) => useRead('labelsNamed', [name]);
