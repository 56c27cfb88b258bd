/** A pitch in a list. It opens the pitch, and its pill marks a response. */
import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { showPitch } from '@/commands/navigation';
import { showPitchAction } from '@/commands/sheets';
import { TrackArtwork } from '@/components/ui/Artwork';
import { useColumnWidth } from '@/components/ui/columnWidth';
import { useLargeText } from '@/components/ui/largeText';
import { NoteLine } from '@/components/ui/NoteLine';
import { Row } from '@/components/ui/Row';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Words } from '@/components/ui/Words';
import { piecesOf } from '@/domain/excerpt';
import { hasOldLink, isOverdue, type Pitch } from '@/domain/pitchState';
import { matchIn, type FoundNote } from '@/domain/search';
import { shortened } from '@/domain/text';
import { useItemLink } from '@/hooks/itemLink';
import { useDefaultDays } from '@/hooks/profile';
import { dotted, t } from '@/i18n';
import { dayAlone } from '@/i18n/dates';
import { METHOD_NAMES, trackAndVersion } from '@/i18n/terms';
import { useToday } from '@/store/today';

import { pitchSwipes } from './pitchSwipes';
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
const BESIDE_WORDS = 214;
const LETTER_WIDTH = 6.2;
/** A title is not cut below this, even if it must wrap. */
const SHORTEST_TITLE = 14;

/** About how many letters fit on a line. Under large text the row stacks, and lines are free. */
function useLettersPerLine() {
  const { fontScale } = useWindowDimensions();
  const room = useColumnWidth() - BESIDE_WORDS;
  return useLargeText() ? Infinity : Math.floor(room / (LETTER_WIDTH * fontScale));
}

function trackWithin(letters: number, { trackTitle, versionLabel }: Pitch) {
  const left = Math.max(SHORTEST_TITLE, letters - ` · ${versionLabel}`.length);
  return trackAndVersion(shortened(trackTitle, left), versionLabel);
}

export const PitchRow = memo(function PitchRow({
  pitch,
  search = '',
  title,
  subtitle,
  leading,
}: Props) {
  const today = useToday();
  const link = useItemLink(showPitch, pitch.id);
  const { trackTitle, versionLabel, labelName, lastSaid, found = [] } = pitch;
  const overdue = isOverdue(pitch, useDefaultDays(), today);
  const warnings = dotted(overdue && t('overdue'), hasOldLink(pitch) && t('old link'));
  const day = dayAlone(pitch.sentDate, today);
  const method = METHOD_NAMES[pitch.method];
  const match = matchIn(
    [...found, { text: pitch.note }],
    [trackTitle, versionLabel, labelName],
    search,
  );
  const note = match ?? (lastSaid ? { text: lastSaid, isQuote: true } : null);

  // A row has three lines, so the method and then the day give way.
  const room = useLettersPerLine();
  const what = subtitle ?? trackWithin(room, pitch);
  const second = dotted(what, day).length <= room ? day : '';
  const dayBelow = !second && day;
  const methodFits = dotted(dayBelow, method, warnings).length <= room;
  const third = note ? '' : dotted(dayBelow, methodFits && method);
  const warned = match ? '' : warnings;
  const pieces = note ? piecesOf(note) : [];

  // A control's name starts with its words as they are seen. What gave way follows.
  const said = pieces.map(({ text }) => text).join('');
  const seen = dotted(title || labelName, what, second, third, warned, said);
  const whole = subtitle ?? trackAndVersion(trackTitle, versionLabel);
  const unseen = [whole, day, method, warnings].filter((part) => !seen.includes(part));
  return (
    <SwipeRow {...pitchSwipes(pitch, (kind) => showPitchAction(kind, pitch))}>
      <Row
        aria-label={dotted(seen, ...unseen)}
        leading={leading ?? <PitchArtwork pitch={pitch} />}
        title={title ?? labelName}
        {...link}
        controls={<StatusPill pitch={pitch} />}
      >
        <Words kind="caption">
          <Words kind="caption">{what}</Words>
          {what && second && ' · '}
          {second}
        </Words>
        <NoteLine pieces={pieces}>
          {!!third && (
            <Words kind="caption" tone="textFaint">
              {third}
              {warned && ' · '}
            </Words>
          )}
          {!!warned && (
            <Words kind="caption" tone="warning">
              {warned}
            </Words>
          )}
          {warned && said && ' · '}
        </NoteLine>
      </Row>
    </SwipeRow>
  );
});
