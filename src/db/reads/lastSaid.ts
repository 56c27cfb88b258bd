/** What a label said last about a pitch: the note of its newest reply, or of a note on its own. */
import { sql } from 'kysely';

import { SAID } from '@/domain/eventKinds';

/** Whether an event's note holds the label's words. */
export const isSaid = sql`(field is ${sql.lit(SAID)}
  or (type = 'status_changed' and toValue in ('interested', 'accepted', 'rejected')))`;

const newest = (column: string) => sql<string | null>`(select ${sql.raw(column)} from events
  where submissionId = submissions.id and not events.deleted and events.note is not null and ${isSaid}
  order by coalesce(onDate, substr(at, 1, 10)) desc, at desc limit 1)`;

export const lastSaid = newest('events.note');

/** Sorts as the notes of several pitches do. */
export const lastSaidAt = newest(`coalesce(onDate, substr(at, 1, 10)) || ' ' || at`);
