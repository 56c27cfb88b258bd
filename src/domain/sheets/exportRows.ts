/** Pitches as the rows of a sheet, in headings and words that the import reads back. */
import type { Phrase } from '../phrase';
import { closeReasonOf, type Pitch } from '../pitchState';
import type { CloseReason, Method, Status } from '../rows';
import { guarded } from './cells';
import { FIELD_NAMES, type SheetField } from './headings';

export type ExportedPitch = Pitch & { lastReply: string | null };

interface Wording {
  say: (heading: Phrase) => string;
  statuses: Record<Status | CloseReason, string>;
  methods: Record<Method, string>;
}

export function exportRows(
  pitches: ExportedPitch[],
  { say, statuses, methods }: Wording,
): string[][] {
  const reasonName = (reason: CloseReason | null) => reason && statuses[reason];
  const columns: [SheetField, (pitch: ExportedPitch) => string | null][] = [
    ['track', (pitch) => guarded(pitch.trackTitle)],
    ['version', (pitch) => guarded(pitch.versionLabel)],
    ['label', (pitch) => guarded(pitch.labelName)],
    ['method', (pitch) => methods[pitch.method]],
    ['sentDate', (pitch) => pitch.sentDate],
    ['status', (pitch) => statuses[pitch.status]],
    ['closeReason', (pitch) => reasonName(closeReasonOf(pitch))],
    ['replyDate', (pitch) => pitch.respondedAt],
    ['lastReply', (pitch) => guarded(pitch.lastReply ?? '')],
    ['followUpDate', (pitch) => pitch.followUpDate],
    ['postponed', (pitch) => String(pitch.postponeCount)],
    ['exclusiveUntil', (pitch) => pitch.exclusiveUntil],
    ['note', (pitch) => guarded(pitch.note ?? '')],
    ['link', (pitch) => pitch.demoUrl],
    ['sentLink', (pitch) => pitch.sentUrl],
    ['playlist', (pitch) => pitch.playlistUrl],
  ];
  return [
    columns.map(([field]) => say(FIELD_NAMES[field])),
    ...pitches.map((pitch) => columns.map(([, cellOf]) => cellOf(pitch) ?? '')),
  ];
}
