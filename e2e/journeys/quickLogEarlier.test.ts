/** Quick log and a track's earlier pitches: replacing them, exclusivity, and undated replies. */
import { setExclusivity } from '@/db/actions/pitches';

import { expect, test } from '../support/driver';
import { catalogue, onePitch, respond } from '../support/seeds';

const EXCLUSIVE = 'Night Drive is exclusive to Deep Field until 25 Jan.';

async function interested(device) {
  const ids = await onePitch(device);
  await respond(device, ids.pitch, 'interested', '2027-01-02');
  return ids;
}

async function openLog(app, seed) {
  const account = await app.start(seed);
  await app.tab('Pitches');
  await app.tap('Log pitch');
  return account;
}

const seeSwitch = (app, checked) =>
  app.until(async () => (await app.names('switch', /^Replace the/, { checked })).length, 1);

const seeStored = (app, { serverRows }, pitches) =>
  app.until(async () => {
    const live = (await serverRows('submissions')).filter(({ deleted }) => !deleted);
    return live.map((row) => `${row.sentDate} ${row.closeReason ?? row.status}`).sort();
  }, pitches);

test('Log new version replaces the earlier pitch, and one Undo takes both back', async ({
  app,
}) => {
  const account = await app.start(interested);
  await app.tab('Pitches');
  await app.tap(/^Deep Field/);
  await app.tap('Log new version');
  await app.tap('v2');
  await seeSwitch(app, true);
  await app.tap('Save');
  await app.see('Sent v2 by email, replacing v1');
  await seeStored(app, account, ['2026-12-18 replaced', '2027-01-06 pending']);
  await app.tap('Undo');
  await seeStored(app, account, ['2026-12-18 interested']);
});

test('elsewhere the switch starts off, and shows only beside an earlier open pitch', async ({
  app,
}) => {
  const account = await openLog(app, onePitch);
  await app.tick('Night Drive');
  await app.tick('Salt Cellar');
  await app.see('Pending v1 · 18 Dec');
  await app.notSee(/^Replace/);
  await app.tick('Salt Cellar');
  await app.tick('Deep Field');
  await seeSwitch(app, false);
  await app.tap('Save and add another');
  await seeStored(app, account, ['2026-12-18 pending', '2027-01-06 pending']);

  await app.tick('Deep Field');
  await app.see('Replace 2 earlier pitches');
  await app.setDate('Sent today', 'Sent date', '2026-12-20');
  await app.tap(/^Replace the/, { role: 'switch' });
  await app.tap('Save');
  const stored = ['2026-12-18 replaced', '2026-12-20 pending', '2027-01-06 pending'];
  await seeStored(app, account, stored);
});

test('an exclusive track warns unless it goes only to that label, and never blocks', async ({
  app,
}) => {
  await openLog(app, async (device) =>
    device.write(setExclusivity((await interested(device)).pitch, '2027-01-25')),
  );
  await app.tick('Night Drive');
  await app.see(EXCLUSIVE);
  await app.tick('Deep Field');
  await app.notSee(EXCLUSIVE);
  await app.see(/ends its exclusivity$/);
  await app.tick('Salt Cellar');
  await app.see(EXCLUSIVE);
  await app.tap('Save 2 pitches');
  await app.see('2 pitches logged');
});

test('a back-filled reply has no date unless one is given, and it can be cleared again', async ({
  app,
}) => {
  const { serverRows } = await openLog(app, catalogue);
  await app.tick('Low Tide');
  await app.tick('Deep Field');
  await app.setDate('Sent today', 'Sent date', '2026-03-09');
  await app.tap(/^Outcome/);
  await app.choose('Rejected');
  await app.setDate('Reply date unknown', 'Reply date', '2026-03-20');
  await app.tap(/^Replied 20 Mar/);
  await app.tap('No date');
  await app.see('Reply date unknown');
  await app.tap('Save and add another');
  await app.see('Rejected v1 · sent 9 Mar 2026');

  const responseDays = async () =>
    (await serverRows('events'))
      .filter(({ type }) => type === 'status_changed')
      .map(({ onDate }) => onDate ?? null);
  await app.until(responseDays, [null]);
  const [pitch] = await serverRows('submissions');
  expect([pitch.status, pitch.respondedAt ?? null]).toEqual(['rejected', null]);
});
