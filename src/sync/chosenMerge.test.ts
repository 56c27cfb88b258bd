import { editLabel, mergeTwoLabels } from '@/db/actions/labels';
import { deletePitch } from '@/db/actions/pitches';
import { undo } from '@/db/localCopy';
import { readLabelOrItsTwin, readLabels } from '@/db/reads/labels';
import { mergeTwinLabels } from '@/db/twinLabels';
import { otherTextsOf } from '@/domain/edits';

import { meet, withAccount } from './testing/account';

const account = withAccount();
let phone, laptop, version, older, newer, pitch;

const OLDER = {
  name: 'Deep Field',
  contactNote: 'Ask for Mara',
  submissionUrl: 'https://example.org/a',
  followUpDays: 10,
  favorite: false,
  closedUntil: null,
};
const NEWER = {
  name: 'Deep-Field Records',
  contactNote: 'WAV only',
  submissionUrl: 'https://example.org/b',
  followUpDays: 21,
  favorite: true,
  closedUntil: '2027-03-01',
};

const later = (device, action) => {
  for (const { clock } of [phone, laptop]) clock.now = new Date(clock.now.getTime() + 60_000);
  return device.write(action);
};

/** Each label as its page shows it on the laptop, once both devices have everything. */
async function settled() {
  await meet(phone, laptop);
  expect(await laptop.transact(mergeTwinLabels)).toBe(0);
  const pages = [];
  for (const { id } of await readLabels(laptop.db)) {
    const label = await readLabelOrItsTwin(laptop.db, id);
    pages.push({ ...label, others: otherTextsOf('labels', label).map(({ text }) => text) });
  }
  return pages;
}

beforeEach(async () => {
  let count = 0;
  const newId = () => `00000000-0000-4000-8000-${String((count += 1)).padStart(12, '0')}`;
  phone = await account.syncedPhone({ newId });
  laptop = await account.syncedPhone();
  version = await phone.addVersion(await phone.addTrack('Low Tide'), 'v1');
  [older, newer] = [await phone.addLabel('One'), await phone.addLabel('Two')];
  await later(phone, editLabel(older, OLDER));
  await later(phone, editLabel(newer, NEWER));
  await phone.logPitch(version, older);
  pitch = await phone.logPitch(version, newer);
  await meet(phone, laptop);
});

test('the chosen label gives its name and settings, and both give their contacts and pitches', async () => {
  await later(phone, mergeTwoLabels(older, newer));
  const contactNote = 'Ask for Mara\n\nWAV only\n\nhttps://example.org/b';
  expect(await settled()).toMatchObject([
    { ...OLDER, contactNote, favorite: true, closedUntil: '2027-03-01', pitchCount: 2, others: [] },
  ]);
});

test('either name can remain, and the page of either label leads to it', async () => {
  await later(phone, mergeTwoLabels(newer, older));
  const contactNote = 'WAV only\n\nAsk for Mara\n\nhttps://example.org/a';
  expect(await settled()).toMatchObject([{ ...NEWER, contactNote, pitchCount: 2, others: [] }]);
  for (const id of [older, newer])
    expect((await readLabelOrItsTwin(laptop.db, id)).name).toBe(NEWER.name);
});

test('Undo parts them on every device, and they can be merged again', async () => {
  for (const pair of [
    [newer, older],
    [older, newer],
  ]) {
    const receipt = await later(phone, mergeTwoLabels(...pair));
    expect(await settled()).toMatchObject([{ pitchCount: 2, others: [] }]);
    await later(phone, undo(receipt));
    expect(await settled()).toMatchObject([
      { ...NEWER, pitchCount: 1, others: [] },
      { ...OLDER, pitchCount: 1, others: [] },
    ]);
  }
});

test('what another device did to the other label meanwhile is kept', async () => {
  await later(
    laptop,
    editLabel(newer, { contactNote: 'Now via Jon', submissionUrl: 'https://example.org/c' }),
  );
  await laptop.logPitch(version, newer);
  await laptop.logPitch(version, newer);
  await later(laptop, deletePitch(pitch));
  await later(phone, mergeTwoLabels(older, newer));
  const [label, ...rest] = await settled();
  expect(rest).toEqual([]);
  expect(label).toMatchObject({ name: OLDER.name, pitchCount: 3 });
  expect(label.contactNote).toContain('Now via Jon');
  expect([label.submissionUrl, ...label.others].sort()).toEqual([
    OLDER.submissionUrl,
    'https://example.org/c',
  ]);
});

test('two devices can merge overlapping pairs', async () => {
  const third = await phone.addLabel('DF Music', { contactNote: 'Mondays' });
  await phone.logPitch(version, third);
  await meet(phone, laptop);
  await later(laptop, mergeTwoLabels(newer, third));
  await later(phone, mergeTwoLabels(older, newer));
  const [label, ...rest] = await settled();
  expect(rest).toEqual([]);
  expect(label.pitchCount).toBe(3);
  for (const line of ['Ask for Mara', 'WAV only', 'Mondays'])
    expect(label.contactNote).toContain(line);
  expect((await readLabelOrItsTwin(laptop.db, third)).id).toBe(label.id);
});

test('a pitch for a label that was merged while Quick log was open goes to the one that remains', async () => {
  await later(phone, mergeTwoLabels(older, newer));
  await phone.logPitch(version, newer);
  expect(await readLabels(phone.db)).toMatchObject([{ id: older, pitchCount: 3 }]);
});

test('notes that are too long together refuse the merge, and nothing changes', async () => {
  await later(phone, editLabel(older, { contactNote: 'x'.repeat(1995) }));
  await expect(later(phone, mergeTwoLabels(older, newer))).rejects.toMatchObject({
    reason: { key: 'Their contact notes are too long to join. Shorten one first.' },
  });
  expect(await settled()).toHaveLength(2);
});
