/**
 * Rows merge one by one, which can leave them at odds with each other. Every device puts that right
 * in the same way, and sends the result.
 */
import { sql, type SqlBool } from 'kysely';

import { repair } from '@/domain/edits';
import { agreeWithHistory } from '@/domain/historyRepair';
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

/** What was deleted with a track has that deletion's stamp, and comes back with it. */
async function deletedRowsThatLive(db: Db): Promise<TableRow[]> {
  const tracks = await loadRows(db, 'tracks', editedSinceDelete);
  const deletions = tracks.map((track) => `${track.id} ${fieldTime('tracks', track, 'deleted')}`);
  const children = sql<SqlBool>`deleted and (${editedSinceDelete}
    or trackId || ' ' || (fieldUpdatedAt ->> 'deleted') in ${listOf(deletions)})`;
  const labels = sql<SqlBool>`${editedSinceDelete} and mergedInto is null`;
  return [
    ...revived('tracks', tracks),
    ...revived('versions', await loadRows(db, 'versions', children)),
    ...revived('labels', await loadRows(db, 'labels', labels)),
    ...revived('submissions', await loadRows(db, 'submissions', children)),
  ];
}

/** A pitch that outlived the Undo of logging it needs the events that it began with. */
const undoneBeginnings = sql<SqlBool>`deleted and (submissionId, at) in (select id, createdAt
  from submissions where not deleted and fieldUpdatedAt ->> 'deleted' is not null)`;

/** Written to the letter as in the partial index, so that SQLite uses it. */
const mayBeAtOdds = sql`(select submissionId from events
  where (deleted and type <> 'created') or field in ('respondedAt', 'replyDay')
    or (toValue = 'no_response' and (note glob 'Withdrawn, *' or note glob 'Retirado, *')))`;

async function pitchesAtOddsWithHistory(db: Db): Promise<TableRow[]> {
  const pitches = await loadRows(db, 'submissions', sql`not deleted and id in ${mayBeAtOdds}`);
  if (pitches.length === 0) return [];
  const histories = new Map<string, SubmissionEvent[]>(pitches.map(({ id }) => [id, []]));
  for (const event of await loadRows(db, 'events', sql`submissionId in ${mayBeAtOdds}`)) {
    histories.get(event.submissionId)?.push(event);
  }
  return pitches.flatMap((pitch) => {
    const row = agreeWithHistory(pitch, histories.get(pitch.id) ?? []);
    return row === pitch ? [] : [{ table: 'submissions', row } as const];
  });
}

export async function repairCopy(transaction: Transaction): Promise<void> {
  const { db } = transaction;
  await storeAndSend(transaction, await deletedRowsThatLive(db));
  await storeAndSend(
    transaction,
    revived('events', await loadRows(db, 'events', undoneBeginnings)),
  );
  await mergeTwinLabels(transaction);
  await storeAndSend(transaction, await pitchesAtOddsWithHistory(db));
}
