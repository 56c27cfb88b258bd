/** The rows below Today's cards: a lead with no date, and a send that falls due soon. */
import { showPitch } from '@/commands/navigation';
import { showCardAction } from '@/commands/sheets';
import { PitchesArtwork, whatWasSent } from '@/components/pitches/sendLooks';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import type { ListedSend } from '@/db/reads/due';
import { daysBetween, laterDay } from '@/domain/days';
import { dotted, t } from '@/i18n';
import { longDay } from '@/i18n/dates';
import { useToday } from '@/store/today';

const rowOf = ({ pitches }: ListedSend, when: string | false) => ({
  leading: <PitchesArtwork pitches={pitches} />,
  title: pitches[0].labelName,
  subtitle: dotted(whatWasSent(pitches), when),
  onPress: () => showPitch(pitches[0].id),
});

export function LeadRow({ send }: { send: ListedSend }) {
  const lastHeard = send.pitches
    .flatMap(({ respondedAt, lastSaidAt }) => [respondedAt ?? '', lastSaidAt?.slice(0, 10) ?? ''])
    .reduce(laterDay);
  const today = useToday();
  const count = lastHeard ? daysBetween(lastHeard, today) : 0;
  return (
    <Row
      {...rowOf(send, count > 0 && t('quiet for {{count}} days', { count }))}
      controls={
        <Chip label={t('Set a date')} onPress={() => showCardAction('postpone', send.pitches)} />
      }
    />
  );
}

export function ComingRow({ send }: { send: ListedSend }) {
  const day = send.pitches.map(({ dueDate }) => dueDate).reduce((a, b) => (a < b ? a : b));
  return <Row {...rowOf(send, longDay(day))} />;
}
