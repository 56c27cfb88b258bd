/** Saves a reviewed sheet. It is matched again here, since a sync may have brought rows meanwhile. */
import type { OnProgress } from '@/domain/backup';
import { batchesOf } from '@/domain/batches';
import { joinPlans, NO_CHANGE, type Plan } from '@/domain/plan';
import { planImportedClosing, planImportedPitch } from '@/domain/sheets/pitchPlans';
import { reviewImport, type ImportChoices, type Review } from '@/domain/sheets/review';

import type { Action } from '../localCopy';
import { readExisting } from '../reads/existing';

/** Bounds the size of one statement, and lets the screen draw between them. */
const ROWS_PER_STEP = 1000;

interface Watcher {
  onReview?: (review: Review) => void;
  onProgress?: OnProgress;
}

export const importSheet =
  (choices: ImportChoices, { onReview, onProgress }: Watcher = {}): Action =>
  async ({ db, today, newId, run }) => {
    const review = reviewImport(choices, await readExisting(db), today, newId);
    onReview?.(review);
    const { parents, pitches } = review;
    const save = (plan: Plan) => run(() => plan);
    let done = 0;
    const advance = (count: number) =>
      onProgress?.((done += count) / (parents.length + pitches.length));

    for (const rows of batchesOf(parents, ROWS_PER_STEP)) {
      await save({ rows });
      advance(rows.length);
    }
    for (const step of batchesOf(pitches, ROWS_PER_STEP)) {
      // Lists order the pitches of one save by id, which keeps the sheet's order.
      const ids = step.map(() => newId()).sort();
      for (const plan of [planImportedPitch, planImportedClosing])
        await save(joinPlans(step.map((pitch, at) => plan(ids[at]!, pitch))));
      advance(step.length);
    }
    return NO_CHANGE;
  };
