/** The first step: a file, or cells copied from a spreadsheet. */
import { getStringAsync } from 'expo-clipboard';

import { Column, Hint } from '@/components/ui/blocks';
import { PillButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { TextBox } from '@/components/ui/inputs';
import { useDraftState } from '@/hooks/drafts';
import { t } from '@/i18n';

import { ImportPage } from './ImportPage';

interface Props {
  busy: boolean;
  problem: string | null;
  onFile: () => void;
  onPaste: (text: string) => void;
}

export function ChooseSource({ busy, problem, onFile, onPaste }: Props) {
  const [typed, setTyped] = useDraftState<string | null>('cells', null);

  async function paste() {
    // A browser may keep its clipboard from the page. A box can always be pasted into.
    const text = typed || (await getStringAsync().catch(() => ''));
    if (text.trim()) onPaste(text);
    else setTyped('');
  }

  const footer = (
    <Column>
      <Hint text={problem} />
      <PillButton label={t('Choose a file')} busy={busy} onPress={onFile} />
      <PillButton
        look="quiet"
        label={typed ? t('Read these cells') : t('Paste cells')}
        onPress={paste}
      />
    </Column>
  );
  return (
    <ImportPage footer={footer}>
      {typed === null ? (
        <EmptyState
          icon="grid-outline"
          title={t('Bring your old sheet in')}
          body={t(
            'Choose a CSV, TSV or XLSX file, or copy cells with their headings. It is read on this device, and you see what it adds before anything is saved.',
          )}
        />
      ) : (
        <Column>
          <Hint
            tone="textSoft"
            text={t('Copy the cells with their headings, and paste them here.')}
          />
          <TextBox
            multiline
            autoFocus
            name={t('Pasted cells')}
            value={typed}
            onChangeText={setTyped}
          />
        </Column>
      )}
    </ImportPage>
  );
}
