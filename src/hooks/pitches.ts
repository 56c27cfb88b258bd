/** Queries for pitches. */
import type { PitchFilter } from '@/db/reads/pitches';
import type { Day } from '@/domain/days';

import { useList, useRead } from './reads';

export const usePitches = (filter: PitchFilter) => useList('pitches', filter);

export const useStatusCounts = ({ trackId, labelId, search = '' }: PitchFilter) =>
  useRead('statusCounts', [{ trackId, labelId, search }], { keepPrevious: true });

export const usePitchDetail = (id: string) => useRead('pitch', [id]);

export const usePitchGroup = (id: string) => useRead('sentTogether', [id]);

export const useDuePitches = (today: Day) => useList('due', today);

export const useDueCount = (today: Day) =>
  useRead('dueByDay', [today])?.reduce((sum, { count }) => sum + count, 0);
