/** The format of the backup file. */
import { z } from 'zod';

import { rowSchemas, TABLES, timestampSchema, type TableName } from './rows';

export const BACKUP_VERSION = 1;

export type BackupList = Exclude<TableName, 'profile'>;

/** Parents come before their children. */
export const BACKUP_LISTS = TABLES.filter((table) => table !== 'profile');

const lists = Object.fromEntries(BACKUP_LISTS.map((list) => [list, z.array(rowSchemas[list])])) as {
  [List in BackupList]: z.ZodArray<(typeof rowSchemas)[List]>;
};

export const backupSchema = z
  .object({
    schemaVersion: z.literal(BACKUP_VERSION),
    exportedAt: timestampSchema,
    profile: rowSchemas.profile,
    ...lists,
  })
  .meta({ title: 'Music Pitching Tracker backup' });

export type Backup = z.output<typeof backupSchema>;

/** Takes how much of the work is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** A whole backup in memory. The app reads files of any size, so it uses `checkBackup`. */
export const readBackup = (text: string): Backup => backupSchema.parse(JSON.parse(text));
