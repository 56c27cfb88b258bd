/** Offers the saved label that a typed name looks like. Saving both stays possible. */
import { View } from 'react-native';

import { Hint } from '@/components/ui/blocks';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import type { Label } from '@/domain/rows';
import { shortened } from '@/domain/text';
import { t } from '@/i18n';

interface Props {
  label: Pick<Label, 'id' | 'name'>;
  isNew: boolean;
  onOpen: (id: string) => void;
}

export function Lookalike({ label, isNew, onOpen }: Props) {
  const name = shortened(label.name, 48);
  const advice = isNew
    ? t('You already have {{name}}. Save only if this is another label.', { name })
    : t('You already have {{name}}. If they are one label, merge them from its menu.', { name });
  return (
    <View>
      <Hint tone="warning" text={advice} />
      {isNew && (
        <ChipWrap>
          <Chip label={t('Open {{name}}', { name })} onPress={() => onOpen(label.id)} />
        </ChipWrap>
      )}
    </View>
  );
}
