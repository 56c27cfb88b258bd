/** Where a pitch stands: open or closed, due or not, and which link the label has. */
import { plusDays, type Day } from './days';
import { linkKey } from './links/services';
import type { Submission } from './rows';

/** A pitch with the names and the present link that lists show beside it. */
export interface Pitch extends Submission {
  trackTitle: string;
  versionLabel: string;
  demoUrl: string | null;
  labelName: string;
}

type Timing = Pick<Submission, 'status' | 'sentDate' | 'followUpDate'>;

export const isOpen = ({ status }: Pick<Submission, 'status'>) =>
  status === 'pending' || status === 'interested';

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

export const linkAsSent = (pitch: Pitch) => pitch.sentUrl ?? pitch.demoUrl;

/** Whether the label is still deciding, with a link that the version no longer has. */
export const hasOldLink = (pitch: Pitch) =>
  isOpen(pitch) &&
  pitch.sentUrl !== null &&
  pitch.demoUrl !== null &&
  pitch.sentUrl !== pitch.demoUrl &&
  linkKey(pitch.sentUrl) !== linkKey(pitch.demoUrl);

/** Pitches by label, each label's open ones first, and labels with an open one first. */
export function groupByLabel<P extends Submission>(newestFirst: P[]): Map<string, P[]> {
  const groups = new Map<string, P[]>();
  for (const pitch of [...newestFirst.filter(isOpen), ...newestFirst.filter((p) => !isOpen(p))]) {
    const group = groups.get(pitch.labelId);
    if (group) group.push(pitch);
    else groups.set(pitch.labelId, [pitch]);
  }
  return groups;
}
