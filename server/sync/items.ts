/** Turns a pushed item into a row of the caller's, or says why it cannot be one. */
import { z } from 'zod';

import { stampEdit } from '@/domain/edits';
import { valueOf } from '@/domain/fields';
import { mergeRows } from '@/domain/merge';
import { PUSH_OPS, type PushBody } from '@/domain/protocol';
import { rowSchemas, TABLES, type AnyRow, type TableName } from '@/domain/rows';

import { describeIssue } from '../http/errors';

export interface Change {
  table: TableName;
  row: AnyRow;
}

const actionSchema = z.compile(z.object({ table: z.enum(TABLES), op: z.enum(PUSH_OPS) }));
const compiledRows = Object.fromEntries(
  TABLES.map((table) => [table, z.compile(rowSchemas[table])]),
) as typeof rowSchemas;

const FIELD_NAME = /^[a-z]\w{0,39}$/i;

/** What a newer app has added to a row. It is stored and merged unread, for the apps that know it. */
function unknownFields(table: TableName, payload: object) {
  const { shape } = rowSchemas[table];
  return Object.keys(payload).filter((name) => !(name in shape) && FIELD_NAME.test(name));
}

export function readItem(
  item: PushBody['items'][number],
  userId: string,
): Change | { message: string } {
  const action = actionSchema.safeParse(item);
  if (action.error) return { message: describeIssue(action.error) };
  const { table, op } = action.data;

  const { data: row, error } = compiledRows[table].safeParse({ ...item.payload, userId });
  if (error) return { message: describeIssue(error) };
  for (const name of unknownFields(table, item.payload)) {
    Object.assign(row, { [name]: valueOf(item.payload, name) });
  }
  if (row.id !== item.rowId) return { message: 'rowId: Expected the id of the payload' };
  if (table === 'profile' && row.id !== userId) return { message: 'id: Expected your own profile' };

  if (op === 'delete' && !row.deleted) {
    return { table, row: stampEdit(table, row, { deleted: true }, row.updatedAt) };
  }
  // Merging a row with itself drops the times of fields that it lacks.
  return { table, row: row.fieldUpdatedAt ? mergeRows(table, row, row) : row };
}
