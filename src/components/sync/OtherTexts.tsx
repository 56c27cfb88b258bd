/** The texts of a record that lost to another device's, each to restore or dismiss. */
import { View } from 'react-native';

import { commit } from '@/commands/writes';
import { Card, Fact, Hint } from '@/components/ui/blocks';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { dismissText, restoreText, type TypedTable } from '@/db/actions/otherTexts';
import { otherTextsOf } from '@/domain/edits';
import type { AnyRow } from '@/domain/rows';
import { dotted, t } from '@/i18n';
import { dateAndTime } from '@/i18n/dates';
import { TYPED_FIELD_NAMES } from '@/i18n/terms';

interface Props {
  table: TypedTable;
  row: AnyRow;
  /** The record's name, on a page that is about another. */
  of?: string;
}

export function OtherTexts({ table, row, of }: Props) {
  return otherTextsOf(table, row).map((other) => {
    const field = dotted(of, TYPED_FIELD_NAMES[other.field]);
    return (
      <Card key={`${other.field} ${other.at} ${other.text}`}>
        <View role="group" aria-label={field}>
          <Hint tone="warning" text={t('Two devices changed this. Here is the other text.')} />
          <Fact name={dotted(field, dateAndTime(other.at))} value={other.text} />
          <ChipWrap>
            <Chip
              icon="arrow-undo-outline"
              label={t('Restore')}
              onPress={() => commit(restoreText(table, row.id, other), t('Text restored'))}
            />
            <Chip
              icon="close"
              label={t('Dismiss')}
              onPress={() => commit(dismissText(table, row.id, other), t('Text dismissed'))}
            />
          </ChipWrap>
        </View>
      </Card>
    );
  });
}
