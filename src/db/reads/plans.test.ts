import { countByDueDate, readDuePage } from './due';
import { readLabelChoices, readLabelDetail, readLabels, readNextLabels } from './labels';
import { readPitchDetail } from './pitchDetail';
import { countByStatus, readPitchesOfTracks, readPitchPage, readSend } from './pitches';
import { readLinkedVersions, readRecentSets } from './quickLog';
import { readTrackChoices, readTracks, readVersions, readVersionsWithLink } from './tracks';
import { repairCopy } from '../repairs';
import { openDevice } from '../testing/device';
import { openNodeFile } from '../testing/nodeFile';

let device, pitch, plan;

beforeAll(async () => {
  const file = openNodeFile();
  async function getAllAsync(source, parameters) {
    if (plan) {
      const steps = await file.getAllAsync(`explain query plan ${source}`, parameters);
      plan.push(
        ...steps.map(({ detail, parent }) =>
          parent && detail.includes('ORDER BY') ? 'a sort within one row' : detail,
        ),
      );
    }
    return file.getAllAsync(source, parameters);
  }
  device = await openDevice({ file: { ...file, getAllAsync } });
  const version = await device.addVersion(await device.addTrack('Low Tide'), 'v1');
  await device.logPitch(version, await device.addLabel('Deep Field'));
  [pitch] = await readPitchPage(device.db, {}, 1);
});

async function planOf(read) {
  plan = [];
  await read(device.db);
  return plan.join('\n');
}

test.each([
  ['Pitches', 'pitchesByDate', (db) => readPitchPage(db, {}, 40)],
  ['a status', 'pitchesByStatus', (db) => readPitchPage(db, { status: 'pending' }, 40)],
  ['withdrawn ones', 'closedPitches', (db) => readPitchPage(db, { status: 'withdrawn' }, 40)],
  ['a label’s pitches', 'sendsByLabel', (db) => readPitchPage(db, { labelId: 'x' }, 40)],
  ['a track’s pitches', 'pitchesByTrack', (db) => readPitchesOfTracks(db, ['x'])],
  ['the counts', 'pitchesByStatus', (db) => countByStatus(db, {})],
  ['a search', 'eventsWithNotes', (db) => countByStatus(db, { search: 'x' })],
  ['a search’s counts', 'PRIMARY KEY (rowid', (db) => countByStatus(db, { search: 'xy' })],
  ['a pitch', 'eventsByPitch', (db) => readPitchDetail(db, pitch.id)],
  ['a send', 'pitchesBy', (db) => readSend(db, pitch.id)],
  ['Today', 'pitchesByStatus', (db) => readDuePage(db, '2027-01-06', 40)],
  ['the due counts', 'pitchesByStatus', (db) => countByDueDate(db, '2027-01-06')],
  ['Tracks', 'pitchesByTrack', readTracks],
  ['tracks to pick', 'pitchesByTrack', readTrackChoices],
  ['Labels', 'sendsByLabel', readLabels],
  ['a label’s figures', 'repliesByPitch', (db) => readLabelDetail(db, 'x')],
  ['who is next', 'pitchesByStatus', (db) => readNextLabels(db, 'x', '2027-01-06')],
  ['labels to pick', 'pitchesByLabel', readLabelChoices],
  ['versions', 'versionsByTrack', (db) => readVersions(db, ['x'])],
  ['recent sets', 'pitchesByDate', (db) => readRecentSets(db, 2)],
  ['a playlist link', 'pitchesByLink', (db) => readLinkedVersions(db, 'https://example.org')],
  ['a link', 'versionsByLink', (db) => readVersionsWithLink(db, 'https://example.org')],
])('reading %s uses %s, and scans neither pitches nor events', async (_, index, read) => {
  const steps = await planOf(read);
  expect(steps).toContain(index);
  expect(steps).not.toMatch(/^SCAN (submissions|pitch|events)$/m);
});

test('the repairs after a pull scan neither pitches nor events', async () => {
  const steps = await planOf(() => device.transact(repairCopy));
  for (const index of ['deletedPitches', 'revivedPitches', 'eventsInDoubt'])
    expect(steps).toContain(index);
  expect(steps).not.toMatch(/^SCAN (submissions|pitch|events)$/m);
});

test('a page of Tracks or Labels comes in index order, with no sort', async () => {
  for (const read of [readTracks, readLabels]) expect(await planOf(read)).not.toContain('ORDER BY');
});

test('a page of Pitches is chosen in index order, and only its own rows are sorted', async () => {
  for (const filter of [{}, { status: 'pending' }, { search: 'x' }, { labelId: 'x' }]) {
    const steps = await planOf((db) => readPitchPage(db, filter, 40));
    expect(steps).toContain('SEARCH submissions USING INTEGER PRIMARY KEY');
    // Those that pick a row's last reply, and the notes that a search found.
    expect(steps.match(/a sort within one row/g)).toHaveLength(filter.search ? 2 : 1);
  }
});
