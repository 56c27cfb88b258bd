/** For a label that asked for another edit: adds or picks a version, then opens Quick log. */
import { useState } from 'react';

import { showQuickLog } from '@/commands/navigation';
import { showVersionForm } from '@/commands/sheets';
import { Chip } from '@/components/ui/Chip';
import { MenuSheet } from '@/components/ui/MenuSheet';
import type { PitchDetail } from '@/db/reads/pitchDetail';
import { t } from '@/i18n';

export function NewVersionChip({ pitch, versions }: Pick<PitchDetail, 'pitch' | 'versions'>) {
  const { trackId, labelId, versionId } = pitch;
  const [picking, setPicking] = useState(false);
  const others = versions.filter(({ id }) => id !== versionId);
  const log = (id: string) =>
    showQuickLog({ trackId, labelIds: labelId, versionId: id, replaces: 'yes' });
  const add = () => showVersionForm({ trackId }, log);
  return (
    <>
      <Chip
        snug
        label={t('Log new version')}
        onPress={() => (versions.length === 1 ? add() : setPicking(true))}
      />
      {picking && (
        <MenuSheet
          title={t('Log new version')}
          onClose={() => setPicking(false)}
          items={[
            { icon: 'add', label: t('Add version'), onPress: add },
            ...others.map(({ id, label }) => ({
              icon: 'musical-note' as const,
              label,
              onPress: () => log(id),
            })),
          ]}
        />
      )}
    </>
  );
}
