/** Two devices can each add the same label. Every device folds them into one in the same way. */
import { changedValues, type Edits } from './plan';
import { noteSchema, rowSchemas, type Label, type RowOf, type Submission } from './rows';
import { fieldTime, justAfter, stampEdit } from './stamps';
import { cleanLine, nameKey } from './text';

type Labels = Map<string, Label>;

const MAX_NAME_LENGTH = rowSchemas.labels.shape.name.maxLength ?? Infinity;

/** Each changed field takes its previous time + 1 ms, so a real edit beats it. */
function amend<T extends 'labels' | 'submissions'>(table: T, row: RowOf<T>, values: Edits<T>) {
  return Object.entries(changedValues<object>(row, values)).reduce((next, [field, value]) => {
    const edit = { [field]: value } as Partial<RowOf<T>>;
    return stampEdit(table, next, edit, justAfter(fieldTime(row, field)));
  }, row);
}

/** The end of a chain of merges. They only ever lead to a smaller id, which rules out a circle. */
function survivorOf(label: Label, labels: Labels): Label {
  const next = label.mergedInto ? labels.get(label.mergedInto) : undefined;
  return next && next.id < label.id ? survivorOf(next, labels) : label;
}

/** Whether a device that had not heard of the merge has edited the note since. */
const hasLateNote = (label: Label) =>
  label.contactNote !== null && fieldTime(label, 'contactNote') >= fieldTime(label, 'mergedInto');

/** `mergedInto` is stamped past the note that was handed over, which is how a late one shows. */
function mergedAway(label: Label, winnerId: string): Label {
  const [noteTime, mergeTime] = [fieldTime(label, 'contactNote'), fieldTime(label, 'mergedInto')];
  const at = justAfter(noteTime > mergeTime ? noteTime : mergeTime);
  const deleted = amend('labels', label, { deleted: true });
  return stampEdit('labels', deleted, { mergedInto: winnerId }, at);
}

function joinNotes(kept: string | null, other: string | null) {
  if (!other || kept?.includes(other)) return kept;
  return kept ? `${kept}\n\n${other}` : other;
}

function numberedName(name: string, labels: Labels): string {
  const inUse = [...labels.values()].filter(({ mergedInto }) => !mergedInto);
  const taken = new Set(inUse.map((label) => nameKey(label.name)));
  for (let number = 2; ; number += 1) {
    const suffix = ` (${number})`;
    const numbered = cleanLine(name.slice(0, MAX_NAME_LENGTH - suffix.length)) + suffix;
    if (!taken.has(nameKey(numbered))) return numbered;
  }
}

/** Folds `other` into `winner`, or sets it apart under a new name if its note would not fit. */
function fold(winner: Label, other: Label, labels: Labels): void {
  const contactNote = joinNotes(winner.contactNote, other.contactNote);
  if (!noteSchema.nullable().safeParse(contactNote).success) {
    const name = numberedName(other.name, labels);
    labels.set(other.id, amend('labels', other, { name, deleted: false, mergedInto: null }));
    return;
  }
  const filled = amend('labels', winner, {
    deleted: false,
    contactNote,
    preferredMethod: winner.preferredMethod ?? other.preferredMethod,
    submissionUrl: winner.submissionUrl ?? other.submissionUrl,
    followUpDays: winner.followUpDays ?? other.followUpDays,
    favorite: winner.favorite || other.favorite,
  });
  labels.set(winner.id, filled).set(other.id, mergedAway(other, winner.id));
}

/**
 * Takes every stored label, tombstones too. Answers the labels that change, and for each one that
 * is merged away the id that its pitches follow to.
 */
export function mergeLabels(stored: Label[], visibleIds: Set<string>) {
  const byId = [...stored].sort((a, b) => (a.id < b.id ? -1 : 1));
  const labels: Labels = new Map(byId.map((label) => [label.id, label]));
  const firstOfName = new Map<string, Label>();
  const current = (label: Label) => labels.get(label.id) ?? label;

  for (const label of byId.filter(({ mergedInto }) => mergedInto)) {
    const survivor = survivorOf(label, labels);
    if (survivor === label) continue;
    if (hasLateNote(label)) fold(survivor, label, labels);
    else labels.set(label.id, amend('labels', label, { deleted: true }));
  }

  for (const label of [...labels.values()]) {
    if (label.mergedInto || (label.deleted && !visibleIds.has(label.id))) continue;
    const key = nameKey(label.name);
    const winner = firstOfName.get(key);
    if (winner) fold(current(winner), label, labels);
    else firstOfName.set(key, label);
  }

  const moves = new Map<string, string>();
  for (const label of labels.values()) {
    const { id } = survivorOf(label, labels);
    if (id !== label.id) moves.set(label.id, id);
  }
  return { changed: byId.filter((label) => current(label) !== label).map(current), moves };
}

export const followMerge = (pitch: Submission, moves: Map<string, string>) =>
  amend('submissions', pitch, { labelId: moves.get(pitch.labelId) });
