/** Each entry of a pitch's history as a plain sentence, with its icon. */
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/Words';
import type { Day } from '@/domain/days';
import { CORRECTED } from '@/domain/eventKinds';
import type { HistoryEntry, ResponseEntry } from '@/domain/history';
import { daySchema, METHODS } from '@/domain/rows';
import { dotted, t } from '@/i18n';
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
  playlistUrl: t('One link for all'),
  [CORRECTED.note]: t('Reply note'),
  [CORRECTED.onDate]: t('Reply date'),
};

const asDay = (value: string | null, today: Day) =>
  value && daySchema.safeParse(value).success ? shortDay(value, today) : value;

function shownValue(field: string | null, value: string | null, today: Day) {
  if (!value) return null;
  if (field === 'note' || field === CORRECTED.note) return `“${value}”`;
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

const RESPONSES_TO: Record<ResponseEntry['status'], (version: string) => string> = {
  interested: (version) => t('Interested in {{version}}', { version }),
  accepted: (version) => t('Accepted {{version}}', { version }),
  rejected: (version) => t('Rejected {{version}}', { version }),
  no_response: (version) => t('No Response to {{version}}', { version }),
};

function tellResponse(entry: ResponseEntry, namesVersion: boolean): Told {
  const status = namesVersion
    ? RESPONSES_TO[entry.status](entry.versionLabel)
    : STATUS_NAMES[entry.status];
  return {
    ...STATUS_LOOKS[entry.status],
    sentence: entry.repeated ? t('Still {{status}}', { status }) : status,
    aside: timeTaken(entry.daysTaken),
  };
}

function tellSending({
  versionLabel: version,
  method,
  replaces: replaced = [],
  corrected,
}: Extract<HistoryEntry, { kind: 'sent' }>): Told {
  const how = BY_METHOD[method];
  const replaces = replaced.map(({ versionLabel }) => versionLabel).join(', ');
  return {
    icon: 'paper-plane-outline',
    sentence: replaces
      ? t('Sent {{version}} {{how}}, replacing {{replaces}}', { version, how, replaces })
      : t('Sent {{version}} {{how}}', { version, how }),
    aside: corrected ? t('corrected') : null,
  };
}

function tellOther(entry: Exclude<HistoryEntry, { kind: 'sent' | 'response' }>, today: Day): Told {
  switch (entry.kind) {
    case 'closed':
      return { ...STATUS_LOOKS[entry.reason], sentence: STATUS_NAMES[entry.reason] };
    case 'said':
      return { icon: 'chatbubble-outline', sentence: t('Noted') };
    case 'exclusive': {
      const day = asDay(entry.to, today);
      return {
        icon: 'lock-closed-outline',
        sentence: day ? t('Exclusivity given, until {{day}}', { day }) : t('Exclusivity ended'),
      };
    }
    case 'redated':
      return {
        icon: 'calendar-outline',
        sentence: editSentence('followUpDate', entry.from, entry.to, today),
      };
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
        aside:
          entry.from && entry.to
            ? t('from {{from}} to {{to}}', { from: entry.from, to: entry.to })
            : entry.to,
      };
    case 'edited':
      return {
        icon: 'create-outline',
        sentence: editSentence(entry.field, entry.from, entry.to, today),
      };
  }
}

export function tell(entry: HistoryEntry, today: Day, namesVersion: boolean): Told {
  if (entry.kind === 'sent') return tellSending(entry);
  if (entry.kind === 'response') return tellResponse(entry, namesVersion);
  const told = tellOther(entry, today);
  return { ...told, sentence: dotted(told.sentence, namesVersion && entry.versionLabel) };
}
