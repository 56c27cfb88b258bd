/** A pitch in a list. It opens the pitch, and its pill marks a response. */
import type { ReactNode } from 'react';

import { showPitch } from '@/commands/navigation';
import { TrackArtwork } from '@/components/ui/Artwork';
import { Row } from '@/components/ui/Row';
import { Words } from '@/components/ui/Words';
import { hasOldLink, isOverdue, type Pitch } from '@/domain/pitchState';
import { useDefaultDays } from '@/hooks/profile';
import { dotted, t } from '@/i18n';
import { dayAlone } from '@/i18n/dates';
import { METHOD_NAMES, trackAndVersion } from '@/i18n/terms';
import { useToday } from '@/store/today';

import { StatusPill } from './StatusPill';

interface Props {
  pitch: Pitch;
  /** A list inside a track or a label leaves out what its screen already says. */
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
}

export const PitchArtwork = ({ pitch, size }: { pitch: Pitch; size?: number }) => (
  <TrackArtwork id={pitch.trackId} title={pitch.trackTitle} size={size} />
);

export function PitchRow({ pitch, title, subtitle, leading }: Props) {
  const today = useToday();
  const overdue = isOverdue(pitch, useDefaultDays(), today);
  const warnings = dotted(overdue && t('overdue'), hasOldLink(pitch) && t('old link'));
  const sent = dotted(dayAlone(pitch.sentDate, today), METHOD_NAMES[pitch.method]);
  const what = subtitle ?? trackAndVersion(pitch.trackTitle, pitch.versionLabel);
  return (
    <Row
      aria-label={dotted(title || pitch.labelName, what, sent, warnings)}
      leading={leading ?? <PitchArtwork pitch={pitch} />}
      title={title ?? pitch.labelName}
      subtitle={what}
      onPress={() => showPitch(pitch.id)}
      controls={<StatusPill pitch={pitch} />}
    >
      <Words kind="caption" tone="textFaint">
        {sent}
        {!!warnings && <Words kind="caption" tone="warning">{` · ${warnings}`}</Words>}
      </Words>
    </Row>
  );
}
