/** Every read that a screen makes, with the tables whose changes make it read again. */
import type { TableName } from '@/domain/rows';

import type { Db } from '../tables';
import { countByDueDate, readComingUp, readDuePage, readUndatedLeads } from './due';
import { readExisting } from './existing';
import {
  hasLabels,
  readLabelChoices,
  readLabelChoicesById,
  readLabelOrItsTwin,
  readLabels,
  readLabelsAlike,
  readLabelDetail,
  readNextLabels,
  readReopeningLabels,
} from './labels';
import { readPitchDetail, readPitchToCorrect } from './pitchDetail';
import { countByStatus, readPitchPage, readSend } from './pitches';
import { readProfile } from './profile';
import { readLinkedVersions, readRecentSets } from './quickLog';
import {
  readAllTrackChoices,
  readTrackChoices,
  readTrackChoicesById,
  readTrackDetail,
  readTrackKinds,
  readTracks,
  readTrackWork,
  readVersionsWithLink,
} from './tracks';

const from = <Read>(tables: TableName[], read: Read) => ({ tables, read });

// Pitches are in nearly all of them, because a deleted row stays visible while a pitch needs it.
const LABELS: TableName[] = ['labels', 'submissions'];
const RECORDS: TableName[] = [...LABELS, 'events', 'tracks'];
const TRACKS: TableName[] = ['tracks', 'versions', 'submissions'];
const PITCHES: TableName[] = ['submissions', 'tracks', 'versions', 'labels'];
const SENDS: TableName[] = [...PITCHES, 'events', 'profile'];

const catalogue = {
  profile: from(['profile'], readProfile),

  hasLabels: from(LABELS, hasLabels),
  labels: from(RECORDS, readLabels),
  label: from(LABELS, readLabelOrItsTwin),
  labelDetail: from(RECORDS, readLabelDetail),
  labelsAlike: from(RECORDS, readLabelsAlike),
  nextLabels: from(RECORDS, readNextLabels),
  reopeningLabels: from(LABELS, readReopeningLabels),
  labelChoices: from(RECORDS, readLabelChoices),
  labelChoicesById: from(RECORDS, async (db: Db, ids: string[]) => ({
    ids,
    labels: await readLabelChoicesById(db, ids),
  })),

  trackKinds: from(TRACKS, readTrackKinds),
  tracks: from(TRACKS, readTracks),
  track: from([...PITCHES, 'events'], readTrackDetail),
  trackChoices: from(TRACKS, readTrackChoices),
  allTrackChoices: from(TRACKS, readAllTrackChoices),
  trackChoicesById: from(TRACKS, readTrackChoicesById),
  trackWork: from(PITCHES, readTrackWork),
  versionsWithLink: from(TRACKS, readVersionsWithLink),
  recentSets: from(['submissions', 'tracks'], readRecentSets),
  linkedVersions: from(TRACKS, readLinkedVersions),

  pitches: from([...PITCHES, 'events'], readPitchPage),
  statusCounts: from([...PITCHES, 'events'], countByStatus),
  pitch: from([...PITCHES, 'events'], readPitchDetail),
  pitchToCorrect: from([...PITCHES, 'events'], readPitchToCorrect),
  existing: from(PITCHES, readExisting),
  send: from(PITCHES, readSend),
  due: from(SENDS, readDuePage),
  undatedLeads: from(SENDS, readUndatedLeads),
  comingUp: from(SENDS, readComingUp),
  dueByDay: from(['submissions', 'profile'], countByDueDate),
};

export type ReadName = keyof typeof catalogue;
type ReadOf<Name extends ReadName> = (typeof catalogue)[Name]['read'];
export type ArgumentsOf<Name extends ReadName> =
  Parameters<ReadOf<Name>> extends [Db, ...infer Rest] ? Rest : never;
export type AnswerOf<Name extends ReadName> = Awaited<ReturnType<ReadOf<Name>>>;

/** Typed by name, so that a caller which is generic in the name can call its read. */
export const READS = catalogue as {
  [Name in ReadName]: {
    tables: TableName[];
    read: (db: Db, ...args: ArgumentsOf<Name>) => Promise<AnswerOf<Name>>;
  };
};
