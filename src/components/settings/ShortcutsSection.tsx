/** Names the single-key shortcuts, and turns them off. */
import { Card, SectionTitle } from '@/components/ui/blocks';
import { SwitchRow } from '@/components/ui/inputs';
import { t } from '@/i18n';
import { HAS_SHORTCUTS } from '@/lib/shortcuts';
import { setLetterShortcuts, useLetterShortcuts } from '@/store/letterShortcuts';

export function ShortcutsSection() {
  const on = useLetterShortcuts();
  if (!HAS_SHORTCUTS) return null;
  return (
    <>
      <SectionTitle small title={t('Keyboard')} />
      <Card>
        <SwitchRow
          label={t('Single-key shortcuts')}
          detail={t('N logs a pitch, and / searches.')}
          value={on}
          onChange={setLetterShortcuts}
        />
      </Card>
    </>
  );
}
