/** Quick log's scrolling part: the tracks, and below or beside them the labels to tick or add. */
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ComponentRef, type RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { SearchBoxHandle } from '@/components/ui/inputs';
import { ScrollList } from '@/components/ui/ScrollList';
import type { LabelChoice } from '@/domain/pitchDraft';
import type { LabelItem, LabelSearch } from '@/hooks/labelSearch';
import type { QuickLog } from '@/hooks/quickLog';
import { useReadOnce } from '@/hooks/reads';
import { useRecentSets, useRecentTracks } from '@/hooks/tracks';
import { useOpenSheets } from '@/lib/openSheets';
import { useWide } from '@/store/panes';
import { space } from '@/theme/tokens';

import { LabelFinder } from './LabelFinder';
import { LabelListRow, NoLabels } from './LabelListRow';
import { TrackSection } from './TrackSection';
import { TrackWarnings } from './TrackWarnings';

interface Props {
  log: QuickLog;
  labels: LabelSearch;
  labelBox: RefObject<SearchBoxHandle | null>;
  onLinkUnused: (unused: boolean) => void;
}

/** The tracks are mounted again when they move, so that waits while a sheet of theirs may be open. */
function useSideBySide() {
  const wide = useWide();
  const [sideBySide, setSideBySide] = useState(wide);
  const mayMove = useOpenSheets((open) => wide !== sideBySide && open.length === 0);
  if (mayMove) setSideBySide(wide);
  return sideBySide;
}

/** A track that is ticked from the start changes every label's row, so they are drawn once it is read. */
function useStartIsRead(ticked: string[]) {
  const [trackIds] = useState(ticked.length > 0 ? ticked : null);
  return useReadOnce('trackWork', trackIds && [trackIds]) !== undefined || !trackIds;
}

export function LogList({ log, labels, labelBox, onLinkUnused }: Props) {
  const { tracks, toggleLabel } = log;
  const { items, searched } = labels;
  const list = useRef<FlashListRef<LabelItem>>(null);
  const tracksBox = useRef<ComponentRef<typeof View>>(null);
  const recent = useRecentTracks();
  const sets = useRecentSets();
  const sideBySide = useSideBySide();
  const startIsRead = useStartIsRead(tracks.ticked);
  // Beside the tracks the box stays in sight, so its matches must come up to it.
  useEffect(() => {
    if (sideBySide) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sideBySide, labels.query]);
  if (!recent || !sets || !items || !startIsRead) return null;

  // The keyboard takes half the screen, so the tracks make way for the matches.
  const scrollPastTracks = () =>
    tracksBox.current?.measure((_x, _y, _width, height) =>
      list.current?.scrollToOffset({ offset: height }),
    );

  // A search is for one label, so the box is left ready for the next.
  function toggle(label: LabelChoice) {
    toggleLabel(label, { leads: searched });
    if (searched) labelBox.current?.clear();
  }

  const trackPart = (
    <>
      <TrackSection recent={recent} sets={sets} controls={tracks} onLinkUnused={onLinkUnused} />
      <TrackWarnings
        picks={tracks.picks}
        playlistUrl={tracks.playlistUrl}
        labelIds={log.recipients.map(({ labelId }) => labelId)}
      />
    </>
  );
  const finder = <LabelFinder labels={labels} box={labelBox} onFocus={scrollPastTracks} />;
  const header = (
    <>
      <View ref={tracksBox} collapsable={false}>
        {trackPart}
      </View>
      {finder}
    </>
  );

  return (
    <View style={styles.columns}>
      {sideBySide && (
        <View style={styles.column}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.tracks}>
            {trackPart}
          </ScrollView>
        </View>
      )}
      <View style={styles.column}>
        {sideBySide && <View style={styles.finder}>{finder}</View>}
        <ScrollList
          ref={list}
          data={items}
          onEndReached={labels.loadMore}
          // A short list can scroll only once the keyboard has shrunk it.
          onLayout={() => labelBox.current?.isFocused() && scrollPastTracks()}
          getItemType={(item) => ('offered' in item ? 'offer' : 'label')}
          ListHeaderComponent={sideBySide ? null : header}
          ListEmptyComponent={<NoLabels labels={labels} />}
          renderItem={({ item }) => <LabelListRow item={item} log={log} onToggle={toggle} />}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  finder: { paddingHorizontal: space.lg },
  tracks: { paddingTop: space.xs, paddingHorizontal: space.lg, paddingBottom: space.xl },
});
