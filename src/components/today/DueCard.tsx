/** A send that is due, with all that its chaser needs and what can be done about it. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { showPitch } from '@/commands/navigation';
import { showCardAction } from '@/commands/sheets';
import { commit } from '@/commands/writes';
import { pitchSwipes } from '@/components/pitches/pitchSwipes';
import { PitchesArtwork } from '@/components/pitches/sendLooks';
import { Badge, STATUS_LOOKS } from '@/components/pitches/StatusPill';
import { Card } from '@/components/ui/blocks';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { useLargeText } from '@/components/ui/largeText';
import { Row } from '@/components/ui/Row';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { chaseDue } from '@/db/actions/sends';
import type { ListedSend } from '@/db/reads/due';
import { daysBetween } from '@/domain/days';
import { useItemLink } from '@/hooks/itemLink';
import { withCount } from '@/hooks/sheetPitches';
import { dotted, t } from '@/i18n';
import { STATUS_NAMES } from '@/i18n/terms';
import { currentItem } from '@/lib/currentItem';
import { useToday } from '@/store/today';
import { space } from '@/theme/tokens';

import { ChaserLine } from './ChaserLine';

function lastSaidIn(pitches: ListedSend['pitches']) {
  const newest = pitches.reduce((a, b) => ((b.lastSaidAt ?? '') > (a.lastSaidAt ?? '') ? b : a));
  return newest.lastSaid;
}

export const DueCard = memo(function DueCard({
  pitches,
  overdue,
}: Pick<ListedSend, 'pitches'> & { overdue: boolean }) {
  const [first] = pitches;
  const { current, onPress } = useItemLink(showPitch, first.id);
  const large = useLargeText();
  const days = daysBetween(first.sentDate, useToday());
  const chased = Math.max(...pitches.map(({ timesChased }) => timesChased));
  const age = dotted(
    days > 0 ? t('sent {{count}} days ago', { count: days }) : t('sent today'),
    chased > 0 && t('chased {{count}} times', { count: chased }),
  );
  const said = lastSaidIn(pitches);
  const tracks = pitches.map(({ trackTitle, versionLabel }) => dotted(trackTitle, versionLabel));
  const badge = overdue && <Badge label={t('Overdue')} tone="warning" />;
  const chase = () =>
    commit(chaseDue(pitches.map(({ id }) => id)), withCount(t('Follow-up recorded'), pitches));

  return (
    <SwipeRow rounded {...pitchSwipes(first, (kind) => showCardAction(kind, pitches))}>
      <Card current={current}>
        <View role="group" aria-label={first.labelName}>
          <Tappable onPress={onPress} {...(current && currentItem)}>
            <Row
              leading={!large && <PitchesArtwork pitches={pitches} />}
              title={first.labelName}
              subtitle={age}
              mark={!large && badge}
            >
              {large && <ChipWrap>{badge}</ChipWrap>}
            </Row>
            {pitches.map(({ id, status }, position) => (
              <View key={id} style={styles.track}>
                <Words style={styles.title}>{tracks[position]}</Words>
                {status === 'interested' && (
                  <Words kind="tag" tone={STATUS_LOOKS.interested.tone}>
                    {STATUS_NAMES.interested}
                  </Words>
                )}
              </View>
            ))}
            {!!said && <Words tone="textSoft" numberOfLines={3}>{`“${said}”`}</Words>}
          </Tappable>
          <ChaserLine pitches={pitches} />
          <ChipWrap>
            <Chip
              snug
              label={t('Mark response')}
              onPress={() => showCardAction('response', pitches)}
            />
            <Chip snug label={t('Postpone')} onPress={() => showCardAction('postpone', pitches)} />
            <Chip snug label={t('I followed up')} onPress={chase} />
          </ChipWrap>
        </View>
      </Card>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingVertical: 1,
  },
  title: { flexShrink: 1 },
});
