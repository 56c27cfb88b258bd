/** The tile of tracks that were sent together before. */
import { SendArtwork } from '@/components/ui/Artwork';
import type { RecentSet } from '@/db/reads/quickLog';
import { shortened } from '@/domain/text';
import { dotted, t } from '@/i18n';
import { dayInSentence } from '@/i18n/dates';
import { useToday } from '@/store/today';

import { Tile, TILE_ARTWORK } from './Tile';

interface Props {
  set: RecentSet;
  /** All the sets in sight, which this one must not look like. */
  among: RecentSet[];
  checked: boolean;
  onToggle: (set: RecentSet) => void;
}

export function SetTile({ set, among, checked, onToggle }: Props) {
  const { sentDate, tracks } = set;
  const sent = t('Sent {{day}}', { day: dayInSentence(sentDate, useToday()) });
  const count = t('{{count}} tracks', { count: tracks.length });
  const twin = among.find(
    (other) =>
      other !== set && other.sentDate === sentDate && other.tracks.length === tracks.length,
  );
  const own = twin && tracks.find(({ id }) => !twin.trackIds.includes(id));
  return (
    <Tile
      name={dotted(sent, count, tracks.map(({ title }) => title).join(', '))}
      title={sent}
      lines={[own ? `${shortened(own.title, 24)} +${tracks.length - 1}` : count]}
      artwork={<SendArtwork tracks={tracks} size={TILE_ARTWORK} />}
      checked={checked}
      onToggle={() => onToggle(set)}
    />
  );
}
