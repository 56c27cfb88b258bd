/** Checks a backup's ids as its records pass, in any order of lists. It keeps only the ids. */
import { BACKUP_LISTS, type BackupList } from './backup';
import { PARENTS, valueOf } from './fields';
import { phrase, type Phrase } from './phrase';
import type { AnyRow } from './rows';

const perList = <Value>(create: () => Value) =>
  Object.fromEntries(BACKUP_LISTS.map((list) => [list, create()])) as Record<BackupList, Value>;

/** A repeated id would overwrite a record, and a record without its parent would never show. */
export function createReferenceCheck() {
  const seen = perList(() => new Set<string>());
  /** For each parent that has not come yet, the first place that refers to it. */
  const awaited = perList(() => new Map<string, string>());
  let repeatedAt: string | undefined;

  function add(list: BackupList, rows: AnyRow[], firstIndex: number) {
    rows.forEach((row, position) => {
      const index = firstIndex + position;
      if (seen[list].has(row.id)) repeatedAt ??= `${list}[${index}]`;
      seen[list].add(row.id);
      awaited[list].delete(row.id);
      for (const { field, table: parents } of PARENTS[list]) {
        const id = String(valueOf(row, field));
        if (seen[parents].has(id) || awaited[parents].has(id)) continue;
        awaited[parents].set(id, `${list}[${index}].${field}`);
      }
    });
  }

  /** Ask once every record has been added. */
  function problem(): Phrase | null {
    if (repeatedAt)
      return phrase('This backup is damaged: {{place}} repeats an id.', { place: repeatedAt });
    for (const list of BACKUP_LISTS) {
      const [place] = awaited[list].values();
      if (place)
        return phrase('This backup is damaged: {{place}} refers to a missing record.', { place });
    }
    return null;
  }

  return { add, problem };
}
