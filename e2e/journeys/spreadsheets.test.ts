import { workbookOf } from '@/domain/sheets/testing/workbooks';

import { expect, test } from '../support/driver';
import { catalogue, fourPitches } from '../support/seeds';

const LOG = [
  ['Tune', 'Sent to', 'When', 'Answer'],
  ['Rust', 'Kiln', { serial: 46074 }, 'signed!'],
  ['Fern', 'Quarry', '21/4/2026', null],
];

test('a workbook comes in with three taps, adds nothing twice, and can be undone', async ({
  app,
}) => {
  const file = workbookOf([{ name: 'Sent', rows: LOG }]);
  await app.start();
  await app.tab('Pitches');
  await app.tap('Import a spreadsheet');
  await app.pickFile('Choose a file', 'demos.xlsx', file);
  await app.see('Sheet “Sent” · 2 rows');
  await app.tap('Import 2 pitches');
  await app.see('2 pitches imported');
  expect(app.taps).toBe(3);

  await app.tap('Undo');
  await app.tap(/^Close 1 old pitch/, { role: 'switch' });
  await app.tap('Import 2 pitches');
  await app.tap('Done');
  await app.seeControls('button', /mark response/, [
    'No Response, mark response',
    'Accepted, mark response',
  ]);

  await app.tab('Settings');
  await app.tap('Import a spreadsheet');
  await app.pickFile('Choose a file', 'demos.xlsx', file);
  await app.see('2 are already here');
  await app.seeDisabled('Nothing new to import');
});

test('pasted cells are asked about, mended and imported', async ({ app }) => {
  await app.start(catalogue);
  await app.tab('Settings');
  await app.tap('Import a spreadsheet');
  await app.pickFile('Choose a file', 'old.csv', Buffer.from('Sello\nÉté', 'latin1'));
  await app.see(/^This file is not UTF-8/);
  await app.setClipboard(
    'Track\tLabel\tDate\tStatus\tMood\nRust\tDeep Field Music\t3/4/2026\thmm\tgrey\nRust\t\t5/4/2026\t\t',
  );
  await app.tap('Paste cells');
  await app.seeDisabled('Answer to import');
  await app.choose(/^Day first/);
  await app.choose('Interested');
  await app.choose('Same label');
  await app.see('1 row stays out until you answer.');
  await app.see('Row 3 · It is empty.');
  await app.tap('Type it');
  await app.fill('Label', 'Kiln');
  await app.tap('Done');
  await app.tap('Mood: Into the note');
  await app.choose(/^Skip/);
  await app.tap('Import 2 pitches');
  await app.tap('Done');
  await app.see('All 2');
  const rows = (await app.exported('Export these pitches')).trim().split('\r\n');
  expect(rows.slice(1)).toEqual([
    'Rust,v1,Kiln,Other,2026-04-05,Pending,,,,,0,,,,,',
    expect.stringMatching(/^Rust,v1,Deep Field,[\w ]+,2026-04-03,Interested,,,,,0,,,,,$/),
  ]);
});

test('Pitches exports what its filters show, and Settings all, which is already here', async ({
  app,
}) => {
  await app.start(fourPitches);
  await app.tab('Pitches');
  await app.choose('Rejected 1');
  const filtered = await app.exported('Export these pitches');
  expect(filtered).toMatch(/^\uFEFFTrack,Version,Label,/);
  expect(filtered.trim().split('\r\n')).toHaveLength(2);
  await app.tab('Settings');
  const all = await app.exported('Export spreadsheet');
  await app.tap('Import a spreadsheet');
  await app.pickFile('Choose a file', 'pitches.csv', all);
  await app.see('4 are already here');
});
