/** Checks a whole backup file before any of it is restored. */
import { z } from 'zod';

import {
  BACKUP_LISTS,
  BACKUP_VERSION,
  backupSchema,
  type BackupList,
  type OnProgress,
} from './backup';
import { ONE_PIECE_BYTES, readInPieces, type BackupFile } from './backupJson';
import { createReferenceCheck } from './backupReferences';
import { phrase, Refusal, refuseIf, type Phrase } from './phrase';
import { rowSchemas, type AnyRow, type Profile } from './rows';

/** Far more than the longest record. A file that goes this far without one is not read to its end. */
const MAX_BYTES_WITHOUT_RECORD = 4 * 1024 * 1024;

interface Batch {
  list: BackupList;
  rows: AnyRow[];
}

export interface CheckedBackup {
  profile: Profile;
  counts: Record<BackupList, number>;
  /** Hands over every record, in the file's order. */
  forEachBatch(take: (batch: Batch) => Promise<void>): Promise<void>;
}

const NOT_A_BACKUP = phrase('This file is not a backup from this app.');

const versionSchema = z.object({ schemaVersion: z.int().min(1) });

function versionProblem(root: unknown): Phrase | null {
  const version = versionSchema.safeParse(root).data?.schemaVersion;
  if (version === undefined) return NOT_A_BACKUP;
  return version > BACKUP_VERSION
    ? phrase('This backup is from a newer version of the app. Update the app to restore it.')
    : null;
}

const invalidAt = (path: PropertyKey[]) =>
  phrase('This backup is damaged: {{place}} is missing or not valid.', {
    place: z.core.toDotPath(path),
  });

const firstPathOf = ({ issues }: z.ZodError) => issues[0]?.path ?? [];

/** Throws a `Refusal` that names the cause. */
export async function checkBackup(
  file: BackupFile,
  onProgress?: OnProgress,
): Promise<CheckedBackup> {
  const lists = BACKUP_LISTS.map(
    (list) => [list, z.compile<z.ZodType<AnyRow>>(rowSchemas[list])] as const,
  );
  const counts = { tracks: 0, versions: 0, labels: 0, submissions: 0, events: 0 };
  const references = createReferenceCheck();
  // A small file's records wait for the restore. A large one is read again.
  const kept: Batch[] | null = file.size <= ONE_PIECE_BYTES ? [] : null;
  // Reported last, since a newer version or a cut-off end further on is the truer cause.
  let damage: Phrase | null = null;
  let lastRecordAt = 0;

  const remainder = await readInPieces(file, ({ root, items, bytesRead }) => {
    for (const [list, schema] of lists) {
      const rows: AnyRow[] = [];
      for (const item of items[list] ?? []) {
        const { data: row, error } = schema.safeParse(item);
        if (error) {
          damage ??= invalidAt([list, counts[list] + rows.length, ...firstPathOf(error)]);
          break;
        }
        rows.push(row);
      }
      if (rows.length === 0) continue;
      references.add(list, rows, counts[list]);
      counts[list] += rows.length;
      kept?.push({ list, rows });
      lastRecordAt = bytesRead;
    }
    if (bytesRead - lastRecordAt > MAX_BYTES_WITHOUT_RECORD)
      throw new Refusal(versionProblem(root) ?? damage ?? NOT_A_BACKUP);
    onProgress?.(bytesRead / file.size);
  });

  refuseIf(versionProblem(remainder) ?? damage);
  const { data: header, error } = backupSchema.safeParse(remainder);
  if (error) throw new Refusal(invalidAt(firstPathOf(error)));
  refuseIf(references.problem());

  async function forEachBatch(take: (batch: Batch) => Promise<void>) {
    if (kept) {
      for (const batch of kept) await take(batch);
      return;
    }
    await readInPieces(file, async ({ items }) => {
      for (const [list, schema] of lists) {
        const rows = items[list]?.map((item) => schema.parse(item));
        if (rows?.length) await take({ list, rows });
      }
    });
  }
  return { profile: header.profile, counts, forEachBatch };
}
