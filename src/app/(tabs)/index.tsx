/** Today: the pitches to chase, overdue first. */
import { DueCard } from '@/components/pitches/DueCard';
import { logPitchAction, LogPitchButton } from '@/components/pitches/LogPitchButton';
import { SectionTitle } from '@/components/ui/blocks';
import { TabTitle } from '@/components/ui/headers';
import { Screen } from '@/components/ui/Screen';
import { TabList } from '@/components/ui/TabList';
import { isOverdue } from '@/domain/pitchState';
import { useDueCount, useDuePitches } from '@/hooks/pitches';
import { useDefaultDays } from '@/hooks/profile';
import { dotted, t } from '@/i18n';
import { longDay } from '@/i18n/dates';
import { useToday } from '@/store/today';

export default function TodayRoute() {
  const today = useToday();
  const defaultDays = useDefaultDays();
  const { rows, loadMore } = useDuePitches(today);
  const count = useDueCount(today);
  const overdue = rows?.map((pitch) => isOverdue(pitch, defaultDays, today)) ?? [];
  const subtitle = dotted(longDay(today), !!count && t('{{count}} to follow up', { count }));

  return (
    <Screen
      inTabs
      header={<TabTitle title={t('Today')} subtitle={subtitle} />}
      floating={!!rows?.length && <LogPitchButton />}
    >
      <TabList
        data={rows}
        onEndReached={loadMore}
        empty={{
          icon: 'checkmark-done',
          title: t('Nothing to follow up today'),
          body: t('A pitch shows up here when its follow-up date comes.'),
          action: logPitchAction,
        }}
        renderItem={({ item, index }) => (
          <>
            {overdue[index] !== overdue[index - 1] && (
              <SectionTitle title={overdue[index] ? t('Overdue') : t('Due today')} />
            )}
            <DueCard pitch={item} overdue={!!overdue[index]} />
          </>
        )}
      />
    </Screen>
  );
}
