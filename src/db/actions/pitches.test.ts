import { hasOldLink } from '@/domain/pitchState';
import { setRow } from '@/domain/plan';
import { postponedBy } from '@/domain/responses';

import {
  closePitch,
  correctReply,
  editPitch,
  markFollowedUp,
  markResent,
  markResponse,
  postponePitch,
  setExclusivity,
} from './pitches';
import { withdrawAll } from './sends';
import { editVersion } from './tracks';
import { readPitchDetail } from '../reads/pitchDetail';
import { repairCopy } from '../repairs';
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

test('the same response again is recorded with its day, and clears the follow-up', async () => {
  await respond('interested', null, '2026-12-20');
  await device.write(postponePitch(id, TODAY));
  await respond('interested', null, '2027-01-04');
  const { pitch, history } = await detail();
  expect(pitch).toMatchObject({ respondedAt: '2027-01-04', followUpDate: null });
  expect(history.filter(({ kind }) => kind === 'response')).toMatchObject([
    { repeated: true, day: '2027-01-04' },
    { repeated: false, day: '2026-12-20' },
  ]);
});

test('a preset counts from the later of today and the old date', async () => {
  const { pitch } = await detail();
  expect(postponedBy(pitch, 7, 7, TODAY)).toBe('2027-01-13');
  expect(postponedBy({ ...pitch, followUpDate: '2027-01-10' }, 3, 7, TODAY)).toBe('2027-01-13');
});

test('the history tells the corrected story, and the edits stand apart', async () => {
  await respond('rejected', null, '2026-12-30');
  const values = { versionId: versions[1], method: 'other', note: 'Mine' };
  await device.write(
    editPitch(id, { ...values, sentDate: '2026-12-10', respondedAt: '2026-12-14' }),
  );
  expect(await detail()).toMatchObject({
    pitch: { sentUrl: 'https://example.org/2' },
    history: [
      { status: 'rejected', day: '2026-12-14', daysTaken: 4 },
      { kind: 'sent', versionLabel: 'v2', method: 'other', day: '2026-12-10', corrected: true },
    ],
    edits: [
      { field: 'versionId', from: 'v1', to: 'v2' },
      { field: 'sentDate' },
      { field: 'respondedAt' },
      { field: 'method', from: 'email', to: 'other' },
    ],
  });
  await device.write(editPitch(id, { respondedAt: null }));
  expect((await detail()).history[0]).toMatchObject({ day: null, daysTaken: null });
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

test('the old-link notice is there exactly while a label lacks the present link', async () => {
  const isOld = async (pitchId = id) =>
    hasOldLink((await readPitchDetail(device.db, pitchId)).pitch);
  const setLink = (demoUrl) => device.write(editVersion(versions[0], { demoUrl }));
  await setLink(null);
  expect(await isOld()).toBe(true);
  const linkless = await device.logPitch(versions[0], labels[1]);
  expect(await isOld(linkless)).toBe(false);
  await setLink('https://example.org/new');
  expect(await isOld(linkless)).toBe(true);

  await respond('accepted');
  expect(await isOld()).toBe(true);
  await device.logPitch(versions[0], labels[0]);
  expect([await isOld(), await isOld(linkless)]).toEqual([false, true]);
  await device.write(editPitch(linkless, { playlistUrl: 'https://example.org/ep' }));
  expect(await isOld(linkless)).toBe(false);
});

test('a date before the present follow-up is a changed date, not a postponement', async () => {
  await device.write(postponePitch(id, '2027-02-01'));
  await device.write(postponePitch(id, '2027-01-20'));
  const { pitch, history } = await detail();
  expect(pitch).toMatchObject({ followUpDate: '2027-01-20', postponeCount: 1 });
  expect(history[0]).toMatchObject({ kind: 'redated', from: '2027-02-01', to: '2027-01-20' });
});

test('replies stay in order, but one may be found after the pitch was given up', async () => {
  await respond('interested', null, '2026-12-22');
  await expect(respond('rejected', null, '2026-12-20')).rejects.toThrow('previous reply');
  await respond('no_response');
  await respond('accepted', null, '2026-12-28');
  const { history } = await detail();
  expect(history.map(({ status }) => status)).toEqual([
    'accepted',
    'no_response',
    'interested',
    undefined,
  ]);
  const redate = (entry, onDate) => device.write(correctReply(id, entry.id, { onDate }));
  await expect(redate(history[2], '2026-12-29')).rejects.toThrow('next reply');
  await expect(device.write(editPitch(id, { respondedAt: '2026-12-21' }))).rejects.toThrow(
    'previous reply',
  );
});

test('a past response is corrected in place, and the newest one dates the pitch', async () => {
  await respond('interested', 'Shorter?', '2026-12-22');
  await respond('accepted', null, '2026-12-28');
  const [newest, older] = (await detail()).history;
  await device.write(correctReply(id, older.id, { note: 'Longer?', onDate: null }));
  await device.write(correctReply(id, newest.id, { onDate: '2026-12-30' }));
  expect(await detail()).toMatchObject({
    pitch: { respondedAt: '2026-12-30' },
    history: [{ daysTaken: 12 }, { note: 'Longer?', day: null, daysTaken: null }, { kind: 'sent' }],
    edits: [{ to: '2026-12-30' }, { from: 'Shorter?' }, { from: '2026-12-22' }],
  });
});

test('an exclusivity sets the follow-up unless there is an earlier one, and outlasts a repeat', async () => {
  const dateAfter = async (action) => (
    await device.write(action),
    (await detail()).pitch.followUpDate
  );
  await expect(device.write(setExclusivity(id, '2027-01-25'))).rejects.toThrow(
    'Only an Interested',
  );
  await respond('interested');
  expect(await dateAfter(setExclusivity(id, '2027-01-25'))).toBe('2027-01-25');
  expect(await dateAfter(setExclusivity(id, '2027-01-30'))).toBe('2027-01-30');
  await device.write(postponePitch(id, '2027-01-18'));
  expect(await dateAfter(setExclusivity(id, '2027-01-25'))).toBe('2027-01-18');
  expect(await dateAfter(markResponse(id, { status: 'interested' }))).toBe('2027-01-25');
  expect(await dateAfter(setExclusivity(id, null))).toBeNull();
});

test('withdrawing all closes every holder, and replaces the other versions that the signer has', async () => {
  const second = await device.logPitch(versions[1], labels[0]);
  const lead = await device.logPitch(versions[0], labels[1]);
  await device.write(markResponse(lead, { status: 'interested' }));
  await device.write(markResponse(second, { status: 'accepted' }));
  await device.write(withdrawAll((await detail()).pitch.trackId));
  const standing = async (pitchId) => {
    const { status, closeReason, followUpDate } = (await readPitchDetail(device.db, pitchId)).pitch;
    return [status, closeReason, followUpDate];
  };
  expect(await Promise.all([id, second, lead].map(standing))).toEqual([
    ['no_response', 'replaced', null],
    ['accepted', null, null],
    ['interested', 'withdrawn', null],
  ]);
});

test('a pitch that another client stored as Interested, with no event, keeps that when withdrawn', async () => {
  const stored = { status: 'interested', respondedAt: '2026-12-20' };
  await device.write(() => ({ rows: [setRow('submissions', id, stored)] }));
  await device.write(closePitch(id, 'withdrawn'));
  await device.transact(repairCopy);
  expect((await detail()).pitch).toMatchObject({ ...stored, closeReason: 'withdrawn' });
});

test.each([
  'Withdrawn, because Salt Cellar accepted the track.',
  'Retirado, porque Salt Cellar aceptó el tema.',
])('a pitch that the first release closed with “%s” gets its reason', async (note) => {
  await respond('no_response', note);
  await device.transact(repairCopy);
  expect(await detail()).toMatchObject({
    pitch: { closeReason: 'withdrawn' },
    history: [{ kind: 'closed', reason: 'withdrawn' }, { kind: 'sent' }],
  });
});
