/** Today as one list: the cards that are due, then the two short sections below them. */
import { useState } from 'react';

import { firstDueDate, type ListedSend } from '@/db/reads/due';
import { FIRST_CARDS } from '@/db/reads/firstRows';
import type { ReopeningLabel } from '@/db/reads/labels';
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
  | { kind: 'reopening'; label: ReopeningLabel }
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

const leadRows = (sends: ListedSend[] = []) =>
  sends.map((send): TodayItem => ({ kind: 'lead', id: `lead ${send.id}`, send }));

/** Sends and reopening labels, by their days. */
const comingRows = (sends: ListedSend[] = [], labels: ReopeningLabel[] = []): TodayItem[] =>
  [
    ...labels.map((label) => ({ kind: 'reopening' as const, id: label.id, label, day: label.day })),
    ...sends.map((send) => ({
      kind: 'coming' as const,
      id: `coming ${send.id}`,
      send,
      day: firstDueDate(send),
    })),
  ].sort((a, b) => Number(a.day > b.day) - Number(a.day < b.day));

function useSection(title: string) {
  const [unfolded, setUnfolded] = useState(false);
  function itemsOf(rows: TodayItem[], count: number): TodayItem[] {
    if (count === 0) return [];
    const label = unfolded ? t('Show fewer') : t('Show all {{count}}', { count });
    const fold: TodayItem = {
      kind: 'fold',
      id: `${title} fold`,
      label,
      onPress: () => setUnfolded(!unfolded),
    };
    const shown = unfolded ? rows : rows.slice(0, FOLDED_ROWS);
    return [heading(title), ...shown, ...(count > FOLDED_ROWS ? [fold] : [])];
  }
  return { limit: unfolded ? ALL_ROWS : FOLDED_ROWS, itemsOf };
}

const totalOf = (sends: ListedSend[] = []) => sends[0]?.total ?? 0;

const KEEP_PREVIOUS = { keepPrevious: true };

function useItemsBelow(today: Day, areWanted: boolean) {
  const leads = useSection(t('Interested, no date'));
  const coming = useSection(t('Coming up'));
  const leadSends = useRead('undatedLeads', areWanted ? [leads.limit] : null, KEEP_PREVIOUS);
  const comingSends = useRead('comingUp', areWanted ? [today, coming.limit] : null, KEEP_PREVIOUS);
  const reopening = useRead('reopeningLabels', areWanted ? [today] : null);
  if (!areWanted) return null;
  return [
    ...leads.itemsOf(leadRows(leadSends), totalOf(leadSends)),
    ...coming.itemsOf(
      comingRows(comingSends, reopening),
      totalOf(comingSends) + (reopening?.length ?? 0),
    ),
  ];
}

export function useTodayItems(today: Day) {
  const { rows: due, loadMore } = useList('due', today, FIRST_CARDS);
  const count = useRead('dueByDay', [today])?.reduce((sum, day) => sum + day.count, 0);
  // The sections come after the last card, so they are not read while more cards wait.
  const below = useItemsBelow(today, !due || due.length === totalOf(due));
  return {
    items: due && [...dueItems(due, today), ...(below ?? [])],
    count,
    anyDue: !!due?.length,
    loadMore,
  };
}
