/** What the app and the server agree on for moving rows. `docs/api.md` describes it in words. */
import { z } from 'zod';

import { rowSchemas, timestampSchema, type AnyRow, type TableName, type TableRow } from './rows';

/** The most that a server takes in one push unless it is set otherwise. More gets 413. */
export const PUSH_LIMITS = { items: 1000, bytes: 8 * 1024 * 1024 } as const;

/** A page of a pull ends at whichever of these comes first. */
export const PAGE_LIMITS = { rows: 1000, bytes: 1024 * 1024 } as const;

export const PUSH_OPS = ['upsert', 'delete'] as const;

export interface PushItem {
  table: TableName;
  rowId: string;
  op: (typeof PUSH_OPS)[number];
  /** The whole row. */
  payload: AnyRow;
}

/** The body of `POST /sync`, in outline only: a bad item is refused alone, not with its batch. */
export const pushBodySchema = z.object({
  items: z.array(
    z.object({
      table: z.string(),
      rowId: z.string(),
      op: z.string(),
      payload: z.custom<object>(
        (value) => typeof value === 'object' && value !== null && !Array.isArray(value),
        'Expected a row',
      ),
    }),
  ),
});

/** The answer of `POST /sync`: 200 when the list is empty, else 422. Unlisted items are stored. */
export const pushAnswerSchema = z.object({
  rejected: z.array(z.object({ index: z.int().min(0), message: z.string() })),
});

export const pullQuerySchema = z.object({ since: z.iso.datetime({ offset: true }).optional() });

const changeIn = <T extends TableName>(table: T) =>
  z.object({ table: z.literal(table), row: rowSchemas[table] });

export const changeSchema = z.discriminatedUnion('table', [
  changeIn('profile'),
  changeIn('tracks'),
  changeIn('versions'),
  changeIn('labels'),
  changeIn('submissions'),
  changeIn('events'),
]) satisfies z.ZodType<TableRow>;

/** The answer of `GET /sync`. `cursor` is the next `since`. */
export const pullPageSchema = z.object({
  changes: z.array(changeSchema),
  cursor: timestampSchema,
  hasMore: z.boolean(),
});

/** The body of every other refusal. */
export const errorAnswerSchema = z.object({ message: z.string() });

export type PushBody = z.output<typeof pushBodySchema>;
export type PushAnswer = z.output<typeof pushAnswerSchema>;
export type Rejection = PushAnswer['rejected'][number];
export type PullPage = z.output<typeof pullPageSchema>;
