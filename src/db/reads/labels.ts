/** Reads of labels. */
import type { Method } from '@/domain/rows';
import { nameKey } from '@/domain/text';

import type { Db } from '../tables';
import { readLongList } from './longList';
import { isVisible, lastPitchOf, pitchCountOf } from './visibility';

const visibleLabels = (db: Db) => db.selectFrom('labels').where(isVisible('labels'));

const listedLabels = (db: Db) =>
  visibleLabels(db)
    .select(['id', 'name', 'favorite', 'preferredMethod', 'searchText'])
    .orderBy('favorite', 'desc');

/** Favourites first, then by name. */
export const readLabels = (db: Db) =>
  readLongList(
    db,
    listedLabels(db).select(pitchCountOf('labels').as('pitchCount')).orderBy('searchText'),
  );

/** Favourites first, then those used last. */
export const readLabelChoices = (db: Db) =>
  readLongList(
    db,
    listedLabels(db)
      .select(['followUpDays', 'submissionUrl', 'nameKey'])
      .select(lastPitchOf<Method>('labels', 'method').as('lastMethod'))
      .orderBy(lastPitchOf('labels', 'createdAt'), 'desc')
      .orderBy('searchText'),
  );

export const readLabel = async (db: Db, id: string) =>
  (await visibleLabels(db)
    .selectAll()
    .select(pitchCountOf('labels').as('pitchCount'))
    .where('id', '=', id)
    .executeTakeFirst()) ?? null;

export const readLabelsNamed = (db: Db, name: string) =>
  visibleLabels(db).selectAll().where('nameKey', '=', nameKey(name)).orderBy('id').execute();
