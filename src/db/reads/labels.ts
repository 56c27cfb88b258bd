/** Reads of labels. */
import { nameKey } from '@/domain/text';

import { listOf } from '../storedRows';
import type { Db } from '../tables';
import { FIRST_ROWS } from './firstRows';
import { inDetails } from './matching';
import { pageByName } from './nameSearch';
import { isVisible, lastLoggedAt, lastMethodOfLabel, pitchCountOf } from './visibility';

export type ListedLabel = Awaited<ReturnType<typeof readLabels>>[number];

const visibleLabels = (db: Db) => db.selectFrom('labels').where(isVisible('labels'));

const LISTED = ['id', 'name', 'favorite', 'preferredMethod'] as const;

const listedLabels = (db: Db) => visibleLabels(db).select(LISTED);

const labelChoices = (db: Db) =>
  db
    .selectFrom('labels')
    .select([...LISTED, 'followUpDays', 'submissionUrl', 'nameKey'])
    .select(lastMethodOfLabel.as('lastMethod'));

export const hasLabels = async (db: Db) => !!(await listedLabels(db).limit(1).executeTakeFirst());

/** Favourites first, then by name. A search also looks in contact notes. */
export const readLabels = (db: Db, search = '', limit = FIRST_ROWS) =>
  pageByName(listedLabels(db), search, limit, [inDetails])
    .select('contactNote')
    .select(pitchCountOf('labels').as('pitchCount'))
    .orderBy('favorite', 'desc')
    .orderBy('sortName')
    .orderBy('id')
    .execute();

/** Favourites first, then those used last. */
export const readLabelChoices = (db: Db, search = '', limit = FIRST_ROWS) =>
  pageByName(labelChoices(db).where(isVisible('labels')), search, limit)
    .orderBy('favorite', 'desc')
    .orderBy(lastLoggedAt('labels'), 'desc')
    .orderBy('sortName')
    .orderBy('id')
    .execute();

/** One that was merged away is among them: it still stands for the label that remains. */
export const readLabelChoicesById = (db: Db, ids: string[]) =>
  labelChoices(db)
    .select('mergedInto')
    .where('id', 'in', listOf(ids))
    .where((eb) => eb.or([isVisible('labels'), eb('mergedInto', 'is not', null)]))
    .execute();

export const readLabel = async (db: Db, id: string) =>
  (await visibleLabels(db)
    .selectAll()
    .select(pitchCountOf('labels').as('pitchCount'))
    .where('id', '=', id)
    .executeTakeFirst()) ?? null;

/** For a screen, where another device can merge the label into its twin at any moment. */
export async function readLabelOrItsTwin(db: Db, id: string) {
  const label = await readLabel(db, id);
  if (label) return label;
  const [merged] = await readLabelChoicesById(db, [id]);
  return merged?.mergedInto ? readLabel(db, merged.mergedInto) : null;
}

export const readLabelsNamed = (db: Db, name: string) =>
  visibleLabels(db).selectAll().where('nameKey', '=', nameKey(name)).orderBy('id').execute();
