/**
 * Rows merge one by one, which can leave them at odds with each other. Every device puts that right
 * in the same way, and sends the result.
 */
import { sql, type SqlBool } from 'kysely';

import { repair } from '@/domain/edits';
import { repairHistory } from '@/domain/historyRepair';
import type { AnyRow, SubmissionEvent, TableName, TableRow } from '@/domain/rows';
import { fieldTime } from '@/domain/stamps';

import { listOf, loadRows } from './storedRows';
import type { Db } from './tables';
import { storeAndSend, type Transaction } from './transaction';
import { mergeTwinLabels } from './twinLabels';

const editedSinceDelete = sql<SqlBool>`deleted and fieldUpdatedAt is not null
  and updatedAt > coalesce(fieldUpdatedAt ->> 'deleted', createdAt)`;

const revived = (table: TableName, rows: AnyRow[]) =>
  rows.map((row) => ({ table, row: repair(table, row, { deleted: false }) }) as TableRow);

/** The pitch's last change was an Undo, and nothing else has happened to it since its delete. */
const onlyUndone = sql<SqlBool>`(exists (select 1 from events where submissionId = submissions.id
    and events.deleted and events.updatedAt = submissions.updatedAt)
  and not exists (select 1 from events where submissionId = submissions.id and not events.deleted
    and events.at > submissions.fieldUpdatedAt ->> 'deleted'))`;

const outlivesDelete = {
  versions: editedSinceDelete,
  submissions: sql<SqlBool>`${editedSinceDelete} and not ${onlyUndone}`,
};

const trackDeletedAt = sql`tracks.fieldUpdatedAt ->> 'deleted'`;

/** Added since the track's delete, or deleted with it and edited since. */
const hasLaterWork = (table: keyof typeof outlivesDelete, live: string) => sql<SqlBool>`(
  exists (select 1 from ${sql.table(table)} where ${sql.raw(live)} and trackId = tracks.id
    and createdAt > ${trackDeletedAt})
  or (id, ${trackDeletedAt}) in (select trackId, fieldUpdatedAt ->> 'deleted'
    from ${sql.table(table)} where ${outlivesDelete[table]}))`;

const trackOutlivesDelete = sql<SqlBool>`deleted and (${editedSinceDelete}
  or ${hasLaterWork('versions', 'not deleted')} or ${hasLaterWork('submissions', 'shown')})`;

const labelOutlivesDelete = sql<SqlBool>`${editedSinceDelete} and mergedInto is null`;

/** What was deleted with a track has that deletion's stamp, and comes back with it. */
async function deletedRowsThatLive(db: Db): Promise<TableRow[]> {
  const tracks = await loadRows(db, 'tracks', trackOutlivesDelete);
  const deletions = tracks.map((track) => `${track.id} ${fieldTime('tracks', track, 'deleted')}`);
  const children = (table: keyof typeof outlivesDelete) =>
    loadRows(
      db,
      table,
      sql`deleted and (${outlivesDelete[table]}
        or trackId || ' ' || (fieldUpdatedAt ->> 'deleted') in ${listOf(deletions)})`,
    );
  return [
    ...revived('tracks', tracks),
    ...revived('versions', await children('versions')),
    ...revived('labels', await loadRows(db, 'labels', labelOutlivesDelete)),
    ...revived('submissions', await children('submissions')),
  ];
}

/** A pitch that outlived the Undo of logging it needs the events that it began with. */
const undoneBeginnings = sql<SqlBool>`deleted and (submissionId, at) in (select id, createdAt
  from submissions where not deleted and fieldUpdatedAt ->> 'deleted' is not null)`;

/** Most pulls revive nothing, which this finds in one statement. */
const anyToRevive = sql`select 1
  where exists (select 1 from tracks where ${trackOutlivesDelete})
  or exists (select 1 from versions where ${outlivesDelete.versions})
  or exists (select 1 from labels where ${labelOutlivesDelete})
  or exists (select 1 from submissions where ${outlivesDelete.submissions})
  or exists (select 1 from events where ${undoneBeginnings})`;

/** Answers the rows that came back, without their events. */
async function reviveRows(transaction: Transaction): Promise<TableRow[]> {
  const { db } = transaction;
  if ((await anyToRevive.execute(db)).rows.length === 0) return [];
  const back = await deletedRowsThatLive(db);
  await storeAndSend(transaction, back);
  const beginnings = await loadRows(db, 'events', undoneBeginnings);
  await storeAndSend(transaction, revived('events', beginnings));
  return back;
}

/** Written to the letter as in the partial index, so that SQLite uses it. */
const leavesDoubt = sql`((deleted and type <> 'created')
  or field in ('respondedAt', 'replyDay', 'withdrawn', 'replaced')
  or (toValue = 'no_response' and (note glob 'Withdrawn, *' or note glob 'Retirado, *')))`;

async function historiesAtOdds(db: Db, pitchIds?: string[]): Promise<TableRow[]> {
  if (pitchIds?.length === 0) return [];
  const among = pitchIds ? sql`submissionId in ${listOf(pitchIds)}` : sql`true`;
  const inDoubt = sql`(select submissionId from events where ${leavesDoubt} and ${among})`;
  const pitches = await loadRows(db, 'submissions', sql`not deleted and id in ${inDoubt}`);
  if (pitches.length === 0) return [];
  const histories = new Map<string, SubmissionEvent[]>(pitches.map(({ id }) => [id, []]));
  for (const event of await loadRows(db, 'events', sql`submissionId in ${inDoubt}`)) {
    histories.get(event.submissionId)?.push(event);
  }
  return pitches.flatMap((stored): TableRow[] => {
    const history = histories.get(stored.id) ?? [];
    const { pitch, events } = repairHistory(stored, history);
    return [
      ...(pitch === stored ? [] : [{ table: 'submissions', row: pitch } as const]),
      ...events
        .filter((row) => !history.includes(row))
        .map((row) => ({ table: 'events', row }) as const),
    ];
  });
}

export const pitchIdsIn = (rows: TableRow[]) =>
  rows.flatMap(({ table, row }) => {
    if (table === 'events') return row.submissionId;
    return table === 'submissions' ? row.id : [];
  });

/** Name the pitches that changed since the last repair, where they are known, to spare the other histories. */
export async function repairCopy(
  transaction: Transaction,
  changedPitchIds?: string[],
): Promise<void> {
  const { db } = transaction;
  const back = await reviveRows(transaction);
  await mergeTwinLabels(transaction);
  await storeAndSend(
    transaction,
    await historiesAtOdds(db, changedPitchIds && [...changedPitchIds, ...pitchIdsIn(back)]),
  );
}
