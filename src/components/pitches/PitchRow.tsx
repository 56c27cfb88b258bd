/** A pitch in a list. It opens the pitch, and its pill marks a response. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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

/** The note that a search found, else the last that the label said. */
function noteOf({ found = [], lastSaid, ...pitch }: Props['pitch'], search: string) {
  const names = [pitch.trackTitle, pitch.versionLabel, pitch.labelName];
  const match = matchIn([...found, { text: pitch.note }], names, search);
  return match ?? (lastSaid ? { text: lastSaid, isQuote: true } : null);
}

export function PitchRow({ pitch, search = '', title, subtitle, leading }: Props) {
  const today = useToday();
  const overdue = isOverdue(pitch, useDefaultDays(), today);
  const warnings = dotted(overdue && t('overdue'), hasOldLink(pitch) && t('old link'));
  const day = dayAlone(pitch.sentDate, today);
  const what = subtitle ?? trackAndVersion(pitch.trackTitle, pitch.versionLabel);
  const note = noteOf(pitch, search);
  const large = useLargeText();
  const facts = dotted(title || pitch.labelName, what, day, METHOD_NAMES[pitch.method], warnings);
  const warned = !!warnings && (
    <Words kind="caption" tone="warning">
      {warnings}
    </Words>
  );
  return (
    <Row
      aria-label={dotted(facts, note?.text && shortened(note.text, 200))}
      leading={leading ?? <PitchArtwork pitch={pitch} />}
      title={title ?? pitch.labelName}
      onPress={() => showPitch(pitch.id)}
      controls={<StatusPill pitch={pitch} />}
    >
      {/* The day gives way where it would make a fourth line. */}
      <View style={[styles.line, (large || !(note || warned)) && styles.wraps]}>
        {!!what && (
          <Words kind="caption" style={styles.what}>
            {what}
          </Words>
        )}
        <Words kind="caption" numberOfLines={1} style={styles.day}>
          {what ? `\u00A0· ${day}` : day}
        </Words>
      </View>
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

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end' },
  wraps: { flexWrap: 'wrap' },
  what: { maxWidth: '100%', flexShrink: 0 },
  day: { flexShrink: 1 },
});
