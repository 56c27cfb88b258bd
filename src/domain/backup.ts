/** The format of the backup file. */
import { z } from 'zod';

import { rowSchemas, timestampSchema } from './rows';

export const BACKUP_VERSION = 1;

export const backupSchema = z
  .object({
    schemaVersion: z.literal(BACKUP_VERSION),
    exportedAt: timestampSchema,
    profile: rowSchemas.profile,
    tracks: z.array(rowSchemas.tracks),
    versions: z.array(rowSchemas.versions),
    labels: z.array(rowSchemas.labels),
    submissions: z.array(rowSchemas.submissions),
    events: z.array(rowSchemas.events),
  })
  .meta({ title: 'Music Pitching Tracker backup' });

export type Backup = z.output<typeof backupSchema>;

/** Parents come before their children. */
export const BACKUP_LISTS = ['tracks', 'versions', 'labels', 'submissions', 'events'] as const;

export type BackupList = (typeof BACKUP_LISTS)[number];

/** Takes how much of the work is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** A whole backup in memory. The app reads files of any size, so it uses `checkBackup`. */
export const readBackup = (text: string): Backup => backupSchema.parse(JSON.parse(text));
