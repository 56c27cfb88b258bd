/** Which look-ups share a query. */
import { batchLookups } from './batchLookups';

const upperCased = async (keys: string[]) =>
  new Map(keys.filter((key) => key !== 'missing').map((key) => [key, key.toUpperCase()]));

test('look-ups of one turn share a query, and each gets its own answer', async () => {
  const load = jest.fn(upperCased);
  const find = batchLookups(load);
  expect(await Promise.all(['a', 'missing', 'b'].map(find))).toEqual(['A', undefined, 'B']);
  expect(load).toHaveBeenCalledTimes(1);
});

test('a look-up never joins a query that has begun', async () => {
  let late;
  const load = jest.fn((keys) => {
    late ??= find('a');
    return upperCased(keys);
  });
  const find = batchLookups(load);
  await find('a');
  await late;
  expect(load.mock.calls).toEqual([[['a']], [['a']]]);
});

test('a crowd is split over several queries', async () => {
  const load = jest.fn(upperCased);
  await Promise.all(Array(2001).fill('a').map(batchLookups(load)));
  expect(load.mock.calls.map(([keys]) => keys.length)).toEqual([1000, 1000, 1]);
});

test('a failed query fails its own look-ups only', async () => {
  const find = batchLookups(jest.fn(upperCased).mockRejectedValueOnce(new Error('down')));
  await expect(find('a')).rejects.toThrow('down');
  expect(await find('a')).toBe('A');
});
