import { lookalikeKey } from './lookalikes';

test.each([
  ['Deep Field', 'DEEPFIELD Records', true],
  ['Søn & Dätter', 'Son and Datter Music', true],
  ['Été', 'Ete Recordings Ltd.', true],
  ['Deep Field', 'Deep Fields', false],
  ['Music', 'Records', false],
  ['Musicbox', 'Box', false],
])('%s and %s look alike: %s', (one, other, alike) => {
  expect(lookalikeKey(one) === lookalikeKey(other)).toBe(alike);
});
