/** One table on its way in: the user's choices, what they would add, and the saving of it. */
import { useMemo, useState } from 'react';

import { importSheet } from '@/db/actions/importSheet';
import type { Receipt } from '@/domain/applyPlan';
import { guessColumns, withColumnUse, type ColumnUse } from '@/domain/sheets/columns';
import type { Answer, Answers } from '@/domain/sheets/questions';
import { previewImport, type Review } from '@/domain/sheets/review';
import type { Table } from '@/domain/sheets/table';
import { useToday } from '@/store/today';

import { useDraftState, useForgetDrafts } from './drafts';
import { useRead } from './reads';
import { useSave } from './save';

export interface Imported {
  review: Review;
  receipt: Receipt;
}

export function useSheetImport(table: Table) {
  const today = useToday();
  // A table too large to be a draft is chosen again, and must then find only its own answers.
  const shape = [table.name, table.rows.length, ...table.headings].join();
  const [uses, setUses] = useDraftState(`uses ${shape}`, () => guessColumns(table));
  const [answers, setAnswers] = useDraftState<Answers>(`answers ${shape}`, {});
  const [closeOld, setCloseOld] = useDraftState(`close old ${shape}`, false);
  const forgetDrafts = useForgetDrafts();
  const [progress, setProgress] = useState<number | null>(null);
  const [imported, setImported] = useState<Imported | null>(null);
  const { save, allowAnother, problem } = useSave();
  const existing = useRead('existing', imported ? null : []);
  // A long sheet must not be gone through again for each step of the progress.
  const review = useMemo(
    () => existing && previewImport({ table, uses, answers, closeOld }, existing, today),
    [table, uses, answers, closeOld, existing, today],
  );

  async function start() {
    const reviews: Review[] = [];
    const watcher = { onReview: (saved: Review) => reviews.push(saved), onProgress: setProgress };
    setProgress(0);
    const receipt = await save(importSheet({ table, uses, answers, closeOld }, watcher));
    if (receipt) forgetDrafts();
    if (receipt && reviews[0]) setImported({ review: reviews[0], receipt });
    setProgress(null);
  }

  return {
    table,
    uses,
    review,
    closeOld,
    progress,
    imported,
    problem,
    hasAnswers: Object.keys(answers).length > 0,
    setCloseOld,
    setUse: (column: number, use: ColumnUse) => setUses((now) => withColumnUse(now, column, use)),
    answer: (id: string, answer: Answer) => setAnswers((now) => ({ ...now, [id]: answer })),
    start,
    backToPreview() {
      allowAnother();
      setImported(null);
    },
  };
}

export type SheetImport = ReturnType<typeof useSheetImport>;
