/** For a label that asked for another edit: adds or picks a version, then opens Quick log. */
import { useState } from 'react';

import { showQuickLog } from '@/commands/navigation';
import { VersionFormSheet } from '@/components/tracks/VersionFormSheet';
import { Chip } from '@/components/ui/Chip';
import { MenuSheet } from '@/components/ui/MenuSheet';
import type { Pitch } from '@/domain/pitchState';
import { useVersions } from '@/hooks/tracks';
import { t } from '@/i18n';

export function NewVersionChip({ pitch: { trackId, labelId, versionId } }: { pitch: Pitch }) {
  const versions = useVersions(trackId) ?? [];
  const others = versions.filter(({ id }) => id !== versionId);
  const [step, setStep] = useState<'pick' | 'add' | null>(null);
  const log = (id: string) => showQuickLog({ trackId, labelId, versionId: id });
  return (
    <>
      <Chip
        label={t('Log new version')}
        onPress={() => setStep(versions.length === 1 ? 'add' : 'pick')}
      />
      {step === 'pick' && (
        <MenuSheet
          title={t('Log new version')}
          onClose={() => setStep(null)}
          items={[
            { icon: 'add', label: t('Add version'), onPress: () => setStep('add') },
            ...others.map(({ id, label }) => ({
              icon: 'musical-note' as const,
              label,
              onPress: () => log(id),
            })),
          ]}
        />
      )}
      {step === 'add' && (
        <VersionFormSheet
          trackId={trackId}
          siblings={versions}
          onAdded={log}
          onClose={() => setStep(null)}
        />
      )}
    </>
  );
}
