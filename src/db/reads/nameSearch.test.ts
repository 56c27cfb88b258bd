import { readLabelChoices, readLabels } from './labels';
import { readTrackChoices, readTracks } from './tracks';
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
];

const LISTS = {
  Tracks: (db, search, page) => readTracks(db, { search }, page),
  Labels: readLabels,
  'tracks to pick': readTrackChoices,
  'labels to pick': readLabelChoices,
};

let device;

beforeAll(async () => {
  device = await openDevice();
  for (const name of NAMES) {
    await device.addTrack(name);
    await device.addLabel(name, { favorite: name === 'Anjunadeep Explorations' });
  }
});

describe.each(Object.entries(LISTS))('%s', (_, read) => {
  const names = async (search, page) =>
    (await read(device.db, search, page)).map(({ name, title }) => name ?? title);

  test.each([
    ['anjuna deep', ['Anjunadeep', 'Anjunadeep Explorations']],
    ['explorations ANJUNA', ['Anjunadeep Explorations']],
    ['rode klover', ['Røde Kløver']],
    ['r and s', ['R&S']],
    ['ete', ['Été']],
    ['ra', ['Raw', expect.any(String), expect.any(String)]],
    ['!!', ['!!!']],
    ['京都', []],
    ['%', []],
  ])('%j finds %j', async (search, found) => {
    expect(await names(search)).toEqual(found);
  });

  test('a limit takes the first rows of the whole list', async () => {
    const all = await names('');
    expect(await names('  ', 3)).toEqual(all.slice(0, 3));
    expect(all.sort()).toEqual([...NAMES].sort());
  });
});
