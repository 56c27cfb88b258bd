/** The tracks of Quick log: recent ones as tiles, the rest by search, and new ones added in place. */
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { showTrackForm, showVersionForm } from '@/commands/sheets';
import { TrackPicker } from '@/components/tracks/TrackPicker';
import { SectionTitle } from '@/components/ui/blocks';
import { TextButton } from '@/components/ui/buttons';
import { SearchBox, type SearchBoxHandle } from '@/components/ui/inputs';
import { Words } from '@/components/ui/Words';
import type { TrackChoice } from '@/db/reads/tracks';
import type { QuickLog } from '@/hooks/quickLog';
import { RECENT_TRACKS, useFoundTracks, useTrackChoicesById } from '@/hooks/tracks';
import { t } from '@/i18n';
import { space } from '@/theme/tokens';

import { TrackTile } from './TrackTile';
import { VersionChoice } from './VersionChoice';

interface Props extends Pick<QuickLog, 'picks' | 'toggleTrack' | 'pickVersion'> {
  recent: TrackChoice[];
  tracks: QuickLog['draft']['tracks'];
}

export function TrackSection({ recent, tracks, picks, toggleTrack, pickVersion }: Props) {
  const search = useRef<SearchBoxHandle>(null);
  const [query, setQuery] = useState('');
  const [showingAll, setShowingAll] = useState(false);
  const ticked = Object.keys(tracks);

  // A tile that was shown once keeps its place, whatever is ticked, added or synced later.
  const [placed, setPlaced] = useState<string[]>([]);
  const recentIds = recent.slice(0, RECENT_TRACKS).map(({ id }) => id);
  const wanted = [...new Set([...placed, ...recentIds, ...ticked])];
  if (wanted.length > placed.length) setPlaced(wanted);
  const known = [...recent, ...(useTrackChoicesById(wanted) ?? [])];

  const searching = query.trim() !== '';
  const found = useFoundTracks(query.trim());
  const tiles =
    searching && found
      ? found
      : wanted
          .flatMap((id) => known.find((track) => track.id === id) ?? [])
          .filter(({ id, archived }) => !archived || ticked.includes(id));
  const pickOf = (id: string) => picks.find(({ track }) => track.id === id);
  const hasMore = recent.length > RECENT_TRACKS;

  const addVersion = (trackId: string) =>
    showVersionForm({ trackId }, (versionId) => pickVersion(trackId, versionId));
  const addTrack = () =>
    showTrackForm(tiles.length === 0 ? { title: query } : {}, (trackId) => {
      search.current?.clear();
      pickVersion(trackId, null);
      addVersion(trackId);
    });

  return (
    <View>
      <SectionTitle
        small
        title={t('Tracks')}
        action={
          <>
            <TextButton label={t('Add track')} onPress={addTrack} />
            {hasMore && <TextButton label={t('All tracks')} onPress={() => setShowingAll(true)} />}
          </>
        }
      />
      {hasMore && <SearchBox ref={search} name={t('Find a track')} onChange={setQuery} />}
      {tiles.length === 0 && (
        <Words tone="textSoft">
          {searching ? t('Nothing matches') : t('Add the track that you sent.')}
        </Words>
      )}
      <View style={styles.grid}>
        {tiles.map((track) => (
          <TrackTile
            key={track.id}
            track={track}
            versionLabel={pickOf(track.id)?.version?.label}
            checked={ticked.includes(track.id)}
            onToggle={toggleTrack}
          />
        ))}
      </View>
      {picks.map((pick) => (
        <VersionChoice
          key={pick.track.id}
          pick={pick}
          onPick={(versionId) => pickVersion(pick.track.id, versionId)}
          onAdd={() => addVersion(pick.track.id)}
        />
      ))}

      {showingAll && (
        <TrackPicker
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
});
