/** Each entry of a pitch's history as a plain sentence, with its icon. */
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/Words';
import type { Day } from '@/domain/days';
import type { HistoryEntry } from '@/domain/history';
import { daySchema, METHODS } from '@/domain/rows';
import { t } from '@/i18n';
import { shortDay } from '@/i18n/dates';
import { BY_METHOD, METHOD_NAMES, STATUS_NAMES } from '@/i18n/terms';

import { STATUS_LOOKS } from './StatusPill';

interface Told {
  icon: IconName;
  tone?: Tone;
  sentence: string;
  /** Follows the entry's day. */
  aside?: string | null;
}

const FIELD_NAMES: Record<string, string> = {
  versionId: t('Version'),
  labelId: t('Label'),
  method: t('Method'),
  sentDate: t('Sent date'),
  followUpDate: t('Follow-up date'),
  respondedAt: t('Reply date'),
  note: t('Note'),
};

const asDay = (value: string | null, today: Day) =>
  value && daySchema.safeParse(value).success ? shortDay(value, today) : value;

function shownValue(field: string | null, value: string | null, today: Day) {
  if (!value) return null;
  if (field === 'note') return `“${value}”`;
  if (field === 'versionId' || field === 'labelId') return value;
  const method = METHODS.find((known) => known === value);
  return method ? METHOD_NAMES[method] : asDay(value, today);
}

function editSentence(
  name: string | null,
  before: string | null,
  after: string | null,
  today: Day,
) {
  const field = FIELD_NAMES[name ?? ''] ?? t('Pitch');
  const from = shownValue(name, before, today);
  const to = shownValue(name, after, today);
  if (from && to) return t('{{field}} changed from {{from}} to {{to}}', { field, from, to });
  if (to) return t('{{field}} set to {{to}}', { field, to });
  return from ? t('{{field}} removed (was {{from}})', { field, from }) : t('Pitch edited');
}

function timeTaken(count: number | null) {
  if (count === null) return null;
  return count === 0 ? t('same day') : t('after {{count}} days', { count });
}

export function tell(entry: HistoryEntry, today: Day): Told {
  switch (entry.kind) {
    case 'sent':
      return {
        icon: 'paper-plane-outline',
        sentence: t('Sent {{version}} {{how}}', {
          version: entry.versionLabel,
          how: BY_METHOD[entry.method],
        }),
      };
    case 'response': {
      const status = STATUS_NAMES[entry.status];
      return {
        ...STATUS_LOOKS[entry.status],
        sentence: entry.repeated ? t('Still {{status}}', { status }) : status,
        aside: timeTaken(entry.daysTaken),
      };
    }
    case 'reopened':
      return { icon: 'refresh', sentence: t('Reopened') };
    case 'postponed': {
      const [from, to] = [asDay(entry.from, today), asDay(entry.to, today)];
      return {
        icon: 'time-outline',
        sentence:
          from && to ? t('Postponed from {{from}} to {{to}}', { from, to }) : t('Postponed'),
      };
    }
    case 'followedUp': {
      const day = asDay(entry.to, today);
      return {
        icon: 'arrow-redo-outline',
        sentence: t('Followed up'),
        aside: day && t('next {{day}}', { day }),
      };
    }
    case 'resent':
      return {
        icon: 'link',
        sentence: t('Re-sent with the new link'),
        aside: t('from {{from}} to {{to}}', { from: entry.from ?? '', to: entry.to ?? '' }),
      };
    case 'edited':
      return {
        icon: 'create-outline',
        sentence: editSentence(entry.field, entry.from, entry.to, today),
      };
  }
}
