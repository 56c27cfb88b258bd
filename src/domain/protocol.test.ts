/** The wire schemas tell our answers from anything else that arrives with a 200. */
import { changeSchema, pullPageSchema, pushAnswerSchema, pushBodySchema } from './protocol';
import { newProfile, TABLES } from './rows';

const at = '2026-01-01T00:00:00.000Z';
const row = newProfile('someone', at);

test('a change can be of every table', () => {
  expect(changeSchema.options.map(({ shape }) => shape.table.value)).toEqual(TABLES);
});

test('a pulled row must fit its own table', () => {
  const page = (table) => ({ changes: [{ table, row }], cursor: at, hasMore: false });
  expect(pullPageSchema.parse(page('profile'))).toEqual(page('profile'));
  expect(pullPageSchema.safeParse(page('tracks')).success).toBe(false);
});

test.each(['<h1>Hotel Wi-Fi</h1>', {}, { ok: true }, null])('%j is not an answer', (body) => {
  expect(pullPageSchema.safeParse(body).success).toBe(false);
  expect(pushAnswerSchema.safeParse(body).success).toBe(false);
});

test('a push body is checked in outline only', () => {
  const item = { table: 'unknown', rowId: '', op: 'unknown', payload: {} };
  expect(pushBodySchema.safeParse({ items: [item] }).success).toBe(true);
  expect(pushBodySchema.safeParse({ items: [{ ...item, payload: [] }] }).success).toBe(false);
});
