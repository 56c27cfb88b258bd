/** Loads what an action works on, which another device may have deleted meanwhile. */
import { phrase, Refusal } from '@/domain/phrase';
import type { TableName } from '@/domain/rows';

import { readPitchesById } from '../reads/pitches';
import { loadRows } from '../storedRows';
import type { Db } from '../tables';

function first<Row>([row]: Row[]): Row {
  if (!row) throw new Refusal(phrase('This was deleted, so it cannot be changed.'));
  return row;
}

/** Tombstones too: saving an edit brings a track, version or label back rather than lose it. */
export const existingRow = async <T extends TableName>(db: Db, table: T, id: string) =>
  first(await loadRows(db, table, [id]));

export const existingPitch = async (db: Db, id: string) => first(await readPitchesById(db, [id]));
