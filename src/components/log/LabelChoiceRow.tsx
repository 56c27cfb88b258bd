/** A label in Quick log. Once ticked it shows its own method and follow-up date. */
import { StyleSheet, View } from 'react-native';

import { openLink } from '@/commands/links';
import { FavouriteStar } from '@/components/labels/FavouriteStar';
import { FollowUpField } from '@/components/pitches/dateFields';
import { MethodChip } from '@/components/pitches/MethodChip';
import { LABEL_CIRCLE_SIZE, LabelCircle } from '@/components/ui/Artwork';
import { Hint } from '@/components/ui/blocks';
import { IconButton } from '@/components/ui/buttons';
import { ChipWrap } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Words } from '@/components/ui/Words';
import { followUpProblem } from '@/domain/pitchDates';
import type { LabelChoice } from '@/domain/pitchDraft';
import type { QuickLog } from '@/hooks/quickLog';
import { dotted, say, t } from '@/i18n';
import { useToday } from '@/store/today';
import { space } from '@/theme/tokens';

import { lineUnder } from './labelPast';

interface Props {
  label: LabelChoice;
  onToggle: (label: LabelChoice) => void;
}

type CheckProps = Props & { line: string; warns: boolean; checked: boolean };

const LabelCheck = ({ label, line, warns, checked, onToggle }: CheckProps) => (
  <Row
    role="checkbox"
    aria-checked={checked}
    aria-label={dotted(label.name, line)}
    leading={<LabelCircle id={label.id} name={label.name} />}
    title={label.name}
    badge={label.favorite && <FavouriteStar />}
    mark={
      <Icon
        name={checked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        tone={checked ? 'accent' : 'textFaint'}
      />
    }
    onPress={() => onToggle(label)}
  >
    {!!line && (
      <Words kind="caption" tone={warns ? 'warning' : undefined}>
        {line}
      </Words>
    )}
  </Row>
);

export function LabelChoiceRow({ label, log, onToggle }: Props & { log: QuickLog }) {
  const { id, name, submissionUrl } = label;
  const { picks } = log.tracks;
  const today = useToday();
  const terms = log.recipients.find(({ labelId }) => labelId === id);
  return (
    <View role="group" aria-label={name}>
      <LabelCheck
        label={label}
        {...lineUnder(label, picks, !!terms, today)}
        checked={!!terms}
        onToggle={onToggle}
      />
      {terms && (
        <View style={styles.terms}>
          <View style={styles.gutter}>
            {submissionUrl && (
              <IconButton
                icon="open-outline"
                label={t('Submission page')}
                onPress={() => openLink(submissionUrl)}
              />
            )}
          </View>
          <ChipWrap>
            <MethodChip value={terms.method} onChange={(method) => log.setTerms(id, { method })} />
            {!log.outcome && (
              <FollowUpField
                sentDate={log.sentDate}
                value={terms.followUpDate}
                check={(day) => followUpProblem(day, log.sentDate)}
                onChange={(followUpDate) => log.setTerms(id, { followUpDate })}
              />
            )}
          </ChipWrap>
          <Hint text={terms.problem && say(terms.problem)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { paddingLeft: LABEL_CIRCLE_SIZE + space.md, marginTop: -space.xs },
  gutter: { position: 'absolute', left: -space.xs },
});
