import * as fc from 'fast-check';

import { joinPages } from './pages';

const [SIZE, SCREEN] = [4, 3];
const pageOf = (ids, page) => ids.slice(page * SIZE, (page + 1) * SIZE).map((id) => ({ id }));
const someIds = fc.shuffledSubarray([...'abcdefghijklmnopqrstuvwxyz']);

test('however a list changed, scrolling through it shows every row once, in its order', () => {
  const property = fc.property(someIds, someIds, fc.nat(25), (before, after, stayedAt) => {
    const pages = Array.from({ length: 7 }, (_, page) => pageOf(page === 0 ? after : before, page));
    function show(top) {
      for (let round = 0; round < pages.length; round += 1) {
        const { rows, pagesAt } = joinPages(pages);
        const start = Math.max(0, Math.min(top, rows.length - SCREEN));
        for (const { id } of rows.slice(start, start + SCREEN))
          for (const page of pagesAt.get(id)) pages[page] = pageOf(after, page);
      }
    }
    show(stayedAt);
    for (let top = 0; top < 26; top += 1) show(top);
    expect(joinPages(pages).rows.map(({ id }) => id)).toEqual(after);
  });
  fc.assert(property, { seed: 20, numRuns: 500 });
});
