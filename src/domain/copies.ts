/** The local copies on one device, one for each account that has used it, and what may be done with them. */
import { z } from 'zod';

/** A browser's SQLite has room for six files, and the open copy needs two. */
export const MAX_COPIES = 5;

export const copyEntrySchema = z.object({
  file: z.string(),
  server: z.string(),
  userId: z.string(),
  /** The account's name, once its server has told it. */
  name: z.string().optional(),
  /** Its user signed out, so only that account may see what it holds. */
  signedOut: z.boolean().optional(),
  /** The user has chosen to keep it as it is, and is not asked again. */
  putAside: z.boolean().optional(),
  holds: z.object({ tracks: z.int(), labels: z.int(), pitches: z.int() }).optional(),
});

export type CopyEntry = z.output<typeof copyEntrySchema>;

/** Left open when another account took over, as after a lost server. That account may take it. */
export const isStranded = (entry: CopyEntry) => !entry.signedOut;

export const awaitsDecision = (entry: CopyEntry) =>
  isStranded(entry) && !!entry.holds && !entry.putAside;
