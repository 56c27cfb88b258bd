/** Queries for pitches. */
import type { PitchFilter } from '@/db/reads/pitches';

import { useRead } from './reads';

export const useStatusCounts = ({ trackId, labelId, search = '' }: PitchFilter) =>
  useRead('statusCounts', [{ trackId, labelId, search }], { keepPrevious: true });

export const usePitchDetail = (id: string) => useRead('pitch', [id]);
