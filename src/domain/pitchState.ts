/** Where a pitch stands: open or closed, due or not, and which link the label has. */
import { plusDays, type Day } from './days';
import { linkKey } from './links/services';
import type { Status, Submission } from './rows';

/** A pitch with the names and the present link that lists show beside it. */
export interface Pitch extends Submission {
  trackTitle: string;
  versionLabel: string;
  demoUrl: string | null;
  labelName: string;
  /** Where the two links differ: all that this label got for the track, separated by spaces. */
  linksSent: string | null;
}

type Timing = Pick<Submission, 'status' | 'sentDate' | 'followUpDate' | 'closeReason'>;

const isUndecided = (status: Status) => status === 'pending' || status === 'interested';

/** An older app knows no reasons, so a follow-up date that it gives the pitch overrides one. */
export const closeReasonOf = ({ status, followUpDate, closeReason }: Omit<Timing, 'sentDate'>) =>
  isUndecided(status) && followUpDate ? null : closeReason;

export const isOpen = (pitch: Omit<Timing, 'sentDate'>) =>
  isUndecided(pitch.status) && !closeReasonOf(pitch);

/** The last day on which this label has the track alone, while that lasts. */
export function exclusivityOf(pitch: Submission, today: Day): Day | null {
  const { status, exclusiveUntil: until } = pitch;
  return status === 'interested' && isOpen(pitch) && until && until >= today ? until : null;
}

/** The day from which a pitch needs attention, if it ever does. */
export function dueDateOf(pitch: Timing, defaultDays: number): Day | null {
  if (!isOpen(pitch)) return null;
  if (pitch.followUpDate) return pitch.followUpDate;
  return pitch.status === 'pending' ? plusDays(pitch.sentDate, defaultDays) : null;
}

export function isOverdue(pitch: Timing, defaultDays: number, today: Day): boolean {
  const due = dueDateOf(pitch, defaultDays);
  return due !== null && due < today;
}

/** The version's own link as the label got it, else the present one. */
export const linkAsSent = (pitch: Pitch) => pitch.sentUrl ?? pitch.demoUrl;

const isSameLink = (a: string | null, b: string | null) =>
  a === b || (a !== null && b !== null && linkKey(a) === linkKey(b));

/** Whether a label that is deciding, or has accepted, was never sent the version's present link. */
export function hasOldLink(pitch: Pitch): boolean {
  if (pitch.playlistUrl || !(isOpen(pitch) || pitch.status === 'accepted')) return false;
  const sent = [pitch.sentUrl, ...(pitch.linksSent?.split(' ') ?? [])];
  return !sent.some((url) => isSameLink(url, pitch.demoUrl));
}
