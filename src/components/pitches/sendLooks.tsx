/** How the pitches of one send are pictured and named together. */
import { SendArtwork } from '@/components/ui/Artwork';
import type { Pitch } from '@/domain/pitchState';
import { t } from '@/i18n';
import { trackAndVersion } from '@/i18n/terms';

export const PitchesArtwork = ({ pitches }: { pitches: Pitch[] }) => (
  <SendArtwork
    tracks={pitches.map(({ trackId, trackTitle }) => ({ id: trackId, title: trackTitle }))}
    size={48}
  />
);

export function whatWasSent(pitches: Pitch[]): string {
  const [only] = pitches;
  return only && pitches.length === 1
    ? trackAndVersion(only.trackTitle, only.versionLabel)
    : t('{{count}} tracks', { count: pitches.length });
}
