/** Offers to do the same for the pitches that were sent together with a sheet's own. */
import { SwitchRow } from '@/components/ui/inputs';
import { shortened } from '@/domain/text';
import type { SentTogether } from '@/hooks/sentTogether';
import { t } from '@/i18n';

export function SentTogetherSwitch({ others, included, include }: SentTogether) {
  if (others.length === 0) return null;
  const names = others.map((other) => `${shortened(other.trackTitle, 24)} ${other.versionLabel}`);
  return (
    <SwitchRow
      label={t('Also the {{count}} sent with it', { count: others.length })}
      detail={shortened(names.join(', '), 160)}
      value={included}
      onChange={include}
    />
  );
}
