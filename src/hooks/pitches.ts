/** Queries for pitches. */
import { countByDueDate, readDuePage } from '@/db/reads/due';
import {
  countByStatus,
  readPitchDetail,
  readPitchPage,
  type PitchFilter,
} from '@/db/reads/pitches';
import type { Day } from '@/domain/days';
import type { Pitch } from '@/domain/pitchState';

import { usePagedRead, useRead } from './reads';

export const usePitchPages = (filter: PitchFilter) =>
  usePagedRead('pitches', filter, (db, _filter, { limit }, after?: Pitch) =>
    readPitchPage(db, filter, limit, after),
  );

export const useStatusCounts = ({ trackId, labelId, search = '' }: PitchFilter) =>
  useRead(
    ['status counts', trackId, labelId, search],
    (db) => countByStatus(db, { trackId, labelId, search }),
    true,
  );

export const usePitchDetail = (id: string) =>
  useRead(['pitch', id], (db) => readPitchDetail(db, id));

export const useDuePages = (today: Day) => usePagedRead('due', today, readDuePage);

export const useDueCount = (today: Day) =>
  useRead(['due count', today], async (db) =>
    (await countByDueDate(db, today)).reduce((sum, { count }) => sum + count, 0),
  );
