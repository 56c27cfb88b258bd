/** Today as one list: the cards that are due, then the two short sections below them. */
import { useState } from 'react';

import type { ListedSend } from '@/db/reads/due';
import type { Day } from '@/domain/days';
import { t } from '@/i18n';

import { useList, useRead } from './reads';

const FOLDED_ROWS = 3;
/** SQLite's limit for no limit. */
const ALL_ROWS = -1;

export type TodayItem = { id: string } & (
  | { kind: 'nothingDue' }
  | { kind: 'heading'; title: string }
  | { kind: 'due'; send: ListedSend; overdue: boolean }
  | { kind: 'lead' | 'coming'; send: ListedSend }
  | { kind: 'fold'; label: string; onPress: () => void }
);

const heading = (title: string): TodayItem => ({ kind: 'heading', id: title, title });

function dueItems(sends: ListedSend[], today: Day): TodayItem[] {
  if (sends.length === 0) return [{ kind: 'nothingDue', id: 'nothing due' }];
  const overdue = sends.map(({ pitches }) => pitches.some(({ dueDate }) => dueDate < today));
  return sends.flatMap((send, index): TodayItem[] => [
    ...(overdue[index] === overdue[index - 1]
      ? []
      : [heading(overdue[index] ? t('Overdue') : t('Due today'))]),
    { kind: 'due', id: send.id, send, overdue: !!overdue[index] },
  ]);
}

function useSection(kind: 'lead' | 'coming', title: string) {
  const [unfolded, setUnfolded] = useState(false);
  function itemsOf(sends: ListedSend[] = []): TodayItem[] {
    const count = sends[0]?.total ?? 0;
    if (count === 0) return [];
    const rows = sends.map((send): TodayItem => ({ kind, id: `${kind} ${send.id}`, send }));
    const label = unfolded ? t('Show fewer') : t('Show all {{count}}', { count });
    const fold: TodayItem = {
      kind: 'fold',
      id: `${kind} fold`,
      label,
      onPress: () => setUnfolded(!unfolded),
    };
    return [heading(title), ...rows, ...(count > FOLDED_ROWS ? [fold] : [])];
  }
  return { limit: unfolded ? ALL_ROWS : FOLDED_ROWS, itemsOf };
}

export function useTodayItems(today: Day) {
  const { rows: due, loadMore } = useList('due', today);
  const count = useRead('dueByDay', [today])?.reduce((sum, day) => sum + day.count, 0);
  const leads = useSection('lead', t('Interested, no date'));
  const coming = useSection('coming', t('Coming up'));
  // The sections come after the last card, so they are not read while more cards wait.
  const hasAllCards = !due || due.length === (due[0]?.total ?? 0);
  const keepPrevious = { keepPrevious: true };
  const leadSends = useRead('undatedLeads', hasAllCards ? [leads.limit] : null, keepPrevious);
  const comingSends = useRead('comingUp', hasAllCards ? [today, coming.limit] : null, keepPrevious);
  const below = hasAllCards ? [...leads.itemsOf(leadSends), ...coming.itemsOf(comingSends)] : [];
  return {
    items: due && [...dueItems(due, today), ...below],
    count,
    anyDue: !!due?.length,
    loadMore,
  };
}
