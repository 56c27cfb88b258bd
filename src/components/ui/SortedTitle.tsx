/** A tab's title, beside the order of its list. */
import { StyleSheet, View } from 'react-native';

import { SORTS, type SortedList, type SortOf } from '@/domain/sorts';
import { t } from '@/i18n';
import { chooseSort, useSorts } from '@/store/sorts';
import { space } from '@/theme/tokens';

import { ChoiceChip } from './ChoiceChip';
import { TabTitle } from './headers';

const NAMES: Record<SortOf<SortedList>, string> = {
  newest: t('Newest'),
  oldest: t('Oldest'),
  lastReply: t('Last reply'),
  byLabel: t('By label'),
  byTrack: t('By track'),
  title: t('Title'),
  lastSent: t('Last sent'),
  mostPitched: t('Most pitched'),
  name: t('Name'),
  mostAnswering: t('Most answering'),
  fastest: t('Fastest'),
};

function SortChip({ list }: { list: SortedList }) {
  const sort = useSorts((sorts) => sorts[list]);
  return (
    <ChoiceChip
      name={t('Sort')}
      icon="swap-vertical"
      value={sort}
      choices={SORTS[list].map((value) => ({ value, label: NAMES[value] }))}
      onChange={(value) => chooseSort(list, value)}
    />
  );
}

/** An empty list has no `list`. */
export const SortedTitle = ({ title, list }: { title: string; list?: SortedList }) => (
  <View style={styles.line}>
    <TabTitle title={title} />
    {list && (
      <View style={styles.chip}>
        <SortChip list={list} />
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  chip: { marginBottom: space.sm },
});
