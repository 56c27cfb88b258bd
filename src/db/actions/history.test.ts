/** Whatever a producer does to a conversation, its page agrees with its rows. */
import * as fc from 'fast-check';

import { dayOf, plusDays } from '@/domain/days';
import { Refusal } from '@/domain/phrase';
import { dueDateOf } from '@/domain/pitchState';
import { METHODS, RESPONSES } from '@/domain/rows';

import { undo } from '../localCopy';
import { inTurn } from './compose';
import { logPitches } from './logPitches';
import * as pitches from './pitches';
import { chaseDue, setPlaylistLink, withdrawAll } from './sends';
import { editVersion } from './tracks';
import { countByDueDate, readDuePage } from '../reads/due';
import { readLabels } from '../reads/labels';
import { readPitchDetail, readPitchToCorrect } from '../reads/pitchDetail';
import { countByStatus, readPitchPage } from '../reads/pitches';
import { readTracks } from '../reads/tracks';
import { repairCopy } from '../repairs';
import { openDevice } from '../testing/device';
import { standingTold } from '../testing/story';

let device, track, versions, labels;

const day = (days) => (days === undefined ? undefined : plusDays(dayOf(device.clock.now), days));
const allPitches = () => readPitchPage(device.db, {}, 99);

const offset = fc.integer({ min: -25, max: 10 });
const ahead = fc.nat(9);
const note = fc.constantFrom(null, 'One', 'Two');
const either = fc.constantFrom(0, 1);
const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined });

/** Each has the arbitraries of its arguments, and makes an action on one pitch from them. */
const ACTIONS = {
  respond: [
    [fc.constantFrom(...RESPONSES, 'interested'), note, optional(offset)],
    ({ id }, status, text, days) =>
      pitches.markResponse(id, { status, note: text, onDate: day(days) ?? null }),
  ],
  reopen: [[ahead, note], ({ id }, days, text) => pitches.reopenPitch(id, day(days), text)],
  postpone: [[ahead], ({ id }, days) => pitches.postponePitch(id, day(days))],
  followUp: [[ahead, note], ({ id }, days, text) => pitches.markFollowedUp(id, day(days), text)],
  chase: [[], ({ id }) => chaseDue([id])],
  addNote: [[optional(offset)], ({ id }, days) => pitches.addNote(id, 'One more', day(days))],
  exclusive: [[optional(ahead)], ({ id }, days) => pitches.setExclusivity(id, day(days) ?? null)],
  withdraw: [[], ({ id }) => pitches.closePitch(id, 'withdrawn')],
  withdrawAll: [[], () => withdrawAll(track)],
  replace: [
    [either],
    ({ id, labelId }, n) =>
      inTurn([
        pitches.closePitch(id, 'replaced'),
        logPitches({
          versionIds: [versions[n]],
          labels: [{ labelId, name: '', method: 'email', followUpDate: day(7) }],
          sentDate: day(0),
          note: null,
          outcome: null,
        }),
      ]),
  ],
  correct: [
    [fc.nat(3), note, optional(offset)],
    async ({ id }, nth, text, days) => {
      const { history } = await readPitchToCorrect(device.db, id);
      const entry = history.filter(({ kind }) => kind === 'response' || kind === 'said')[nth];
      return pitches.correctReply(id, entry?.id, { note: text, onDate: day(days) ?? null });
    },
  ],
  resetLink: [
    [either, fc.nat(3)],
    (_, n, path) => editVersion(versions[n], { demoUrl: `https://example.org/${path}` }),
  ],
  resend: [[], ({ id }) => pitches.markResent([id])],
  linkSend: [[], ({ id }) => setPlaylistLink(id, 'https://example.org/ep')],
  edit: [
    [either, either, fc.constantFrom(...METHODS), optional(offset), optional(offset), note],
    ({ id }, v, l, method, sent, due, text) =>
      pitches.editPitch(id, {
        versionId: versions[v],
        labelId: labels[l],
        method,
        sentDate: day(sent),
        followUpDate: day(due),
        note: text,
      }),
  ],
  redateReply: [
    [optional(offset)],
    ({ id, status }, days) =>
      pitches.editPitch(id, status === 'pending' ? {} : { respondedAt: day(days) ?? null }),
  ],
  remove: [[], ({ id }) => pitches.deletePitch(id)],
};

const step = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [parts]]) => ({
      weight: name === 'respond' ? 5 : 1,
      arbitrary: fc.tuple(fc.constant(name), ...parts),
    })),
  ),
  nth: fc.nat(5),
  undone: fc.boolean(),
  // The clock can also be set back.
  hours: fc.integer({ min: -30, max: 60 }),
});

async function shown() {
  const { db } = device;
  const pages = await Promise.all((await allPitches()).map(({ id }) => readPitchDetail(db, id)));
  const lists = [
    readPitchPage(db, { search: 'one' }, 99),
    countByStatus(db, {}),
    readTracks(db),
    readLabels(db),
  ];
  const withoutStamps = (key, value) => (/updatedAt$|^textEdits$/i.test(key) ? undefined : value);
  return JSON.parse(JSON.stringify([pages, await Promise.all(lists)], withoutStamps));
}

async function expectPageToAgree(id) {
  const { pitch, history } = await readPitchDetail(device.db, id);
  const own = history.filter(({ pitchId }) => pitchId === id);
  const { versionLabel, method, sentDate } = pitch;
  expect(own.at(-1)).toMatchObject({ kind: 'sent', versionLabel, method, day: sentDate });
  expect(pitch).toMatchObject(standingTold(history, id));
  const newest = own.find(({ kind }) => ['response', 'reopened', 'closed'].includes(kind));
  if (newest?.kind === 'response' && !pitch.closeReason) expect(newest.day).toBe(pitch.respondedAt);
  if (pitch.status === 'pending') expect(pitch.respondedAt).toBeNull();
}

async function expectTodayToAgree() {
  const dates = (await allPitches()).flatMap((pitch) => dueDateOf(pitch, 7) ?? []);
  const counted = await countByDueDate(device.db, '2099-01-01');
  expect(counted.flatMap(({ day: due, count }) => Array(count).fill(due))).toEqual(dates.sort());
  const cards = await readDuePage(device.db, day(0), 99);
  expect(cards.flatMap((card) => card.pitches)).toHaveLength(
    dates.filter((due) => due <= day(0)).length,
  );
}

async function play(steps) {
  device = await openDevice();
  track = await device.addTrack('Low Tide');
  versions = [
    await device.addVersion(track, 'v1', 'https://example.org/1'),
    await device.addVersion(track, 'v2'),
  ];
  labels = [await device.addLabel('Deep Field'), await device.addLabel('Salt Cellar')];
  for (const label of labels) await device.logPitch(versions[0], label, { sentDate: '2026-12-18' });

  for (const { action, nth, undone, hours } of steps) {
    const [name, ...values] = action;
    device.clock.now = new Date(device.clock.now.getTime() + hours * 3_600_000);
    const [before, listed] = [await shown(), await allPitches()];
    const receipt = await device
      .write(await ACTIONS[name][1](listed[nth % listed.length], ...values))
      .catch((error) => {
        if (!(error instanceof Refusal)) throw error;
        return [];
      });
    if (undone || name === 'remove') {
      await device.write(undo(receipt));
      expect(await shown()).toEqual(before);
    }
    for (const { id } of await allPitches()) await expectPageToAgree(id);
    await expectTodayToAgree();
  }

  // On one device there is nothing to repair.
  const settled = await shown();
  await device.transact(repairCopy);
  expect(await shown()).toEqual(settled);
  await device.close();
}

test('after any steps the page agrees with the rows, and Undo takes back any one', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 20, size: 'max' }), play), {
    seed: 5,
    numRuns: Number(process.env.HISTORY_RUNS ?? 60),
  }));
