import * as fc from 'fast-check';

import { historyOf } from '@/domain/history';
import { hasOldLink } from '@/domain/pitchState';
import { METHODS, STATUSES } from '@/domain/rows';
import { guessColumns } from '@/domain/sheets/columns';
import { writeDelimited } from '@/domain/sheets/delimited';
import { exportRows } from '@/domain/sheets/exportRows';
import { readSheetFile } from '@/domain/sheets/readSheets';
import { cleanLine, cleanNote, nameKey } from '@/domain/text';
import es from '@/i18n/locales/es.json';

import { undo } from '../localCopy';
import { importSheet } from './importSheet';
import { readExisting } from '../reads/existing';
import { readPitchesToExport } from '../reads/pitches';
import { repairCopy } from '../repairs';
import { loadRows } from '../storedRows';
import { openDevice } from '../testing/device';

/** Lookalike labels are kept apart. */
const answers = new Proxy(
  {},
  { get: (_, id) => (id.startsWith('lookalike') ? 'keep' : undefined) },
);

async function bringIn(device, text, watcher) {
  const [table] = await readSheetFile(Buffer.from(text), 'sheet.csv');
  return device.write(
    importSheet({ table, uses: guessColumns(table), answers, closeOld: false }, watcher),
  );
}

const pitchesOn = ({ db }) => readPitchesToExport(db, {});

const SHEET = `Track,Label,Sent,Status,Replied,Link,Closed as
Rust,Kiln,2026-05-01,Rejected,,https://example.org/a,
Rust,Kiln,2026-05-01,Pending,,,
Rust,Öde,2026-06-01,Interested,2026-06-09,https://example.org/b,Withdrawn`;

test('the same sheet again adds nothing, and Undo takes all of it back', async () => {
  const device = await openDevice();
  const receipt = await bringIn(device, SHEET);
  expect(await pitchesOn(device)).toHaveLength(3);
  expect(await bringIn(device, SHEET)).toEqual([]);
  await device.write(undo(receipt));
  expect(await readExisting(device.db)).toEqual({
    tracks: [],
    versions: [],
    labels: [],
    pitches: [],
  });
  await bringIn(device, SHEET);
  expect(await pitchesOn(device)).toHaveLength(3);
});

test('each pitch gets a history that agrees with it, and no invented reply date', async () => {
  const device = await openDevice();
  await bringIn(device, SHEET);
  const [pitches, events] = [await pitchesOn(device), await loadRows(device.db, 'events')];
  const stories = pitches.map((pitch) =>
    historyOf(
      pitch,
      events.filter(({ submissionId }) => submissionId === pitch.id),
    ).map(({ kind, day }) => `${kind} ${day}`),
  );
  expect(stories).toEqual([
    ['sent 2026-06-01', 'response 2026-06-09', 'closed 2027-01-06'],
    ['sent 2026-05-01'],
    ['sent 2026-05-01', 'response null'],
  ]);
  expect(pitches.some(hasOldLink)).toBe(false);
  await device.transact(repairCopy);
  expect(await pitchesOn(device)).toEqual(pitches);
});

test('what is here is reused, keeps its values, and answers for one row each', async () => {
  const device = await openDevice();
  const master = await device.addVersion(
    await device.addTrack('RUST'),
    'master',
    'https://example.org/a',
  );
  await device.logPitch(master, await device.addLabel('kiln'), { sentDate: '2026-05-01' });
  await device.addLabel('Öde', { followUpDays: '20', preferredMethod: 'web_form' });
  await bringIn(
    device,
    `Track,Label,Sent,Link
Rust,Kiln,2026-05-01,
Rust,Kiln,2026-05-01,https://example.org/a
Rust,öde,2026-06-01,https://example.org/b`,
  );
  const { tracks, versions, labels, pitches } = await readExisting(device.db);
  expect(tracks).toMatchObject([{ title: 'RUST', currentVersionId: master }]);
  expect([versions.map(({ label }) => label), labels.length, pitches.length]).toEqual([
    ['master', 'v2'],
    2,
    3,
  ]);
  expect((await pitchesOn(device))[0]).toMatchObject({
    method: 'web_form',
    followUpDate: '2026-06-21',
  });
});

test('a failure in a later step leaves nothing behind', async () => {
  const device = await openDevice();
  function onProgress(done) {
    if (done === 1) throw new Error('Disk full');
  }
  await expect(bringIn(device, SHEET, { onProgress })).rejects.toThrow('Disk full');
  expect((await readExisting(device.db)).tracks).toEqual([]);
});

const NAMES = {
  statuses: {
    pending: 'Pending',
    interested: 'Interested',
    accepted: 'Accepted',
    rejected: 'Rejected',
    no_response: 'No Response',
    withdrawn: 'Withdrawn',
    replaced: 'Replaced',
  },
  methods: {
    email: 'Email',
    web_form: 'Web form',
    demo_platform: 'Demo drop platform',
    social_dm: 'Social DM',
    in_person: 'In person',
    other: 'Other',
  },
};

function wordingIn(spanish) {
  const word = (key) => (spanish ? es[key] : key);
  const all = (names) =>
    Object.fromEntries(Object.entries(names).map(([value, key]) => [value, word(key)]));
  return {
    say: ({ key }) => word(key),
    statuses: all(NAMES.statuses),
    methods: all(NAMES.methods),
  };
}

const AWKWARD = [
  '=1+1',
  '+44',
  '-',
  '--x',
  '@dj',
  "'=a",
  "'90s",
  'n/a',
  'null',
  'None',
  'FALSE',
  '007',
  '3/4',
  '1999',
  'Total',
  'Track',
  'a,b;c',
  '"',
  'a\n=b',
  '...',
];
const text = (clean) =>
  fc
    .oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'grapheme', maxLength: 8 }))
    .map(clean)
    .filter(Boolean);
const maybe = (values) => fc.option(values, { freq: 2 });
const day = (month) => fc.integer({ min: 10, max: 28 }).map((number) => `2026-${month}-${number}`);
const link = maybe(fc.constantFrom('https://example.org/a?x=1,2&y=%20', 'http://example.org/b#c'));

const pitchValues = fc.record({
  trackTitle: text(cleanLine),
  versionLabel: text(cleanLine),
  labelName: text(cleanLine),
  demoUrl: link,
  sentUrl: link,
  playlistUrl: link,
  method: fc.constantFrom(...METHODS),
  status: fc.constantFrom(...STATUSES),
  closeReason: maybe(fc.constantFrom('withdrawn', 'replaced')),
  sentDate: day('03'),
  respondedAt: maybe(day('04')),
  followUpDate: maybe(day('05')),
  exclusiveUntil: maybe(day('06')),
  postponeCount: fc.nat(12),
  note: maybe(text(cleanNote)),
  lastReply: maybe(text(cleanNote)),
});

/** Keeps only what the app's rules can give a pitch of that status. */
function possible(pitch) {
  const { status } = pitch;
  const closeReason =
    status === 'interested' || status === 'no_response' ? pitch.closeReason : null;
  const isOpen = status === 'pending' || (status === 'interested' && !closeReason);
  return {
    ...pitch,
    closeReason,
    followUpDate: isOpen ? pitch.followUpDate : null,
    respondedAt: status === 'pending' ? null : pitch.respondedAt,
  };
}

const differIn = (pitches, field) =>
  new Set(pitches.map((pitch) => nameKey(pitch[field]))).size === pitches.length;

test('an export imports back to the same values, and has no cell that runs as a formula', async () => {
  const accounts = fc
    .array(pitchValues.map(possible), { minLength: 1, maxLength: 5 })
    .filter((pitches) => differIn(pitches, 'trackTitle') && differIn(pitches, 'labelName'));
  const roundTrip = fc.asyncProperty(
    accounts,
    fc.boolean(),
    fc.constantFrom(',', ';'),
    async (pitches, spanish, separator) => {
      const rows = exportRows(pitches, wordingIn(spanish));
      expect(rows.flat().filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
      const device = await openDevice();
      await bringIn(device, writeDelimited(rows, separator));
      const stored = await pitchesOn(device);
      expect(stored).toHaveLength(pitches.length);
      for (const pitch of pitches)
        expect(stored.find(({ trackTitle }) => trackTitle === pitch.trackTitle)).toMatchObject(
          pitch,
        );
      expect(
        await bringIn(device, writeDelimited(exportRows(stored, wordingIn(!spanish)), separator)),
      ).toEqual([]);
      await device.close();
    },
  );
  await fc.assert(roundTrip, { seed: 17, numRuns: 60 });
});
