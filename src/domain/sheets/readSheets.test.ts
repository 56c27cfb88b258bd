import { randomBytes } from 'node:crypto';

import { zipSync } from 'fflate';

import { LIMITS } from './grid';
import { preview } from './testing/preview';
import { workbookOf } from './testing/workbooks';

const ROWS = [
  ['Track', 'Label', 'Sent', 'Status'],
  ['1984', 'Kiln', '2026-02-21', 'Rejected'],
  ['Slow Burn', 'Öde', '2026-11-03', ''],
];
const LINES = [
  '1984 | v1 | Kiln | 2026-02-21 | rejected',
  'Slow Burn | v1 | Öde | 2026-11-03 | pending',
];
const joined = (rows, separator = ',') => rows.map((cells) => cells.join(separator)).join('\n');

test.each(
  Object.entries({
    semicolons: joined(ROWS, ';'),
    'pasted cells': joined(ROWS, '\t').replace(/\n/g, '\r\n'),
    'a sep= line': `\uFEFFsep=|\n${joined(ROWS, '|')}`,
    'titles with other separators': `Demos; old; new; all\nTracks\n\n${joined(ROWS)}`,
    'row numbers': joined(ROWS.map((cells, at) => [at || '#', ...cells])),
    'empty rows, a repeated header and a total': joined([
      ROWS[0],
      ROWS[1],
      ['', '-'],
      ROWS[0],
      ROWS[2],
      ['Total', 2],
    ]),
    'words for nothing': `${joined(ROWS)}N/A`,
    Spanish: 'TEMA;Discográfica;Fecha;Respuesta\n1984;Kiln;21/2/26;no\nSlow Burn;Öde;3/11/26;null',
    'a writer’s tracker':
      'Story,Market,Date Submitted,Result\n1984,Kiln,2/21/26,Form rejection\nSlow Burn,Öde,11/3/26,In progress',
    'Notion’s relations': joined(ROWS)
      .replace('Track', 'Name')
      .replace('Kiln', 'Kiln (https://www.notion.so/Kiln-1a?pvs=21)'),
  }),
)('%s give the same pitches, with no question', async (_, text) => {
  const { lines, questions, pitches, tracks } = await preview(text);
  expect({ lines, questions, tracks }).toEqual({ lines: LINES, questions: [], tracks: 2 });
  expect(pitches.map(({ note }) => note)).toEqual([null, null]);
});

test.each([
  [false, 46074],
  [true, 44612],
])('a hand-kept workbook is read, with 1904 dates: %s', async (from1904, serial) => {
  const log = {
    name: 'Log',
    rows: [
      ['My demos'],
      ['Song', 'Link', 'Label', 'Date', 'Done?'],
      [1984, 'listen', 'Kiln', { serial: serial + 0.99 }, false],
      [
        null,
        { formula: 'HYPERLINK("https://example.org/b","play")', text: 'play' },
        'Öde',
        serial,
        true,
      ],
      [null, null, null, null, false],
    ],
    merges: ['A1:E1', 'A3:A4'],
    links: { B3: 'https://example.org/a?x=1&y=2' },
  };
  const read = await preview(
    workbookOf([{ name: 'Sums', rows: [['Signed', 1]] }, log], { from1904 }),
  );
  expect([read.table.name, read.questions]).toEqual(['Log', []]);
  expect(read.lines).toEqual([
    '1984 | v1 | Kiln | 2026-02-21 | pending',
    '1984 | v2 | Öde | 2026-02-21 | pending',
  ]);
  expect(read.pitches.map(({ sentUrl, note }) => [sentUrl, note])).toEqual([
    ['https://example.org/a?x=1&y=2', null],
    ['https://example.org/b', 'Done?: ✓'],
  ]);
});

const OFFICE = Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1]);

/** Its list of contents says that it unpacks to 128 MB. */
function hugeWhenUnpacked() {
  const bytes = Buffer.from(zipSync({ 'sheet.xml': randomBytes(2 ** 18) }));
  bytes.writeUInt32LE(2 ** 27, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

test.each([
  ['a.csv', /not UTF-8/, () => Buffer.from(joined(ROWS), 'latin1')],
  ['a.txt', /not UTF-8/, () => Buffer.from('Track\nLow Tide', 'utf16le')],
  ['a.xls', /old \.xls workbook/, () => OFFICE],
  ['a.xlsx', /locked/, () => OFFICE],
  ['a.ods', /not an Excel workbook/, () => zipSync({ 'content.xml': new Uint8Array(8) })],
  ['a.xlsx', /unpacks to more/, hugeWhenUnpacked],
  ['a.csv', /larger than/, () => Buffer.alloc((LIMITS.megabytes + 1) * 2 ** 20)],
  ['a.csv', /more than {{rows}} rows/, () => `Track\n${'a\n'.repeat(LIMITS.rows + 1)}`],
  ['a.csv', /quotation mark/, () => 'Track,Label\n"Low Tide,Kiln\nEmber,Kiln'],
  ['a.csv', /no rows/, () => 'Track,Label\n'],
])('%s is refused: %s', (name, cause, content) =>
  expect(preview(content(), { name })).rejects.toThrow(cause),
);
