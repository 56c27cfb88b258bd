/** The rows below Today's cards: a lead with no date, a send that falls due soon, a label that reopens. */
import type { ReactNode } from 'react';

import { showLabel, showPitch } from '@/commands/navigation';
import { showCardAction } from '@/commands/sheets';
import { pitchSwipes } from '@/components/pitches/pitchSwipes';
import { PitchesArtwork, whatWasSent } from '@/components/pitches/sendLooks';
import { LabelCircle } from '@/components/ui/Artwork';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { firstDueDate, type ListedSend } from '@/db/reads/due';
import type { ReopeningLabel } from '@/db/reads/labels';
import { daysBetween, laterDay } from '@/domain/days';
import { useItemLink } from '@/hooks/itemLink';
import { dotted, t } from '@/i18n';
import { longDay } from '@/i18n/dates';
import { useToday } from '@/store/today';

const rowOf = ({ pitches }: ListedSend, when: string | false) => ({
  leading: <PitchesArtwork pitches={pitches} />,
  title: pitches[0].labelName,
  subtitle: dotted(whatWasSent(pitches), when),
});

const Swiped = ({ send: { pitches }, children }: { send: ListedSend; children: ReactNode }) => (
  <SwipeRow {...pitchSwipes(pitches[0], (kind) => showCardAction(kind, pitches))}>
    {children}
  </SwipeRow>
);

export function LeadRow({ send }: { send: ListedSend }) {
  const lastHeard = send.pitches
    .flatMap(({ respondedAt, lastSaidAt }) => [respondedAt ?? '', lastSaidAt?.slice(0, 10) ?? ''])
    .reduce(laterDay);
  const today = useToday();
  const count = lastHeard ? daysBetween(lastHeard, today) : 0;
  return (
    <Swiped send={send}>
      <Row
        {...rowOf(send, count > 0 && t('quiet for {{count}} days', { count }))}
        {...useItemLink(showPitch, send.pitches[0].id)}
        controls={
          <Chip label={t('Set a date')} onPress={() => showCardAction('postpone', send.pitches)} />
        }
      />
    </Swiped>
  );
}

export const ComingRow = ({ send }: { send: ListedSend }) => (
  <Swiped send={send}>
    <Row
      {...rowOf(send, longDay(firstDueDate(send)))}
      {...useItemLink(showPitch, send.pitches[0].id)}
    />
  </Swiped>
);

export const ReopeningRow = ({ label: { id, name, day } }: { label: ReopeningLabel }) => (
  <Row
    leading={<LabelCircle id={id} name={name} size={52} />}
    title={name}
    subtitle={dotted(t('Takes demos again'), day === useToday() ? t('today') : longDay(day))}
    {...useItemLink(showLabel, id)}
  />
);
