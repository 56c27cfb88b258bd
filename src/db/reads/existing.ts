/** What the account already has, for an import to match its rows against. */
import { sql } from 'kysely';

import type { Existing } from '@/domain/sheets/catalogue';

import { loadRows } from '../storedRows';
import type { Db } from '../tables';
import { isVisible, shownPitches } from './visibility';

export async function readExisting(db: Db): Promise<Existing> {
  const versions = await loadRows(db, 'versions', isVisible('versions'));
  return {
    tracks: await loadRows(db, 'tracks', isVisible('tracks')),
    versions: versions.sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1)),
    labels: await loadRows(db, 'labels', sql`mergedInto is null and ${isVisible('labels')}`),
    pitches: await shownPitches(db).select(['versionId', 'labelId', 'sentDate']).execute(),
  };
}
