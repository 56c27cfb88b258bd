/** Queries for pitches. */
import type { PitchFilter } from '@/db/reads/pitches';

import { useList, useRead } from './reads';

export const usePitches = (filter: PitchFilter) => useList('pitches', filter);

export const useStatusCounts = ({ trackId, labelId, search = '' }: PitchFilter) =>
  useRead('statusCounts', [{ trackId, labelId, search }], { keepPrevious: true });

export const usePitchDetail = (id: string) => useRead('pitch', [id]);
