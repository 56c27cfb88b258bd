/** Last write wins, field by field. The order or repetition of merges never changes a value. */
import { logsOf, withLog, wordingOf } from './edits';
import { FIELDS, valueOf } from './fields';
import type { AnyRow, RowOf, TableName } from './rows';
import { groupsOf, groupTime, latestOf, withFieldTimes } from './stamps';
import { afterMerge } from './textLog';

/** Any value sorts after null. */
function sortKey(row: object, field: string) {
  const value = valueOf(row, field) ?? null;
  return value === null ? '' : JSON.stringify(value);
}

const differIn = (a: object, b: object, field: string) =>
  valueOf(a, field) !== valueOf(b, field) && sortKey(a, field) !== sortKey(b, field);

function winsTie(row: object, other: object, fields: string[]) {
  const field = fields.find((name) => differIn(row, other, name));
  return field !== undefined && sortKey(row, field) > sortKey(other, field);
}

/** A row with no field times keeps a newer field that it lacks, while the one it moves with is the same. */
function saysNothingOf(table: TableName, field: string, row: AnyRow, other: AnyRow) {
  if (row.fieldUpdatedAt || (valueOf(row, field) ?? null) !== null) return false;
  const { newer, movesWith } = FIELDS[table].find(({ name }) => name === field) ?? {};
  return !!newer && !!movesWith && !differIn(row, other, movesWith);
}

function mergeTextLogs<Row extends AnyRow>(table: TableName, merged: Row, copies: Row[]): Row {
  const fields = new Set(copies.flatMap((copy) => Object.keys(logsOf(copy))));
  return [...fields].reduce((next, field) => {
    const winner = wordingOf(table, merged, field);
    const loser = copies
      .map((copy) => wordingOf(table, copy, field))
      .find(({ at, text }) => text !== winner.text && at !== merged.createdAt);
    const logs = copies.map((copy) => logsOf(copy)[field]);
    return withLog(next, field, () => afterMerge(logs, winner, loser));
  }, merged);
}

export function mergeRows<T extends TableName>(table: T, a: RowOf<T>, b: RowOf<T>): RowOf<T> {
  const merged = {
    ...a,
    createdAt: a.createdAt < b.createdAt ? a.createdAt : b.createdAt,
    updatedAt: latestOf(a.updatedAt, b.updatedAt),
  };
  const times = groupsOf(table, a, b).map((group): [typeof group, string] => {
    const timeIn = (row: AnyRow) => (group.name in row ? groupTime(row, group) : '');
    const [timeA, timeB] = [timeIn(a), timeIn(b)];
    const takeB = timeA === timeB ? winsTie(b, a, group.fields) : timeB > timeA;
    const [winner, loser] = takeB ? [b, a] : [a, b];
    for (const field of group.fields) {
      const source = saysNothingOf(table, field, winner, loser) ? loser : winner;
      Object.assign(merged, { [field]: valueOf(source, field) });
    }
    return [group, (takeB ? timeB : timeA) || merged.createdAt];
  });
  return mergeTextLogs(table, withFieldTimes(merged, times), [a, b]);
}

/** Whether two copies hold the same values, times and logs. */
export function sameRow<T extends TableName>(table: T, a: RowOf<T>, b: RowOf<T>): boolean {
  return (
    a.createdAt === b.createdAt &&
    a.updatedAt === b.updatedAt &&
    !differIn(a, b, 'textEdits') &&
    groupsOf(table, a, b).every(
      (group) =>
        groupTime(a, group) === groupTime(b, group) &&
        !group.fields.some((field) => differIn(a, b, field)),
    )
  );
}
