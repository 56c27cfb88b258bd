/** From a backup's records to the rows that restore them. */
import { stampEdit } from './edits';
import { changedValues } from './plan';
import type { Profile, RowOf, TableName } from './rows';
import { editTime } from './stamps';

/** What to store for a row of the file, or null if the account's own row stays as it is. */
export function restoredRow<T extends TableName>(
  table: T,
  saved: RowOf<T>,
  stored: RowOf<T> | undefined,
  { userId, now }: { userId: string; now: string },
): RowOf<T> | null {
  if (!stored) return { ...saved, userId };
  const merged = 'mergedInto' in stored && stored.mergedInto !== null;
  if (!stored.deleted || saved.deleted || merged) return null;
  return stampEdit(table, stored, { deleted: false } as Partial<RowOf<T>>, editTime(stored, now));
}

/** Every account has a profile, so one that nobody has edited counts as missing. */
export function restoredProfile(saved: Profile, stored: Profile, now: string): Profile | null {
  const { defaultFollowUpDays, reminderEnabled, reminderTime } = saved;
  const settings = changedValues(stored, { defaultFollowUpDays, reminderEnabled, reminderTime });
  if (stored.updatedAt !== stored.createdAt || Object.keys(settings).length === 0) return null;
  return stampEdit('profile', stored, settings, editTime(stored, now));
}
