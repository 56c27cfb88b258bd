/** Cuts a list into runs of at most `size`, in order. */
export function* batchesOf<Item>(items: Item[], size: number) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
