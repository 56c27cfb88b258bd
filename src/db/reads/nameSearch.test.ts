import { readLabelChoices, readLabels } from './labels';
import { readPitchPage, countByStatus } from './pitches';
import { readAllTrackChoices, readTrackChoices, readTracks } from './tracks';
import { deleteVersion, editTrack, editVersion } from '../actions/tracks';
import { openDevice } from '../testing/device';

const NAMES = [
  'Anjunadeep Explorations',
  'Anjunadeep',
  'Røde Kløver',
  'R&S',
  '東京',
  '!!!',
  'Été',
  'Raw',
  'Salt Cellar',
  'Don’t Wait',
  'Søn & Dätter',
];

const LISTS = {
  Tracks: (db, search, page) => readTracks(db, { search }, page),
  Labels: (db, search, limit) => readLabels(db, { search }, limit),
  'tracks to pick': readTrackChoices,
  'labels to pick': readLabelChoices,
};

let device;

beforeAll(async () => {
  device = await openDevice();
  for (const name of NAMES) {
    const version = await device.addVersion(await device.addTrack(name), 'v1');
    const label = await device.addLabel(name, { favorite: name === 'Anjunadeep Explorations' });
    await device.logPitch(version, label);
  }
});

const SEARCHES = [
  ['anjuna deep', ['Anjunadeep', 'Anjunadeep Explorations']],
  ['explorations ANJUNA', ['Anjunadeep Explorations']],
  ['rode klover', ['Røde Kløver']],
  ['r&s', ['R&S']],
  ['ete', ['Été']],
  ['saltcellar', ['Salt Cellar']],
  ['cellar - salt', ['Salt Cellar']],
  ['cellar—salt ·', ['Salt Cellar']],
  ['dont wait', ['Don’t Wait']],
  ["wait don't", ['Don’t Wait']],
  ['son and datter', ['Søn & Dätter']],
  ['datter & son', ['Søn & Dätter']],
  ['!!', ['!!!']],
  ['京都', []],
  ['%', []],
];

test.each(SEARCHES)('%j finds the pitches of %j, and counts them', async (search, found) => {
  const pitches = await readPitchPage(device.db, { search }, 40);
  expect(pitches.map(({ labelName }) => labelName).sort()).toEqual(found);
  expect((await countByStatus(device.db, { search })).pending ?? 0).toBe(found.length);
});

describe.each(Object.entries(LISTS))('%s', (_, read) => {
  const names = async (search, page) =>
    (await read(device.db, search, page)).map(({ name, title }) => name ?? title);

  test.each(SEARCHES)('%j finds %j', async (search, found) => {
    expect(await names(search)).toEqual(found);
  });

  test.each([
    ['r and s', 'R&S'],
    ['ra', 'Raw'],
    ['da', 'Søn & Dätter'],
  ])('%j puts %s first', async (search, first) => {
    expect((await names(search))[0]).toBe(first);
  });

  test('a limit takes the first rows of the whole list', async () => {
    const all = await names('');
    expect(await names('  ', 3)).toEqual(all.slice(0, 3));
    expect(all.sort()).toEqual([...NAMES].sort());
  });
});

describe('beyond names', () => {
  let own, ember, old;
  const titles = async (search) => (await readTracks(own.db, { search })).map(({ title }) => title);

  beforeEach(async () => {
    own = await openDevice();
    await own.addTrack('House Keys');
    ember = await own.addTrack('Ember');
    await own.write(editTrack(ember, { genre: 'Deep house', notes: 'A great idea, don’t rush' }));
    old = await own.addVersion(ember, 'Club mix');
    await own.write(editVersion(old, { notes: 'Más graves' }));
    await own.addVersion(ember, 'v2');
  });

  test.each(['deephouse', 'dont rush', 'clubmix', 'mas graves', 'ember graves idea'])(
    'Tracks finds %j, and a picker does not',
    async (search) => {
      expect(await titles(search)).toEqual(['Ember']);
      expect(await readTrackChoices(own.db, search)).toEqual([]);
    },
  );

  test('a title comes before a genre, and the words of a note do not run together', async () => {
    expect(await titles('house')).toEqual(['House Keys', 'Ember']);
    expect(await titles('tide')).toEqual([]);
  });

  test('a track comes with the version that matched, until that is deleted', async () => {
    const [{ found }] = await readTracks(own.db, { search: 'graves' });
    expect(found).toEqual([{ name: 'Club mix', text: 'Más graves' }]);
    await own.write(deleteVersion(old));
    expect(await titles('graves')).toEqual([]);
  });

  test('Labels finds a contact note', async () => {
    await own.addLabel('Deep Field', { contactNote: 'Ask Zoë: demos@deep.example' });
    for (const search of ['zoe field', 'demos@deep.example'])
      expect(await readLabels(own.db, { search })).toMatchObject([{ name: 'Deep Field' }]);
  });

  test('a filter offers archived tracks after the others', async () => {
    await own.write(editTrack(ember, { archived: true }));
    expect(await readAllTrackChoices(own.db)).toMatchObject([
      { title: 'House Keys' },
      { title: 'Ember' },
    ]);
  });
});
