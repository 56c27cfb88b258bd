/** Which rows the app shows. A deleted row stays while live work refers to it. */
import { sql, type SqlBool } from 'kysely';

import { PARENTS } from '@/domain/fields';
import type { Method } from '@/domain/rows';

import type { Db } from '../tables';

type Parent = 'tracks' | 'versions' | 'labels';

const REFERENCE = Object.fromEntries(PARENTS.submissions.map(({ table, field }) => [table, field]));

/** Written to the letter as in the partial indexes, so that SQLite uses them. */
export const pitchIsShown = sql<SqlBool>`submissions.shown`;

export const shownPitches = (db: Db) => db.selectFrom('submissions').where(pitchIsShown);

const pitchesOf = (table: Parent) =>
  sql.raw(
    `from submissions as pitch where pitch.shown and pitch.${REFERENCE[table]} = ${table}.id`,
  );

const hasLiveVersion = sql`exists (select 1 from versions as version
  where version.trackId = tracks.id and not version.deleted)`;

export const isVisible = (table: Parent) =>
  sql<SqlBool>`(not ${sql.raw(table)}.deleted or exists (select 1 ${pitchesOf(table)})
    ${table === 'tracks' ? sql`or ${hasLiveVersion}` : sql``})`;

export const pitchCountOf = (table: Parent) => sql<number>`(select count(*) ${pitchesOf(table)})`;

export const labelCountOfTrack = sql<number>`(select count(distinct pitch.labelId) ${pitchesOf('tracks')})`;

export const isAccepted = sql<SqlBool>`exists (select 1 ${pitchesOf('tracks')}
  and +pitch.status = 'accepted')`;

export const lastLoggedAt = (table: Parent) =>
  sql<string | null>`(select max(pitch.createdAt) ${pitchesOf(table)})`;

export const lastSentOfTrack = sql`(select max(pitch.sentDate) ${pitchesOf('tracks')})`;

/** By the day that it was sent, since an old pitch may be entered after a newer one. */
export const lastMethodOfLabel = sql<Method | null>`(select pitch.method ${pitchesOf('labels')}
  order by pitch.sentDate desc, pitch.createdAt desc limit 1)`;

/** `closeReasonOf` in SQL: whether the producer withdrew or replaced the pitch. */
export const isClosedByProducer = sql<SqlBool>`(closeReason is not null
  and (followUpDate is null or status not in ('pending', 'interested')))`;

/** `isOpen` in SQL. The plus keeps SQLite from starting with every open pitch. */
export const isOpenPitch = sql<SqlBool>`(+status in ('pending', 'interested')
  and (closeReason is null or followUpDate is not null))`;
