/** Which screens read again after a change, seen from the statements that reach SQLite. */
import { fireEvent, screen } from '@testing-library/react-native';

import { expect, phone, test } from '../support/driver';
import { fourPitches } from '../support/seeds';

const PITCH_LIST = /json_group_array\(chosen\)/;
const listReads = () => phone.statements.filter((source) => PITCH_LIST.test(source)).length;

test('a tab out of sight reads once on its return, whatever changed meanwhile', async ({ app }) => {
  await app.start(fourPitches);
  await app.tab('Pitches');
  await app.see('Pending 3');
  await app.tab('Today');
  phone.statements = [];
  for (const left of [/1 to follow up$/, 'Nothing to follow up today']) {
    await app.tap('Mark response');
    await app.tap('Rejected');
    await app.see(left);
  }
  expect(listReads()).toBe(0);
  await app.tab('Pitches');
  await app.see('Pending 1');
  expect(listReads()).toBe(1);
});

test('a list that was scrolled far reads again only its first page and those on screen', async ({
  app,
}) => {
  await app.start(async (device) => {
    const { v1, deep } = await fourPitches(device);
    for (let n = 0; n < 196; n++) await device.logPitch(v1, deep);
  });
  await app.tab('Pitches');
  await app.see('All 200');
  // Five pages of 40, and an empty one.
  await app.until(async () => {
    await fireEvent(screen.getAllByLabelText('Pending, mark response')[0], 'endReached');
    return listReads();
  }, 6);
  phone.statements = [];
  await app.tap('Pending, mark response');
  await app.tap('Accepted');
  await app.see('Accepted 1');
  expect(listReads()).toBeLessThanOrEqual(2);
});
