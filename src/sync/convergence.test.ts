import * as fc from 'fast-check';

import { readLabels } from '@/db/reads/labels';
import { readPitchDetail } from '@/db/reads/pitchDetail';
import { readPitchPage } from '@/db/reads/pitches';
import { standingTold } from '@/db/testing/story';
import { fieldTime } from '@/domain/stamps';
import { nameKey } from '@/domain/text';

import { EDITS } from './testing/edits';
import { hasFirstRelease } from './testing/firstRelease';
import { onScreen } from './testing/ledger';
import { startSimulation } from './testing/simulation';
import { MISHAPS } from './testing/unreliableApi';
import { createSession } from '../../server/testing/accounts';
import { startStandIn } from '../../server/testing/standIn';

const SEEDS = Number(process.env.SYNC_SEEDS ?? 40);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const START = new Date(2027, 0, 6, 12).getTime();
const DAY_MS = 86_400_000;

/** No repair writes to these, so each holds its last edit. */
const USER_FIELDS = { tracks: ['notes'], versions: ['demoUrl', 'notes'], submissions: ['note'] };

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
  skews: fc.array(
    fc.constantFrom(0, 1, -5000, 5000, -DAY_MS, DAY_MS, -400 * DAY_MS, 400 * DAY_MS),
    {
      minLength: 3,
      maxLength: 3,
    },
  ),
  withOlderApp: fc.boolean().map((wanted) => wanted && hasFirstRelease),
  steps: fc.array(
    fc.oneof(
      stepOf(56, 'edit', { edit: fc.constantFrom(...Object.keys(EDITS)), choice: fc.nat(59) }),
      stepOf(10, 'undo'),
      stepOf(28, 'sync', {
        on: fc.constantFrom('push', 'pull'),
        mishap: fc.constantFrom(...MISHAPS),
      }),
      stepOf(3, 'flightMode'),
      stepOf(3, 'restart'),
      stepOf(1, 'upgrade'),
      stepOf(2, 'backUpServer'),
      stepOf(2, 'restoreServer'),
      stepOf(1, 'loseServer'),
      stepOf(5, 'move'),
    ),
    { maxLength: 160, size: 'max' },
  ),
});

function expectLastEditsKept({ actions }, contents) {
  for (const { table, id, stamp, earlier } of actions.flatMap(({ receipt }) => receipt)) {
    const row = contents[table].find((stored) => stored.id === id);
    expect(row).toBeDefined();
    for (const field of USER_FIELDS[table]?.filter((name) => name in earlier) ?? []) {
      expect([field, fieldTime(table, row, field) >= stamp]).toEqual([field, true]);
    }
  }
}

async function expectAllShown({ db }, { submissions }) {
  const shown = await readPitchPage(db, {}, submissions.length + 1);
  expect(shown).toHaveLength(submissions.filter(({ deleted }) => !deleted).length);
  const names = (await readLabels(db)).map(({ name }) => nameKey(name));
  expect(names).toEqual([...new Set(names)]);
}

async function expectStatusesToAgreeWithHistory({ db }, ids) {
  for (const id of ids) {
    const { pitch, history } = await readPitchDetail(db, id);
    expect([id, pitch]).toMatchObject([id, standingTold(history, id)]);
    const dating = history.find((step) => step.pitchId === id && step.datesPitch);
    expect([id, pitch.respondedAt]).toEqual([
      id,
      dating?.day ?? (dating ? null : pitch.respondedAt),
    ]);
  }
}

const world = { time: START, server: null, accounts: [] };

beforeAll(async () => {
  world.server = await startStandIn({ env: { MAX_PUSH_ITEMS: '12' }, now: () => world.time });
  while (world.accounts.length < 2) {
    await world.server.wipe();
    const session = await createSession(world.server.url);
    world.accounts.push({ session, backup: await world.server.backUp() });
  }
});
afterAll(() => world.server.stop());

async function endsEqualAndWhole({ steps, ...cast }) {
  world.time = START;
  const simulation = await startSimulation(world, cast);
  try {
    for (const step of steps) await simulation.play(step);
    await simulation.settle();
    const [first] = simulation.users;
    const [contents, screen] = [await first.phone.contents(), await onScreen(first)];
    for (const { phone } of simulation.users) {
      expect(phone.status()).toMatchObject({ state: 'idle', waiting: 0, failed: [] });
      expect(await phone.contents()).toEqual(contents);
      await expectAllShown(phone, contents);
    }
    await expectStatusesToAgreeWithHistory(first.phone, screen.submissions);
    const begun = contents.events.filter(({ type, deleted }) => type === 'created' && !deleted);
    expect(begun.map(({ submissionId }) => submissionId)).toEqual(
      expect.arrayContaining(screen.submissions),
    );
    expectLastEditsKept(simulation.ledger, contents);
    expect(simulation.ledger.lostTexts(screen, contents)).toEqual([]);
  } finally {
    await simulation.stop();
  }
}

test.each(Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index))(
  'three devices and a server that all fail at times end equal and lose nothing (seed %i)',
  (seed) =>
    fc.assert(fc.asyncProperty(scenario, endsEqualAndWhole), {
      seed,
      numRuns: 1,
      unbiased: true,
      // A failure is shrunk only when its seed is run alone.
      endOnFailure: SEEDS > 1,
      // Shrinking a long scenario would outlast the test's time limit and hide the failure.
      plugins: [fc.interruptAfterTimeLimit(60_000, { failOnInterrupt: true })],
    }),
);
