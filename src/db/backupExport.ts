/** Writes what the app shows of the local copy as a backup, a batch of rows at a time. */
import { sql, type Expression, type SqlBool } from 'kysely';

import { BACKUP_LISTS, BACKUP_VERSION, type BackupList, type OnProgress } from '@/domain/backup';
import { writeInPieces, type Append } from '@/domain/backupJson';
import { batchesOf } from '@/domain/batches';
import { FIELDS } from '@/domain/fields';
import { phrase, Refusal } from '@/domain/phrase';
import type { RowOf } from '@/domain/rows';

import type { LocalCopy } from './localCopy';
import { readProfile } from './reads/profile';
import { isVisible, pitchIsShown } from './reads/visibility';
import { jsonOf } from './storedRows';
import { readSyncState } from './syncState';
import type { Db } from './tables';

/** Bounds the memory in use, and lets the screen draw between batches. */
const ROWS_PER_BATCH = 1000;

interface ListRule<Row> {
  included: Expression<SqlBool>;
  /** The fields for which the app shows something other than the stored value. */
  shown?: { [Name in keyof Row]?: Expression<unknown> };
}

const RULES: { [List in BackupList]: ListRule<RowOf<List>> } = {
  tracks: {
    included: isVisible('tracks'),
    shown: {
      deleted: sql`false`,
      // The same choice as `currentVersionOf`.
      currentVersionId: sql`coalesce(
        (select id from versions
          where id = tracks.currentVersionId and trackId = tracks.id and ${isVisible('versions')}),
        (select id from versions where trackId = tracks.id and ${isVisible('versions')}
          order by createdAt desc, id desc limit 1))`,
    },
  },
  versions: {
    included: sql`${isVisible('versions')}
      and exists (select 1 from tracks where id = versions.trackId and ${isVisible('tracks')})`,
    shown: { deleted: sql`false` },
  },
  labels: {
    included: isVisible('labels'),
    shown: { deleted: sql`false`, mergedInto: sql`null` },
  },
  submissions: {
    included: pitchIsShown,
    shown: {
      postponeCount: sql`(select count(*) from events
        where submissionId = submissions.id and type = 'postponed' and not deleted)`,
    },
  },
  events: {
    included: sql`not deleted
      and exists (select 1 from submissions where id = events.submissionId and ${pitchIsShown})`,
  },
};

/** Oldest first, so that every device writes the same file. */
async function readRowids(db: Db, list: BackupList) {
  const { rows } = await sql<{ json: string }>`
    select json_group_array(rowid order by createdAt, id) as json
    from ${sql.table(list)} where ${RULES[list].included}`.execute(db);
  return JSON.parse(rows[0]?.json ?? '[]') as number[];
}

/** A JSON list of these rows, in this order. SQLite writes the text, so no row becomes an object. */
async function readAsJson(db: Db, list: BackupList, rowids: number[]) {
  const table = sql.table(list);
  const shown: Partial<Record<string, Expression<unknown>>> = RULES[list].shown ?? {};
  const columns = FIELDS[list].map(
    ({ name }) => sql`${shown[name] ?? sql.id(list, name)} as ${sql.id(name)}`,
  );
  const { rows } = await sql<{ json: string }>`
    select json_group_array(${jsonOf(list)}) as json from (
      select ${sql.join(columns)} from json_each(${JSON.stringify(rowids)}) as wanted
      cross join ${table} on ${table}.rowid = wanted.value order by wanted.rowid)`.execute(db);
  return rows[0]?.json ?? '[]';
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
    const lists: Record<string, AsyncIterable<string>> = {};
    let [done, total] = [0, 0];

    async function* textsOf(list: BackupList, rowids: number[]) {
      for (const batch of batchesOf(rowids, ROWS_PER_BATCH)) {
        yield await readAsJson(db, list, batch);
        done += batch.length;
        onProgress?.(done / total);
      }
    }

    for (const list of BACKUP_LISTS) {
      const rowids = await readRowids(db, list);
      total += rowids.length;
      lists[list] = textsOf(list, rowids);
    }
    const header = {
      schemaVersion: BACKUP_VERSION,
      exportedAt: now.toISOString(),
      profile: await readProfile(db),
    };
    await writeInPieces(append, header, lists);
  });
