/** The order that a pitch's dates must keep. Each check gives the reason, or null when it holds. */
import type { Day } from './days';
import { phrase } from './phrase';

export const sentDateProblem = (sentDate: Day, today: Day) =>
  sentDate > today ? phrase('The sent date cannot be in the future.') : null;

export const followUpProblem = (followUpDate: Day | null, sentDate: Day) =>
  followUpDate !== null && followUpDate < sentDate
    ? phrase('The follow-up cannot be before the sent date.')
    : null;

export const nextFollowUpProblem = (followUpDate: Day, sentDate: Day, today: Day) =>
  followUpDate < today
    ? phrase('The follow-up cannot be in the past.')
    : followUpProblem(followUpDate, sentDate);

export function replyDateProblem(respondedAt: Day | null, sentDate: Day, today: Day) {
  if (respondedAt === null) return null;
  if (respondedAt > today) return phrase('The reply date cannot be in the future.');
  return respondedAt < sentDate ? phrase('The reply cannot be before the sent date.') : null;
}
