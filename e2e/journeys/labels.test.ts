import { test } from '../support/driver';
import { catalogue, onePitch } from '../support/seeds';

const NAMES = /^(Deep|Fourth|Salt|Été)/;

test('a label is added with its settings, and a name that exists is refused', async ({ app }) => {
  await app.start(catalogue);
  await app.tab('Labels');
  await app.seeInOrder(NAMES, ['Salt Cellar', 'Deep Field', 'Fourth Wall']);
  await app.tap('Add label');
  await app.fill('Label name', ' deep  FIELD');
  await app.see('You already have a label called “Deep Field”.');
  await app.seeDisabled('Save');
  await app.fill('Label name', 'Été Disques');
  await app.fill('Follow-up days', '91');
  await app.see('Enter a whole number from 1 to 90.');
  await app.fill('Follow-up days', '21');
  await app.fill('Submission link', 'demos@example.org');
  await app.see('Invalid link: this is an email address.');
  await app.fill('Submission link', 'example.org/demos');
  await app.tap(/^Preferred method/);
  await app.choose('Social DM');
  await app.tap('Favourite', { role: 'switch' });
  await app.tap('Save');
  await app.seeInOrder(NAMES, ['Été Disques', 'Salt Cellar', 'Deep Field', 'Fourth Wall']);

  await app.fill('Search labels', 'ete');
  await app.seeInOrder(NAMES, ['Été Disques']);
  await app.tap(/^Été Disques/);
  await app.see('Favourite · Social DM · follow up after 21 days · 0 pitches');
  await app.tap('Open link of Été Disques');
  await app.until(() => app.opened, ['https://example.org/demos']);
  await app.menu('Delete label');
  await app.see('Nothing matches');
});

test('a label with pitches cannot be deleted, and is renamed instead', async ({ app }) => {
  await app.start(onePitch);
  await app.tab('Labels');
  await app.tap(/^Deep Field/);
  await app.menu('Delete label');
  await app.see('Deep Field cannot be deleted');
  await app.tap('Rename');
  await app.fill('Label name', 'Deeper Field');
  await app.tap('Save');
  await app.seeControls('button', /Night Drive/, ['Night Drive · v1 · 18 Dec · Email · overdue']);
});
