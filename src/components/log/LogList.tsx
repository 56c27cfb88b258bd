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
import type { TrackChoice } from '@/db/reads/tracks';
import { labelForm } from '@/domain/forms';
import { searchByName } from '@/domain/nameSearch';
import type { LabelChoice } from '@/domain/pitchDraft';
import { cleanLine, nameKey } from '@/domain/text';
import type { QuickLog } from '@/hooks/quickLog';
import { t } from '@/i18n';
import { describeIssue } from '@/i18n/issues';

import { LabelChoiceRow } from './LabelChoiceRow';
import { TrackSection } from './TrackSection';

/** Saved labels that match are suggested before the typed name is offered as a new one. */
const MATCHES_BEFORE_OFFER = 3;

type Item = LabelChoice | { id: 'offer'; offered: string };

interface Props {
  log: QuickLog;
  tracks: TrackChoice[];
  labels: LabelChoice[];
}

function itemsFor(labels: LabelChoice[], name: string, mayOffer: boolean): Item[] {
  const matches: Item[] = searchByName(labels, name);
  const key = nameKey(name);
  if (!mayOffer || labels.some((label) => label.nameKey === key)) return matches;
  const offer: Item = { id: 'offer', offered: name };
  return [...matches.slice(0, MATCHES_BEFORE_OFFER), offer, ...matches.slice(MATCHES_BEFORE_OFFER)];
}

export function LogList({ log, tracks, labels }: Props) {
  const list = useRef<FlashListRef<Item>>(null);
  const tracksBox = useRef<ComponentRef<typeof View>>(null);
  const search = useRef<SearchBoxHandle>(null);
  const [query, setQuery] = useState('');
  const typed = cleanLine(query);
  const name = labelForm.shape.name.safeParse(typed, { error: describeIssue });

  // The keyboard takes half the screen, so the tracks make way for the matches.
  const scrollPastTracks = () =>
    tracksBox.current?.measure((_x, _y, _width, height) =>
      list.current?.scrollToOffset({ offset: height }),
    );

  const header = (
    <>
      <View ref={tracksBox} collapsable={false}>
        <TrackSection log={log} tracks={tracks} />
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
      data={itemsFor(labels, typed, name.success)}
      getItemType={(item) => ('offered' in item ? 'offer' : 'label')}
      ListHeaderComponent={header}
      ListEmptyComponent={
        typed ? null : <Words tone="textSoft">{t('Type a label’s name to add it.')}</Words>
      }
      renderItem={({ item }) =>
        'offered' in item ? (
          <Row
            leading={<Icon name="add-circle" size={40} tone="accent" />}
            title={t('Save label “{{name}}”', { name: item.offered })}
            onPress={() => {
              log.addTypedLabel(item.offered);
              search.current?.clear();
            }}
          />
        ) : (
          <LabelChoiceRow label={item} log={log} />
        )
      }
    />
  );
}
