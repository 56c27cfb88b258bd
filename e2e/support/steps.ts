/** The steps of a journey, on top of what the browser's or a phone's driver can do. */

/** What Today says once the first sync has brought something, or has ended. */
export const SYNCED_TODAY = /^Nothing to follow up today$|\d to follow up$/;

export function withSteps(driver, expect) {
  /** Retries a read until it gives the value, since screens answer a moment after a tap. */
  async function until(read, value) {
    const deadline = performance.now() + 30_000;
    for (;;) {
      try {
        return expect(await read()).toEqual(value);
      } catch (error) {
        if (performance.now() > deadline) throw error;
        await driver.pause();
      }
    }
  }

  const app = {
    ...driver,
    until,
    taps: 0,
    async tap(name, { role = 'button', ...where } = {}) {
      app.taps += 1;
      await driver.press(role, name, where);
    },
    tick: (name) => app.tap(new RegExp(`^${name}`), { role: 'checkbox' }),
    choose: (name, where) => app.tap(name, { role: 'radio', ...where }),
    async menu(name) {
      await app.tap('More actions');
      await app.tap(name);
    },
    restore: (content) => driver.pickFile('Restore from a backup', 'backup.json', content),
    /** Starts a sync without touching the screen. */
    async reconnect() {
      await driver.setOffline(true);
      await driver.setOffline(false);
    },
    async setDate(chip, title, day, where) {
      await app.tap(chip, where);
      await driver.pickDate(title, day);
    },
    see: (text) => until(async () => [text, (await driver.texts(text)).length > 0], [text, true]),
    notSee: (text) => until(() => driver.texts(text), []),
    seeInOrder: (pattern, texts) => until(() => driver.texts(pattern), texts),
    seeControls: (role, pattern, names, state = {}) =>
      until(() => driver.names(role, pattern, state), names),
    seeDisabled: (name) => app.seeControls('button', name, [name], { disabled: true }),
    seeValue: (label, value) => until(() => driver.valueOf(label), value),
  };
  return app;
}
