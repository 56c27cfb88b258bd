/** A row of Quick log's list of labels, and what stands in their place when there is none. */
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Words } from '@/components/ui/Words';
import { typedLabel, type LabelChoice } from '@/domain/pitchDraft';
import type { LabelItem, LabelSearch } from '@/hooks/labelSearch';
import type { QuickLog } from '@/hooks/quickLog';
import { t } from '@/i18n';

import { LabelChoiceRow } from './LabelChoiceRow';

interface Props {
  item: LabelItem;
  log: QuickLog;
  onToggle: (label: LabelChoice) => void;
}

export const LabelListRow = ({ item, log, onToggle }: Props) =>
  'offered' in item ? (
    <Row
      leading={<Icon name="add-circle" size={40} tone="accent" />}
      title={t('Save label “{{name}}”', { name: item.offered })}
      subtitle={item.hasLookalike ? t('Only if it is not the one above') : null}
      onPress={() => onToggle(typedLabel(item.offered))}
    />
  ) : (
    <LabelChoiceRow label={item} log={log} onToggle={onToggle} />
  );

export function NoLabels({ labels: { searched, hidesAll } }: { labels: LabelSearch }) {
  if (searched) return null;
  return (
    <Words tone="textSoft">
      {hidesAll
        ? t('Every label has had these. Type a name to add another.')
        : t('Type a label’s name to add it.')}
    </Words>
  );
}
