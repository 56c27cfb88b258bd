/** A pitch's row and its history stay one story, whichever devices and forms wrote them. */
import {
  addNote,
  closePitch,
  correctReply,
  deletePitch,
  editPitch,
  markResent,
  markResponse,
  postponePitch,
  setExclusivity,
} from '@/db/actions/pitches';
import { deleteTrack, editVersion } from '@/db/actions/tracks';
import { undo } from '@/db/localCopy';
import { readDuePage } from '@/db/reads/due';
import { readPitchDetail } from '@/db/reads/pitchDetail';
import { readVersions } from '@/db/reads/tracks';
import { isOpen } from '@/domain/pitchState';

import { meet, withAccount } from './testing/account';
import { reply, told, twoDevices } from './testing/twoDevices';

const account = withAccount();

test('withdrawing a pitch that looks Pending keeps the Interested that the other device marked', async () => {
  const { phone, laptop, later, id } = await twoDevices(account);
  await later(laptop, markResponse(id, reply('interested', '2027-01-05')));
  await later(phone, closePitch(id, 'withdrawn'));
  await meet(phone, laptop);
  expect(await phone.stored('submissions', id)).toMatchObject({
    status: 'interested',
    closeReason: 'withdrawn',
  });
});

test('replacing a pitch that looks Pending keeps the Accepted that the other device marked', async () => {
  const { phone, laptop, later, id } = await twoDevices(account);
  await later(laptop, markResponse(id, reply('accepted')));
  await later(phone, closePitch(id, 'replaced'));
  await meet(phone, laptop);
  expect(await phone.stored('submissions', id)).toMatchObject({ status: 'accepted' });
});

test('a withdrawn lead that got a date again does not close by itself', async () => {
  const { phone, laptop, later, id } = await twoDevices(account);
  await later(phone, markResponse(id, reply('interested')));
  await meet(phone, laptop);
  await later(phone, closePitch(id, 'withdrawn'));
  await later(laptop, postponePitch(id, '2027-03-01'));
  await meet(phone, laptop);
  expect(isOpen(await phone.stored('submissions', id))).toBe(true);
  await later(phone, setExclusivity(id, '2027-02-01'));
  await later(phone, setExclusivity(id, null));
  expect(isOpen(await phone.stored('submissions', id))).toBe(true);
});

test('a track accepted after its delete keeps its conversation', async () => {
  const { phone, laptop, later, id, track, label } = await twoDevices(account);
  await later(phone, markResponse(id, reply('interested', null, 'Shorter edit?')));
  const v2 = await phone.logPitch(await phone.addVersion(track, 'v2'), label);
  await meet(phone, laptop);
  await later(phone, deleteTrack(track));
  await later(laptop, markResponse(v2, reply('accepted')));
  await meet(phone, laptop);
  const { history } = await readPitchDetail(phone.db, v2);
  expect({
    notes: history.flatMap((step) => step.note ?? []),
    versions: (await readVersions(phone.db, [track])).length,
    deleted: (await phone.stored('tracks', track)).deleted,
  }).toEqual({ notes: ['Shorter edit?'], versions: 2, deleted: false });
});

test('a delete made before an undone action stays', async () => {
  const { phone, laptop, later, id } = await twoDevices(account);
  await later(laptop, deletePitch(id));
  await phone.write(undo(await later(phone, markResponse(id, reply('rejected')))));
  await meet(phone, laptop);
  expect(await phone.stored('submissions', id)).toMatchObject({ deleted: true });
});

test("Undo spares the other device's repeated Interested", async () => {
  const { phone, laptop, later, id } = await twoDevices(account);
  await later(phone, markResponse(id, reply('interested', '2026-12-10')));
  await later(phone, editPitch(id, { followUpDate: '2027-01-02' }));
  await meet(phone, laptop);
  await later(laptop, markResponse(id, reply('interested', '2027-01-05')));
  await phone.write(undo(await later(phone, markResponse(id, reply('rejected')))));
  await meet(phone, laptop);
  expect(await phone.stored('submissions', id)).toMatchObject({
    respondedAt: '2027-01-05',
    followUpDate: null,
  });
});

test("Undo spares the other device's exclusivity", async () => {
  const { phone, laptop, later, id } = await twoDevices(account);
  await later(phone, markResponse(id, reply('interested')));
  await later(phone, setExclusivity(id, '2027-02-01'));
  await meet(phone, laptop);
  await later(laptop, setExclusivity(id, '2027-03-01'));
  await phone.write(undo(await later(phone, markResponse(id, reply('rejected')))));
  await meet(phone, laptop);
  expect(await phone.stored('submissions', id)).toMatchObject({
    exclusiveUntil: '2027-03-01',
    followUpDate: '2027-03-01',
  });
});

test('"Re-sent" or a version correction: the row agrees with the history', async () => {
  const { phone, laptop, later, id, track, version } = await twoDevices(account);
  const v2 = await phone.addVersion(track, 'v2', 'https://example.org/2');
  await phone.write(editVersion(version, { demoUrl: 'https://example.org/1b' }));
  await meet(phone, laptop);
  await later(laptop, editPitch(id, { versionId: v2 }));
  await later(phone, markResent([id]));
  await meet(phone, laptop);
  const { pitch, edits } = await readPitchDetail(phone.db, id);
  expect([pitch.versionLabel]).toEqual(edits.map((step) => step.to));
});

test("a corrected reply date does not redate the other device's answer", async () => {
  const { phone, laptop, later, id } = await twoDevices(account);
  await later(phone, markResponse(id, reply('interested', '2026-12-20')));
  await meet(phone, laptop);
  await later(laptop, markResponse(id, reply('accepted', '2027-01-05')));
  await later(phone, editPitch(id, { respondedAt: '2026-12-10' }));
  await meet(phone, laptop);
  expect(await told(phone, id)).toEqual({
    respondedAt: '2027-01-05',
    replies: ['accepted 2027-01-05', 'interested 2026-12-10'],
  });
});

test('Undo of a correction restores the day that an edit had given', async () => {
  const { phone, later, id } = await twoDevices(account);
  await later(phone, markResponse(id, reply('rejected', '2026-12-20')));
  await later(phone, editPitch(id, { respondedAt: '2026-12-10' }));
  const before = await told(phone, id);
  const step = (await readPitchDetail(phone.db, id)).history[0];
  await phone.write(undo(await later(phone, correctReply(id, step.id, { onDate: '2026-12-15' }))));
  expect(await told(phone, id)).toEqual(before);
});

test("the card's last words follow a reply date that Edit pitch corrected", async () => {
  const { phone, later, id } = await twoDevices(account);
  await later(phone, markResponse(id, reply('interested', null, 'First')));
  await later(phone, editPitch(id, { respondedAt: '2026-12-05', followUpDate: '2027-01-02' }));
  await later(phone, addNote(id, 'Second', '2026-12-20'));
  const [
    {
      pitches: [card],
    },
  ] = await readDuePage(phone.db, '2027-01-06', 5);
  const { history } = await readPitchDetail(phone.db, id);
  expect(card.lastSaid).toBe(history.find((step) => step.note).note);
});

test('a sent date cannot be edited to after an earlier reply', async () => {
  const { phone, later, id } = await twoDevices(account);
  await later(phone, markResponse(id, reply('interested', '2026-12-05')));
  await later(phone, markResponse(id, reply('accepted', '2026-12-20')));
  await expect(later(phone, editPitch(id, { sentDate: '2026-12-10' }))).rejects.toThrow(
    'before the sent date',
  );
});
