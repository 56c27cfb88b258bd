/** The one line under a label's name: what it has had of the ticked tracks. */
import type { Day } from '@/domain/days';
import type { Pitch } from '@/domain/pitchState';
import { shortened } from '@/domain/text';
import type { TrackPick } from '@/hooks/trackPicks';
import { dotted, t } from '@/i18n';
import { dayAlone } from '@/i18n/dates';
import { duplicateWarning } from '@/i18n/duplicates';
import { STATUS_NAMES } from '@/i18n/terms';

/** For each ticked track that the label got: its pitch of the chosen version, else its latest. */
export const pitchesTo = (labelId: string, picks: TrackPick[]) =>
  picks.flatMap(({ version, pitches }) => {
    const sent = pitches.filter((pitch) => pitch.labelId === labelId);
    return sent.find(({ versionId }) => versionId === version?.id) ?? sent[0] ?? [];
  });

const titleOf = ({ trackTitle }: Pitch) => shortened(trackTitle, 20);
const versionOf = ({ versionLabel }: Pitch) => shortened(versionLabel, 20);
const lastDayOf = (pitches: Pitch[]) =>
  pitches.map(({ respondedAt, sentDate }) => respondedAt ?? sentDate).sort()[pitches.length - 1]!;

export function pastLine(sent: Pitch[], picks: TrackPick[], today: Day): string {
  const [first] = sent;
  if (!first) return picks.length > 0 ? t('Not sent') : '';
  const day = dayAlone(lastDayOf(sent), today);
  const status = STATUS_NAMES[first.status];
  if (sent.length === 1) {
    const track = picks.length > 1 ? `${titleOf(first)}: ` : '';
    return dotted(`${track}${status} ${versionOf(first)}`, day);
  }
  const alike = sent.every((pitch) => STATUS_NAMES[pitch.status] === status);
  return dotted(t('Got {{count}} of these', { count: sent.length }), alike && status, day);
}

/** Null unless the label already has a version that is about to go out. */
export function duplicateLine(sent: Pitch[], picks: TrackPick[], today: Day): string | null {
  const twins = sent.filter(({ versionId }) =>
    picks.some(({ version }) => version?.id === versionId),
  );
  const [twin] = twins;
  if (!twin) return null;
  if (picks.length === 1) return duplicateWarning(twin, today);
  return twins.length === 1
    ? t('Already has {{version}}', { version: `${titleOf(twin)} ${versionOf(twin)}` })
    : t('Already has {{count}} of these versions', { count: twins.length });
}
