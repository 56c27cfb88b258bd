import { setRow } from '@/domain/plan';

import { logPitches } from '../actions/logPitches';
import { addNote, closePitch, editPitch, markResponse } from '../actions/pitches';
import { editProfile } from '../actions/profile';
import { undo } from '../localCopy';
import { readDuePage } from './due';
import { readLabelChoices } from './labels';
import { countByStatus, readPitchPage } from './pitches';
import { readTrackChoices } from './tracks';
import { openDevice } from '../testing/device';

let device, night, tide, deep, cafe, pitches;

beforeEach(async () => {
  device = await openDevice();
  night = await device.addVersion(await device.addTrack('Night Drive'), 'v2 radio');
  tide = await device.addVersion(await device.addTrack('Low Tide'), 'club');
  deep = await device.addLabel('Deep Field');
  cafe = await device.addLabel('Café Müller');
  pitches = [
    await device.logPitch(night, deep, { sentDate: '2027-01-03', note: '100% sure' }),
    await device.logPitch(tide, deep, {
      sentDate: '2026-12-30',
      note: 'mix_b',
      method: 'social_dm',
    }),
    await device.logPitch(night, cafe, { sentDate: '2026-12-01' }),
  ];
});

const positions = (rows) => rows.map(({ id }) => pitches.indexOf(id));
const find = async (filter) => positions(await readPitchPage(device.db, filter, 50));
const reject = (n, note) =>
  device.write(markResponse(pitches[n], { status: 'rejected', note, onDate: null }));

test.each([
  ['', [0, 1, 2]],
  ['field NIGHT', [0]],
  ['muller cafe', [2]],
  ['radio', [0, 2]],
  ['%', [0]],
  ['_', [1]],
  ['night tide', []],
])('searching %j finds pitches %j', async (search, found) => {
  expect(await find({ search })).toEqual(found);
});

test('search covers the note of a response, until it is undone', async () => {
  const receipt = await reject(1, 'Demasiado rápido');
  expect(await find({ search: 'rapido tide' })).toEqual([1]);
  await device.write(undo(receipt));
  expect(await find({ search: 'rapido' })).toEqual([]);
});

test('filters combine, and the counts follow all but the status', async () => {
  await reject(1, null);
  expect(await find({ labelId: deep, status: 'pending' })).toEqual([0]);
  expect(await countByStatus(device.db, { labelId: deep })).toEqual({ pending: 1, rejected: 1 });
});

test('withdrawn and replaced pitches are listed and counted apart from their status', async () => {
  await device.write(markResponse(pitches[0], { status: 'interested', note: null, onDate: null }));
  await device.write(closePitch(pitches[0], 'replaced'));
  await device.write(closePitch(pitches[1], 'withdrawn'));
  expect(await find({ status: 'withdrawn' })).toEqual([0, 1]);
  expect(await find({ status: 'interested' })).toEqual([]);
  expect(await find({ status: 'no_response' })).toEqual([]);
  expect(await countByStatus(device.db, {})).toEqual({ withdrawn: 2, pending: 1 });
  expect(await countByStatus(device.db, { search: 'tide' })).toEqual({ withdrawn: 1 });

  // As an older app would, which knows no reasons.
  await device.write(() => ({
    rows: [setRow('submissions', pitches[0], { followUpDate: '2027-02-01' })],
  }));
  expect(await find({ status: 'interested' })).toEqual([0]);
  expect(await countByStatus(device.db, {})).toEqual({ withdrawn: 1, interested: 1, pending: 1 });
});

test('a row has the last that was said, and the earlier notes that a search found', async () => {
  await reject(1, 'The drop is late');
  await device.write(addNote(pitches[1], 'Try us in spring'));
  expect(await readPitchPage(device.db, { search: 'drop' }, 9)).toMatchObject([
    { lastSaid: 'Try us in spring', found: [{ text: 'The drop is late', isQuote: true }] },
  ]);
});

test('a longer read keeps the order of a shorter one among pitches of one day', async () => {
  for (let n = 0; n < 8; n++) await device.logPitch(tide, cafe, { sentDate: '2026-12-30' });
  const all = await readPitchPage(device.db, {}, 50);
  expect(all).toHaveLength(11);
  expect(await readPitchPage(device.db, {}, 6)).toEqual(all.slice(0, 6));
});

test('Today has the overdue first, and an undated pitch follows the default days', async () => {
  const due = async () =>
    positions((await readDuePage(device.db, '2027-01-06', 50)).flatMap((send) => send.pitches));
  await device.write(editPitch(pitches[2], { followUpDate: '2027-01-06' }));
  await device.write(editPitch(pitches[0], { followUpDate: null }));
  expect(await due()).toEqual([2, 1]);
  await device.write(editProfile({ defaultFollowUpDays: 2 }));
  expect(await due()).toEqual([0, 2, 1]);
});

test('Quick log offers recent tracks first, and favourite labels before recent ones', async () => {
  await device.addLabel('Aaa unused');
  await device.addLabel('Zzz favourite', { favorite: true });
  expect(await readTrackChoices(device.db)).toMatchObject([
    { title: 'Night Drive' },
    { title: 'Low Tide' },
  ]);
  expect(await readLabelChoices(device.db)).toMatchObject([
    { name: 'Zzz favourite' },
    { name: 'Café Müller' },
    { name: 'Deep Field', lastMethod: 'email' },
    { name: 'Aaa unused', lastMethod: null },
  ]);
});

test('the pitches of one save stand together by label, and a page of Today splits no send', async () => {
  const names = ['A', 'B', 'C', 'D', 'E', 'F'];
  const terms = { method: 'email', followUpDate: '2026-10-08' };
  await device.write(
    logPitches({
      versionIds: [night, tide],
      labels: names.map((name) => ({ labelId: name, name, ...terms })),
      sentDate: '2026-10-01',
      note: null,
      outcome: null,
    }),
  );
  const labelsOf = (rows) => rows.map(({ labelName }) => labelName).join('');
  const cards = await readDuePage(device.db, '2026-10-09', 5);
  expect(cards.map((send) => labelsOf(send.pitches))).toEqual(['AA', 'BB', 'CC', 'DD', 'EE']);
  expect(cards[0].total).toBe(6);
  expect(labelsOf((await readPitchPage(device.db, {}, 50)).slice(3))).toBe('FFEEDDCCBBAA');
});
