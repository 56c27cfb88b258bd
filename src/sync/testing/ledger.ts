/** Follows every typed text of a simulation. Each is a number of its own, such as `<12>`. */
import { otherTextsOf } from '@/domain/edits';
import { TYPED_FIELDS } from '@/domain/fields';
import { fieldTime } from '@/domain/stamps';

const RECORDS = ['tracks', 'versions', 'labels', 'submissions'];

const textsIn = (value) => JSON.stringify(value).match(/<\d+>/g) ?? [];

const wordsOf = (table, row) => [
  TYPED_FIELDS[table].map((field) => row[field]),
  otherTextsOf(table, row),
];

/** What a user can get to on this device: rows, texts, and kept texts as arguments for an action. */
export async function onScreen({ app, phone }) {
  const contents = await phone.contents();
  const screen = {
    texts: new Set(),
    others: [],
    replies: contents.events.filter(({ type, deleted }) => type === 'status_changed' && !deleted),
  };
  for (const table of RECORDS) {
    screen[table] = (await app.readVisibleIds(phone.db, table)).sort();
    for (const row of contents[table].filter(({ id }) => screen[table].includes(id))) {
      for (const text of textsIn(wordsOf(table, row))) screen.texts.add(text);
      screen.others.push(...otherTextsOf(table, row).map((other) => [table, row.id, other]));
    }
  }
  for (const { deleted, submissionId, note } of contents.events) {
    if (!deleted && screen.submissions.includes(submissionId)) screen.texts.add(note);
  }
  return screen;
}

export function createLedger() {
  /** Per action: the text that it typed, and those that its user saw and then took away. */
  const actions = [];

  /** Of a delete and an edit the later wins, so a text can go unseen with its whole record. */
  function wasDeletedLater({ text, stamp }, contents) {
    const holders = RECORDS.flatMap((table) =>
      contents[table]
        .filter((row) => {
          const notes = contents.events.filter(({ submissionId }) => submissionId === row.id);
          return !row.mergedInto && textsIn([wordsOf(table, row), notes]).includes(text);
        })
        .map((row) => ({ table, row })),
    );
    return holders.some(
      ({ table, row }) => row.deleted && fieldTime(table, row, 'deleted') >= stamp,
    );
  }

  return {
    actions,
    note(action, before, after) {
      const removed = [...before.texts].filter((text) => !after.texts.has(text));
      actions.push({ ...action, removed, counts: action.counts && after.texts.has(action.text) });
      return actions.at(-1);
    },
    /** An Undo takes its own text away, and owes back what its action had removed. */
    noteUndo(action, after) {
      action.counts = false;
      action.removed = action.removed.filter((text) => !after.texts.has(text));
    },
    lostTexts(screen, contents) {
      const removed = new Set(actions.flatMap((action) => action.removed));
      return actions
        .filter(({ counts, text }) => counts && !screen.texts.has(text) && !removed.has(text))
        .filter((action) => !wasDeletedLater(action, contents))
        .map(({ edit, text }) => `${edit} ${text}`);
    },
  };
}
