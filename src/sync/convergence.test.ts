import * as fc from 'fast-check';

import { readLabels } from '@/db/reads/labels';
import { readPitchPage } from '@/db/reads/pitches';
import { nameKey } from '@/domain/text';

import { EDITS } from './testing/edits';
import { startSimulation } from './testing/simulation';
import { MISHAPS } from './testing/unreliableApi';
import { createSession } from '../../server/testing/accounts';
import { startStandIn } from '../../server/testing/standIn';

const SEEDS = Number(process.env.SYNC_SEEDS ?? 20);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const DAY_MS = 86_400_000;

/** Merging labels writes only to labels and to `labelId`, so these belong to the users alone. */
const USER_FIELDS = {
  tracks: ['notes'],
  versions: ['label', 'notes'],
  submissions: ['status', 'note', 'followUpDate', 'deleted'],
  events: ['toValue', 'note', 'deleted'],
};

const stepOf = (weight, kind, details = {}) => ({
  weight,
  arbitrary: fc.record({
    kind: fc.constant(kind),
    user: fc.nat(2),
    pause: fc.constantFrom(0, 1, 1000, 3_600_000),
    ...details,
  }),
});

const scenario = fc.record({
  skews: fc.array(fc.constantFrom(0, 1, -5000, 5000, -DAY_MS, DAY_MS, -400 * DAY_MS), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(
    fc.oneof(
      stepOf(14, 'edit', { edit: fc.constantFrom(...Object.keys(EDITS)), choice: fc.nat(59) }),
      stepOf(6, 'sync', {
        on: fc.constantFrom('push', 'pull'),
        mishap: fc.constantFrom(...MISHAPS),
      }),
      stepOf(1, 'flightMode'),
      stepOf(1, 'restart'),
    ),
    { maxLength: 120, size: 'max' },
  ),
});

/** Per field, the entries with the latest stamp. Any one of them may win a tie. */
const lastWrites = (entries) =>
  [...Map.groupBy(entries, ({ id, field }) => `${id} ${field}`).values()].map((writes) =>
    writes.filter(({ stamp }) => writes.every((other) => other.stamp <= stamp)),
  );

function expectLastWritesKept(ledger, contents) {
  const own = ledger.filter(({ table, field }) => USER_FIELDS[table]?.includes(field));
  for (const writes of lastWrites(own)) {
    const [{ table, id, field }] = writes;
    const value = contents[table].find((row) => row.id === id)?.[field];
    expect(writes).toContainEqual(expect.objectContaining({ table, field, value }));
  }
}

/** A label's note is on the label that it merged into, unless a user rewrote the note there. */
function expectContactNotesKept(ledger, { labels }) {
  const notes = ledger.filter(({ field }) => field === 'contactNote');
  const labelOf = (id) => labels.find((label) => label.id === id);
  const chainFrom = (label) =>
    label.mergedInto ? [label, ...chainFrom(labelOf(label.mergedInto))] : [label];
  for (const writes of lastWrites(notes)) {
    const chain = chainFrom(labelOf(writes[0].id));
    const rewritten = ({ id }) => notes.some((note) => note.id === id && !note.created);
    if (chain.slice(1).some(rewritten)) continue;
    const kept = chain.at(-1).contactNote ?? '';
    const outcomes = writes.map(({ value }) => (kept.includes(value ?? '') ? 'kept' : value));
    expect(outcomes).toContain('kept');
  }
}

async function expectAllShown({ db }, { submissions }) {
  const shown = await readPitchPage(db, {}, submissions.length + 1);
  expect(shown).toHaveLength(submissions.filter(({ deleted }) => !deleted).length);
  const names = (await readLabels(db)).map(({ name }) => nameKey(name));
  expect(names).toEqual([...new Set(names)]);
}

let server;

beforeAll(async () => (server = await startStandIn({ env: { MAX_PUSH_ITEMS: '12' } })));
afterAll(() => server.stop());

async function endsEqualAndWhole({ skews, steps }) {
  const simulation = await startSimulation(server.url, await createSession(server.url), skews);
  try {
    for (const step of steps) await simulation.play(step);
    await simulation.settle();
    const contents = await simulation.phones()[0].contents();
    for (const phone of simulation.phones()) {
      expect(phone.status()).toMatchObject({ state: 'idle', waiting: 0, failed: [] });
      expect(await phone.contents()).toEqual(contents);
      await expectAllShown(phone, contents);
    }
    expectLastWritesKept(simulation.ledger, contents);
    expectContactNotesKept(simulation.ledger, contents);
  } finally {
    await simulation.stop();
  }
}

test.each(Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index))(
  'three devices with skewed clocks and a bad network end equal and lose nothing (seed %i)',
  (seed) =>
    fc.assert(fc.asyncProperty(scenario, endsEqualAndWhole), {
      seed,
      numRuns: 1,
      unbiased: true,
      // Shrinking a long scenario would outlast the test's time limit and hide the failure.
      plugins: [fc.interruptAfterTimeLimit(60_000, { failOnInterrupt: true })],
    }),
);
