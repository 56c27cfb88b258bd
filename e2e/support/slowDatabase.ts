/** Makes the browser's database as slow as a test likes. */

/** Keeps every message from SQLite's worker until the steps are done. */
export async function whileBusy(page, steps) {
  const release = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const held = [];
    Worker.prototype.postMessage = function hold(...message) {
      held.push(() => postMessage.apply(this, message));
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      for (const send of held) send();
    };
  });
  await steps();
  await release.evaluate((call) => call());
}
