/** Queries for pitches. */
import { countByDueDate, readDuePage } from '@/db/reads/due';
import type { Page } from '@/db/reads/page';
import {
  countByStatus,
  readPitchDetail,
  readPitchPage,
  readSentTogether,
  type PitchFilter,
} from '@/db/reads/pitches';
import type { Db } from '@/db/tables';
import type { Day } from '@/domain/days';
import type { Pitch } from '@/domain/pitchState';

import { readAhead, readPageAhead, usePagedRead, useRead } from './reads';

const pitchPage = (db: Db, filter: PitchFilter, { limit }: Page, after?: Pitch) =>
  readPitchPage(db, filter, limit, after);

export const usePitchPages = (filter: PitchFilter) => usePagedRead('pitches', filter, pitchPage);
export const readPitchesAhead = (filter: PitchFilter) =>
  readPageAhead('pitches', filter, pitchPage);

export const useStatusCounts = ({ trackId, labelId, search = '' }: PitchFilter) =>
  useRead(
    ['status counts', trackId, labelId, search],
    (db) => countByStatus(db, { trackId, labelId, search }),
    true,
  );

const pitchDetail = (id: string) => [['pitch', id], (db: Db) => readPitchDetail(db, id)] as const;

export const usePitchDetail = (id: string) => useRead(...pitchDetail(id));
export const readPitchAhead = (id: string) => readAhead(...pitchDetail(id));

export const usePitchGroup = (id: string) =>
  useRead(['sent together', id], (db) => readSentTogether(db, id));

export const useDuePages = (today: Day) => usePagedRead('due', today, readDuePage);

export const useDueCount = (today: Day) =>
  useRead(['due count', today], async (db) =>
    (await countByDueDate(db, today)).reduce((sum, { count }) => sum + count, 0),
  );
