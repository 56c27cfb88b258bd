/** Import: a spreadsheet's rows become tracks, labels and pitches. */
import { useMutation } from '@tanstack/react-query';

import { pastedSheet, pickSheet, type SheetSource } from '@/account/spreadsheets';
import { explain } from '@/commands/writes';
import { ChooseSource } from '@/components/import/ChooseSource';
import { SourceRow } from '@/components/import/SourceRow';
import { TableImport } from '@/components/import/TableImport';
import { useDraftState } from '@/hooks/drafts';
import { t } from '@/i18n';

type Chosen = { source: SheetSource; at: number; turn: number };

export default function ImportRoute() {
  const [chosen, setChosen] = useDraftState<Chosen | null>('source', null);
  const show = (source: SheetSource, at = 0) =>
    setChosen((last) => ({ source, at, turn: (last?.turn ?? 0) + 1 }));
  const {
    mutate: open,
    isPending,
    error,
  } = useMutation({
    mutationFn: (read: () => Promise<SheetSource | null>) => read(),
    onSuccess: (source) => source && show(source),
  });
  const problem = error && explain(error, t('Could not read it. Try again.'));
  const table = chosen?.source.tables[chosen.at];

  if (!chosen || !table)
    return (
      <ChooseSource
        busy={isPending}
        problem={problem}
        onFile={() => open(pickSheet)}
        onPaste={(text) => open(() => pastedSheet(text))}
      />
    );
  return (
    <TableImport key={chosen.turn} table={table}>
      <SourceRow
        source={chosen.source}
        table={table}
        onSheet={(at) => show(chosen.source, at)}
        onChange={() => setChosen(null)}
      />
    </TableImport>
  );
}
