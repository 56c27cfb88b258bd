/** Fetches code that start-up does not need, so that it is here if the connection goes. */
const START_IS_OVER_MS = 3000;

export function fetchAfterStart(load: () => Promise<unknown>) {
  // After a failure it is fetched again when it is needed.
  setTimeout(() => load().catch(() => {}), START_IS_OVER_MS);
}
