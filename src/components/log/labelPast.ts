/** The one line under a label's name: what it has had of the ticked tracks, or why to try it. */
import { capitalised, closedWords, reasonWords } from '@/components/labels/recordWords';
import { laterDay, type Day } from '@/domain/days';
import type { LabelChoice } from '@/domain/pitchDraft';
import { closeReasonOf, type Pitch } from '@/domain/pitchState';
import { shortened } from '@/domain/text';
import type { TrackPick } from '@/hooks/trackPicks';
import { dotted, t } from '@/i18n';
import { dayAlone, dayInSentence } from '@/i18n/dates';
import { duplicateWarning } from '@/i18n/duplicates';
import { STATUS_NAMES } from '@/i18n/terms';

/** For each ticked track that the label got: its pitch of the chosen version, else its latest. */
const pitchesTo = (labelId: string, picks: TrackPick[]) =>
  picks.flatMap(({ version, pitches }) => {
    const sent = pitches.filter((pitch) => pitch.labelId === labelId);
    return sent.find(({ versionId }) => versionId === version?.id) ?? sent[0] ?? [];
  });

const statusOf = (pitch: Pitch) => STATUS_NAMES[closeReasonOf(pitch) ?? pitch.status];
const titleOf = ({ trackTitle }: Pitch) => shortened(trackTitle, 20);
const versionOf = ({ versionLabel }: Pitch) => shortened(versionLabel, 20);

/** A lead that the producer closed keeps the day of its reply, which is not the day of its closing. */
const statusDay = (pitch: Pitch) =>
  pitch.status === 'interested' && closeReasonOf(pitch) ? null : pitch.respondedAt;

/** Beside a response, a bare day would read as the reply's, so a sent date says what it is. */
function lastDayOf(pitches: Pitch[], today: Day) {
  const day = pitches.map((pitch) => statusDay(pitch) ?? pitch.sentDate).reduce(laterDay);
  const isUndated = pitches.some((pitch) => pitch.status !== 'pending' && !statusDay(pitch));
  return isUndated && pitches.some(({ sentDate }) => sentDate === day)
    ? t('sent {{day}}', { day: dayInSentence(day, today) })
    : dayAlone(day, today);
}

function pastLine(sent: Pitch[], picks: TrackPick[], today: Day): string {
  const [first] = sent;
  if (!first) return picks.length > 0 ? t('Not sent') : '';
  const day = lastDayOf(sent, today);
  const status = statusOf(first);
  if (sent.length === 1) {
    const track = picks.length > 1 ? `${titleOf(first)}: ` : '';
    return dotted(`${track}${status} ${versionOf(first)}`, day);
  }
  const alike = sent.every((pitch) => statusOf(pitch) === status);
  return dotted(t('Got {{count}} of these', { count: sent.length }), alike && status, day);
}

/** Null unless the label already has a version that is about to go out. */
function duplicateLine(sent: Pitch[], picks: TrackPick[], today: Day): string | null {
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

export function lineUnder(label: LabelChoice, picks: TrackPick[], ticked: boolean, today: Day) {
  const sent = pitchesTo(label.id, picks);
  const duplicate = ticked && duplicateLine(sent, picks, today);
  const closed = closedWords(label, today);
  const past = duplicate || pastLine(sent, picks, today);
  if (sent.length > 0) return { line: dotted(closed, past), warns: !!(closed || duplicate) };
  return { line: closed ?? capitalised(dotted(past, reasonWords(label))), warns: !!closed };
}
