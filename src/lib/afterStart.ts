/** A phone's bundle holds all of its code, so there is nothing to fetch ahead. */
export function fetchAfterStart(_load: () => Promise<unknown>) {}
