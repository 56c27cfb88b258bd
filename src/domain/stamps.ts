/** When each field of a row was last edited. */
import { rowSchemas, TABLES, type AnyRow, type RowOf, type TableName } from './rows';

const UNSTAMPED = ['id', 'userId', 'createdAt', 'updatedAt', 'fieldUpdatedAt'];

/** Fields of a pitch that only make sense together, under the name that carries their stamp. */
const JOINED: Record<string, string> = {
  respondedAt: 'status',
  trackId: 'versionId',
  sentUrl: 'versionId',
};

export const stampNameOf = (table: TableName, field: string) =>
  (table === 'submissions' && JOINED[field]) || field;

function groupFields(table: TableName) {
  const groups = new Map<string, string[]>();
  for (const field of Object.keys(rowSchemas[table].shape)) {
    if (UNSTAMPED.includes(field)) continue;
    const name = stampNameOf(table, field);
    groups.set(name, [...(groups.get(name) ?? []), field]);
  }
  // The named field leads its group, so it is the first to break a tie.
  return [...groups].map(([name, fields]) => ({
    name,
    fields: [name, ...fields.filter((field) => field !== name)],
  }));
}

/** Per table, each stamp's name with the fields that it covers. */
export const STAMP_GROUPS = Object.fromEntries(
  TABLES.map((table) => [table, groupFields(table)]),
) as Record<TableName, ReturnType<typeof groupFields>>;

export const fieldTime = (row: AnyRow, stampName: string) =>
  row.fieldUpdatedAt ? (row.fieldUpdatedAt[stampName] ?? row.createdAt) : row.updatedAt;

const after = (timestamp: string, ms: number) => new Date(Date.parse(timestamp) + ms).toISOString();

export const justAfter = (timestamp: string) => after(timestamp, 1);

/** Well past the single milliseconds that a label merge adds, so a real edit never ties with one. */
const EDIT_STEP_MS = 100;

/** A correction beats what it corrects, on a slow clock too. */
export const editTime = (row: AnyRow, now: string) =>
  now > row.updatedAt ? now : after(row.updatedAt, EDIT_STEP_MS);

/** Writes field times in their one shortest form, so that equal rows have equal text. */
export function packFieldTimes(
  times: [stampName: string, time: string][],
  { createdAt, updatedAt }: Pick<AnyRow, 'createdAt' | 'updatedAt'>,
): AnyRow['fieldUpdatedAt'] {
  if (times.every(([, time]) => time === updatedAt)) return null;
  return Object.fromEntries(times.filter(([, time]) => time !== createdAt));
}

/** The row with `values` set, and those fields stamped `at`. */
export function stampEdit<T extends TableName>(
  table: T,
  row: RowOf<T>,
  values: Partial<RowOf<T>>,
  at: string,
): RowOf<T> {
  const edited = Object.keys(values).map((field) => stampNameOf(table, field));
  const next = { ...row, ...values, updatedAt: at > row.updatedAt ? at : row.updatedAt };
  const times = STAMP_GROUPS[table].map(({ name }): [string, string] => [
    name,
    edited.includes(name) ? at : fieldTime(row, name),
  ]);
  return { ...next, fieldUpdatedAt: packFieldTimes(times, next) };
}
