/** Turns a plan into stamped rows, and a receipt into the plan that undoes it. */
import { stampEdit, withLog } from './edits';
import { TYPED_FIELDS, valueOf } from './fields';
import type { Plan, RowEdit } from './plan';
import { rowSchemas, type AnyRow, type OtherText, type TableName, type TableRow } from './rows';
import { editTime, fieldTime, latestOf, stampAfter, STEP_MS } from './stamps';
import { cleanLine } from './text';
import { withOthers, withReplaced } from './textLog';

export type RowLookup = (table: TableName, id: string) => AnyRow | undefined;

/** One change that an action made: its stamp, and what takes it back. */
interface ReceiptLine {
  table: TableName;
  id: string;
  stamp: string;
  earlier: object;
  dismissed?: OtherText[];
}

export type Receipt = ReceiptLine[];

interface Author {
  userId: string;
  now: string;
  newId: () => string;
}

const keyOf = (table: TableName, id: string) => `${table} ${id}`;

const valuesOf = (row: object, fields: string[]) =>
  Object.fromEntries(fields.map((field) => [field, valueOf(row, field)]));

const textIn = (row: object, field: string) => cleanLine(String(valueOf(row, field) ?? ''));

const SHARED_WITHIN_MS = 2000;

/** Where the clock cannot tell a delete from an edit, the edit wins. */
const stampFor = (row: AnyRow, { set }: RowEdit, now: string) =>
  editTime(row, now, valueOf(set, 'deleted') === true ? STEP_MS.delete : STEP_MS.edit);

function edited(row: AnyRow, change: RowEdit, stamp: string): AnyRow {
  const { table, set, seen = {}, dismiss = [], keep = [] } = change;
  const unseen = TYPED_FIELDS[table].filter(
    (field) => field in seen && textIn(seen, field) !== textIn(row, field),
  );
  let next = Object.keys(set).length > 0 ? stampEdit(table, row, set, stamp, unseen) : row;
  for (const { field, ...wording } of dismiss) {
    next = withLog(next, field, (log) => withReplaced(log, [wording]));
  }
  for (const { field, ...wording } of keep) {
    next = withLog(next, field, (log) => withOthers(log, [wording]));
  }
  return next;
}

/** Each change sees the ones before it. */
export function applyPlan(plan: Plan, stored: RowLookup, { userId, now, newId }: Author) {
  const written = new Map<string, TableRow>();
  const receipt: Receipt = [];

  function keep(unchecked: object, line: ReceiptLine) {
    // A row that the server would refuse must never reach the local copy.
    const row = rowSchemas[line.table].parse(unchecked);
    written.set(keyOf(line.table, line.id), { table: line.table, row } as TableRow);
    receipt.push(line);
  }

  function create(table: TableName, id: string, fields: object, stamp: string) {
    const row = { ...fields, id, userId, createdAt: stamp, updatedAt: stamp };
    keep(row, { table, id, stamp, earlier: { deleted: true } });
  }

  // A plan's edits share one stamp, by which the rows of one deletion are found again. A row that a
  // wrong clock once put far ahead does not take the others along.
  const soon = stampAfter(now, SHARED_WITHIN_MS);
  const sharedStamp = plan.rows.reduce((stamp, change) => {
    const row = stored(change.table, change.id);
    const own = row && 'set' in change ? stampFor(row, change, now) : now;
    return own < soon ? latestOf(stamp, own) : stamp;
  }, now);

  for (const change of plan.rows) {
    const { table, id } = change;
    if ('create' in change) {
      create(table, id, change.create, now);
      continue;
    }
    const row = written.get(keyOf(table, id))?.row ?? stored(table, id);
    if (!row) throw new Error(`There is no row ${id} in ${table}`);
    const stamp = change.at ?? stampFor(row, change, sharedStamp);
    const earlier = valuesOf(row, Object.keys(change.set));
    keep(edited(row, change, stamp), { table, id, stamp, earlier, dismissed: change.dismiss });
  }

  for (const event of plan.events ?? []) {
    const at = written.get(keyOf('submissions', event.submissionId))?.row.updatedAt;
    if (!at) throw new Error(`The plan does not change pitch ${event.submissionId}`);
    create('events', newId(), { ...event, at }, at);
  }
  return { rows: [...written.values()], receipt };
}

/**
 * Reverts the fields that still carry the action's stamps, and is stamped just after the action. So
 * another device's later edit survives, whether or not it has arrived.
 */
export function undoPlan(receipt: Receipt, stored: RowLookup): Plan {
  const linesByRow = new Map<string, [ReceiptLine, ...ReceiptLine[]]>();
  for (const line of receipt) {
    const key = keyOf(line.table, line.id);
    linesByRow.set(key, [line, ...(linesByRow.get(key) ?? [])]);
  }

  const rows = [...linesByRow.values()].flatMap((newestFirst) => {
    const [{ table, id, stamp }] = newestFirst;
    const row = stored(table, id);
    if (!row) return [];
    const earlier = newestFirst.reduce((all, line) => ({ ...all, ...line.earlier }), {});
    const fields = Object.keys(earlier).filter((field) =>
      newestFirst.some((line) => line.stamp === fieldTime(table, row, field)),
    );
    const at = stampAfter(stamp, STEP_MS.undo);
    // A dismissal is final on every device, so its text returns under a new stamp.
    const keep = newestFirst
      .flatMap(({ dismissed = [] }) => dismissed)
      .map((other) => ({ ...other, at: stampAfter(other.at, STEP_MS.repair) }));
    if (fields.length + keep.length === 0) return [];
    return [{ table, id, set: valuesOf(earlier, fields), at, keep }];
  });
  return { rows };
}
