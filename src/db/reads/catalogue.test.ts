import { TABLES } from '@/domain/rows';

import { READS } from './catalogue';
import { openDevice } from '../testing/device';
import { openNodeFile } from '../testing/nodeFile';

const DAY = '2027-01-06';
let device, examples, touched;

beforeAll(async () => {
  const file = openNodeFile();
  /** SQLite's program for a statement opens each table or index by its root page. */
  async function getAllAsync(source, parameters) {
    if (touched) {
      const program = await file.getAllAsync(`explain ${source}`, parameters);
      const pages = program.filter(({ opcode }) => /^(OpenRead|ReopenIdx)$/.test(opcode));
      for (const { tbl_name, rootpage } of await file.getAllAsync(
        'select * from sqlite_schema',
        [],
      ))
        if (pages.some(({ p2 }) => p2 === rootpage)) touched.add(tbl_name);
    }
    return file.getAllAsync(source, parameters);
  }
  device = await openDevice({ file: { ...file, getAllAsync } });
  const track = await device.addTrack('Low Tide');
  const label = await device.addLabel('Deep Field');
  const pitch = await device.logPitch(await device.addVersion(track, 'v1'), label);
  const filter = { search: 'low', trackId: track, labelId: label };
  // Arguments that take each read through all of its statements and conditions.
  examples = {
    profile: [],
    hasLabels: [],
    labels: [{ search: 'deep' }, 40],
    label: [label],
    labelDetail: [label],
    labelsAlike: ['Deep Field'],
    nextLabels: [track, DAY],
    reopeningLabels: [DAY],
    labelChoices: ['deep', 40],
    labelChoicesById: [[label]],
    trackKinds: [],
    tracks: [{ search: 'low' }, 40],
    track: [track],
    trackChoices: ['low', 40],
    allTrackChoices: ['low', 40],
    trackChoicesById: [[track]],
    trackWork: [[track]],
    versionsWithLink: ['https://example.org'],
    recentSets: [2],
    linkedVersions: ['https://example.org'],
    pitches: [filter, 40],
    statusCounts: [filter],
    pitch: [pitch],
    pitchToCorrect: [pitch],
    existing: [],
    send: [pitch],
    undatedLeads: [4],
    comingUp: [DAY, 4],
    due: [DAY, 40],
    dueByDay: [DAY],
  };
});

test.each(Object.keys(READS))('%s declares just the tables that its SQL opens', async (name) => {
  const { tables, read } = READS[name];
  touched = new Set();
  await read(device.db, ...examples[name]);
  expect(touched).toEqual(new Set(tables));
  // The feed announces changes to these alone.
  expect(TABLES).toEqual(expect.arrayContaining(tables));
});
