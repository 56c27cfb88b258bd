/** What a producer can do to labels. */
import { sql } from 'kysely';

import { planChosenMerge } from '@/domain/chosenMerge';
import type { LabelValues } from '@/domain/forms';
import { nameTaken, planLabelDelete, planNewLabel } from '@/domain/labels';
import { phrase, Refusal } from '@/domain/phrase';
import { editRow, NO_CHANGE } from '@/domain/plan';

import type { Action } from '../localCopy';
import { readLabel, readLabelsNamed } from '../reads/labels';
import { listOf, loadRows } from '../storedRows';
import type { Db } from '../tables';
import { mergeTwinLabels } from '../twinLabels';
import { existingRow } from './existing';

async function refuseTakenName(db: Db, name: string, ownId?: string) {
  const other = (await readLabelsNamed(db, name)).find(({ id }) => id !== ownId);
  if (other) throw new Refusal(nameTaken(other.name));
}

export const addLabel =
  (values: LabelValues): Action =>
  async ({ db, newId }) => {
    await refuseTakenName(db, values.name);
    return planNewLabel(newId(), values);
  };

export const editLabel =
  (id: string, values: Partial<LabelValues>): Action =>
  async ({ db }) => {
    const opened = await existingRow(db, 'labels', id);
    // A sync can merge the label into its twin while its form is open.
    const label = opened.mergedInto ? await existingRow(db, 'labels', opened.mergedInto) : opened;
    if (values.name) await refuseTakenName(db, values.name, label.id);
    return { rows: editRow('labels', label, values) };
  };

export const deleteLabel =
  (id: string): Action =>
  async ({ db }) => {
    const label = await readLabel(db, id);
    return label ? planLabelDelete(label, label.pitchCount) : NO_CHANGE;
  };

/** The name of the first remains. */
export const mergeTwoLabels =
  (namedId: string, otherId: string): Action =>
  async (context) => {
    const { db } = context;
    const [named, other] = [await readLabel(db, namedId), await readLabel(db, otherId)];
    if (!named || !other || named.id === other.id)
      throw new Refusal(phrase('One of these labels was deleted or merged meanwhile.'));
    const pitches = await loadRows(
      db,
      'submissions',
      sql`shown and labelId in ${listOf([namedId, otherId])}`,
    );
    await context.run(() => planChosenMerge(named, other, pitches));
    await mergeTwinLabels(context);
    return NO_CHANGE;
  };
