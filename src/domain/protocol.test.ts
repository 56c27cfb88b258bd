/** The wire schemas tell our answers from anything else that arrives with a 200. */
import { pullPageSchema, pushAnswerSchema, pushBodySchema } from './protocol';
import { newProfile } from './rows';

const at = '2026-01-01T00:00:00.000Z';
const row = newProfile('someone', at);

test('a pull keeps the rows that fit their table, and says when it skipped any', () => {
  const page = (...changes) => ({ changes, cursor: at, hasMore: false });
  const known = { table: 'profile', row };
  expect(pullPageSchema.parse(page(known))).toEqual(page(known));
  for (const unknown of [{ table: 'tracks', row }, { table: 'gigs', row }, null, 7]) {
    expect(pullPageSchema.parse(page(unknown, known))).toEqual({ ...page(known), skipped: true });
  }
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
