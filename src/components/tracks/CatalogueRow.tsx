/** A track in the catalogue. */
import { showTrack } from '@/commands/navigation';
import { TrackArtwork } from '@/components/ui/Artwork';
import { NoteLine } from '@/components/ui/NoteLine';
import { Row } from '@/components/ui/Row';
import { Words } from '@/components/ui/Words';
import type { ListedTrack } from '@/db/reads/tracks';
import { piecesOf } from '@/domain/excerpt';
import { matchIn } from '@/domain/search';
import { useItemLink } from '@/hooks/itemLink';
import { dotted, t } from '@/i18n';
import { pitchCount, STATUS_NAMES, trackAndVersion } from '@/i18n/terms';

export function CatalogueRow({ track, search = '' }: { track: ListedTrack; search?: string }) {
  const { id, title, genre, versionLabel } = track;
  const link = useItemLink(showTrack, id);
  const match = matchIn(
    [{ text: track.notes }, ...track.found],
    [title, genre, versionLabel],
    search,
  );
  return (
    <Row
      leading={<TrackArtwork id={id} title={title} />}
      title={trackAndVersion(title, versionLabel)}
      {...link}
    >
      <Words kind="caption">
        {!!track.accepted && (
          <>
            <Words kind="tag" tone="accent">
              {STATUS_NAMES.accepted}
            </Words>
            {' · '}
          </>
        )}
        {dotted(genre, versionLabel ? pitchCount(track.pitchCount) : t('No version'))}
      </Words>
      {match && <NoteLine pieces={piecesOf(match)} />}
    </Row>
  );
}
