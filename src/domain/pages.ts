/** One list from pages that were read at different times. */

/**
 * A row that has crossed into another page stands once. `pagesAt` gives the pages that must be up to
 * date while a row is on screen: its own, and any beside it that have no row left to show.
 */
export function joinPages<Row extends { id: string }>(pages: (Row[] | undefined)[]) {
  const pagesAt = new Map<string, number[]>();
  const rows: Row[] = [];
  let unseen: number[] = [];
  for (const [page, own = []] of pages.entries()) {
    const fresh = own.filter(({ id }) => !pagesAt.has(id));
    for (const [place, { id }] of fresh.entries())
      pagesAt.set(id, place === 0 ? [...unseen, page] : [page]);
    unseen = fresh.length > 0 ? [] : [...unseen, page];
    rows.push(...fresh);
  }
  pagesAt.get(rows.at(-1)?.id ?? '')?.push(...unseen);
  return { rows, pagesAt };
}
