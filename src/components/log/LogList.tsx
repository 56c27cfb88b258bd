/** Quick log's scrolling part: the tracks on top, then the labels to tick or add. */
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ComponentRef, type RefObject } from 'react';
import { View } from 'react-native';

import type { SearchBoxHandle } from '@/components/ui/inputs';
import { ScrollList } from '@/components/ui/ScrollList';
import type { LabelChoice } from '@/domain/pitchDraft';
import type { LabelItem, LabelSearch } from '@/hooks/labelSearch';
import type { QuickLog } from '@/hooks/quickLog';
import { useRecentSets, useRecentTracks } from '@/hooks/tracks';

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

export function LogList({ log, labels, labelBox, onLinkUnused }: Props) {
  const { tracks, toggleLabel } = log;
  const { items, searched } = labels;
  const list = useRef<FlashListRef<LabelItem>>(null);
  const tracksBox = useRef<ComponentRef<typeof View>>(null);
  const recent = useRecentTracks();
  const sets = useRecentSets();
  if (!recent || !sets || !items) return null;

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

  const header = (
    <>
      <View ref={tracksBox} collapsable={false}>
        <TrackSection recent={recent} sets={sets} controls={tracks} onLinkUnused={onLinkUnused} />
        <TrackWarnings
          picks={tracks.picks}
          playlistUrl={tracks.playlistUrl}
          labelIds={log.recipients.map(({ labelId }) => labelId)}
        />
      </View>
      <LabelFinder labels={labels} box={labelBox} onFocus={scrollPastTracks} />
    </>
  );

  return (
    <ScrollList
      ref={list}
      data={items}
      onEndReached={labels.loadMore}
      // A short list can scroll only once the keyboard has shrunk it.
      onLayout={() => labelBox.current?.isFocused() && scrollPastTracks()}
      getItemType={(item) => ('offered' in item ? 'offer' : 'label')}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoLabels labels={labels} />}
      renderItem={({ item }) => <LabelListRow item={item} log={log} onToggle={toggle} />}
    />
  );
}
