/** When each field of a row was last edited. */
import { STAMP_GROUPS, valueOf, type StampGroup } from './fields';
import { rowSchemas, type AnyRow, type TableName } from './rows';

/** A field that this release does not know is a newer one that stands alone. */
const unknownGroup = (name: string): StampGroup => ({ name, fields: [name], newer: true });

/** The table's groups, and one for each field of `rows` that only a newer release knows. */
export function groupsOf(table: TableName, ...rows: AnyRow[]): StampGroup[] {
  const { shape } = rowSchemas[table];
  const unknown = rows.flatMap((row) => Object.keys(row).filter((field) => !(field in shape)));
  return [...STAMP_GROUPS[table], ...[...new Set(unknown)].sort().map(unknownGroup)];
}

/** A row with no field times was edited whole, by an author who may not know the newer fields. */
const impliedTime = (row: AnyRow, { name, newer }: StampGroup) =>
  newer && (valueOf(row, name) ?? null) === null ? row.createdAt : row.updatedAt;

export const groupTime = (row: AnyRow, group: StampGroup) =>
  row.fieldUpdatedAt ? (row.fieldUpdatedAt[group.name] ?? row.createdAt) : impliedTime(row, group);

export function fieldTime(table: TableName, row: AnyRow, field: string): string {
  const group = STAMP_GROUPS[table].find(({ fields }) => fields.includes(field));
  return groupTime(row, group ?? unknownGroup(field));
}

/**
 * How far a stamp moves past the one that it must beat. What the app does by itself stays well
 * short of a user's edit, which therefore wins.
 */
export const STEP_MS = { repair: 1, undo: 10, outliveUndo: 20, delete: 50, edit: 100 } as const;

export const stampAfter = (timestamp: string, ms: number) =>
  new Date(Date.parse(timestamp) + ms).toISOString();

export const latestOf = (first: string, ...others: string[]) =>
  others.reduce((latest, time) => (time > latest ? time : latest), first);

/** A correction beats what it corrects, also where that is stamped in the future. */
export const editTime = (row: AnyRow, now: string, stepMs: number = STEP_MS.edit) =>
  now > row.updatedAt ? now : stampAfter(row.updatedAt, stepMs);

/** Writes field times in their one shortest form, so that equal rows have equal text. */
export function withFieldTimes<Row extends AnyRow>(
  row: Row,
  times: [group: StampGroup, time: string][],
): Row {
  if (times.every(([group, time]) => time === impliedTime(row, group))) {
    return { ...row, fieldUpdatedAt: null };
  }
  const edited = times.filter(([, time]) => time !== row.createdAt);
  const fieldUpdatedAt = Object.fromEntries(edited.map(([{ name }, time]) => [name, time]));
  return { ...row, fieldUpdatedAt };
}
