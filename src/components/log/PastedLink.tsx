/** A link in Quick log's search box. A known one ticks its versions; a new one is offered a place. */
import { useEffect, useEffectEvent, useState } from 'react';

import { showTrackForm, showVersionForm } from '@/commands/sheets';
import { linkTitle } from '@/components/links/LinkButtons';
import { TrackPicker } from '@/components/tracks/TrackPicker';
import { Hint } from '@/components/ui/blocks';
import { MenuRow } from '@/components/ui/MenuSheet';
import type { TrackChoice } from '@/db/reads/tracks';
import { lettersOf, shortened } from '@/domain/text';
import { useRead } from '@/hooks/reads';
import type { TrackPicks } from '@/hooks/trackPicks';
import { useFoundTracks } from '@/hooks/tracks';
import { t } from '@/i18n';

/** SoundCloud's app makes a new one for each share, and only fetching it would tell where it leads. */
const SHORT_LINK = /^https?:\/\/(?:on\.soundcloud\.com|soundcloud\.app\.goo\.gl)\//;

interface Props extends Pick<
  TrackPicks,
  'picks' | 'pickVersion' | 'tickLinked' | 'setPlaylistUrl'
> {
  url: string;
  /** From the share text, or empty. */
  title: string;
  /** The track that was ticked for its title alone, while it stays ticked. */
  guessed?: TrackChoice;
  onGuess: (guess: { url: string; trackId: string }) => void;
  onUsed: () => void;
}

export function PastedLink(props: Props) {
  const { url, title, picks, pickVersion, tickLinked, setPlaylistUrl } = props;
  const { guessed, onGuess, onUsed } = props;
  const [picking, setPicking] = useState(false);
  const linked = useRead('linkedVersions', [url]);
  const [namesake, another] =
    useFoundTracks(title)?.filter((track) => lettersOf(track.title) === lettersOf(title)) ?? [];

  const tick = useEffectEvent((known: NonNullable<typeof linked>) => {
    tickLinked(known.versions, known.isPlaylist ? url : null);
    onUsed();
  });
  useEffect(() => {
    if (linked) tick(linked);
  }, [linked]);

  const guessId = linked === null && title && !another && SHORT_LINK.test(url) && namesake?.id;
  const tickGuess = useEffectEvent((trackId: string) => {
    if (!picks.some(({ track }) => track.id === trackId)) pickVersion(trackId, null);
    onGuess({ url, trackId });
  });
  useEffect(() => {
    if (guessId) tickGuess(guessId);
  }, [guessId]);
  if (linked !== null) return null;

  const addVersion = (trackId: string) =>
    showVersionForm({ trackId, demoUrl: url }, (versionId) => {
      pickVersion(trackId, versionId);
      onUsed();
    });
  const likely = namesake ?? (picks.length === 1 ? picks[0]?.track : undefined);
  const newVersion = likely && (
    <MenuRow
      icon="add-circle-outline"
      label={t('New version of {{name}}', { name: shortened(likely.title, 36) })}
      detail={likely.archived ? t('Archived') : undefined}
      onPress={() => addVersion(likely.id)}
    />
  );
  if (guessed)
    return (
      <>
        <Hint
          tone="textSoft"
          text={t('Ticked by its title. Check the version: a short link does not name it.')}
        />
        {newVersion}
      </>
    );
  return (
    <>
      <Hint
        tone="textSoft"
        text={t('{{name}}: this link is new here.', { name: linkTitle(url) })}
      />
      {newVersion}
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
