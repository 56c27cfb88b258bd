/** Keeps one request waiting at the server, beside the syncs, and holds the page that it brings. */
import type { Line, Pulled } from './line';

export function createWatch(line: Line, onEnd: (wasHeld: boolean) => void) {
  let waiting: AbortController | null = null;
  let news: Pulled | undefined;

  function cancel() {
    waiting?.abort();
    waiting = null;
    news = undefined;
  }

  function start() {
    if (waiting || news) return;
    const own = (waiting = new AbortController());
    function end(answer?: Pulled) {
      if (own.signal.aborted) return;
      waiting = null;
      news = answer;
      onEnd(answer?.standing.waited ?? false);
    }
    // Only a sync says that the server is out of reach. A proxy may just dislike long requests.
    line.wait(own.signal).then(end, () => end());
  }

  /** Ends the watch, and answers its page if that has come. */
  function take() {
    const page = news;
    cancel();
    return page;
  }

  return { start, cancel, take, isWaiting: () => waiting !== null };
}
