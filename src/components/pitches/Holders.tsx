/** For an accepted track: the other labels that are still deciding on it, and how to tell them. */
import { View } from 'react-native';

import { commit } from '@/commands/writes';
import { ContactLine } from '@/components/labels/ContactLine';
import { LabelCircle } from '@/components/ui/Artwork';
import { Card, SectionTitle } from '@/components/ui/blocks';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { closePitch } from '@/db/actions/pitches';
import { withdrawAll } from '@/db/actions/sends';
import type { Contact } from '@/domain/contact';
import type { Pitch } from '@/domain/pitchState';
import { useFirstFew } from '@/hooks/firstFew';
import { t } from '@/i18n';

import { PitchRow } from './PitchRow';

export const withdraw = ({ id, labelName }: Pitch) =>
  commit(closePitch(id, 'withdrawn'), t('Withdrawn from {{label}}', { label: labelName }));

type Holder = Pitch & Contact;

const SCREENFUL = 5;

const HolderCard = ({ held }: { held: Holder }) => (
  <Card>
    <PitchRow
      pitch={held}
      subtitle={held.versionLabel}
      leading={<LabelCircle id={held.labelId} name={held.labelName} />}
    />
    <ContactLine name={held.labelName} contact={held} />
    <ChipWrap>
      <Chip
        label={t('Close as withdrawn')}
        name={`${t('Close as withdrawn')}: ${held.labelName}`}
        onPress={() => withdraw(held)}
      />
    </ChipWrap>
  </Card>
);

function HolderCards({ holders }: { holders: Holder[] }) {
  return useFirstFew(holders, SCREENFUL).map((held) => <HolderCard key={held.id} held={held} />);
}

export function Holders({ holders }: { holders: Holder[] }) {
  const [first] = holders;
  if (!first) return null;
  const count = new Set(holders.map(({ labelId }) => labelId)).size;
  const withdrawFromAll = () =>
    commit(withdrawAll(first.trackId), t('Withdrawn from {{count}} labels', { count }));

  return (
    <View>
      <SectionTitle
        title={t('Still holding this track')}
        action={<Chip filled label={t('Withdraw all')} onPress={withdrawFromAll} />}
      />
      <HolderCards holders={holders} />
    </View>
  );
}
