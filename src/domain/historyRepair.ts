/**
 * A pitch's fields merge one by one, while its events all survive. An Undo, a closing or a corrected
 * date can therefore cover another device's answer. The history is then the truth.
 */
import { repair, stampEdit } from './edits';
import { closeReasonIn, CORRECTED, oldestFirst } from './eventKinds';
import { dayTime, storedDay } from './history';
import { changedValues } from './plan';
import { replay } from './replay';
import { daySchema, STATUSES, type Submission, type SubmissionEvent } from './rows';
import { fieldTime, latestOf, stampAfter, STEP_MS } from './stamps';

/** The first release edits a reply date on the pitch alone. This carries it to the response. */
function withReplyDaysEdited(pitch: Submission, events: SubmissionEvent[]) {
  return events
    .filter(({ field }) => field === 'respondedAt')
    .reduce((all, edit) => {
      const [day, at] = edit.deleted ? [edit.fromValue, edit.updatedAt] : [edit.toValue, edit.at];
      const responses = all.filter(
        ({ type, deleted, at: said }) => type === 'status_changed' && !deleted && said < edit.at,
      );
      const dated = responses.filter((response) =>
        edit.deleted
          ? dayTime(response) === edit.at
          : dayTime(response) < edit.at && storedDay(response, pitch) === edit.fromValue,
      );
      const target =
        dated.filter(({ fromValue, toValue }) => fromValue !== toValue).at(-1) ?? dated.at(-1);
      const onDate = daySchema.safeParse(day).data ?? null;
      return all.map((event) =>
        event === target ? stampEdit('events', event, { onDate }, at) : event,
      );
    }, events);
}

const leavesDoubt = (event: SubmissionEvent) =>
  event.field === 'respondedAt' ||
  event.field === CORRECTED.onDate ||
  (event.type === 'status_changed' && (event.deleted || closeReasonIn(event) !== null));

function agreeWith(pitch: Submission, events: SubmissionEvent[]): Submission {
  const live = events.filter(({ deleted }) => !deleted);
  // Another client may have stored the pitch with a status that no event gave it.
  const first = events.find(({ type }) => type === 'status_changed');
  const atFirst = STATUSES.find((known) => known === first?.fromValue);
  const { status, closeReason, dating, ...dates } = replay(live, atFirst);
  const timeOf = (field: keyof Submission) => fieldTime('submissions', pitch, field);
  // A status well after the last event is one whose own event is still on its way.
  const lastEvent = events.reduce(
    (last, { updatedAt }) => latestOf(last, updatedAt),
    pitch.createdAt,
  );
  const isTold =
    events.some(leavesDoubt) && timeOf('status') <= stampAfter(lastEvent, 2 * STEP_MS.edit);
  const undated = status === 'pending' ? null : pitch.respondedAt;
  const respondedAt = dating ? storedDay(dating, pitch) : undated;
  const standing = changedValues(pitch, isTold ? { status, closeReason, respondedAt } : {});

  // A date is in doubt when an Undo or a closing set it, and other events can tell.
  const isInDoubt = (field: keyof typeof dates) =>
    live.some(({ at }) => at !== pitch.createdAt) &&
    events.some((event) =>
      event.deleted
        ? event.updatedAt === timeOf(field)
        : !!closeReasonIn(event) && event.at === timeOf(field),
    );
  const redated = repair('submissions', pitch, {
    ...(isInDoubt('followUpDate') && { followUpDate: dates.followUpDate }),
    ...(isInDoubt('exclusiveUntil') && { exclusiveUntil: dates.exclusiveUntil }),
  });
  // A value beats null on a tie. A new stamp would bounce between devices through an older server.
  const lacksOnlyReason = !pitch.closeReason && Object.keys(standing).join() === 'closeReason';
  return lacksOnlyReason ? { ...redated, closeReason } : repair('submissions', redated, standing);
}

/** Takes all of a pitch's events, undone ones too. What needs no repair is answered as it came. */
export function repairHistory(pitch: Submission, allEvents: SubmissionEvent[]) {
  const events = withReplyDaysEdited(pitch, oldestFirst(allEvents));
  return { pitch: agreeWith(pitch, events), events };
}
