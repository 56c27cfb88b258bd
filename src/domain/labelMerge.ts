/** Two devices can each add the same label. Every device folds them into one in the same way. */
import { laterDay } from './days';
import { repair, stampEdit } from './edits';
import { handOver } from './labelHandover';
import { noteSchema, rowSchemas, type Label, type Submission } from './rows';
import { fieldTime, latestOf, stampAfter, STEP_MS } from './stamps';
import { cleanLine, nameKey } from './text';
import { holdsLines } from './textLog';

type Labels = Map<string, Label>;

const MAX_NAME_LENGTH = rowSchemas.labels.shape.name.maxLength ?? Infinity;

const timeOf = (label: Label, field: keyof Label) => fieldTime('labels', label, field);

/** The end of a chain of merges. They only ever lead to a smaller id, which rules out a circle. */
function survivorOf(label: Label, labels: Labels): Label {
  const next = label.mergedInto ? labels.get(label.mergedInto) : undefined;
  return next && next.id < label.id ? survivorOf(next, labels) : label;
}

/** Whether a device that had not heard of the merge has edited the note since. */
const hasLateNote = (label: Label) =>
  label.contactNote !== null && timeOf(label, 'contactNote') >= timeOf(label, 'mergedInto');

/** `mergedInto` is stamped just past the note that was handed over, which is how a late one shows. */
export const mergeTime = (label: Label) =>
  stampAfter(latestOf(timeOf(label, 'contactNote'), timeOf(label, 'mergedInto')), STEP_MS.repair);

const mergedAway = (label: Label, winnerId: string) =>
  stampEdit('labels', label, { mergedInto: winnerId }, mergeTime(label));

export function joinNotes(kept: string | null, other: string | null) {
  if (!other || holdsLines(kept ?? '', other)) return kept;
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

/** The first label's, and the other's where it has none. Of two closures, the longer holds. */
export const settingsOfBoth = (first: Label, other: Label) => ({
  preferredMethod: first.preferredMethod ?? other.preferredMethod,
  followUpDays: first.followUpDays ?? other.followUpDays,
  favorite: first.favorite || other.favorite,
  closedUntil: laterDay(first.closedUntil ?? '', other.closedUntil ?? '') || null,
});

/** The winner now stands for both, so an Undo of adding it must not take it away. */
function filledFrom(winner: Label, other: Label): Label {
  const at = stampAfter(timeOf(winner, 'deleted'), STEP_MS.outliveUndo);
  const live = stampEdit('labels', winner, { deleted: false }, at);
  return repair('labels', live, settingsOfBoth(winner, other));
}

/** Folds `other` into `winner`, or sets it apart under a new name if its note would not fit. */
function fold(winner: Label, other: Label, labels: Labels): void {
  const isFirstMeeting = !other.mergedInto;
  const bringsNote = isFirstMeeting || hasLateNote(other);
  const contactNote = joinNotes(winner.contactNote, bringsNote ? other.contactNote : null);
  if (!noteSchema.nullable().safeParse(contactNote).success) {
    const name = numberedName(other.name, labels);
    labels.set(other.id, repair('labels', other, { name, deleted: false, mergedInto: null }));
    return;
  }
  const filled = isFirstMeeting ? filledFrom(winner, other) : winner;
  const { kept, gone } = handOver(repair('labels', filled, { contactNote }), other);
  const tombstone = repair('labels', gone, { deleted: true });
  labels.set(winner.id, kept);
  labels.set(other.id, bringsNote ? mergedAway(tombstone, winner.id) : tombstone);
}

/**
 * Takes the stored labels that a merge can concern, tombstones too. Answers the labels that change, and for each one that
 * is merged away the id that its pitches follow to.
 */
export function mergeLabels(stored: Label[], visibleIds: Set<string>) {
  const byId = [...stored].sort((a, b) => (a.id < b.id ? -1 : 1));
  const labels: Labels = new Map(byId.map((label) => [label.id, label]));
  const firstOfName = new Map<string, Label>();
  const current = (label: Label) => labels.get(label.id) ?? label;

  for (const label of byId.filter(({ mergedInto }) => mergedInto)) {
    const survivor = survivorOf(label, labels);
    if (survivor !== label) fold(survivor, label, labels);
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
  repair('submissions', pitch, { labelId: moves.get(pitch.labelId) });
