/** Large bodies take turns. */
import { EventEmitter } from 'node:events';

import { paceLargeBodies } from './pacing';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function arrivals(lengths: (number | undefined)[]) {
  const pace = paceLargeBodies();
  const requests = lengths.map((length) => {
    const request = { raw: new EventEmitter(), admitted: false };
    pace({ headers: { 'content-length': length } }, request, () => (request.admitted = true));
    return request;
  });
  async function admittedAfter(ms: number) {
    await jest.advanceTimersByTimeAsync(ms);
    return requests.filter(({ admitted }) => admitted).length;
  }
  return { requests, admittedAfter };
}

test('a large or unmeasured body waits for an answer to another, and a small one never waits', async () => {
  const { requests, admittedAfter } = arrivals([...Array(5).fill(1e6), undefined, 500]);
  expect(await admittedAfter(0)).toBe(5);
  expect(requests[6].admitted).toBe(true);
  requests[0].raw.emit('close');
  expect(await admittedAfter(0)).toBe(6);
  expect(requests[4].admitted).toBe(true);
});

test('slow uploads give way, and each gives way once', async () => {
  const { requests, admittedAfter } = arrivals(Array(12).fill(1e6));
  expect(await admittedAfter(250)).toBe(8);
  requests[0].raw.emit('close');
  expect(await admittedAfter(0)).toBe(8);
});

test('a client that left while it waited passes its turn on', async () => {
  const { requests, admittedAfter } = arrivals(Array(6).fill(1e6));
  expect(await admittedAfter(0)).toBe(4);
  requests[4].raw.closed = true;
  requests[0].raw.emit('close');
  expect(await admittedAfter(0)).toBe(6);
});
