/** Last write wins, field by field. The order or repetition of merges never changes the result. */
import type { RowOf, TableName } from './rows';
import { fieldTime, packFieldTimes, STAMP_GROUPS } from './stamps';

type Values = Record<string, unknown>;

function winsTie(row: Values, other: Values, fields: string[]) {
  const field = fields.find((name) => row[name] !== other[name]);
  return field !== undefined && JSON.stringify(row[field]) > JSON.stringify(other[field]);
}

export function mergeRows<T extends TableName>(table: T, a: RowOf<T>, b: RowOf<T>): RowOf<T> {
  const merged = {
    ...a,
    createdAt: a.createdAt < b.createdAt ? a.createdAt : b.createdAt,
    updatedAt: a.updatedAt > b.updatedAt ? a.updatedAt : b.updatedAt,
  };
  const times = STAMP_GROUPS[table].map(({ name, fields }): [string, string] => {
    const timeA = fieldTime(a, name);
    const timeB = fieldTime(b, name);
    const takeB = timeA === timeB ? winsTie(b, a, fields) : timeB > timeA;
    if (!takeB) return [name, timeA];
    for (const field of fields) (merged as Values)[field] = (b as Values)[field];
    return [name, timeB];
  });
  return { ...merged, fieldUpdatedAt: packFieldTimes(times, merged) };
}

/** Whether two copies hold the same values and the same times. */
export function sameRow<T extends TableName>(table: T, a: RowOf<T>, b: RowOf<T>): boolean {
  return (
    a.createdAt === b.createdAt &&
    a.updatedAt === b.updatedAt &&
    STAMP_GROUPS[table].every(
      ({ name, fields }) =>
        fieldTime(a, name) === fieldTime(b, name) &&
        fields.every((field) => (a as Values)[field] === (b as Values)[field]),
    )
  );
}
