/** Two labels that the producer says are one. It leaves them as sync's own merge would, and can be undone. */
import { logsOf, wordingOf } from './edits';
import { joinNotes, mergeTime, settingsOfBoth } from './labelMerge';
import { phrase, refuseIf } from './phrase';
import { changedValues, deleteRow, setRow, type Plan } from './plan';
import { noteSchema, type Label, type Submission } from './rows';
import { fieldTime, latestOf, stampAfter, STEP_MS } from './stamps';

/** A label has one link, so a second one becomes a line of its note. */
function textsOfBoth(named: Label, other: Label) {
  const submissionUrl = named.submissionUrl ?? other.submissionUrl;
  const spareLink = other.submissionUrl === submissionUrl ? null : other.submissionUrl;
  const contactNote = joinNotes(joinNotes(named.contactNote, other.contactNote), spareLink);
  return { name: named.name, submissionUrl, contactNote };
}

export const mergeProblem = (named: Label, other: Label) =>
  noteSchema.nullable().safeParse(textsOfBoth(named, other).contactNote).success
    ? null
    : phrase('Their contact notes are too long to join. Shorten one first.');

/** What sync must not hand over again, since the producer has chosen. */
const settledTexts = (gone: Label) =>
  (['name', 'submissionUrl'] as const).flatMap((field) => {
    const wording = wordingOf('labels', gone, field);
    const repeats = logsOf(gone)[field]?.others.filter(({ text }) => text === wording.text) ?? [];
    return wording.text ? [wording, ...repeats].map((each) => ({ ...each, field })) : [];
  });

/** The row with the smaller id remains, as in every merge, and takes the name of `named`. */
export function planChosenMerge(named: Label, other: Label, pitches: Submission[]): Plan {
  refuseIf(mergeProblem(named, other));
  const [kept, gone] = named.id < other.id ? [named, other] : [other, named];
  const texts = changedValues(kept, textsOfBoth(named, other));
  // These stamps only beat what this device has seen, so another's edits meanwhile still count.
  const afterBoth = stampAfter(latestOf(kept.updatedAt, gone.updatedAt), STEP_MS.repair);
  const moved = (pitch: Submission) => ({
    ...setRow('submissions', pitch.id, { labelId: kept.id }),
    at: stampAfter(fieldTime('submissions', pitch, 'labelId'), STEP_MS.repair),
  });
  return {
    rows: [
      { ...setRow('labels', kept.id, settingsOfBoth(named, other)), at: afterBoth },
      setRow('labels', kept.id, { ...texts, deleted: false }),
      { ...setRow('labels', gone.id, { mergedInto: kept.id }), at: mergeTime(gone) },
      { ...deleteRow('labels', gone.id), dismiss: settledTexts(gone) },
      ...pitches.filter(({ labelId }) => labelId === gone.id).map(moved),
    ],
  };
}
