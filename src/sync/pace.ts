/** How many rows one call carries. It shrinks on a slow line until calls pass, and grows back. */

export function createPace(most: number, timeoutMs: number) {
  let size = most;
  const shrinkTo = (rows: number) => (size = Math.max(1, Math.floor(rows)));

  async function time<Answer>(rows: number, call: () => Promise<Answer>): Promise<Answer> {
    const start = performance.now();
    const usedShare = () => (performance.now() - start) / timeoutMs;
    try {
      const answer = await call();
      if (usedShare() > 1 / 2) shrinkTo(rows / 2);
      else if (usedShare() < 1 / 8) size = Math.min(most, Math.max(size, 2 * rows));
      return answer;
    } catch (error) {
      // A quick failure says nothing about the line's speed.
      if (usedShare() > 1 / 8) shrinkTo(rows / 4);
      throw error;
    }
  }

  return { size: () => size, time };
}
