/** From stored rows to a backup, and from a backup to the rows that restore it. */
import { BACKUP_VERSION, type Backup } from './backup';
import { changedValues } from './plan';
import type { AnyRow, Profile, RowOf, TableName, Version } from './rows';
import { editTime, stampEdit } from './stamps';
import { currentVersionOf } from './tracks';

type Records = Omit<Backup, 'schemaVersion' | 'exportedAt'>;

const idsOf = (rows: AnyRow[]) => new Set(rows.map(({ id }) => id));

const oldestFirst = <Row extends AnyRow>(rows: Row[]) =>
  [...rows].sort((a, b) =>
    (a.createdAt === b.createdAt ? a.id < b.id : a.createdAt < b.createdAt) ? -1 : 1,
  );

/** Takes the visible rows and all events, and answers them as the app shows them. */
export function buildBackup(visible: Records, now: Date): Backup {
  const trackIds = idsOf(visible.tracks);
  const pitchIds = idsOf(visible.submissions);
  const versions = oldestFirst(visible.versions.filter(({ trackId }) => trackIds.has(trackId)));
  const events = oldestFirst(
    visible.events.filter(({ deleted, submissionId }) => !deleted && pitchIds.has(submissionId)),
  );

  const newestVersions = new Map<string, Version[]>();
  for (const version of versions) {
    newestVersions.set(version.trackId, [version, ...(newestVersions.get(version.trackId) ?? [])]);
  }
  const postponements = new Map<string, number>();
  for (const { submissionId } of events.filter(({ type }) => type === 'postponed')) {
    postponements.set(submissionId, (postponements.get(submissionId) ?? 0) + 1);
  }

  return {
    schemaVersion: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    profile: visible.profile,
    tracks: oldestFirst(visible.tracks).map((track) => ({
      ...track,
      deleted: false,
      currentVersionId: currentVersionOf(track, newestVersions.get(track.id) ?? [])?.id ?? null,
    })),
    versions: versions.map((version) => ({ ...version, deleted: false })),
    labels: oldestFirst(visible.labels).map((label) => ({
      ...label,
      deleted: false,
      mergedInto: null,
    })),
    submissions: oldestFirst(visible.submissions).map((pitch) => ({
      ...pitch,
      postponeCount: postponements.get(pitch.id) ?? 0,
    })),
    events,
  };
}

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
