/** Writes what the app shows of the local copy as a backup, a batch of rows at a time. */
import { sql, type Expression, type SqlBool } from 'kysely';

import { BACKUP_LISTS, BACKUP_VERSION, type BackupList, type OnProgress } from '@/domain/backup';
import { writeInPieces, type Append } from '@/domain/backupJson';
import { phrase, Refusal } from '@/domain/phrase';
import type { AnyRow, RowOf } from '@/domain/rows';
import { currentVersionOf } from '@/domain/tracks';

import type { LocalCopy } from './localCopy';
import { readProfile } from './reads/profile';
import { isVisible, pitchIsShown } from './reads/visibility';
import { listOf, loadRows } from './storedRows';
import { readSyncState } from './syncState';
import type { Db } from './tables';

/** Bounds the memory in use, and lets the screen draw between batches. */
const ROWS_PER_BATCH = 1000;

const idsOf = (rows: AnyRow[]) => listOf(rows.map(({ id }) => id));

async function withCurrentVersions(db: Db, tracks: RowOf<'tracks'>[]) {
  const versions = await db
    .selectFrom('versions')
    .select(['id', 'trackId'])
    .where('trackId', 'in', idsOf(tracks))
    .where(isVisible('versions'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const byTrack = new Map(tracks.map(({ id }) => [id, [] as typeof versions]));
  for (const version of versions) byTrack.get(version.trackId)?.push(version);
  return tracks.map((track) => ({
    ...track,
    deleted: false,
    currentVersionId: currentVersionOf(track, byTrack.get(track.id) ?? [])?.id ?? null,
  }));
}

async function withPostponeCounts(db: Db, pitches: RowOf<'submissions'>[]) {
  const { rows } = await sql<{ id: string; count: number }>`
    select submissionId as id, count(*) as count from events
    where submissionId in ${idsOf(pitches)} and type = 'postponed' and not deleted
    group by submissionId`.execute(db);
  const counts = new Map(rows.map(({ id, count }) => [id, count]));
  return pitches.map((pitch) => ({ ...pitch, postponeCount: counts.get(pitch.id) ?? 0 }));
}

interface ListRule<Row> {
  included: Expression<SqlBool>;
  /** Gives stored rows the values that the app shows. */
  asShown(db: Db, rows: Row[]): Row[] | Promise<Row[]>;
}

const RULES: { [List in BackupList]: ListRule<RowOf<List>> } = {
  tracks: { included: isVisible('tracks'), asShown: withCurrentVersions },
  versions: {
    included: sql`${isVisible('versions')}
      and exists (select 1 from tracks where id = versions.trackId and ${isVisible('tracks')})`,
    asShown: (_, versions) => versions.map((version) => ({ ...version, deleted: false })),
  },
  labels: {
    included: isVisible('labels'),
    asShown: (_, labels) => labels.map((label) => ({ ...label, deleted: false, mergedInto: null })),
  },
  submissions: { included: pitchIsShown, asShown: withPostponeCounts },
  events: {
    included: sql`not deleted
      and exists (select 1 from submissions where id = events.submissionId and ${pitchIsShown})`,
    asShown: (_, events) => events,
  },
};

/** Oldest first, so that every device writes the same file. */
async function readRowids(db: Db, list: BackupList) {
  const { rows } = await sql<{ json: string }>`
    select json_group_array(rowid order by createdAt, id) as json
    from ${sql.table(list)} where ${RULES[list].included}`.execute(db);
  return JSON.parse(rows[0]?.json ?? '[]') as number[];
}

const oldestFirst = (a: AnyRow, b: AnyRow) =>
  (a.createdAt === b.createdAt ? a.id < b.id : a.createdAt < b.createdAt) ? -1 : 1;

async function loadBatch<List extends BackupList>(db: Db, list: List, rowids: number[]) {
  const wanted = sql<SqlBool>`rowid in (select value from json_each(${JSON.stringify(rowids)}))`;
  return RULES[list].asShown(db, (await loadRows(db, list, wanted)).sort(oldestFirst));
}

interface ExportOptions {
  now: Date;
  onProgress?: OnProgress;
  /** For a copy whose first sync can never finish, because its server is gone. */
  evenIfIncomplete?: boolean;
}

/** One transaction spans the export, so the file shows one moment. */
export const exportBackup = (
  copy: Pick<LocalCopy, 'db'>,
  append: Append,
  { now, onProgress, evenIfIncomplete }: ExportOptions,
): Promise<void> =>
  copy.db.transaction().execute(async (db) => {
    if (!evenIfIncomplete && !(await readSyncState(db, 'lastSyncAt')))
      throw new Refusal(
        phrase('The first sync has not finished, so a backup would be incomplete.'),
      );
    const lists: Record<string, AsyncIterable<AnyRow[]>> = {};
    let [done, total] = [0, 0];

    async function* batchesOf(list: BackupList, rowids: number[]) {
      for (let start = 0; start < rowids.length; start += ROWS_PER_BATCH) {
        const rows = await loadBatch(db, list, rowids.slice(start, start + ROWS_PER_BATCH));
        yield rows;
        done += rows.length;
        onProgress?.(done / total);
      }
    }

    for (const list of BACKUP_LISTS) {
      const rowids = await readRowids(db, list);
      total += rowids.length;
      lists[list] = batchesOf(list, rowids);
    }
    const header = {
      schemaVersion: BACKUP_VERSION,
      exportedAt: now.toISOString(),
      profile: await readProfile(db),
    };
    await writeInPieces(append, header, lists);
  });
