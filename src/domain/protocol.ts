/** What the app and the server agree on for moving rows. `docs/api.md` describes it in words. */
import { z } from 'zod';

import {
  rowSchemas,
  TABLES,
  timestampSchema,
  type AnyRow,
  type TableName,
  type TableRow,
} from './rows';

/** The most that a server takes in one push unless it is set otherwise. More gets 413. */
export const PUSH_LIMITS = { items: 1000, bytes: 8 * 1024 * 1024 } as const;

/** A page of a pull ends at whichever of these comes first. */
export const PAGE_LIMITS = { rows: 1000, bytes: 1024 * 1024 } as const;

/** A pull that asks to wait for longer waits this long. */
export const MAX_WAIT_SECONDS = 25;

/** A request that names more checkpoints is told that one is lost. */
export const MAX_KNOWN_CHECKPOINTS = 20;

export const SYNC_HEADERS = {
  /** In a request: the checkpoints that the device has seen, separated by commas. */
  known: 'sync-checkpoints',
  /** In a request: a name that the device chose. Its push does not end its own waiting pull. */
  device: 'sync-device',
  /** In an answer: the account's latest checkpoint, which covers every row of that call. */
  latest: 'sync-checkpoint',
  /** In an answer: `true` when the server lacks one of the known checkpoints. */
  lost: 'sync-lost',
  /** In an answer: `true` when the pull's `wait` was honoured, so the next can follow at once. */
  waited: 'sync-waited',
  /** In an answer: the server's time, in milliseconds since 1970. */
  time: 'sync-time',
} as const;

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

const wholeNumber = z.string().regex(/^\d+$/, 'Expected a whole number').transform(Number);

export const pullQuerySchema = z.object({
  since: z.iso.datetime({ offset: true }).optional(),
  limit: wholeNumber.pipe(z.number().min(1).max(PAGE_LIMITS.rows)).optional(),
  wait: wholeNumber.transform((seconds) => Math.min(seconds, MAX_WAIT_SECONDS)).optional(),
});

const changeSchemas = new Map<unknown, z.ZodType>(
  TABLES.map((table) => [
    table,
    z.compile(z.object({ table: z.string(), row: rowSchemas[table] })),
  ]),
);

/** The answer of `GET /sync`. `cursor` is the next `since`. What only a newer app can read is skipped. */
export const pullPageSchema = z
  .object({
    changes: z.array(z.custom<{ table?: unknown } | null>()),
    cursor: timestampSchema,
    hasMore: z.boolean(),
  })
  .transform((page) => {
    const changes = page.changes.flatMap(
      (change) => changeSchemas.get(change?.table)?.safeParse(change).data ?? [],
    ) as TableRow[];
    return { ...page, changes, ...(changes.length < page.changes.length && { skipped: true }) };
  });

/** The answer of `GET /account`. */
export const accountSchema = z.object({ name: z.string() });

/** The `code` of a 401 whose token belonged to an account that has been deleted. */
export const ACCOUNT_DELETED = 'account_deleted';

/** The body of every other refusal. A newer server may send a `code` that is not known here. */
export const errorAnswerSchema = z.object({ message: z.string(), code: z.string().optional() });

export type PushBody = z.output<typeof pushBodySchema>;
export type PushAnswer = z.output<typeof pushAnswerSchema>;
export type Rejection = PushAnswer['rejected'][number];
