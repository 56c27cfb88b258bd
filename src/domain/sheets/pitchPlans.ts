/** The rows and events of an imported pitch. A day that the sheet does not give stays unknown. */
import { plusDays } from '../days';
import { SAID } from '../eventKinds';
import { NO_CHANGE, setRow, type NewEvent, type Plan } from '../plan';
import type { NewPitch } from './review';

type Step = Omit<NewEvent, 'submissionId'>;

/** A pitch that was answered and then closed has two steps, which need stamps of their own. */
const closesLater = ({ status, closeReason }: NewPitch) =>
  !!closeReason && status !== 'no_response';

function stepsOf({ sentDate, status, respondedAt, closeReason, lastReply }: NewPitch): Step[] {
  const steps: Step[] = [{ type: 'created', toValue: 'pending', onDate: sentDate }];
  const isReply = status !== 'pending' && status !== 'no_response';
  if (status !== 'pending')
    steps.push({
      type: 'status_changed',
      fromValue: 'pending',
      toValue: status,
      onDate: respondedAt,
      ...(isReply ? { note: lastReply } : { field: closeReason }),
    });
  if (lastReply && !isReply)
    steps.push({ type: 'edited', field: SAID, note: lastReply, onDate: null });
  return steps;
}

export function planImportedPitch(id: string, pitch: NewPitch): Plan {
  const { version, label, sentDate, status } = pitch;
  const { followUpDays, preferredMethod } = label.values;
  // With no date, the account's default days apply by themselves. A label's own days do not.
  const usualFollowUp =
    status === 'pending' && followUpDays ? plusDays(sentDate, followUpDays) : null;
  const create = {
    trackId: version.values.trackId,
    versionId: version.id,
    labelId: label.id,
    method: pitch.method ?? preferredMethod ?? 'other',
    sentDate,
    followUpDate: pitch.followUpDate ?? usualFollowUp,
    status,
    respondedAt: pitch.respondedAt,
    closeReason: closesLater(pitch) ? null : pitch.closeReason,
    exclusiveUntil: pitch.exclusiveUntil,
    postponeCount: pitch.postponeCount,
    note: pitch.note,
    sentUrl: pitch.sentUrl === undefined ? version.values.demoUrl : pitch.sentUrl,
    playlistUrl: pitch.playlistUrl,
  };
  return {
    rows: [{ table: 'submissions', id, create }],
    events: stepsOf(pitch).map((step) => ({ ...step, submissionId: id })),
  };
}

export function planImportedClosing(id: string, pitch: NewPitch): Plan {
  if (!closesLater(pitch)) return NO_CHANGE;
  const { status, closeReason } = pitch;
  const step = { field: closeReason, fromValue: status, toValue: status, onDate: null };
  return {
    rows: [setRow('submissions', id, { status, closeReason })],
    events: [{ submissionId: id, type: 'status_changed', ...step }],
  };
}
