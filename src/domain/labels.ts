/** The rules of labels. */
import type { LabelValues } from './forms';
import { phrase, Refusal } from './phrase';
import { deleteRow, editRow, type Plan } from './plan';
import type { Label } from './rows';

export const nameTaken = (name: string) =>
  phrase('You already have a label called “{{name}}”.', { name });

export const planNewLabel = (
  id: string,
  values: Pick<LabelValues, 'name'> & Partial<LabelValues>,
): Plan => ({
  rows: [
    {
      table: 'labels',
      id,
      create: {
        preferredMethod: null,
        contactNote: null,
        submissionUrl: null,
        followUpDays: null,
        favorite: false,
        mergedInto: null,
        ...values,
      },
    },
  ],
});

/** A label that was merged away stays so: its pitches follow it to the one that remains. */
export const reviveLabel = (label: Label) => (label.mergedInto ? [] : editRow('labels', label));

export function planLabelDelete(label: Label, pitchCount: number): Plan {
  if (pitchCount > 0) throw new Refusal(phrase('This label has pitches, so it is kept.'));
  return { rows: [deleteRow('labels', label.id)] };
}
