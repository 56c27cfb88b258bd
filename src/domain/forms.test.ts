import { trackForm } from './forms';
import { nextVersionLabel } from './tracks';

const track = (values) =>
  trackForm.safeParse({
    title: 'Low Tide',
    genre: '',
    bpm: '',
    musicalKey: '',
    notes: '',
    ...values,
  });

test('blank optional fields are saved as nothing', () => {
  expect(track({ title: ' Low  Tide ', genre: '  ' }).data).toEqual({
    title: 'Low Tide',
    genre: null,
    bpm: null,
    musicalKey: null,
    notes: null,
  });
});

test.each(['124', ' 124 ', '124 BPM', '124bpm', '124.00', '124,0', '１２４'])(
  'BPM %j is 124',
  (bpm) => {
    expect(track({ bpm }).data?.bpm).toBe(124);
  },
);

test.each(['39', '251', '124.5', '-124', '1e2', '0x7c', '120-124', 'fast'])(
  'BPM %j is refused',
  (bpm) => {
    expect(track({ bpm }).error?.issues).toMatchObject([
      { path: ['bpm'], params: { problem: { values: { min: 40, max: 250 } } } },
    ]);
  },
);

test.each([
  ['title', 120],
  ['genre', 60],
  ['musicalKey', 10],
  ['notes', 2000],
])('%s takes %i characters and no more', (field, max) => {
  expect(track({ [field]: 'x'.repeat(max) }).success).toBe(true);
  expect(track({ [field]: 'x'.repeat(max + 1) }).error?.issues[0].path).toEqual([field]);
});

test.each([
  [[], 'v1'],
  [['v1'], 'v2'],
  [['v3 master'], 'v4'],
  [['v2', 'Club mix V9', 'v3'], 'v10'],
  [['Version 2.1'], 'v3'],
  [['rough', 'nov 2026 bounce'], 'v3'],
])('after %j comes %s', (labels, next) => expect(nextVersionLabel(labels)).toBe(next));
