/** Which rows the app shows. A deleted row stays while live work refers to it. */
import { sql, type SqlBool } from 'kysely';

import { PARENTS } from '@/domain/fields';

type Parent = 'tracks' | 'versions' | 'labels';

const REFERENCE = Object.fromEntries(PARENTS.submissions.map(({ table, field }) => [table, field]));

/** Written to the letter as in the partial indexes, so that SQLite uses them. */
export const pitchIsShown = sql<SqlBool>`submissions.shown`;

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

export const isAccepted = sql<SqlBool>`exists (select 1 ${pitchesOf('tracks')}
  and +pitch.status = 'accepted')`;

/** A column of the pitch that was logged last. */
export const lastPitchOf = <Value>(table: Parent, column: 'createdAt' | 'method') =>
  sql<Value | null>`(select pitch.${sql.raw(column)} ${pitchesOf(table)}
    order by pitch.createdAt desc limit 1)`;

/** `closeReasonOf` in SQL: whether the producer withdrew or replaced the pitch. */
export const isClosedByProducer = sql<SqlBool>`(closeReason is not null
  and (followUpDate is null or status not in ('pending', 'interested')))`;
