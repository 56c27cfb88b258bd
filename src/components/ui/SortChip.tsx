/** Shows a list's order, and offers the others. */
import { SORTS, type SortedList, type SortOf } from '@/domain/sorts';
import { t } from '@/i18n';
import { chooseSort, useSorts } from '@/store/sorts';

import { ChoiceChip } from './ChoiceChip';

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

export function SortChip({ list }: { list: SortedList }) {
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
