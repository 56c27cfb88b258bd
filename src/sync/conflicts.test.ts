/** Two devices change one record while neither can see the other. */
import { editedFrom } from '@/db/actions/compose';
import { editLabel } from '@/db/actions/labels';
import { dismissText, restoreText } from '@/db/actions/otherTexts';
import { deletePitch, editPitch, markResponse, postponePitch } from '@/db/actions/pitches';
import { deleteTrack, editTrack, editVersion } from '@/db/actions/tracks';
import { undo } from '@/db/localCopy';
import { readPitchDetail } from '@/db/reads/pitchDetail';
import { readPitchPage } from '@/db/reads/pitches';
import { readTracks, readVersions } from '@/db/reads/tracks';
import { otherTextsOf } from '@/domain/edits';

import { meet, withAccount } from './testing/account';

const YEAR_MS = 365 * 86_400_000;

const account = withAccount();
let phone, laptop, ids;

/** Each write comes a minute after the last, on both clocks. */
function later(device, action) {
  for (const { clock } of [phone, laptop]) clock.now = new Date(clock.now.getTime() + 60_000);
  return device.write(action);
}

const respond = (status) => markResponse(ids.submissions, { status, note: null, onDate: null });
const detail = () => readPitchDetail(phone.db, ids.submissions);
const story = async () => (await detail()).history.map(({ kind, status }) => status ?? kind);

async function textsOf(table, field, device = phone) {
  const row = await device.stored(table, ids[table]);
  return [row[field], ...otherTextsOf(table, row).map(({ text }) => text)];
}

beforeEach(async () => {
  phone = await account.syncedPhone();
  const tracks = await phone.addTrack('Low Tide');
  const versions = await phone.addVersion(tracks, 'v1', 'https://example.org/first');
  const labels = await phone.addLabel('Deep Field', { contactNote: 'First' });
  ids = { tracks, versions, labels, submissions: await phone.logPitch(versions, labels) };
  await phone.sync();
  laptop = await account.syncedPhone();
});

describe.each([
  ['the earlier device syncs first', () => meet(phone, laptop)],
  ['the later device syncs first', () => meet(laptop, phone)],
])('when %s', (_, sync) => {
  test.each([
    ['labels', 'contactNote', editLabel],
    ['labels', 'submissionUrl', editLabel],
    ['labels', 'name', editLabel],
    ['tracks', 'title', editTrack],
    ['tracks', 'notes', editTrack],
    ['versions', 'demoUrl', editVersion],
    ['versions', 'notes', editVersion],
    ['submissions', 'note', editPitch],
  ])('the later text in %s.%s wins, and the other is kept', async (table, field, edit) => {
    const [one, two] = ['https://example.org/1', 'https://example.org/12'];
    await later(phone, edit(ids[table], { [field]: one }));
    await later(laptop, edit(ids[table], { [field]: two }));
    await sync();
    expect(await textsOf(table, field)).toEqual([two, one]);
  });

  test('a pitch that is accepted after its delete lives, with its history', async () => {
    await later(phone, deletePitch(ids.submissions));
    await later(laptop, respond('accepted'));
    await sync();
    expect(await story()).toEqual(['accepted', 'sent']);
  });

  test('a pitch that is accepted after the delete of its track brings the track back', async () => {
    await later(phone, deleteTrack(ids.tracks));
    await later(laptop, respond('accepted'));
    await sync();
    expect(await story()).toEqual(['accepted', 'sent']);
    expect(await readTracks(phone.db)).toMatchObject([{ versionLabel: 'v1', pitchCount: 1 }]);
  });

  test('a track that is edited after its delete lives, with what that delete took', async () => {
    const mistake = await phone.logPitch(ids.versions, ids.labels);
    await later(phone, deletePitch(mistake));
    await later(phone, deleteTrack(ids.tracks));
    await later(laptop, editTrack(ids.tracks, { notes: 'Needs a new kick' }));
    await sync();
    expect(await readPitchPage(phone.db, {}, 9)).toMatchObject([{ id: ids.submissions }]);
  });

  test('a version added under a deleted track brings the track back', async () => {
    await laptop.addVersion(ids.tracks, 'v2', '', false);
    await later(phone, deleteTrack(ids.tracks));
    await sync();
    expect(await readTracks(phone.db)).toMatchObject([{ title: 'Low Tide' }]);
    expect(await readVersions(phone.db, [ids.tracks])).toMatchObject([{ label: 'v2' }]);
  });

  test('a delete after an edit holds', async () => {
    await later(phone, respond('accepted'));
    await later(laptop, deletePitch(ids.submissions));
    await sync();
    expect(await detail()).toBeNull();
  });

  test.each([
    ['after', [() => later(phone, respond('rejected')), () => later(laptop, respond('accepted'))]],
    ['before', [() => later(laptop, respond('accepted')), () => later(phone, respond('rejected'))]],
  ])('Undo of Rejected leaves an Accepted that was marked %s it', async (order, [one, two]) => {
    const receipts = [await one(), await two()];
    await later(phone, undo(receipts[order === 'after' ? 0 : 1]));
    await sync();
    expect((await detail()).pitch).toMatchObject({
      status: 'accepted',
      respondedAt: '2027-01-06',
      followUpDate: null,
    });
    expect(await story()).toEqual(['accepted', 'sent']);
  });

  test("Undo of a postponement leaves the other device's", async () => {
    await later(laptop, postponePitch(ids.submissions, '2027-02-01'));
    await later(phone, undo(await later(phone, postponePitch(ids.submissions, '2027-03-01'))));
    await sync();
    expect((await detail()).pitch).toMatchObject({ followUpDate: '2027-02-01', postponeCount: 1 });
  });

  test('a corrected reply date does not cover a newer answer', async () => {
    await later(phone, respond('interested'));
    await sync();
    await later(phone, respond('accepted'));
    laptop.clock.now = new Date(2027, 0, 9);
    await laptop.write(editPitch(ids.submissions, { respondedAt: '2027-01-08' }));
    await sync();
    expect((await detail()).pitch.status).toBe('accepted');
  });

  test('a clock that is a year ahead does not beat a later edit', async () => {
    phone.clock.now = new Date(phone.clock.now.getTime() + YEAR_MS);
    await phone.sync();
    await later(phone, editTrack(ids.tracks, { bpm: 120 }));
    await later(laptop, editTrack(ids.tracks, { bpm: 126 }));
    await sync();
    expect(await phone.stored('tracks', ids.tracks)).toMatchObject({ bpm: 126 });
  });
});

test('texts that were edited one after the other leave nothing behind', async () => {
  for (const [device, contactNote] of [
    [phone, 'Second'],
    [phone, 'Third'],
    [laptop, 'Fourth'],
  ]) {
    await later(device, editLabel(ids.labels, { contactNote }));
    await meet(phone, laptop);
  }
  expect(await textsOf('labels', 'contactNote')).toEqual(['Fourth']);
});

test('a text that arrives while a form is open is kept when the form is saved', async () => {
  const opened = await phone.stored('labels', ids.labels);
  await later(laptop, editLabel(ids.labels, { contactNote: 'Ask Mia' }));
  await meet(laptop, phone);
  await later(phone, editedFrom(opened, editLabel(ids.labels, { contactNote: 'No MP3s' })));
  expect(await textsOf('labels', 'contactNote')).toEqual(['No MP3s', 'Ask Mia']);
});

test.each([
  ['restored', restoreText, ['Ask Mia']],
  ['dismissed', dismissText, ['No MP3s']],
])('a kept text is %s on every device, and Undo brings it back', async (_, settle, texts) => {
  await later(phone, editLabel(ids.labels, { contactNote: 'Ask Mia' }));
  await later(laptop, editLabel(ids.labels, { contactNote: 'No MP3s' }));
  await meet(phone, laptop);
  const [other] = otherTextsOf('labels', await phone.stored('labels', ids.labels));
  const receipt = await later(phone, settle('labels', ids.labels, other));
  await meet(phone, laptop);
  expect(await textsOf('labels', 'contactNote', laptop)).toEqual(texts);

  await later(phone, undo(receipt));
  await meet(phone, laptop);
  expect(await textsOf('labels', 'contactNote', laptop)).toEqual(['No MP3s', 'Ask Mia']);
});
