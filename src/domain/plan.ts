/** What a rule hands to the write path: the rows to change and the events to add. */
import type { FieldsOf, OtherText, RowOf, TableName } from './rows';

export type Edits<T extends TableName> = Partial<FieldsOf<T> & { deleted: boolean }>;

/** A field that is left out takes its schema's default, and one that has none fails the write. */
type NewRow = {
  [T in TableName]: { table: T; id: string; create: Partial<FieldsOf<T>> };
}[TableName];

/** `setRow` makes one whose values are checked against its table. */
export interface RowEdit {
  table: TableName;
  id: string;
  set: object;
  /** The values that the user had before them. A text that has changed since is kept. */
  seen?: object;
  /** Kept texts to drop, and to add. */
  dismiss?: OtherText[];
  keep?: OtherText[];
  /** The stamp, where it is not the present time. */
  at?: string;
}

export type RowChange = NewRow | RowEdit;

type EventFields = FieldsOf<'events'>;
export type NewEvent = Pick<EventFields, 'submissionId' | 'type' | 'onDate'> &
  Partial<Omit<EventFields, 'at'>>;

export interface Plan {
  rows: RowChange[];
  /** Each takes the stamp of its pitch, which must be among the rows. */
  events?: NewEvent[];
}

export const NO_CHANGE: Plan = { rows: [] };

export const setRow = <T extends TableName>(table: T, id: string, set: Edits<T>): RowEdit => ({
  table,
  id,
  set,
});

export const joinPlans = (plans: Plan[]): Plan => ({
  rows: plans.flatMap(({ rows }) => rows),
  events: plans.flatMap(({ events = [] }) => events),
});

/** The entries of `after` that differ from `before`. */
export function changedValues<V extends object>(before: NoInfer<Partial<V>>, after: V): Partial<V> {
  const entries = Object.entries(after).filter(
    ([field, value]) => value !== undefined && value !== before[field as keyof V],
  );
  return Object.fromEntries(entries) as Partial<V>;
}

/**
 * Sets the values that differ. A row that was deleted elsewhere but is still in use here comes back
 * to life with them, so with no values this only revives.
 */
export function editRow<T extends TableName>(
  table: T,
  row: RowOf<T>,
  values: Edits<T> = {},
): RowChange[] {
  const set = changedValues<object>(row, { deleted: false, ...values }) as Edits<T>;
  return Object.keys(set).length > 0 ? [setRow(table, row.id, set)] : [];
}

export const deleteRow = (table: TableName, id: string) => setRow(table, id, { deleted: true });
