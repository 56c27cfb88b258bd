/** What one row says: a track, a label, and the pitch of one to the other. */
import type { Day } from '../days';
import { followUpProblem, replyDateProblem, sentDateProblem } from '../pitchDates';
import type { CloseReason, Method, Status } from '../rows';
import type { SheetField } from './headings';
import type { RowReader } from './rowReader';
import * as values from './values';
import type { Standing } from './vocabulary';

export interface TrackEntry {
  title: string;
  version: string | null;
  link: string | null;
  genre: string | null;
  bpm: number | null;
  musicalKey: string | null;
  notes: string | null;
}

export interface LabelEntry {
  name: string;
  contact: string | null;
  demoPage: string | null;
  preferredMethod: Method | null;
}

export interface PitchEntry {
  method: Method | null;
  sentDate: Day;
  followUpDate: Day | null;
  status: Status;
  closeReason: CloseReason | null;
  respondedAt: Day | null;
  exclusiveUntil: Day | null;
  postponeCount: number;
  /** Undefined where the sheet does not tell it from the version's link. */
  sentUrl: string | null | undefined;
  playlistUrl: string | null;
  lastReply: string | null;
  note: string | null;
}

export interface Entry {
  row: number;
  track: TrackEntry | null;
  label: LabelEntry | null;
  pitch: PitchEntry | null;
}

const TRACK_FIELDS: SheetField[] = ['version', 'genre', 'bpm', 'key'];
const LABEL_FIELDS: SheetField[] = ['contact', 'demoPage'];
const PITCH_FIELDS: SheetField[] = [
  'sentDate',
  'followUpDate',
  'replyDate',
  'lastReply',
  'sentLink',
  'playlist',
  'closeReason',
  'exclusiveUntil',
  'postponed',
];

/** A link behind a name is taken if it is a web link, and is no cause for a question. */
const linkBehind = (row: RowReader, field: SheetField) =>
  values.readLink(row.linkBehind(field) ?? '').value ?? null;

function readMethod(row: RowReader): Method | null {
  const method = row.read('method', values.readMethod);
  if (method?.saysMore) row.keep('method');
  return method?.meaning ?? null;
}

const readTrack = (row: RowReader, title: string): TrackEntry => ({
  title,
  version: row.read('version', values.readVersion),
  link: row.read('link', values.readLink) ?? linkBehind(row, 'version') ?? linkBehind(row, 'track'),
  genre: row.read('genre', values.readGenre),
  bpm: row.read('bpm', values.readBpm),
  musicalKey: row.read('key', values.readKey),
  notes: null,
});

function readLabel(row: RowReader, name: string): LabelEntry {
  // In a list of labels, a plain "Link" is the label's own.
  const pageField = row.has('demoPage') || row.has('track') ? 'demoPage' : 'link';
  if (pageField === 'demoPage' && !row.has('track')) row.keep('link');
  return {
    name,
    contact: row.read('contact', values.readNote, { text: row.linesOf('contact').join('\n') }),
    demoPage: row.read(pageField, values.readLink) ?? linkBehind(row, 'label'),
    preferredMethod: null,
  };
}

function readPitch(
  row: RowReader,
  sentDate: Day,
  standing: Exclude<Standing, 'unsent'>,
  today: Day,
): PitchEntry {
  const isReason = standing === 'withdrawn' || standing === 'replaced';
  const closeReason = isReason ? standing : row.read('closeReason', values.readCloseReason);
  const status = isReason || (closeReason && standing === 'pending') ? 'no_response' : standing;
  const isOpen = !closeReason && (status === 'pending' || status === 'interested');
  if (status === 'pending') row.keep('replyDate');
  return {
    method: readMethod(row),
    sentDate,
    status,
    closeReason,
    // A response ends the need to follow up.
    followUpDate: isOpen
      ? row.readDay('followUpDate', (day) => followUpProblem(day, sentDate))
      : null,
    respondedAt:
      status === 'pending'
        ? null
        : row.readDay('replyDate', (day) => replyDateProblem(day, sentDate, today)),
    exclusiveUntil: row.readDay('exclusiveUntil', () => null),
    postponeCount: row.read('postponed', values.readCount) ?? 0,
    sentUrl: row.has('sentLink') ? row.read('sentLink', values.readLink) : undefined,
    playlistUrl: row.read('playlist', values.readLink),
    lastReply: row.read('lastReply', values.readNote),
    note: null,
  };
}

/** The row's own notes, then each cell that has no other place, under its heading. */
function readNote(row: RowReader) {
  const lines = [
    ...row.linesOf('note'),
    ...row.linesOf('extra', { headed: true }),
    ...row.state.kept,
  ];
  return lines.length > 0
    ? row.read('note', values.readNote, { text: lines.join('\n'), required: true })
    : null;
}

/** A row with a reply but no status is not taken for Pending: its reply is asked about. */
const statusText = (row: RowReader) =>
  row.textOf('status') ||
  row.textOf('lastReply') ||
  (row.textOf('replyDate') && row.linesOf('replyDate', { headed: true }).join());

/** Many write a title once, over all the rows of its pitches. One answer settles that for the sheet. */
function titleText(row: RowReader, above: string, isSent: boolean): string {
  const own = row.textOf('track');
  if (own || !above || !isSent || !row.textOf('label')) return own;
  return row.ask('titleAbove', { kind: 'titleAbove', text: above }).answer === 'keep' ? '' : above;
}

/** The row's state says whether the entry can be used yet. */
export function readEntry(row: RowReader, titleAbove: string, today: Day): Entry {
  const tellsOfPitches = row.has('sentDate') || (row.has('track') && row.has('label'));
  const said = tellsOfPitches
    ? row.read('status', values.readStanding, { text: statusText(row) })
    : null;
  if (!tellsOfPitches || said?.saysMore) row.keep('status');
  const standing = said?.meaning ?? 'pending';
  const isSent = () => tellsOfPitches && standing !== 'unsent' && !row.state.unsent;
  // A row needs one of the two names, and a pitch needs both.
  const needs = (other: SheetField) =>
    row.textOf(other)
      ? ({ required: isSent(), otherwise: 'unsent' } as const)
      : { required: isSent() || !row.has(other) };

  const title = row.read('track', values.readTitle, {
    ...needs('label'),
    text: titleText(row, titleAbove, isSent()),
  });
  const name = row.read('label', values.readLabelName, needs('track'));
  const sentDate = isSent()
    ? row.readDay('sentDate', (day) => sentDateProblem(day, today), {
        required: true,
        otherwise: 'unsent',
      })
    : null;

  const track = title ? readTrack(row, title) : null;
  const label = name ? readLabel(row, name) : null;
  const pitch =
    sentDate && standing !== 'unsent' ? readPitch(row, sentDate, standing, today) : null;
  if (!track) TRACK_FIELDS.forEach(row.keep);
  if (!label) LABEL_FIELDS.forEach(row.keep);
  if (!pitch) PITCH_FIELDS.forEach(row.keep);
  if (!pitch && label) label.preferredMethod = readMethod(row);
  else if (!pitch) row.keep('method');

  const note = readNote(row);
  if (pitch) pitch.note = note;
  else if (track) track.notes = note;
  else if (label) label.contact = [label.contact, note].filter(Boolean).join('\n') || null;
  return { row: row.number, track, label, pitch };
}
