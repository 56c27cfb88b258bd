/** Queries for labels. */
import { useSorts } from '@/store/sorts';
import { useToday } from '@/store/today';

import { useList, useRead } from './reads';

export const useHasLabels = () => useRead('hasLabels', []);

export const useLabels = (search: string) =>
  useList('labels', { search, sort: useSorts(({ labels }) => labels) });

export const useLabelChoices = (search: string) => useList('labelChoices', search);

/** `ids` in the answer says which have been read. */
export const useLabelChoicesById = (ids: string[]) =>
  useRead('labelChoicesById', ids.length > 0 ? [ids] : null, { keepPrevious: true });

export const useLabel = (id: string | undefined) => useRead('label', id ? [id] : null);

export const useNextLabels = (trackId: string) => useRead('nextLabels', [trackId, useToday()]);

export const useLabelDetail = (id: string) => useRead('labelDetail', [id]);

export const useLabelsAlike = (name: string | undefined) =>
  useRead('labelsAlike', name ? [name] : null);
