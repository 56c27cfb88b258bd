/** What chasing a label takes: how to reach it, the link, and recording that it was done. */
import { LinkCard } from '@/components/links/LinkCard';
import { Fact } from '@/components/ui/blocks';
import { MenuRow } from '@/components/ui/MenuSheet';
import { Sheet } from '@/components/ui/Sheet';
import type { Pitch } from '@/domain/pitchState';
import { useFormExit } from '@/hooks/formExit';
import { useLabel } from '@/hooks/labels';
import { t } from '@/i18n';

import { PitchSheetHeader } from './PitchSheetHeader';

export function ChaseSheet({ pitch, onFollowedUp }: { pitch: Pitch; onFollowedUp: () => void }) {
  const label = useLabel(pitch.labelId);
  const { close } = useFormExit(`/pitch/${pitch.id}`, false);
  return (
    <Sheet
      title={t('More actions')}
      header={<PitchSheetHeader pitch={pitch} onClose={close} />}
      onClose={close}
    >
      <Fact name={t('Contact note')} value={label?.contactNote} />
      {pitch.demoUrl && <LinkCard url={pitch.demoUrl} of={pitch.versionLabel} />}
      <MenuRow icon="arrow-redo-outline" label={t('I followed up')} onPress={onFollowedUp} />
    </Sheet>
  );
}
