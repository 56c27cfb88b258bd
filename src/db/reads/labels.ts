/** Reads of labels. */
import type { Method } from '@/domain/rows';
import { nameKey } from '@/domain/text';

import { listOf } from '../storedRows';
import type { Db } from '../tables';
import { pageByName } from './nameSearch';
import { FIRST_PAGE } from './page';
import { isVisible, lastPitchOf, pitchCountOf } from './visibility';

const visibleLabels = (db: Db) => db.selectFrom('labels').where(isVisible('labels'));

const listedLabels = (db: Db) =>
  visibleLabels(db).select(['id', 'name', 'favorite', 'preferredMethod']);

const labelChoices = (db: Db) =>
  listedLabels(db)
    .select(['followUpDays', 'submissionUrl', 'nameKey'])
    .select(lastPitchOf<Method>('labels', 'method').as('lastMethod'));

export const hasLabels = async (db: Db) => !!(await listedLabels(db).limit(1).executeTakeFirst());

/** Favourites first, then by name. */
export const readLabels = (db: Db, search = '', page = FIRST_PAGE) =>
  pageByName(listedLabels(db), search, page)
    .select(pitchCountOf('labels').as('pitchCount'))
    .orderBy('favorite', 'desc')
    .orderBy('searchText')
    .orderBy('id')
    .execute();

/** Favourites first, then those used last. */
export const readLabelChoices = (db: Db, search = '', page = FIRST_PAGE) =>
  pageByName(labelChoices(db), search, page)
    .orderBy('favorite', 'desc')
    .orderBy(lastPitchOf('labels', 'createdAt'), 'desc')
    .orderBy('searchText')
    .orderBy('id')
    .execute();

export const readLabelChoicesById = (db: Db, ids: string[]) =>
  labelChoices(db).where('id', 'in', listOf(ids)).execute();

export const readLabel = async (db: Db, id: string) =>
  (await visibleLabels(db)
    .selectAll()
    .select(pitchCountOf('labels').as('pitchCount'))
    .where('id', '=', id)
    .executeTakeFirst()) ?? null;

export const readLabelsNamed = (db: Db, name: string) =>
  visibleLabels(db).selectAll().where('nameKey', '=', nameKey(name)).orderBy('id').execute();
