/** The backup file: its schema, and how it is written, read and checked. */
import { z } from 'zod';

import { phrase, Refusal, refuseIf, type Phrase } from './phrase';
import { rowSchemas, timestampSchema } from './rows';

export const BACKUP_VERSION = 1;

const MAX_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_MEGABYTES * 1024 * 1024;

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

const PARENT_LISTS = {
  trackId: 'tracks',
  versionId: 'versions',
  labelId: 'labels',
  submissionId: 'submissions',
} as const;

const headerSchema = z.object({ schemaVersion: z.int().min(1) });

export const backupSizeProblem = (bytes: number): Phrase | null =>
  bytes > MAX_BACKUP_BYTES
    ? phrase('This file is over {{max}} MB, the most that can be restored.', { max: MAX_MEGABYTES })
    : null;

/** A bare U+FFFD is what is left of a letter in another encoding, so an export escapes its own. */
export const writeBackup = (backup: Backup) => JSON.stringify(backup).replace(/\uFFFD/g, '\\ufffd');

function parseJson(text: string): unknown {
  if (text.includes('\uFFFD')) {
    throw new Refusal(phrase('This file is not UTF-8 text. Save it as UTF-8 and try again.'));
  }
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    throw new Refusal(phrase('This file is not valid JSON in UTF-8. It may be cut short.'));
  }
}

function versionProblem(json: unknown): Phrase | null {
  const version = headerSchema.safeParse(json).data?.schemaVersion;
  if (version === undefined) return phrase('This file is not a backup from this app.');
  return version > BACKUP_VERSION
    ? phrase('This backup is from a newer version of the app. Update the app to restore it.')
    : null;
}

/** A repeated id would overwrite a record, and a record without its parent would never show. */
function referenceProblem(backup: Backup): Phrase | null {
  const known = new Map(BACKUP_LISTS.map((list) => [list, new Set<unknown>()]));
  for (const list of BACKUP_LISTS) {
    const references = Object.entries(PARENT_LISTS).filter(
      ([field]) => field in rowSchemas[list].shape,
    );
    for (const [index, row] of backup[list].entries()) {
      if (known.get(list)?.has(row.id)) {
        const place = `${list}[${index}]`;
        return phrase('This backup is damaged: {{place}} repeats an id.', { place });
      }
      known.get(list)?.add(row.id);
      for (const [field, parents] of references) {
        if (known.get(parents)?.has(row[field as keyof typeof row])) continue;
        const place = `${list}[${index}].${field}`;
        return phrase('This backup is damaged: {{place}} refers to a missing record.', { place });
      }
    }
  }
  return null;
}

/** Throws a `Refusal` that names the cause. */
export function readBackup(text: string): Backup {
  refuseIf(backupSizeProblem(text.length));
  const json = parseJson(text);
  refuseIf(versionProblem(json));
  const { data: backup, error } = z.compile(backupSchema).safeParse(json);
  if (error) {
    const place = z.core.toDotPath(error.issues[0]?.path ?? []);
    throw new Refusal(
      phrase('This backup is damaged: {{place}} is missing or not valid.', { place }),
    );
  }
  refuseIf(referenceProblem(backup));
  return backup;
}
