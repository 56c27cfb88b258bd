/** A pitch in a list. It opens the pitch, and its pill marks a response. */
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { showPitch } from '@/commands/navigation';
import { TrackArtwork } from '@/components/ui/Artwork';
import { useLargeText } from '@/components/ui/largeText';
import { NoteLine } from '@/components/ui/NoteLine';
import { Row } from '@/components/ui/Row';
import { Words } from '@/components/ui/Words';
import { hasOldLink, isOverdue, type Pitch } from '@/domain/pitchState';
import { matchIn, type FoundNote } from '@/domain/search';
import { shortened } from '@/domain/text';
import { useDefaultDays } from '@/hooks/profile';
import { dotted, t } from '@/i18n';
import { dayAlone } from '@/i18n/dates';
import { METHOD_NAMES, trackAndVersion } from '@/i18n/terms';
import { useToday } from '@/store/today';
import { COLUMN_WIDTH } from '@/theme/tokens';

import { StatusPill } from './StatusPill';

interface Props {
  pitch: Pitch & { lastSaid?: string | null; found?: FoundNote[] };
  /** What the list was searched for. */
  search?: string;
  /** A list inside a track or a label leaves out what its screen already says. */
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
}

export const PitchArtwork = ({ pitch, size }: { pitch: Pitch; size?: number }) => (
  <TrackArtwork id={pitch.trackId} title={pitch.trackTitle} size={size} />
);

/** What stands beside a row's words: the margins, the artwork and the widest pill. */
const BESIDE_WORDS = 206;
const LETTER_WIDTH = 5.9;
/** A title is not cut below this, even if it must wrap. */
const SHORTEST_TITLE = 14;
/** Less than twice one line, since a line breaks between words. */
const TWO_LINES = 1.5;

/** About how many letters fit on a line. Under large text the row stacks, and lines are free. */
function useLettersPerLine() {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, COLUMN_WIDTH) - BESIDE_WORDS;
  return useLargeText() ? Infinity : Math.floor(room / (LETTER_WIDTH * fontScale));
}

function trackWithin(letters: number, { trackTitle, versionLabel }: Pitch) {
  const left = Math.max(SHORTEST_TITLE, letters - ` · ${versionLabel}`.length);
  return trackAndVersion(shortened(trackTitle, left), versionLabel);
}

export function PitchRow({ pitch, search = '', title, subtitle, leading }: Props) {
  const today = useToday();
  const { trackTitle, versionLabel, labelName, lastSaid, found = [] } = pitch;
  const overdue = isOverdue(pitch, useDefaultDays(), today);
  const warnings = dotted(overdue && t('overdue'), hasOldLink(pitch) && t('old link'));
  const day = dayAlone(pitch.sentDate, today);
  const match = matchIn(
    [...found, { text: pitch.note }],
    [trackTitle, versionLabel, labelName],
    search,
  );
  const note = match ?? (lastSaid ? { text: lastSaid, isQuote: true } : null);

  // A row has three lines. Where a note or a warning takes the last, the day gives way.
  const room = Math.floor(useLettersPerLine() * (note || warnings ? 1 : TWO_LINES));
  const what = subtitle ?? trackWithin(room, pitch);
  const showsDay = dotted(what, day).length <= room;
  const warned = !!warnings && !match && (
    <Words kind="caption" tone="warning">
      {warnings}
    </Words>
  );

  const name = dotted(
    title || labelName,
    subtitle ?? trackAndVersion(trackTitle, versionLabel),
    day,
    METHOD_NAMES[pitch.method],
    warnings,
    note?.text && shortened(note.text, 200),
  );
  return (
    <Row
      aria-label={name}
      leading={leading ?? <PitchArtwork pitch={pitch} />}
      title={title ?? labelName}
      onPress={() => showPitch(pitch.id)}
      controls={<StatusPill pitch={pitch} />}
    >
      <Words kind="caption">
        <Words kind="caption">{what}</Words>
        {showsDay && `${what && ' · '}${day.replaceAll(' ', '\u00A0')}`}
      </Words>
      {note ? (
        <NoteLine note={note}>
          {warned}
          {warned && ' · '}
        </NoteLine>
      ) : (
        warned
      )}
    </Row>
  );
}
