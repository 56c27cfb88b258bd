/** A label's figures, counted from its sends. Each is SQL about the row `labels` of its query. */
import { sql, type RawBuilder, type SqlBool } from 'kysely';

const IS_REPLY = sql.raw(`in ('interested', 'accepted', 'rejected')`);

/** Written to the letter as in the partial index. A withdrawal repeats Interested, and is no reply. */
const repliesToPitch = sql`from events indexed by repliesByPitch
  where submissionId = pitch.id and not deleted and type = 'status_changed' and toValue ${IS_REPLY}
    and coalesce(field, '') not in ('withdrawn', 'replaced')`;

/** `storedDay` in SQL. */
const replyDay = sql`coalesce(onDate, case when at <> pitch.createdAt and createdAt =
  iif(fieldUpdatedAt is null, updatedAt, coalesce(fieldUpdatedAt ->> 'onDate', createdAt))
  then date(at, 'localtime') end)`;

/** Sorts after every day. */
const UNDATED = sql.lit('~');

const dayAndStatus = (day: RawBuilder<unknown>, status: RawBuilder<unknown>) =>
  sql`iif(${day} >= pitch.sentDate, ${day} || ${status}, ${UNDATED})`;

const earliestInHistory = sql`min(${dayAndStatus(replyDay, sql`toValue`)})`;

/** A pitch's first reply, such as "2027-01-04rejected". Null if it had none. */
const firstReply = sql`(select
  iif(coalesce(${earliestInHistory}, ${UNDATED}) = ${UNDATED} and status ${IS_REPLY},
    ${dayAndStatus(sql`respondedAt`, sql`status`)}, ${earliestInHistory})
  ${repliesToPitch})`;

const isGivenUp = sql`status = 'no_response' and closeReason is null`;

const ownPitches = sql`from submissions as pitch indexed by sendsByLabel
  where pitch.shown and pitch.labelId = labels.id`;

const sends = sql`(select reply, givenUp, julianday(substr(reply, 1, 10)) - julianday(sentDate) as days
  from (select sentDate, min(${firstReply}) as reply, max(${isGivenUp}) as givenUp
    ${ownPitches} group by sentDate))`;

const totals = sql`(select count(reply) as answered,
    count(*) filter (where reply is not null or givenUp) as settled,
    count(days) as dated,
    jsonb_group_array(days order by days) filter (where days is not null) as waits
  from ${sends})`;

const usualWait = sql`case when dated > 0 then
  round(((waits ->> ((dated - 1) / 2)) + (waits ->> (dated / 2))) / 2.0) end`;

const likedPitches = sql`${ownPitches} and status in ('interested', 'accepted')`;

export const lastLiked = sql`(select max(sentDate || createdAt) ${likedPitches})`;

export const owesAnswer = sql<SqlBool>`exists (select 1 ${ownPitches} and status = 'pending')`;

/** A `LabelRecord`, as JSON. */
export const recordOfLabel = sql<string>`(select json_object(
    'answered', answered, 'settled', settled, 'usualWait', ${usualWait},
    'liked', (select title from tracks where id = (select trackId ${likedPitches}
      order by sentDate desc, createdAt desc, id desc limit 1)),
    'owesAnswer', json(iif(${owesAnswer}, 'true', 'false')))
  from ${totals})`;

/** Each `FirstReply`, quickest first, as JSON. */
export const repliesOfLabel = sql<string>`(select json_group_array(
    json_object('days', days, 'status', substr(reply, 11)) order by days, substr(reply, 11))
  from ${sends} where days is not null)`;

export const tracksAccepted = sql<number>`(select count(distinct trackId) ${ownPitches}
  and status = 'accepted')`;

export const lastSentDate = sql<string | null>`(select max(sentDate) ${ownPitches})`;

export const usualWaitOfLabel = sql`(select ${usualWait} from ${totals})`;

/**
 * The share of sends answered, counting one more of each kind so that 1 of 1 does not beat 5 of 6.
 * Null where none is settled.
 */
export const readinessToAnswer = sql`(select (total(answered) + 1) / (nullif(count(*), 0) + 2)
  from (select max(case when status ${IS_REPLY} then 1 else exists (select 1 ${repliesToPitch}) end)
      as answered, max(${isGivenUp}) as givenUp ${ownPitches} group by sentDate)
  where answered or givenUp)`;
