import { editedFrom } from '@/db/actions/compose';
import { addLabel, deleteLabel, editLabel } from '@/db/actions/labels';
import { dismissText } from '@/db/actions/otherTexts';
import { editPitch } from '@/db/actions/pitches';
import { undo } from '@/db/localCopy';
import { readLabel, readLabels } from '@/db/reads/labels';
import { mergeTwinLabels } from '@/db/twinLabels';
import { otherTextsOf } from '@/domain/edits';

import { meet as meetAll, withAccount } from './testing/account';

const account = withAccount();
let first, second, version;

/** A phone whose ids all start with `digit`, which decides whose label remains. */
function phoneWithIds(digit) {
  let count = 0;
  const newId = () => `${digit}0000000-0000-4000-8000-${String((count += 1)).padStart(12, '0')}`;
  return account.syncedPhone({ newId });
}

async function meet() {
  await meetAll(first, second);
  expect(await first.transact(mergeTwinLabels)).toBe(0);
}

/** `first` merges the two labels, and `second` has not heard of it. */
async function mergeUnseen(keptValues, otherValues) {
  const other = await second.addLabel('Deep Field', otherValues);
  await second.sync();
  const kept = await first.addLabel('Deep Field', keptValues);
  await first.sync();
  second.clock.now = new Date(2027, 0, 7);
  return { kept, other };
}

beforeEach(async () => {
  first = await phoneWithIds(1);
  version = await first.addVersion(await first.addTrack('Low Tide'), 'v1');
  await first.sync();
  second = await phoneWithIds(2);
});

test('the same label added twice becomes one, with both sets of pitches, settings and notes', async () => {
  const kept = await first.addLabel('Großstadt', { followUpDays: '10', contactNote: 'Ask Mia' });
  const other = await second.addLabel('GROSSSTADT', {
    followUpDays: '21',
    preferredMethod: 'web_form',
    contactNote: 'No attachments',
    favorite: true,
  });
  await first.logPitch(version, kept);
  await second.logPitch(version, other);
  await meet();
  expect(await readLabels(first.db)).toHaveLength(1);
  expect(await readLabel(first.db, kept)).toMatchObject({
    name: 'Großstadt',
    followUpDays: 10,
    preferredMethod: 'web_form',
    contactNote: 'Ask Mia\n\nNo attachments',
    favorite: true,
    pitchCount: 2,
  });
  expect(await first.stored('labels', other)).toMatchObject({ deleted: true, mergedInto: kept });
});

test('a pitch that arrives late follows its label', async () => {
  const { kept, other } = await mergeUnseen();
  await second.logPitch(version, other);
  await meet();
  expect(await readLabels(first.db)).toMatchObject([{ id: kept, pitchCount: 1 }]);
});

test('a contact note that arrives late follows its label', async () => {
  const { kept, other } = await mergeUnseen({ contactNote: 'Ask Mia' });
  await second.write(editLabel(other, { contactNote: 'Closed in August' }));
  await meet();
  expect((await readLabel(first.db, kept)).contactNote).toBe('Ask Mia\n\nClosed in August');
});

const linksOf = async (id) => {
  const label = await readLabel(first.db, id);
  return [label.submissionUrl, ...otherTextsOf('labels', label).map(({ text }) => text)];
};

test("the second label's link is kept beside the first, until it is dismissed", async () => {
  const [form, drop] = ['https://example.org/form', 'https://example.org/drop'];
  const { kept } = await mergeUnseen({ submissionUrl: form }, { submissionUrl: drop });
  await meet();
  expect(await linksOf(kept)).toEqual([form, drop]);

  const [other] = otherTextsOf('labels', await readLabel(second.db, kept));
  await second.write(dismissText('labels', kept, other));
  await meet();
  expect(await linksOf(kept)).toEqual([form]);
});

test('a rename, a link and settings that arrive late follow their label', async () => {
  const { kept, other } = await mergeUnseen({ submissionUrl: 'https://example.org/form' });
  const values = {
    name: 'Deep Field Records',
    submissionUrl: 'https://example.org/drop',
    followUpDays: 21,
    favorite: true,
  };
  await second.write(editLabel(other, values));
  await meet();
  expect(await readLabels(first.db)).toHaveLength(1);
  expect(await readLabel(first.db, kept)).toMatchObject(values);
  expect(await linksOf(kept)).toEqual(['https://example.org/drop', 'https://example.org/form']);
});

test("Undo of adding a label does not take away the other device's twin", async () => {
  await second.addLabel('Deep Field', { contactNote: 'Ask Mia' });
  first.clock.now = new Date(2027, 0, 7);
  const receipt = await first.write(addLabel({ name: 'Deep Field' }));
  await first.sync();
  await second.sync();
  await first.write(undo(receipt));
  await meet();
  expect(await readLabel(first.db, receipt[0].id)).toMatchObject({ contactNote: 'Ask Mia' });
});

test('texts that were kept on the label that is merged away go to the one that remains', async () => {
  const other = await second.addLabel('Deep Field', { contactNote: 'Ask Mia' });
  await second.write(editedFrom({ contactNote: '' }, editLabel(other, { contactNote: 'No MP3s' })));
  const kept = await first.addLabel('Deep Field');
  await meet();
  expect(otherTextsOf('labels', await readLabel(first.db, kept))).toMatchObject([
    { text: 'Ask Mia' },
  ]);
});

test('an edit of the merged label outlives an earlier delete of the one that remains', async () => {
  const { kept, other } = await mergeUnseen();
  await first.write(deleteLabel(kept));
  await second.write(editLabel(other, { contactNote: 'Ask Mia' }));
  await meet();
  expect(await readLabel(first.db, kept)).toMatchObject({ contactNote: 'Ask Mia' });
});

test('a note that the user removes after the merge does not come back', async () => {
  const { kept } = await mergeUnseen({}, { contactNote: 'No attachments' });
  await first.write(editLabel(kept, { contactNote: null }));
  await meet();
  expect((await readLabel(first.db, kept)).contactNote).toBeNull();
});

test('a real edit beats the merge, even one made before it', async () => {
  const other = await second.addLabel('Deep Field');
  const pitch = await second.logPitch(version, other);
  await second.sync();
  const chosen = await second.addLabel('Night Shift');
  await second.write(editPitch(pitch, { labelId: chosen }));
  await first.addLabel('Deep Field');
  first.clock.now = new Date(2027, 5, 1);
  await meet();
  expect(await first.stored('submissions', pitch)).toMatchObject({ labelId: chosen });
});

test('a label whose note would not fit is renamed, to a name that is free', async () => {
  await first.addLabel('Deep Field (2)');
  const { other } = await mergeUnseen(
    { contactNote: 'a'.repeat(1500) },
    { contactNote: 'b'.repeat(1500) },
  );
  await meet();
  expect(await readLabel(first.db, other)).toMatchObject({
    name: 'Deep Field (3)',
    contactNote: 'b'.repeat(1500),
  });
});

test('a renamed label keeps to the longest name allowed', async () => {
  await first.addLabel('x'.repeat(120), { contactNote: 'a'.repeat(1500) });
  const other = await second.addLabel('x'.repeat(120), { contactNote: 'b'.repeat(1500) });
  await meet();
  expect((await readLabel(first.db, other)).name).toBe(`${'x'.repeat(116)} (2)`);
});

test.each([
  ['is left alone', false],
  ['that a pitch keeps visible comes back to life', true],
])('a deleted label of the same name %s', async (_, pitched) => {
  const old = await first.addLabel('Deep Field');
  await meet();
  if (pitched) await second.logPitch(version, old);
  await first.write(deleteLabel(old));
  const again = await first.addLabel('Deep Field');
  await meet();
  expect(await readLabels(first.db)).toMatchObject([{ id: pitched ? old : again }]);
  expect(await first.stored('labels', old)).toMatchObject({ deleted: !pitched });
});
