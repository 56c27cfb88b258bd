import { piecesOf } from './excerpt';
import { matchIn, searchWords } from './search';

const drawn = (pieces) => pieces.map(({ text, found }) => (found ? `[${text}]` : text)).join('');

test.each([
  ['The drop comes\ntoo late.', 'DROP', 'The [drop] comes too late.'],
  ['We all love the second drop.', 'drop', '…second [drop].'],
  ['Más rápido, Straße', 'rapid strasse', 'Más [rápid]o, [Straße]'],
  ['Don’t wait', 'dont', '[Don’t] wait'],
  ['R&B, 100%', 'r&b', '[R&B], 100%'],
  ['R&B, 100%', '%', 'R&B, 100[%]'],
  ['Yes ❤️', '❤️', 'Yes [❤️]'],
  [
    'Drops are fine but we would rather have a shorter edit',
    'edit drop',
    '[Drop]s …a shorter [edit]',
  ],
  [
    'この曲はとても良いですがもう少し短い編集が欲しい',
    '編集',
    '…良いですがもう少し短い[編集]が欲しい',
  ],
  ['A great idea', 'tide', 'A great idea'],
])('%j searched for %j reads %j', (note, search, line) => {
  expect(drawn(piecesOf({ text: note, words: searchWords(search) }))).toBe(line);
});

test('a name is marked across its spaces', () => {
  expect(drawn(piecesOf({ name: 'v2 Club mix', text: 'Louder', words: ['clubmix'] }))).toBe(
    'v2 [Club mix]: Louder',
  );
});

test.each([
  ['night edit', 'Send an edit'],
  ['edit shorter', 'A shorter edit'],
  ['night', 'Good night'],
  ['n', undefined],
  ['drive', undefined],
  ['', undefined],
])('a row for Night Drive that is found by %j shows %j', (search, shown) => {
  const notes = ['Good night', null, 'Send an edit', 'A shorter edit'].map((text) => ({ text }));
  expect(matchIn(notes, ['Night Drive'], search)?.text).toBe(shown);
});

test('a long reply is quoted from its start, and cut', () => {
  expect(drawn(piecesOf({ text: `Yes${'!'.repeat(1997)}`, isQuote: true }))).toMatch(
    /^“Yes!{157}…”$/,
  );
});
