/** A few labels that have not had a track, each with the reason to try it. */
import { View } from 'react-native';

import { showQuickLog } from '@/commands/navigation';
import { FavouriteStar } from '@/components/labels/FavouriteStar';
import { capitalised, closedWords, reasonWords } from '@/components/labels/recordWords';
import { LabelCircle } from '@/components/ui/Artwork';
import { SectionTitle } from '@/components/ui/blocks';
import { TextButton } from '@/components/ui/buttons';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Words } from '@/components/ui/Words';
import type { NextLabel } from '@/db/reads/labels';
import { closureOf } from '@/domain/labelRecord';
import { dotted, t } from '@/i18n';
import { useToday } from '@/store/today';

function NextLabelRow({ label, onPress }: { label: NextLabel; onPress: () => void }) {
  const { id, name, record } = label;
  const warning =
    closedWords(label, useToday()) ?? (record.owesAnswer && t('Still owes an answer'));
  const reason = reasonWords(label) ?? (!warning && t('no answers to go by yet'));
  return (
    <Row
      leading={<LabelCircle id={id} name={name} />}
      title={name}
      badge={label.favorite && <FavouriteStar />}
      mark={<Icon name="add-circle-outline" size={26} />}
      onPress={onPress}
    >
      <Words kind="caption" tone={warning ? 'warning' : undefined}>
        {capitalised(dotted(warning, reason))}
      </Words>
    </Row>
  );
}

export function NextLabels({ trackId, labels }: { trackId: string; labels: NextLabel[] }) {
  const today = useToday();
  if (labels.length === 0) return null;
  const log = (chosen: NextLabel[]) =>
    showQuickLog({ trackId, labelIds: chosen.map(({ id }) => id).join(',') });
  const open = labels.filter((label) => !closureOf(label, today));
  return (
    <View role="group" aria-label={t('Who is next')}>
      <SectionTitle
        title={t('Who is next')}
        action={
          open.length > 1 && (
            <TextButton
              label={t('Log for {{count}} labels', { count: open.length })}
              onPress={() => log(open)}
            />
          )
        }
      />
      {labels.map((label) => (
        <NextLabelRow key={label.id} label={label} onPress={() => log([label])} />
      ))}
    </View>
  );
}
