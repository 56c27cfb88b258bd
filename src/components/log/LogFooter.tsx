/** What holds for every pitch of the form, and Save. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReplyDateField, SentDateField } from '@/components/pitches/dateFields';
import { Hint } from '@/components/ui/blocks';
import { PillButton, TextButton } from '@/components/ui/buttons';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { TextBox } from '@/components/ui/inputs';
import { useLargeText } from '@/components/ui/largeText';
import { RESPONSES } from '@/domain/rows';
import type { QuickLog } from '@/hooks/quickLog';
import { t } from '@/i18n';
import { STATUS_NAMES } from '@/i18n/terms';
import { useWide } from '@/store/panes';
import { useToday } from '@/store/today';
import { space } from '@/theme/tokens';

import { ReplaceSwitch } from './ReplaceSwitch';

const OUTCOMES = [
  { value: null, label: t('No outcome yet') },
  ...RESPONSES.map((value) => ({ value, label: STATUS_NAMES[value] })),
];

interface Props {
  log: QuickLog;
  /** Why the last save failed. */
  failure: string | null;
  onSave: () => void;
  onSaveAndAdd: () => void;
}

export function LogFooter({ log, failure, onSave, onSaveAndAdd }: Props) {
  const { draft, sentDate, outcome, count, ready, change } = log;
  const today = useToday();
  const large = useLargeText();
  const wide = useWide();
  const [noting, setNoting] = useState(draft.note !== '');
  return (
    <View style={wide ? styles.sideBySide : styles.lines}>
      <View style={[styles.lines, wide && styles.fill]}>
        <ReplaceSwitch
          earlier={log.earlier}
          value={draft.replaces}
          onChange={(replaces) => change({ replaces })}
        />
        <ChipWrap>
          <SentDateField value={sentDate} onChange={(day) => change({ sentDate: day })} />
          {sentDate < today && (
            <ChoiceChip
              name={t('Outcome')}
              choices={OUTCOMES}
              value={draft.outcome}
              onChange={(value) => change({ outcome: value })}
            />
          )}
          {outcome && (
            <ReplyDateField
              sentDate={sentDate}
              silent={outcome.status === 'no_response'}
              value={outcome.respondedAt}
              onChange={(respondedAt) => change({ respondedAt })}
              onClear={() => change({ respondedAt: null })}
            />
          )}
          {!noting && (
            <Chip icon="create-outline" label={t('Add note')} onPress={() => setNoting(true)} />
          )}
        </ChipWrap>
        {noting && (
          <TextBox
            name={t('Note')}
            placeholder={t('Note')}
            value={draft.note}
            onChangeText={(note) => change({ note })}
            multiline
            autoFocus
          />
        )}
        <Hint text={log.problem ?? failure} />
      </View>
      <View style={styles.buttons}>
        {ready && (
          <View style={!wide && (large ? styles.ownLine : styles.another)}>
            <TextButton label={t('Save and add another')} onPress={onSaveAndAdd} />
          </View>
        )}
        <PillButton
          label={count > 1 ? t('Save {{count}} pitches', { count }) : t('Save')}
          disabled={!ready}
          onPress={onSave}
          style={wide ? styles.wideSave : styles.save}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xl, paddingTop: space.sm },
  fill: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  another: { maxWidth: '32%' },
  ownLine: { width: '100%' },
  save: { flexGrow: 1 },
  wideSave: { minWidth: 200, marginLeft: space.md },
});
