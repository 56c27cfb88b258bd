/** Quick log's scrolling part: the tracks on top, then the labels to tick or add. */
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ComponentRef, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hint } from '@/components/ui/blocks';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { SearchBox, type SearchBoxHandle } from '@/components/ui/inputs';
import { useLargeText } from '@/components/ui/largeText';
import { Row } from '@/components/ui/Row';
import { ScrollList } from '@/components/ui/ScrollList';
import { Words } from '@/components/ui/Words';
import { typedLabel, type LabelChoice } from '@/domain/pitchDraft';
import type { LabelItem, LabelSearch } from '@/hooks/labelSearch';
import type { QuickLog } from '@/hooks/quickLog';
import { useRecentSets, useRecentTracks } from '@/hooks/tracks';
import { t } from '@/i18n';
import { space } from '@/theme/tokens';

import { LabelChoiceRow } from './LabelChoiceRow';
import { TrackSection } from './TrackSection';
import { TrackWarnings } from './TrackWarnings';

interface Props {
  log: QuickLog;
  labels: LabelSearch;
  labelBox: RefObject<SearchBoxHandle | null>;
  /** Shared with the app, for the tracks' search box. */
  text?: string;
  onLinkUnused: (unused: boolean) => void;
}

export function LogList({ log, labels, labelBox, text, onLinkUnused }: Props) {
  const { tracks, toggleLabel } = log;
  const { items, searched, onlyUnsent } = labels;
  const list = useRef<FlashListRef<LabelItem>>(null);
  const tracksBox = useRef<ComponentRef<typeof View>>(null);
  const large = useLargeText();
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
        <TrackSection
          key={text}
          recent={recent}
          sets={sets}
          controls={tracks}
          text={text}
          onLinkUnused={onLinkUnused}
        />
        <TrackWarnings
          picks={tracks.picks}
          playlistUrl={tracks.playlistUrl}
          labelIds={log.recipients.map(({ labelId }) => labelId)}
        />
      </View>
      <View style={styles.finder}>
        <View style={[styles.box, large && styles.wide]}>
          <SearchBox
            ref={labelBox}
            name={t('Find or add a label')}
            onChange={labels.setQuery}
            onFocus={scrollPastTracks}
          />
        </View>
        {labels.canHide && (
          <Chip
            role="checkbox"
            label={t('Not sent yet')}
            checked={onlyUnsent}
            onPress={() => labels.setOnlyUnsent(!onlyUnsent)}
          />
        )}
      </View>
      <Hint text={labels.problem} />
    </>
  );

  const advice = labels.hidesAll
    ? t('Every label has had these. Type a name to add another.')
    : t('Type a label’s name to add it.');
  return (
    <ScrollList
      ref={list}
      data={items}
      onEndReached={labels.loadMore}
      // A short list can scroll only once the keyboard has shrunk it.
      onLayout={() => labelBox.current?.isFocused() && scrollPastTracks()}
      getItemType={(item) => ('offered' in item ? 'offer' : 'label')}
      ListHeaderComponent={header}
      ListEmptyComponent={searched ? null : <Words tone="textSoft">{advice}</Words>}
      renderItem={({ item }) =>
        'offered' in item ? (
          <Row
            leading={<Icon name="add-circle" size={40} tone="accent" />}
            title={t('Save label “{{name}}”', { name: item.offered })}
            onPress={() => toggle(typedLabel(item.offered))}
          />
        ) : (
          <LabelChoiceRow label={item} log={log} onToggle={toggle} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  finder: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.sm,
    marginTop: space.xs,
  },
  box: { flexGrow: 1, flexBasis: 220 },
  wide: { flexBasis: '100%' },
});
