/** Turns a plan into stamped rows, and a receipt into the plan that undoes it. */
import { setRow, type Plan } from './plan';
import { rowSchemas, type AnyRow, type TableName, type TableRow } from './rows';
import { editTime, fieldTime, stampEdit, stampNameOf } from './stamps';

export type RowLookup = (table: TableName, id: string) => AnyRow | undefined;

/** Per row that an action wrote: its stamp, and the values that take the action back. */
export type Receipt = { table: TableName; id: string; stamp: string; earlier: object }[];

interface Author {
  userId: string;
  now: string;
  newId: () => string;
}

const valuesOf = (row: object, fields: string[]) =>
  Object.fromEntries(fields.map((field) => [field, row[field as keyof typeof row]]));

export function applyPlan(plan: Plan, stored: RowLookup, { userId, now, newId }: Author) {
  const rows: TableRow[] = [];
  const receipt: Receipt = [];
  const pitchStamps = new Map<string, string>();

  function keep(table: TableName, unchecked: object, stamp: string, earlier: object) {
    // A row that the server would refuse must never reach the local copy.
    const row = rowSchemas[table].parse(unchecked);
    rows.push({ table, row } as TableRow);
    receipt.push({ table, id: row.id, stamp, earlier });
    if (table === 'submissions') pitchStamps.set(row.id, stamp);
  }

  function create(table: TableName, id: string, fields: object, stamp: string) {
    keep(table, { ...fields, id, userId, createdAt: stamp, updatedAt: stamp }, stamp, {
      deleted: true,
    });
  }

  for (const change of plan.rows) {
    const { table, id } = change;
    if ('create' in change) {
      create(table, id, change.create, now);
      continue;
    }
    const row = stored(table, id);
    if (!row) throw new Error(`There is no row ${id} in ${table}`);
    const stamp = editTime(row, now);
    const earlier = valuesOf(row, Object.keys(change.set));
    keep(table, stampEdit(table, row, change.set, stamp), stamp, earlier);
  }

  for (const event of plan.events ?? []) {
    const at = pitchStamps.get(event.submissionId);
    if (!at) throw new Error(`The plan does not change pitch ${event.submissionId}`);
    create('events', newId(), { ...event, at }, at);
  }
  return { rows, receipt };
}

/** Reverts only the fields that still carry the action's stamp, so a later edit survives. */
export function undoPlan(receipt: Receipt, stored: RowLookup): Plan {
  const rows = receipt.flatMap(({ table, id, stamp, earlier }) => {
    const row = stored(table, id);
    const fields = Object.keys(earlier).filter(
      (field) => row && fieldTime(row, stampNameOf(table, field)) === stamp,
    );
    return fields.length > 0 ? [setRow(table, id, valuesOf(earlier, fields))] : [];
  });
  return { rows };
}
