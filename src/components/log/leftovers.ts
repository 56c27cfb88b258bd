/** Asks before a save that would drop what still stands in Quick log's search boxes. */
import type { LabelChoice } from '@/domain/pitchDraft';
import { shortened } from '@/domain/text';
import { t } from '@/i18n';
import { askToConfirm } from '@/store/confirm';

const confirmWithoutLink = () =>
  askToConfirm({
    title: t('Save without the link that you pasted?'),
    yes: t('Save without it'),
    no: t('Keep editing'),
  });

const confirmWithLabel = ({ name }: LabelChoice) =>
  askToConfirm({
    title: t('Also log it for “{{name}}”?', { name: shortened(name, 48) }),
    body: t('You typed this label but did not tick it. To leave it out, clear its name.'),
    yes: t('Add and save'),
    no: t('Keep editing'),
  });

export async function confirmLeftovers(label: LabelChoice | null, linkUnused: boolean) {
  if (linkUnused && !(await confirmWithoutLink())) return false;
  return !label || confirmWithLabel(label);
}
