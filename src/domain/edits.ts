/** Changes one row, keeping its field times and the logs of its texts in step. */
import { TYPED_FIELDS, valueOf } from './fields';
import { changedValues, type Edits } from './plan';
import type { AnyRow, OtherText, RowOf, TableName, TextLog, Wording } from './rows';
import {
  fieldTime,
  groupsOf,
  groupTime,
  latestOf,
  stampAfter,
  STEP_MS,
  withFieldTimes,
} from './stamps';
import { afterEdit, othersBeside } from './textLog';

export const logsOf = (row: AnyRow) => ('textEdits' in row && row.textEdits) || {};

export function wordingOf(table: TableName, row: AnyRow, field: string): Wording {
  const text = valueOf(row, field);
  return { at: fieldTime(table, row, field), text: typeof text === 'string' ? text : '' };
}

export function withLog<Row extends AnyRow>(
  row: Row,
  field: string,
  change: (log: TextLog | undefined) => TextLog,
): Row {
  const logs = Object.entries({ ...logsOf(row), [field]: change(logsOf(row)[field]) });
  return { ...row, textEdits: Object.fromEntries(logs.sort(([a], [b]) => (a < b ? -1 : 1))) };
}

export const otherTextsOf = (table: TableName, row: AnyRow): OtherText[] =>
  TYPED_FIELDS[table].flatMap((field) =>
    othersBeside(logsOf(row)[field], wordingOf(table, row, field).text).map((other) => ({
      ...other,
      field,
    })),
  );

/** The row with `values` set and stamped `at`. The texts in `unseen` fields are kept beside them. */
export function stampEdit<T extends TableName>(
  table: T,
  row: RowOf<T>,
  values: Partial<RowOf<T>>,
  at: string,
  unseen: string[] = [],
): RowOf<T> {
  const stamped = withFieldTimes(
    { ...row, ...values, updatedAt: latestOf(at, row.updatedAt) },
    groupsOf(table, row).map((group) => [
      group,
      group.fields.some((field) => field in values) ? at : groupTime(row, group),
    ]),
  );
  return TYPED_FIELDS[table]
    .filter((field) => field in values)
    .reduce((next, field) => {
      const [before, after] = [wordingOf(table, row, field), wordingOf(table, stamped, field)];
      const seen = !unseen.includes(field);
      return withLog(next, field, (log) => afterEdit(log, { before, after, seen }));
    }, stamped);
}

/** A change that every device makes alike. Each field moves just past its own last stamp. */
export const repair = <T extends TableName>(table: T, row: RowOf<T>, values: Edits<T>) =>
  Object.entries(changedValues<object>(row, values)).reduce((next, [field, value]) => {
    const at = stampAfter(fieldTime(table, row, field), STEP_MS.repair);
    return stampEdit(table, next, { [field]: value } as Partial<RowOf<T>>, at);
  }, row);
