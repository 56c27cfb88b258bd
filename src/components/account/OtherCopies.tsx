/** The copies that other accounts have left on this device. */
import { View } from 'react-native';

import { Card, SectionTitle } from '@/components/ui/blocks';
import { awaitsDecision } from '@/domain/copies';
import { useOpenCopy, useOtherCopies } from '@/hooks/copies';
import { t } from '@/i18n';

import { CopyOffer } from './CopyOffer';

export function OtherCopies() {
  const signedIn = !!useOpenCopy();
  // One that still waits for a decision stands above the screen instead.
  const copies = useOtherCopies().filter((entry) => !(signedIn && awaitsDecision(entry)));
  if (copies.length === 0) return null;
  return (
    <View>
      <SectionTitle small title={t('Kept on this device')} />
      {copies.map((entry) => (
        <Card key={entry.file}>
          <CopyOffer entry={entry} />
        </Card>
      ))}
    </View>
  );
}
