/** Merging a label with another: which other, which name remains, and what that moves. */
import { useState } from 'react';

import { commit } from '@/commands/writes';
import { Hint, SectionTitle } from '@/components/ui/blocks';
import { PillButton } from '@/components/ui/buttons';
import { MenuRow } from '@/components/ui/MenuSheet';
import { Sheet } from '@/components/ui/Sheet';
import { Words } from '@/components/ui/Words';
import { mergeTwoLabels } from '@/db/actions/labels';
import { mergeProblem } from '@/domain/chosenMerge';
import type { Label } from '@/domain/rows';
import { shortened } from '@/domain/text';
import { useLabel } from '@/hooks/labels';
import { say, t } from '@/i18n';
import { pitchCount } from '@/i18n/terms';

import { LabelPicker } from './LabelPicker';

type Counted = Label & { pitchCount: number };

interface Props {
  label: Counted;
  onClose: () => void;
}

function ConfirmMerge({ label, other, onClose }: Props & { other: Counted }) {
  const [namedId, setNamedId] = useState(other.pitchCount > label.pitchCount ? other.id : label.id);
  const [named, dropped] = namedId === other.id ? [other, label] : [label, other];
  const name = shortened(named.name, 48);
  const problem = mergeProblem(named, dropped);

  function merge() {
    onClose();
    return commit(mergeTwoLabels(named.id, dropped.id), t('Merged into {{name}}', { name }));
  }

  const footer = (
    <>
      <Hint text={problem && say(problem)} />
      <PillButton label={t('Merge')} disabled={!!problem} onPress={merge} />
    </>
  );
  return (
    <Sheet title={t('Merge two labels')} onClose={onClose} footer={footer}>
      <SectionTitle small title={t('The name that remains')} />
      {[label, other].map((each) => (
        <MenuRow
          key={each.id}
          label={each.name}
          detail={pitchCount(each.pitchCount)}
          checked={each === named}
          onPress={() => setNamedId(each.id)}
        />
      ))}
      <Words tone="textSoft">
        {t('{{name}} will have {{count}} pitches, and the contact notes and links of both.', {
          name,
          count: label.pitchCount + other.pitchCount,
        })}
      </Words>
    </Sheet>
  );
}

export function MergeSheets({ label, onClose }: Props) {
  const [otherId, setOtherId] = useState<string>();
  const other = useLabel(otherId);
  // Another device may have deleted the other label, or merged the two already.
  if (other && other.id !== label.id)
    return <ConfirmMerge label={label} other={other} onClose={onClose} />;
  return (
    <LabelPicker
      title={t('Merge with')}
      otherThan={label}
      chosenIds={[]}
      staysOpen
      onPick={({ id }) => setOtherId(id)}
      onClose={onClose}
    />
  );
}
