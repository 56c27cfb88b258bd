/** How long an allowance remembers. */
import rateLimit from '@fastify/rate-limit';
import fastify from 'fastify';

import { createAllowance } from './limits';

test('a spent allowance is not forgotten while 50,000 keys are in use', async () => {
  const app = await fastify().register(rateLimit, { global: false });
  const { take } = createAllowance(app, { max: 1, minutes: 60, keyOf: ({ id }) => id });
  const attempt = (id) => take({ request: { id, routeOptions: {} }, header() {} });
  expect(await attempt('guesser')).toBe(true);
  for (let other = 1; other < 50_000; other++) await attempt(`other ${other}`);
  expect(await attempt('guesser')).toBe(false);
});
