/** How a pitch was sent. */
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { METHODS, type Method } from '@/domain/rows';
import { t } from '@/i18n';
import { METHOD_NAMES } from '@/i18n/terms';

export const METHOD_CHOICES = METHODS.map((value) => ({ value, label: METHOD_NAMES[value] }));

export const MethodChip = (props: { value: Method; onChange: (method: Method) => void }) => (
  <ChoiceChip name={t('Method')} choices={METHOD_CHOICES} {...props} />
);
