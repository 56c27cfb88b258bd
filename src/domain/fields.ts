/** What follows from the row schemas, for the merge, the local copy and the backup. */
import { z } from 'zod';

import { traitsOf, type FieldTraits } from './fieldTraits';
import { rowSchemas, TABLES, type TableName } from './rows';

export interface FieldFacts extends FieldTraits {
  name: string;
  /** SQLite has no booleans or objects, so those two are converted. */
  kind: 'boolean' | 'object' | 'plain';
}

/** Fields that are edited and merged as one, under the name of the first. */
export interface StampGroup {
  name: string;
  fields: string[];
  newer: boolean;
}

/** These are merged by rules of their own. */
const UNSTAMPED = ['id', 'userId', 'createdAt', 'updatedAt', 'fieldUpdatedAt', 'textEdits'];

function kindOf(schema: z.core.$ZodType): FieldFacts['kind'] {
  if (schema instanceof z.ZodDefault || schema instanceof z.ZodNullable) {
    return kindOf(schema.unwrap());
  }
  if (schema instanceof z.ZodBoolean) return 'boolean';
  return schema instanceof z.ZodRecord ? 'object' : 'plain';
}

const perTable = <Value>(derive: (table: TableName) => Value) =>
  Object.fromEntries(TABLES.map((table) => [table, derive(table)])) as Record<TableName, Value>;

export const FIELDS = perTable((table) =>
  Object.entries<z.ZodType>(rowSchemas[table].shape).map(([name, schema]): FieldFacts => ({
    name,
    kind: kindOf(schema),
    ...traitsOf(schema),
  })),
);

const namesOf = (fields: FieldFacts[]) => fields.map(({ name }) => name);

export const STAMP_GROUPS = perTable((table) =>
  FIELDS[table]
    .filter(({ name, movesWith }) => !movesWith && !UNSTAMPED.includes(name))
    .map(({ name, newer = false }): StampGroup => {
      const followers = FIELDS[table].filter(({ movesWith }) => movesWith === name);
      return { name, fields: [name, ...namesOf(followers)], newer };
    }),
);

export const TYPED_FIELDS = perTable((table) =>
  namesOf(FIELDS[table].filter(({ typed }) => typed)),
);

/** Per table, each field that refers to a parent, with that parent's table. */
export const PARENTS = perTable((table) =>
  FIELDS[table].flatMap(({ name, parentIn }) =>
    parentIn ? [{ field: name, table: parentIn as Exclude<TableName, 'profile'> }] : [],
  ),
);

export const valueOf = (row: object, field: string): unknown => row[field as keyof typeof row];
