/** Quick log's scrolling part: the tracks on top, then the labels to tick or add. */
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ComponentRef } from 'react';
import { View } from 'react-native';

import { Hint, SectionTitle } from '@/components/ui/blocks';
import { Icon } from '@/components/ui/Icon';
import { SearchBox, type SearchBoxHandle } from '@/components/ui/inputs';
import { Row } from '@/components/ui/Row';
import { ScrollList } from '@/components/ui/ScrollList';
import { Words } from '@/components/ui/Words';
import { labelForm } from '@/domain/forms';
import { typedLabel, type LabelChoice } from '@/domain/pitchDraft';
import { cleanLine, lettersOf, nameKey } from '@/domain/text';
import { useLabelChoices } from '@/hooks/labels';
import type { QuickLog } from '@/hooks/quickLog';
import { useRecentTracks } from '@/hooks/tracks';
import { t } from '@/i18n';
import { describeIssue } from '@/i18n/issues';

import { LabelChoiceRow } from './LabelChoiceRow';
import { TrackSection } from './TrackSection';

/** Saved labels that match are suggested before the typed name is offered as a new one. */
const MATCHES_BEFORE_OFFER = 3;

type Item = LabelChoice | { id: 'offer'; offered: string };

function itemsFor(saved: LabelChoice[], leading: LabelChoice[], name: string): Item[] {
  const key = nameKey(name);
  const first = leading.filter((label) => lettersOf(label.name).includes(lettersOf(name)));
  // By name, since a sync can bring the label that was typed.
  const keys = first.map((label) => label.nameKey);
  const labels = [...first, ...saved.filter((label) => !keys.includes(label.nameKey))];
  const isNew = !labels.some((label) => label.nameKey === key);
  if (!isNew || !labelForm.shape.name.safeParse(name).success) return labels;
  const offer: Item = { id: 'offer', offered: name };
  return [...labels.slice(0, MATCHES_BEFORE_OFFER), offer, ...labels.slice(MATCHES_BEFORE_OFFER)];
}

export function LogList({ log }: { log: QuickLog }) {
  const { draft, picks, toggleTrack, toggleLabel, pickVersion } = log;
  const list = useRef<FlashListRef<Item>>(null);
  const tracksBox = useRef<ComponentRef<typeof View>>(null);
  const search = useRef<SearchBoxHandle>(null);
  const [query, setQuery] = useState('');
  const typed = cleanLine(query);
  const name = labelForm.shape.name.safeParse(typed, { error: describeIssue });
  const recent = useRecentTracks();
  const { rows, readFor, loadMore } = useLabelChoices(typed);
  if (!recent || !rows) return null;

  // The keyboard takes half the screen, so the tracks make way for the matches.
  const scrollPastTracks = () =>
    tracksBox.current?.measure((_x, _y, _width, height) =>
      list.current?.scrollToOffset({ offset: height }),
    );

  // A search is for one label, so the box is left ready for the next.
  function toggle(label: LabelChoice) {
    toggleLabel(label, { leads: !!readFor });
    if (readFor) search.current?.clear();
  }

  const header = (
    <>
      <View ref={tracksBox} collapsable={false}>
        <TrackSection
          recent={recent}
          tracks={draft.tracks}
          picks={picks}
          toggleTrack={toggleTrack}
          pickVersion={pickVersion}
        />
      </View>
      <SectionTitle small title={t('Labels')} />
      <SearchBox
        ref={search}
        name={t('Find or add a label')}
        onChange={setQuery}
        onFocus={scrollPastTracks}
      />
      {!!typed && <Hint text={name.error?.issues[0]?.message} />}
    </>
  );

  return (
    <ScrollList
      ref={list}
      data={itemsFor(rows, log.leading, readFor)}
      onEndReached={loadMore}
      // A short list can scroll only once the keyboard has shrunk it.
      onLayout={() => search.current?.isFocused() && scrollPastTracks()}
      getItemType={(item) => ('offered' in item ? 'offer' : 'label')}
      ListHeaderComponent={header}
      ListEmptyComponent={
        readFor ? null : <Words tone="textSoft">{t('Type a label’s name to add it.')}</Words>
      }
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
