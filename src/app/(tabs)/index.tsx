/** Today: the sends to chase, overdue first, then what has no date and what comes next. */
import { importAction } from '@/components/import/importAction';
import { logPitchAction, LogPitchButton } from '@/components/pitches/LogPitchButton';
import { DueCard } from '@/components/today/DueCard';
import { ComingRow, LeadRow, ReopeningRow } from '@/components/today/LaterRows';
import { SectionTitle } from '@/components/ui/blocks';
import { TextButton } from '@/components/ui/buttons';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { TabTitle } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { EmptyOrSyncing, TabList } from '@/components/ui/TabList';
import { useHasLabels } from '@/hooks/labels';
import { useTodayItems, type TodayItem } from '@/hooks/today';
import { dotted, t } from '@/i18n';
import { longDay } from '@/i18n/dates';
import { useToday } from '@/store/today';

const NOTHING_DUE: EmptyStateProps = {
  icon: 'checkmark-done',
  title: t('Nothing to follow up today'),
  body: t('A pitch shows up here when its follow-up date comes.'),
  action: logPitchAction,
};

function NothingDue() {
  const hasLabels = useHasLabels();
  return (
    <EmptyOrSyncing {...NOTHING_DUE} otherAction={hasLabels === false ? importAction : undefined} />
  );
}

function renderItem({ item }: { item: TodayItem }) {
  switch (item.kind) {
    case 'nothingDue':
      return <NothingDue />;
    case 'heading':
      return <SectionTitle title={item.title} />;
    case 'due':
      return <DueCard pitches={item.send.pitches} overdue={item.overdue} />;
    case 'lead':
      return <LeadRow send={item.send} />;
    case 'coming':
      return <ComingRow send={item.send} />;
    case 'reopening':
      return <ReopeningRow label={item.label} />;
    case 'fold':
      return <TextButton label={item.label} onPress={item.onPress} />;
  }
}

export default function TodayRoute() {
  const today = useToday();
  const { items, count, anyDue, loadMore } = useTodayItems(today);
  const subtitle = dotted(longDay(today), !!count && t('{{count}} to follow up', { count }));
  return (
    <Screen
      inTabs
      header={<TabTitle title={t('Today')} subtitle={subtitle} />}
      floating={anyDue && <LogPitchButton />}
    >
      <TabList
        data={items}
        getItemType={({ kind }) => kind}
        onEndReached={loadMore}
        empty={NOTHING_DUE}
        renderItem={renderItem}
      />
    </Screen>
  );
}
