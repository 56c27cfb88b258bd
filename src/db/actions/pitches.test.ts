import * as fc from 'fast-check';

import { dayOf, plusDays } from '@/domain/days';
import { Refusal } from '@/domain/phrase';
import { dueDateOf, hasOldLink } from '@/domain/pitchState';
import { postponedBy } from '@/domain/responses';
import { METHODS, RESPONSES } from '@/domain/rows';

import { undo } from '../localCopy';
import {
  deletePitch,
  editPitch,
  markFollowedUp,
  markResent,
  markResponse,
  postponePitch,
  reopenPitch,
} from './pitches';
import { editVersion } from './tracks';
import { countByDueDate, readDuePage } from '../reads/due';
import { readLabels } from '../reads/labels';
import { countByStatus, readPitchDetail, readPitchPage } from '../reads/pitches';
import { readTracks } from '../reads/tracks';
import { openDevice } from '../testing/device';

const TODAY = '2027-01-06';
let device, versions, labels, id;

async function start() {
  device = await openDevice();
  const track = await device.addTrack('Low Tide');
  versions = [
    await device.addVersion(track, 'v1', 'https://example.org/1'),
    await device.addVersion(track, 'v2', 'https://example.org/2'),
  ];
  labels = [await device.addLabel('Deep Field'), await device.addLabel('Salt Cellar')];
  id = await device.logPitch(versions[0], labels[0], { sentDate: '2026-12-18', note: 'Mine' });
}
beforeEach(start);

const detail = () => readPitchDetail(device.db, id);
const respond = (status, note = null, onDate = null) =>
  device.write(markResponse(id, { status, note, onDate }));

test('each response has its own note and day, and leaves the pitch’s note alone', async () => {
  await respond('no_response', null, '2026-12-30');
  await respond('accepted', 'Sorry for the wait');
  expect(await detail()).toMatchObject({
    pitch: { status: 'accepted', respondedAt: TODAY, followUpDate: null, note: 'Mine' },
    history: [
      { status: 'accepted', note: 'Sorry for the wait', day: TODAY, daysTaken: 19 },
      { status: 'no_response', note: null, day: '2026-12-30', daysTaken: 12 },
      { kind: 'sent', versionLabel: 'v1', method: 'email', day: '2026-12-18' },
    ],
  });
});

test('the same response changes nothing without a note, and with one keeps both dates', async () => {
  await respond('interested', null, '2026-12-20');
  await device.write(postponePitch(id, '2027-01-20'));
  expect(await respond('interested')).toEqual([]);
  await respond('interested', 'Still keen');
  const { pitch, history } = await detail();
  expect(pitch).toMatchObject({
    respondedAt: '2026-12-20',
    followUpDate: '2027-01-20',
    postponeCount: 0,
  });
  expect(history[0]).toMatchObject({ repeated: true, note: 'Still keen', day: TODAY });
});

test('a preset counts from the later of today and the old date', async () => {
  const { pitch } = await detail();
  expect(postponedBy(pitch, 7, 7, TODAY)).toBe('2027-01-13');
  expect(postponedBy({ ...pitch, followUpDate: '2027-01-10' }, 3, 7, TODAY)).toBe('2027-01-13');
});

test('an edit writes one event per field, and the first entry still tells what was logged', async () => {
  await device.write(
    editPitch(id, { versionId: versions[1], labelId: labels[1], method: 'other', note: 'Mine' }),
  );
  expect(await detail()).toMatchObject({
    pitch: { sentUrl: 'https://example.org/2' },
    history: [
      { field: 'versionId', from: 'v1', to: 'v2' },
      { field: 'method', from: 'email', to: 'other' },
      { field: 'labelId', from: 'Deep Field', to: 'Salt Cellar' },
      { kind: 'sent', versionLabel: 'v1', method: 'email' },
    ],
  });
});

test.each([
  [() => postponePitch(id, '2027-01-05'), 'in the past'],
  [() => markResponse(id, { status: 'accepted', onDate: '2026-12-17' }), 'before the sent date'],
  [() => markResponse(id, { status: 'accepted', onDate: '2027-01-07' }), 'in the future'],
  [() => editPitch(id, { sentDate: '2027-01-07' }), 'in the future'],
  [() => editPitch(id, { sentDate: '2026-12-26' }), 'before the sent date'],
  [() => editPitch(id, { followUpDate: '2026-12-17' }), 'before the sent date'],
])('impossible dates are refused: case %#', async (action, cause) => {
  await expect(device.write(action())).rejects.toThrow(cause);
});

test('a closed pitch cannot be postponed or followed up', async () => {
  await respond('rejected');
  await expect(device.write(postponePitch(id, TODAY))).rejects.toThrow('closed');
  await expect(device.write(markFollowedUp(id, TODAY, null))).rejects.toThrow('closed');
});

test('a link is old once it really changes, until it is re-sent', async () => {
  const afterChangeTo = async (demoUrl) => {
    await device.write(editVersion(versions[0], { demoUrl }));
    return hasOldLink((await detail()).pitch);
  };
  expect(await afterChangeTo('https://example.org/1?utm_source=x')).toBe(false);
  expect(await afterChangeTo('https://example.org/reset')).toBe(true);
  await device.write(markResent([id]));
  const { pitch, history } = await detail();
  expect(hasOldLink(pitch)).toBe(false);
  expect(history[0]).toMatchObject({ kind: 'resent', from: 'https://example.org/1' });
});

test('after any actions the status agrees with the history, and Undo restores what is shown', async () => {
  const offset = fc.integer({ min: -25, max: 10 });
  const note = fc.constantFrom(null, 'One', 'Two');
  const either = fc.constantFrom(0, 1);
  const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined });
  const day = (days) => (days === undefined ? undefined : plusDays(dayOf(device.clock.now), days));
  const named = (name, ...parts) => fc.tuple(fc.constant(name), ...parts);
  const actions = {
    respond: (status, text, days) =>
      markResponse(id, { status, note: text, onDate: day(days) ?? null }),
    reopen: (days, text) => reopenPitch(id, day(days), text),
    postpone: (days) => postponePitch(id, day(days)),
    followUp: (days, text) => markFollowedUp(id, day(days), text),
    resetLink: (n, path) => editVersion(versions[n], { demoUrl: `https://example.org/${path}` }),
    resend: () => markResent([id]),
    edit: (v, l, method, sent, due, text) =>
      editPitch(id, {
        versionId: versions[v],
        labelId: labels[l],
        method,
        sentDate: day(sent),
        followUpDate: day(due),
        note: text,
      }),
    remove: () => deletePitch(id),
  };
  const step = fc.record({
    action: fc.oneof(
      {
        weight: 3,
        arbitrary: named('respond', fc.constantFrom(...RESPONSES), note, optional(offset)),
      },
      named('reopen', fc.nat(9), note),
      named('postpone', fc.nat(9)),
      named('followUp', fc.nat(9), note),
      named('resetLink', either, fc.nat(3)),
      named('resend'),
      named(
        'edit',
        either,
        either,
        fc.constantFrom(...METHODS),
        optional(offset),
        optional(offset),
        note,
      ),
      named('remove'),
    ),
    undone: fc.boolean(),
    // The clock can also be set back.
    hours: fc.integer({ min: -30, max: 60 }),
  });
  const shown = async () =>
    JSON.stringify(
      await Promise.all([
        detail(),
        readPitchPage(device.db, { search: 'one' }, 10),
        countByStatus(device.db, {}),
        readTracks(device.db),
        readLabels(device.db),
      ]),
      (key, value) => (/updatedAt$|^textEdits$/i.test(key) ? undefined : value),
    );

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 16 }), async (steps) => {
      await start();
      for (const {
        action: [name, ...values],
        undone,
        hours,
      } of steps) {
        device.clock.now = new Date(device.clock.now.getTime() + hours * 3_600_000);
        const before = await shown();
        const receipt = await device.write(actions[name](...values)).catch((error) => {
          if (!(error instanceof Refusal)) throw error;
          return [];
        });
        if (undone || name === 'remove') {
          await device.write(undo(receipt));
          expect(await shown()).toBe(before);
        }

        const { pitch, history } = await detail();
        const last = history.find(({ kind }) => kind === 'response' || kind === 'reopened');
        expect(pitch.status).toBe(last?.status ?? 'pending');
        expect(pitch.respondedAt === null).toBe(pitch.status === 'pending');

        const due = dueDateOf(pitch, 7);
        expect(await countByDueDate(device.db, '2099-01-01')).toEqual(
          due ? [{ day: due, count: 1 }] : [],
        );
        expect(await readDuePage(device.db, day(0), 10)).toHaveLength(due && due <= day(0) ? 1 : 0);
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});
