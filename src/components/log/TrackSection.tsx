/** The tracks of Quick log: recent ones as tiles, the rest by search or link, and new ones in place. */
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { showTrackForm, showVersionForm } from '@/commands/sheets';
import { TrackPicker } from '@/components/tracks/TrackPicker';
import { Hint } from '@/components/ui/blocks';
import { TextButton } from '@/components/ui/buttons';
import { SearchBox } from '@/components/ui/inputs';
import { Words } from '@/components/ui/Words';
import type { RecentSet } from '@/db/reads/quickLog';
import type { TrackChoice } from '@/db/reads/tracks';
import { readPastedLink } from '@/domain/links/pastedLink';
import { holdsAddress, sharedTitle } from '@/domain/sharedTitle';
import { shortenedAmong } from '@/domain/text';
import type { TrackPicks } from '@/hooks/trackPicks';
import { useFoundTracks } from '@/hooks/tracks';
import { useTrackSearch } from '@/hooks/trackSearch';
import { useTrackTiles } from '@/hooks/trackTiles';
import { say, t } from '@/i18n';
import { LONGEST_PASTE } from '@/store/sharedTexts';
import { space } from '@/theme/tokens';

import { PastedLink } from './PastedLink';
import { PlaylistRow } from './PlaylistRow';
import { SetTile } from './SetTile';
import { SharedTextReceiver } from './SharedTexts';
import { TileGrid } from './Tile';
import { TrackTile } from './TrackTile';
import { VersionSheet, VersionStrip } from './VersionChoice';

interface Props {
  recent: TrackChoice[];
  sets: RecentSet[];
  controls: TrackPicks;
  /** Says whether a link stands in the search box that has led to nothing yet. */
  onLinkUnused: (unused: boolean) => void;
}

export function TrackSection({ recent, sets, controls, onLinkUnused }: Props) {
  const { ticked, picks, playlistUrl, toggleTrack, toggleSet, pickVersion } = controls;
  const { query, hasLinkBeneath, fills, type, receive, drop } = useTrackSearch(controls.box);
  const [guess, setGuess] = useState<{ url: string; trackId: string }>();
  const [showingAll, setShowingAll] = useState(false);
  const [choosingFor, setChoosingFor] = useState<string>();

  const link = holdsAddress(query) ? readPastedLink(query) : null;
  const found = useFoundTracks(link?.url ? '' : query);
  const tiles = useTrackTiles(recent, sets, ticked);
  const searching = !!query && !link?.url;
  const tracks = searching && found ? found : tiles.tracks;
  const titles = tracks.map(({ title }) => title);
  const pickOf = (id?: string) => picks.find(({ track }) => track.id === id);
  const lone = ticked.length === 1 && picks[0];
  const choosing = pickOf(choosingFor);

  const guessed = guess && guess.url === link?.url ? pickOf(guess.trackId)?.track : undefined;
  const linkUnused = hasLinkBeneath || (!!link && !guessed);
  useEffect(() => onLinkUnused(linkUnused), [linkUnused, onLinkUnused]);

  const addVersion = (trackId: string) =>
    showVersionForm({ trackId }, (versionId) => pickVersion(trackId, versionId));
  const addTrack = () =>
    showTrackForm(tracks.length === 0 && !link ? { title: query } : {}, (trackId) => {
      if (!link) drop(query);
      pickVersion(trackId, null);
      addVersion(trackId);
    });

  return (
    <View>
      <SharedTextReceiver onReceive={receive} />
      <SearchBox
        key={fills}
        name={t('Find a track, or paste a link')}
        initial={query}
        maxLength={LONGEST_PASTE}
        onChange={type}
      />
      {hasLinkBeneath && (
        <Hint tone="textSoft" text={t('Your earlier link comes back after this one.')} />
      )}
      {!!link?.url && (
        <PastedLink
          key={link.url}
          {...controls}
          url={link.url}
          title={sharedTitle(query, link.url)}
          guessed={guessed}
          onGuess={setGuess}
          onUsed={() => drop(query)}
        />
      )}
      <Hint text={link?.problem && tracks.length === 0 ? say(link.problem) : null} />
      {tracks.length === 0 && !link && (
        <Words tone="textSoft" style={styles.empty}>
          {searching ? t('Nothing matches') : t('Add the track that you sent.')}
        </Words>
      )}
      <TileGrid>
        {!searching &&
          tiles.sets.map((set) => (
            <SetTile
              key={set.id}
              set={set}
              among={tiles.sets}
              checked={set.trackIds.every((id) => ticked.includes(id))}
              onToggle={toggleSet}
            />
          ))}
        {tracks.map((track) => (
          <TrackTile
            key={track.id}
            track={track}
            shortTitle={shortenedAmong(track.title, titles, 28)}
            versionLabel={pickOf(track.id)?.version?.label}
            checked={ticked.includes(track.id)}
            onToggle={toggleTrack}
            onVersions={setChoosingFor}
          />
        ))}
      </TileGrid>
      {lone && <VersionStrip pick={lone} onPick={pickVersion} onAdd={addVersion} />}
      <View style={styles.more}>
        <TextButton label={t('Add track')} onPress={addTrack} />
        {tiles.hasMore && (
          <TextButton label={t('All tracks')} onPress={() => setShowingAll(true)} />
        )}
      </View>
      {(ticked.length > 1 || !!playlistUrl) && (
        <PlaylistRow url={playlistUrl} onChange={controls.setPlaylistUrl} />
      )}

      {choosing && (
        <VersionSheet
          pick={choosing}
          onPick={pickVersion}
          onAdd={addVersion}
          onClose={() => setChoosingFor(undefined)}
        />
      )}
      {showingAll && (
        <TrackPicker
          withArchived
          title={t('All tracks')}
          chosenIds={ticked}
          onPick={({ id }) => toggleTrack(id)}
          onClose={() => setShowingAll(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { marginTop: space.sm },
  more: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
});
