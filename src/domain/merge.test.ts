import * as fc from 'fast-check';

import { stampEdit } from './edits';
import { mergeRows, sameRow } from './merge';
import { rowSchemas, STATUSES } from './rows';
import { editTime } from './stamps';

const time = (second) => new Date(Date.UTC(2027, 0, 1, 0, 0, second)).toISOString();
const id = (n) => `00000000-0000-4000-8000-00000000000${n}`;
const pitch = (values = {}) =>
  rowSchemas.submissions.parse({
    id: id(0),
    userId: 'u',
    createdAt: time(0),
    updatedAt: time(0),
    trackId: id(1),
    versionId: id(2),
    labelId: id(3),
    method: 'email',
    sentDate: '2027-01-01',
    status: 'pending',
    postponeCount: 0,
    ...values,
  });
const edit = (row, values, second) => stampEdit('submissions', row, values, time(second));
const merge = (a, b) => mergeRows('submissions', a, b);

test('a note edited later on one phone does not undo Accepted marked on another', () => {
  const accepted = edit(pitch(), { status: 'accepted', respondedAt: '2027-01-02' }, 1);
  const noted = edit(pitch(), { note: 'Met at a festival' }, 2);
  expect(merge(accepted, noted)).toMatchObject({
    status: 'accepted',
    respondedAt: '2027-01-02',
    note: 'Met at a festival',
    updatedAt: time(2),
    fieldUpdatedAt: { status: time(1), note: time(2) },
  });
});

test('a version and the link sent with it never come from different edits', () => {
  const resent = edit(pitch(), { sentUrl: 'https://example.org/old' }, 1);
  const moved = edit(pitch(), { versionId: id(4) }, 2);
  expect(merge(resent, moved)).toMatchObject({ versionId: id(4), sentUrl: null });
});

test('without field times the later row is kept whole', () => {
  const later = pitch({ updatedAt: time(5), method: 'other' });
  expect(merge(pitch({ updatedAt: time(4), note: 'earlier' }), later)).toEqual(later);
});

test('a later row with no field times keeps a newer field, unless what it moves with changes', () => {
  const newer = { closeReason: 'withdrawn', playlistUrl: 'https://example.org/ep' };
  const closed = edit(pitch(), { status: 'interested', ...newer }, 1);
  const whole = (status) => pitch({ status, updatedAt: time(5) });
  expect(merge(closed, whole('interested'))).toMatchObject(newer);
  expect(merge(whole('rejected'), closed)).toMatchObject({ ...newer, closeReason: null });
});

test('on a tie a value beats null', () => {
  for (const note of ['a', '"', '']) {
    expect(merge(pitch(), pitch({ note })).note).toBe(note);
    expect(merge(pitch({ note }), pitch()).note).toBe(note);
  }
});

test('an edit on a slow clock is stamped after the row that it corrects', () => {
  expect(editTime(pitch({ updatedAt: time(9) }), time(1))).toBe('2027-01-01T00:00:09.100Z');
});

test('the order, grouping and repetition of merges never change a value', () => {
  const moment = fc.integer({ min: 0, max: 3 }).map(time);
  const copy = fc
    .record({
      createdAt: moment,
      updatedAt: moment,
      deleted: fc.boolean(),
      status: fc.constantFrom(...STATUSES),
      respondedAt: fc.constantFrom(null, '2027-01-02', '2027-01-03'),
      note: fc.constantFrom(null, 'a', 'b'),
      fieldUpdatedAt: fc.option(
        fc.dictionary(fc.constantFrom('status', 'note', 'deleted'), moment),
      ),
    })
    .map(pitch);
  fc.assert(
    fc.property(copy, copy, copy, (a, b, c) => {
      expect(merge(a, b)).toEqual(merge(b, a));
      expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)));
      expect(merge(merge(a, b), b)).toEqual(merge(a, b));
      expect(sameRow('submissions', merge(a, a), a)).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
