/** On an accepted pitch: the other labels that are still deciding on the track. */
import { View } from 'react-native';

import { commit } from '@/commands/writes';
import { LabelCircle } from '@/components/ui/Artwork';
import { Card, Fact, SectionTitle } from '@/components/ui/blocks';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { markResponse } from '@/db/actions/pitches';
import type { PitchDetail } from '@/db/reads/pitches';
import type { Pitch } from '@/domain/pitchState';
import { t } from '@/i18n';

import { PitchRow } from './PitchRow';

export function Holders({ pitch, holders, labels }: PitchDetail) {
  if (holders.length === 0) return null;

  const withdraw = ({ id, labelName }: Pitch) =>
    commit(
      markResponse(id, {
        status: 'no_response',
        note: t('Withdrawn, because {{label}} accepted the track.', { label: pitch.labelName }),
        onDate: null,
      }),
      t('Withdrawn from {{label}}', { label: labelName }),
    );

  return (
    <View>
      <SectionTitle title={t('Still holding this track')} />
      {holders.map((held) => (
        <Card key={held.id}>
          <PitchRow
            pitch={held}
            subtitle={held.versionLabel}
            leading={<LabelCircle id={held.labelId} name={held.labelName} />}
          />
          <Fact name={t('Contact note')} value={labels[held.labelId]?.contactNote} />
          {held.status === 'pending' && (
            <ChipWrap>
              <Chip
                label={t('Close as withdrawn')}
                name={`${t('Close as withdrawn')}: ${held.labelName}`}
                onPress={() => withdraw(held)}
              />
            </ChipWrap>
          )}
        </Card>
      ))}
    </View>
  );
}
