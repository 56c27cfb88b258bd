import * as fc from 'fast-check';

import { daysBetween, plusDays } from '@/domain/days';
import { historyOf, isReply } from '@/domain/history';
import { betterFollowUpDays } from '@/domain/labelRecord';
import { RESPONSES } from '@/domain/rows';
import { SORTS } from '@/domain/sorts';

import { readLabelDetail, readLabels, readNextLabels, readReopeningLabels } from './labels';
import { readPitchPage } from './pitches';
import { editLabel, mergeTwoLabels } from '../actions/labels';
import {
  closePitch,
  correctReply,
  deletePitch,
  editPitch,
  markResponse,
  reopenPitch,
} from '../actions/pitches';
import { undo } from '../localCopy';
import { loadRows } from '../storedRows';
import { openDevice } from '../testing/device';

const TODAY = '2027-01-06';
const SENT = '2026-11-01';

let device, tracks, versions;

async function open() {
  let count = 0;
  // Ids in no order, and the same in every run.
  const newId = () =>
    `${String((7919 * (count += 1)) % 10_007).padStart(8, '0')}-0000-4000-8000-000000000000`;
  device = await openDevice({ newId });
  [tracks, versions] = [[], []];
  for (const title of ['Low Tide', 'Glasshouse', 'Night Drive']) {
    tracks.push(await device.addTrack(title));
    versions.push(await device.addVersion(tracks.at(-1), 'v1'));
  }
}

beforeEach(open);

const reply = (id, status, onDate) =>
  device.write(markResponse(id, { status, onDate, note: null }));

/** One send for each outcome, a day apart: a status, with the days that it took if they are known. */
async function labelWith(name, outcomes, values) {
  const id = await device.addLabel(name, values);
  for (const [index, [status, days]] of outcomes.entries()) {
    const sentDate = plusDays(SENT, index);
    const respondedAt = days === undefined ? null : plusDays(sentDate, days);
    const outcome = status === 'pending' ? null : { status, respondedAt };
    await device.logPitch(versions[0], id, { sentDate, outcome });
  }
  return id;
}

const times = (count, ...outcome) => Array(count).fill(outcome);
const names = async (labels) => (await labels).map(({ name }) => name);

test('an EP counts once, from its first reply, and its accepted tracks count each', async () => {
  const label = await device.addLabel('Deep Field');
  const ep = [];
  for (const version of versions)
    ep.push(await device.logPitch(version, label, { sentDate: SENT }));
  await reply(ep[0], 'interested', '2026-11-05');
  await reply(ep[0], 'accepted', '2026-11-20');
  await reply(ep[1], 'accepted', '2026-11-21');
  await reply(ep[2], 'no_response', '2026-11-30');
  expect(await readLabelDetail(device.db, label)).toMatchObject({
    record: { answered: 1, settled: 1, usualWait: 4, owesAnswer: false },
    replies: [{ days: 4, status: 'interested' }],
    tracksAccepted: 2,
  });
});

test('a send that is pending or withdrawn is not silent, and a withdrawal dates no reply', async () => {
  const label = await labelWith('Deep Field', [
    ['pending'],
    ['pending'],
    ['interested'],
    ['no_response', 9],
  ]);
  const [, liked, withdrawn] = await readPitchPage(device.db, {}, 9);
  for (const { id } of [liked, withdrawn]) await device.write(closePitch(id, 'withdrawn'));
  expect(await readLabelDetail(device.db, label)).toMatchObject({
    record: { answered: 1, settled: 2, usualWait: null, liked: 'Low Tide', owesAnswer: true },
    replies: [],
  });
});

test('another client’s reply is dated by its stamp, and a pitch with no history by its own date', async () => {
  const label = await labelWith('Deep Field', times(2, 'pending'));
  const [first, second] = await loadRows(device.db, 'submissions');
  const [created] = await loadRows(device.db, 'events');
  const at = new Date(2027, 0, 6, 23, 30).toISOString();
  const answered = { status: 'rejected', updatedAt: at, fieldUpdatedAt: null };
  const event = {
    ...created,
    id: first.id,
    submissionId: first.id,
    type: 'status_changed',
    toValue: 'rejected',
  };
  await device.receive([
    { table: 'submissions', row: { ...first, ...answered } },
    { table: 'events', row: { ...event, onDate: null, at, createdAt: at, updatedAt: at } },
    {
      table: 'submissions',
      row: { ...second, ...answered, respondedAt: plusDays(second.sentDate, 3) },
    },
  ]);
  const { replies } = await readLabelDetail(device.db, label);
  expect(replies.map(({ days }) => days)).toEqual([3, daysBetween(first.sentDate, TODAY)]);
});

test('each sort keeps favourites first, and a label without the figure last', async () => {
  await labelWith('A, never pitched', []);
  await labelWith('B, once', times(1, 'rejected', 2));
  await labelWith('C, nearly always', [...times(5, 'rejected', 20), ['no_response']]);
  await labelWith('D, never answers', times(7, 'no_response'));
  await labelWith('E, favourite', [], { favorite: true });
  const orders = {};
  for (const sort of SORTS.labels)
    orders[sort] = (await names(readLabels(device.db, { sort })))
      .map(([letter]) => letter)
      .join('');
  expect(orders).toEqual({
    name: 'EABCD',
    lastSent: 'EDCBA',
    mostAnswering: 'ECBDA',
    fastest: 'EBCAD',
  });
});

test('who is next: those that liked a track, then by answers, and owing or closed ones last', async () => {
  const expected = [
    await labelWith('Liked lately', [['no_response'], ['interested']]),
    await labelWith('Liked earlier', [['accepted']]),
    await labelWith('Answers', times(2, 'rejected')),
    await labelWith('Starred', [], { favorite: true }),
    await labelWith('New', [], { closedUntil: plusDays(TODAY, -1) }),
    await labelWith('Silent', times(2, 'no_response')),
    await labelWith('Owes', [['interested'], ['pending']]),
    await labelWith('Closed', [['accepted']], { closedUntil: TODAY }),
  ];
  // Each that gets the track makes room for the next.
  for (const [place, id] of expected.entries()) {
    const next = await readNextLabels(device.db, tracks[1], TODAY);
    expect(next.map((label) => label.id)).toEqual(expected.slice(place, place + 3));
    await device.logPitch(versions[1], id);
  }
});

test('a label is coming up from a week before it reopens until that day', async () => {
  for (const days of [-2, -1, 0, 6, 7])
    await device.addLabel(`${days}`, { closedUntil: plusDays(TODAY, days) });
  expect(await readReopeningLabels(device.db, TODAY)).toMatchObject([
    { name: '-1', day: TODAY },
    { name: '0', day: '2027-01-07' },
    { name: '6', day: '2027-01-13' },
  ]);
});

test.each([
  [[8, 9, 11, 33], 10, 7, 11],
  [[3, 7, 8, 9], 8, 7, null],
  [[95, 100, 120], 100, 7, 90],
  [[95, 100, 120], 100, 90, null],
])(
  'replies after %j days (usually %i), chased at %i, suggest %s',
  (waits, usual, chase, better) => {
    expect(
      betterFollowUpDays(
        waits.map((days) => ({ days })),
        usual,
        chase,
      ),
    ).toBe(better);
  },
);

/** The figures from each pitch's history as its page tells it, with no SQL of their own. */
async function recount(labelId) {
  const pitches = (await readPitchPage(device.db, {}, -1)).filter(
    (pitch) => pitch.labelId === labelId,
  );
  const events = (await loadRows(device.db, 'events')).filter(({ deleted }) => !deleted);
  const repliesTo = (pitch) =>
    historyOf(
      pitch,
      events.filter(({ submissionId }) => submissionId === pitch.id),
    ).filter(isReply);
  const sends = [...Map.groupBy(pitches, ({ sentDate }) => sentDate).values()];
  const answered = sends.filter((send) => send.flatMap(repliesTo).length > 0);
  const silent = sends.filter(
    (send) =>
      !answered.includes(send) && send.some((p) => p.status === 'no_response' && !p.closeReason),
  );
  const waits = answered
    .map((send) => Math.min(...send.flatMap(repliesTo).flatMap(({ daysTaken }) => daysTaken ?? [])))
    .filter(Number.isFinite)
    .sort((a, b) => a - b);
  const middle =
    (waits[Math.floor((waits.length - 1) / 2)] + waits[Math.floor(waits.length / 2)]) / 2;
  const accepted = pitches.filter(({ status }) => status === 'accepted');
  return {
    record: {
      answered: answered.length,
      settled: answered.length + silent.length,
      usualWait: waits.length > 0 ? Math.round(middle) : null,
      liked:
        pitches.find(({ status }) => ['interested', 'accepted'].includes(status))?.trackTitle ??
        null,
      owesAnswer: pitches.some(({ status }) => status === 'pending'),
    },
    replies: waits.map((days) => ({ days })),
    tracksAccepted: new Set(accepted.map(({ trackId }) => trackId)).size,
    pitchCount: pitches.length,
  };
}

const STEPS = {
  log: (it) => device.logPitch(it.version, it.label, { sentDate: it.sentDate }).then(() => null),
  backFill: ({ version, label, sentDate, status, after }) =>
    device
      .logPitch(version, label, { sentDate, outcome: { status, respondedAt: after(sentDate) } })
      .then(() => null),
  respond: ({ pitch, status, after }) => reply(pitch.id, status, after(pitch.sentDate)),
  withdraw: ({ pitch }) => device.write(closePitch(pitch.id, 'withdrawn')),
  reopen: ({ pitch }) => device.write(reopenPitch(pitch.id, TODAY, null)),
  remove: ({ pitch }) => device.write(deletePitch(pitch.id)),
  move: ({ pitch, label }) => device.write(editPitch(pitch.id, { labelId: label })),
  redateSend: ({ pitch, sentDate }) => device.write(editPitch(pitch.id, { sentDate })),
  async redateReply({ pitch, after }) {
    const events = await loadRows(device.db, 'events');
    const event = events.find(
      (e) => e.submissionId === pitch.id && e.type === 'status_changed' && !e.deleted,
    );
    return (
      event && device.write(correctReply(pitch.id, event.id, { onDate: after(pitch.sentDate) }))
    );
  },
  merge: ({ label, otherLabel }) => device.write(mergeTwoLabels(label, otherLabel)),
  rename: ({ label, serial }) => device.write(editLabel(label, { name: `Renamed ${serial}` })),
};

const step = fc.record({
  kind: fc.constantFrom('log', 'backFill', 'backFill', 'respond', 'respond', ...Object.keys(STEPS)),
  choice: fc.nat(999),
  status: fc.constantFrom(...RESPONSES),
  wait: fc.option(fc.nat(40), { freq: 3 }),
  undone: fc.constantFrom(false, false, false, true),
});

test('the figures equal a plain recount of any history', async () => {
  const seen = { waits: 0, silent: 0, merged: 0 };
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 20, maxLength: 50 }),
    async (steps) => {
      await open();
      for (const name of ['A', 'B', 'C', 'D'])
        await device.logPitch(versions[0], await device.addLabel(name), { sentDate: SENT });
      for (const [serial, { kind, choice, status, wait, undone }] of steps.entries()) {
        const pick = (list, skip = 1) => list[Math.floor(choice / skip) % list.length];
        const labels = await readLabels(device.db);
        const pitch = pick(await readPitchPage(device.db, {}, -1));
        if (!pitch) continue;
        const receipt = await STEPS[kind]({
          serial,
          status,
          pitch,
          version: pick(versions),
          label: pick(labels, 3).id,
          otherLabel: pick(labels, 13).id,
          sentDate: plusDays(SENT, pick([0, 1, 2, 3, 4], 17)),
          after: (day) => (wait === null ? null : plusDays(day, wait)),
        }).catch((error) => {
          if (!error.reason) throw error;
        });
        if (receipt && undone) await device.write(undo(receipt));
      }
      const labels = await readLabels(device.db);
      for (const { id, record } of labels) {
        const expected = await recount(id);
        expect(await readLabelDetail(device.db, id)).toMatchObject(expected);
        expect(record).toEqual(expected.record);
        seen.waits += expected.replies.length;
        seen.silent += record.settled - record.answered;
      }
      seen.merged += 4 - labels.length;
      await device.close();
    },
  );
  await fc.assert(property, { seed: 18, numRuns: 40 });
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(10);
}, 60_000);
