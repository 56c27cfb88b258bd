/** What an event means. The four stored types carry every step, told apart by their `field`. */
import {
  CLOSE_REASONS,
  RESPONSES,
  type CloseReason,
  type Status,
  type SubmissionEvent,
} from './rows';

/** The `field` of an `edited` event that is no edit: the producer chased, or noted what was said. */
export const FOLLOWED_UP = 'followedUp';
export const SAID = 'said';

/** The `field` of a `status_changed` event that gives the same response again. */
export const REPEATED = 'repeated';

/** The `field` of an `edited` event that corrects an earlier event's note or day. */
export const CORRECTED = { note: 'replyNote', onDate: 'replyDay' } as const;

/** The first release stored no reason, but wrote this note in the device's language. */
const WITHDRAWAL_NOTE =
  /^(Withdrawn, because .+ accepted the track|Retirado, porque .+ aceptó el tema)\.$/;

/** A `status_changed` event by which the producer ended a pitch has the reason as its `field`. */
export function closeReasonIn({ type, field, toValue, note }: SubmissionEvent): CloseReason | null {
  if (type !== 'status_changed') return null;
  if (toValue === 'no_response' && WITHDRAWAL_NOTE.test(note ?? '')) return 'withdrawn';
  return CLOSE_REASONS.find((reason) => reason === field) ?? null;
}

export const statusIn = ({ type, toValue }: SubmissionEvent): Status =>
  (type === 'status_changed' && RESPONSES.find((status) => status === toValue)) || 'pending';

/** Events can share a stamp. A closing then comes last, and among responses the value decides, as in a merge. */
function orderKey(event: SubmissionEvent) {
  const { type, at, field, toValue, onDate, id } = event;
  const status = `${closeReasonIn(event) ? 1 : 0} ${toValue} ${onDate ?? ''}`;
  return `${type === 'created' ? 0 : 1} ${at} ${type === 'status_changed' ? status : (field ?? '')} ${id}`;
}

export const oldestFirst = (events: SubmissionEvent[]) =>
  [...events].sort((a, b) => (orderKey(a) < orderKey(b) ? -1 : 1));
