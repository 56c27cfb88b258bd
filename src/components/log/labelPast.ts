/** What a label's row says about the ticked tracks: what it got before, and any duplicate. */
import type { Day } from '@/domain/days';
import type { Pitch } from '@/domain/pitchState';
import { shortened } from '@/domain/text';
import type { TrackPick } from '@/hooks/trackPicks';
import { dotted, t } from '@/i18n';
import { dayAlone, shortDay } from '@/i18n/dates';
import { STATUS_NAMES } from '@/i18n/terms';

const LINES_PER_TRACK = 3;

export interface PastLine {
  text: string;
  warning?: boolean;
}

// Most rows get one of these, and need no redraw while it stays the same.
const NO_TRACK: PastLine[] = [];
const NOT_SENT: PastLine[] = [{ text: t('Not sent') }];

export function duplicateWarning({ sentDate }: Pitch, version: string, today: Day) {
  return sentDate === today
    ? t('{{version}} was already sent here today', { version })
    : t('{{version}} was already sent here on {{day}}', {
        version,
        day: shortDay(sentDate, today),
      });
}

export function pastOf(labelId: string, picks: TrackPick[], today: Day): PastLine[] {
  if (picks.length === 0) return NO_TRACK;
  const lines = picks.flatMap(({ track, version, pitches }): PastLine[] => {
    const prefix = picks.length > 1 ? `${shortened(track.title, 24)}: ` : '';
    const sent = pitches.filter((pitch) => pitch.labelId === labelId);
    const duplicate = sent.find(({ versionId }) => versionId === version?.id);
    const told: PastLine[] = sent.slice(0, LINES_PER_TRACK).map((pitch) => ({
      text: dotted(
        `${prefix}${STATUS_NAMES[pitch.status]} ${pitch.versionLabel}`,
        dayAlone(pitch.respondedAt ?? pitch.sentDate, today),
      ),
    }));
    if (sent.length > told.length)
      told.push({ text: t('and {{count}} more', { count: sent.length - told.length }) });
    if (duplicate)
      told.push({
        warning: true,
        text: duplicateWarning(duplicate, prefix + duplicate.versionLabel, today),
      });
    return told;
  });
  return lines.length === 0 ? NOT_SENT : lines;
}
