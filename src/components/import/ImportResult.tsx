/** What an import added. Its Undo stays for as long as this does. */
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { Column, Hint } from '@/components/ui/blocks';
import { PillButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { undo } from '@/db/localCopy';
import { useSave } from '@/hooks/save';
import type { Imported } from '@/hooks/sheetImport';
import { t } from '@/i18n';
import { showNotice } from '@/store/notices';

import { Figures } from './Figures';
import { ImportPage } from './ImportPage';

export function ImportResult({ review, receipt, onUndone }: Imported & { onUndone: () => void }) {
  const { save, problem } = useSave();
  const count = review.pitches.length;
  const tab = count > 0 ? '/pitches' : review.labels > review.tracks ? '/labels' : '/tracks';

  const { mutate: takeBack, isPending } = useMutation({
    async mutationFn() {
      if (!(await save(undo(receipt)))) return;
      showNotice(t('Import undone'));
      onUndone();
    },
  });

  const footer = (
    <Column>
      <Hint text={problem} />
      <PillButton label={t('Done')} onPress={() => router.dismissTo(tab)} />
      <PillButton
        look="quiet"
        label={t('Undo')}
        busy={isPending}
        onPress={() => !isPending && takeBack()}
      />
    </Column>
  );
  return (
    <ImportPage footer={footer}>
      <EmptyState
        icon="checkmark-done"
        title={count > 0 ? t('{{count}} pitches imported', { count }) : t('Imported')}
      />
      <Figures review={review} saved />
    </ImportPage>
  );
}
