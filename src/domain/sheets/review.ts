/** Goes through a table with the answers so far: what it would add, and what is still to ask. */
import { plusDays, type Day } from '../days';
import { lookalikeKey } from '../lookalikes';
import { phrase } from '../phrase';
import type { Label } from '../rows';
import { nameKey } from '../text';
import { openCatalogue, type Draft, type Existing } from './catalogue';
import { isUnticked, onceEach } from './cells';
import type { ColumnUse } from './columns';
import { readEntry, type Entry, type PitchEntry } from './entries';
import { createQuestions, type Answers, type Questions } from './questions';
import { tableReader, type RowReader } from './rowReader';
import type { Table } from './table';

export const OLD_AFTER_DAYS = 90;

export interface ImportChoices {
  table: Table;
  uses: ColumnUse[];
  answers: Answers;
  /** Whether old Pending rows become No Response. */
  closeOld: boolean;
}

export interface NewPitch extends PitchEntry {
  row: number;
  title: string;
  version: Draft<'versions'>;
  label: Draft<'labels'>;
}

/** Answers the name to file a label under, and asks where a new name looks like a known one. */
function labelNamer(labels: Label[]) {
  const [keyOf, likenessOf] = [onceEach(nameKey), onceEach(lookalikeKey)];
  const stored = new Set(labels.map(({ name }) => keyOf(name)));
  const firstAlike = new Map(labels.map(({ name }) => [likenessOf(name), name]));
  return (text: string, row: RowReader) => {
    if (stored.has(keyOf(text))) return text;
    const other = firstAlike.get(likenessOf(text)) ?? text;
    firstAlike.set(likenessOf(text), other);
    if (keyOf(other) === keyOf(text)) return other;
    const { answer } = row.ask(`lookalike ${keyOf(text)}`, { kind: 'lookalike', text, other });
    return typeof answer === 'object' ? other : text;
  };
}

function readEntries(
  { table, uses }: ImportChoices,
  labels: Label[],
  questions: Questions,
  today: Day,
) {
  const { has, order, rowReader } = tableReader(table, uses, questions);
  const nameLabel = labelNamer(labels);
  const hasNames = has('track') || has('label');
  const roundedBpms = new Set<number>();
  const found = { roundedBpms, entries: [] as Entry[], waiting: 0, skipped: 0, hasNames, order };

  let titleAbove = '';

  for (const gridRow of hasNames ? table.rows : []) {
    const { cells, number } = gridRow;
    if (!cells.some((cell, at) => cell && uses[at] !== 'skip' && !isUnticked(cell))) continue;
    const row = rowReader(gridRow);
    // A separator inside an unquoted cell shifts all the cells after it.
    if (cells.slice(table.width).some(Boolean))
      row.ask(`surplus ${number}`, { kind: 'surplus', text: cells.filter(Boolean).join(' · ') });
    titleAbove = row.textOf('track') || titleAbove;
    const entry = readEntry(row, titleAbove, today);
    const bpm = entry.track?.bpm;
    if (bpm && !Number.isInteger(bpm)) roundedBpms.add(bpm);
    if (entry.label) entry.label.name = nameLabel(entry.label.name, row);

    if (row.state.skipped || !(row.state.waits || entry.track || entry.label)) found.skipped += 1;
    else if (row.state.waits) found.waiting += 1;
    else found.entries.push(entry);
  }
  return found;
}

/** Named versions come first, so that a numbered one never takes a name that the sheet uses. */
const turnOf = ({ track, pitch }: Entry) => `${track?.version ? 0 : 1} ${pitch?.sentDate ?? ''}`;

const inTurn = (entries: Entry[]) =>
  entries
    .map((entry) => ({ entry, turn: turnOf(entry) }))
    .sort((a, b) => Number(a.turn > b.turn) - Number(a.turn < b.turn))
    .map(({ entry }) => entry);

export function reviewImport(
  choices: ImportChoices,
  existing: Existing,
  today: Day,
  newId: () => string,
) {
  const questions = createQuestions(choices.answers);
  const { entries, roundedBpms, ...read } = readEntries(choices, existing.labels, questions, today);
  const catalogue = openCatalogue(existing, newId);
  const oldBefore = plusDays(today, -OLD_AFTER_DAYS);
  const pitches: NewPitch[] = [];
  const counts = { already: 0, old: 0 };

  for (const { row, track, pitch, ...entry } of inTurn(entries)) {
    const label = entry.label && catalogue.takeLabel(entry.label);
    const version = track && catalogue.takeVersion(track);
    if (!pitch || !label || !version) continue;
    if (catalogue.claimStored(version.id, label.id, pitch.sentDate)) {
      counts.already += 1;
      continue;
    }
    // A follow-up that is still to come shows that the producer has not given up.
    const isOld =
      pitch.status === 'pending' &&
      pitch.sentDate < oldBefore &&
      (pitch.followUpDate ?? '') < today;
    counts.old += Number(isOld);
    const closed =
      isOld && choices.closeOld && ({ status: 'no_response', followUpDate: null } as const);
    const sentUrl = pitch.sentUrl === undefined ? (track.link ?? undefined) : pitch.sentUrl;
    pitches.push({ ...pitch, ...closed, sentUrl, row, title: track.title, version, label });
  }

  const parents = catalogue.changes();
  const created = (table: string) =>
    parents.filter((row) => row.table === table && 'create' in row).length;
  return {
    ...read,
    ...counts,
    pitches: pitches.sort((a, b) => a.row - b.row),
    parents,
    tracks: created('tracks'),
    versions: created('versions'),
    labels: created('labels'),
    filledIn: parents.filter((row) => 'set' in row).length,
    questions: questions.all(),
    remarks: [
      ...catalogue.remarks(),
      ...[...roundedBpms].map((from) =>
        phrase('{{from}} BPM becomes {{to}}.', { from, to: Math.round(from) }),
      ),
    ],
  };
}

export type Review = ReturnType<typeof reviewImport>;

/** Nothing of a preview is stored, so its new rows only need ids that differ. */
export function previewImport(choices: ImportChoices, existing: Existing, today: Day): Review {
  let count = 0;
  return reviewImport(choices, existing, today, () => `new ${(count += 1)}`);
}
