/** A link in Quick log's search box. A known one ticks its versions; a new one is offered a place. */
import { useEffect, useEffectEvent, useState } from 'react';

import { showTrackForm, showVersionForm } from '@/commands/sheets';
import { linkTitle } from '@/components/links/LinkButtons';
import { TrackPicker } from '@/components/tracks/TrackPicker';
import { Hint } from '@/components/ui/blocks';
import { MenuRow } from '@/components/ui/MenuSheet';
import { lettersOf, shortened } from '@/domain/text';
import { useRead } from '@/hooks/reads';
import type { TrackPicks } from '@/hooks/trackPicks';
import { useFoundTracks } from '@/hooks/tracks';
import { t } from '@/i18n';

interface Props extends Pick<
  TrackPicks,
  'picks' | 'pickVersion' | 'tickLinked' | 'setPlaylistUrl'
> {
  url: string;
  /** From the share text, or empty. */
  title: string;
  onUsed: () => void;
}

export function PastedLink(props: Props) {
  const { url, title, picks, pickVersion, tickLinked, setPlaylistUrl, onUsed } = props;
  const [picking, setPicking] = useState(false);
  const linked = useRead('linkedVersions', [url]);
  const namesake = useFoundTracks(title)?.find(
    (track) => lettersOf(track.title) === lettersOf(title),
  );

  const tick = useEffectEvent((known: NonNullable<typeof linked>) => {
    tickLinked(known.versions, known.isPlaylist ? url : null);
    onUsed();
  });
  useEffect(() => {
    if (linked) tick(linked);
  }, [linked]);
  if (linked !== null) return null;

  const addVersion = (trackId: string) =>
    showVersionForm({ trackId, demoUrl: url }, (versionId) => {
      pickVersion(trackId, versionId);
      onUsed();
    });
  const likely = namesake ?? (picks.length === 1 ? picks[0]?.track : undefined);
  return (
    <>
      <Hint
        tone="textSoft"
        text={t('{{name}}: this link is new here.', { name: linkTitle(url) })}
      />
      {likely && (
        <MenuRow
          icon="add-circle-outline"
          label={t('New version of {{name}}', { name: shortened(likely.title, 36) })}
          detail={likely.archived ? t('Archived') : undefined}
          onPress={() => addVersion(likely.id)}
        />
      )}
      <MenuRow
        icon="layers-outline"
        label={likely ? t('New version of another track') : t('New version of a track')}
        onPress={() => setPicking(true)}
      />
      <MenuRow
        icon="musical-note"
        label={title ? t('New track “{{name}}”', { name: shortened(title, 36) }) : t('New track')}
        onPress={() => showTrackForm({ title }, addVersion)}
      />
      <MenuRow
        icon="link"
        label={t('Use as one link for all')}
        onPress={() => {
          setPlaylistUrl(url);
          onUsed();
        }}
      />
      {picking && (
        <TrackPicker
          title={t('New version of a track')}
          withArchived
          chosenIds={[]}
          onPick={({ id }) => addVersion(id)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
