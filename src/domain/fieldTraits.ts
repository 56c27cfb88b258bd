/** What a field's schema can say beyond its type. `fields.ts` reads it back. */
import { z } from 'zod';

export interface FieldTraits {
  /** The first release lacks it, so a row that leaves it out says nothing about it. */
  newer?: boolean;
  /** A user types it, so a text that loses a merge is kept. */
  typed?: boolean;
  /** Search looks in it. A table's first such field is its `searchText`, and the rest its `detailText`. */
  searchedAs?: 'name' | 'note';
  /** It only makes sense with this other field, and shares its stamp. */
  movesWith?: string;
  /** It holds the id of the row's parent in this table. */
  parentIn?: string;
}

const registry = z.registry<FieldTraits>();

export function withTraits<Schema extends z.ZodType>(schema: Schema, traits: FieldTraits): Schema {
  const own = schema.clone();
  registry.add(own, { ...traitsOf(schema), ...traits });
  return own;
}

export const traitsOf = (schema: z.ZodType): FieldTraits => registry.get(schema) ?? {};
