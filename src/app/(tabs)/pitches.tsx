/** Pitches: every pitch in one place, newest first. */
import { useRef, useState } from 'react';

import { importAction } from '@/components/import/importAction';
import { logPitchAction, LogPitchButton } from '@/components/pitches/LogPitchButton';
import { PitchFilters } from '@/components/pitches/PitchFilters';
import { PitchRow } from '@/components/pitches/PitchRow';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import type { SearchBoxHandle } from '@/components/ui/inputs';
import { Screen } from '@/components/ui/Screen';
import { SortedTitle } from '@/components/ui/SortedTitle';
import { TabList } from '@/components/ui/TabList';
import type { PitchFilter } from '@/db/reads/pitches';
import { useLabel } from '@/hooks/labels';
import { useStatusCounts } from '@/hooks/pitches';
import { usePitchPages } from '@/hooks/pitchPages';
import { t } from '@/i18n';
import { useSorts } from '@/store/sorts';

const NO_PITCHES: EmptyStateProps = {
  icon: 'paper-plane-outline',
  title: t('No pitches yet'),
  body: t('Log each demo that you send, and its whole story stays here.'),
  action: logPitchAction,
  otherAction: importAction,
};
const NO_MATCH: EmptyStateProps = {
  icon: 'search',
  title: t('Nothing matches'),
  body: t('Try fewer words, or clear the filters.'),
};

export default function PitchesRoute() {
  const search = useRef<SearchBoxHandle>(null);
  const [filter, setFilter] = useState<PitchFilter>({});
  // Another device can merge the label into its twin, which then has its pitches.
  const label = useLabel(filter.labelId);
  if (label && label.id !== filter.labelId) setFilter({ ...filter, labelId: label.id });
  const sorted = { ...filter, sort: useSorts(({ pitches }) => pitches) };
  const { rows, readFor, loadMore, live } = usePitchPages(sorted);
  const counts = useStatusCounts(filter);
  const totals = useStatusCounts({});
  const none = totals !== undefined && Object.keys(totals).length === 0;
  const filtered = Object.values(filter).some(Boolean);

  const change = (part: PitchFilter) => setFilter((now) => ({ ...now, ...part }));
  function clear() {
    search.current?.clear();
    setFilter({});
  }

  const header = (
    <>
      <SortedTitle title={t('Pitches')} list={none ? undefined : 'pitches'} />
      {(!none || filtered) && (
        <PitchFilters
          filter={sorted}
          counts={counts}
          searchRef={search}
          onChange={change}
          onClear={filtered ? clear : null}
        />
      )}
    </>
  );
  return (
    <Screen inTabs header={header} floating={!none && <LogPitchButton />}>
      <TabList
        data={totals && rows}
        filterKey={JSON.stringify(readFor)}
        onEndReached={loadMore}
        empty={none ? NO_PITCHES : NO_MATCH}
        renderItem={({ item }) => live(item, <PitchRow pitch={item} search={readFor.search} />)}
      />
    </Screen>
  );
}
