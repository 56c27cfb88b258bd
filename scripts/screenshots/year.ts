/** An invented producer's year, which ends on the day that the journeys run. */
import { closePitch, markFollowedUp, postponePitch } from '@/db/actions/pitches';
import { editTrack } from '@/db/actions/tracks';

import { respond } from '../../e2e/support/seeds';

const EP_LINK = 'https://soundcloud.com/kiro/sets/winter-ep/s-Zq41';

export async function producersYear(device) {
  const on = (day) => (device.clock.now = new Date(`${day}T08:00`));
  const linkTo = (name) => `https://soundcloud.com/kiro/${name}/s-Aa11`;

  async function track(title, details, ...labels) {
    const id = await device.addTrack(title);
    await device.write(editTrack(id, details));
    const versions = [];
    for (const label of labels) {
      const name = `${title} ${label}`.toLowerCase().replaceAll(' ', '-');
      versions.push(await device.addVersion(id, label, linkTo(name)));
    }
    return versions;
  }
  function send(day, version, label, rest = {}) {
    on(day);
    return device.logPitch(version, label, rest);
  }
  function reply(day, pitch, status, note = null) {
    on(day);
    return respond(device, pitch, status, null, note);
  }

  on('2026-03-01');
  const [rust] = await track('Rust Belt', { genre: 'Techno', bpm: 132 }, 'v2');
  const [fern] = await track('Fernweh', { genre: 'Deep house', bpm: 120 }, 'master');
  const [ember] = await track('Ember Dub', { genre: 'Dub techno', bpm: 118 }, 'v1');
  const [tide] = await track('Low Tide', { genre: 'Deep house', bpm: 121 }, 'v2 club');
  const [glass] = await track('Glasshouse', { genre: 'Melodic house', bpm: 124 }, 'v3 master');
  const details = { genre: 'Melodic house', bpm: 122, musicalKey: 'Am' };
  const [night1, night2] = await track('Night Drive', details, 'v1', 'v2');

  const deep = await device.addLabel('Deep Field', { favorite: true });
  const north = await device.addLabel('Northbound Audio', {
    contactNote: 'demos@northbound.example',
  });
  const paper = await device.addLabel('Paper Moon', {
    preferredMethod: 'web_form',
    contactNote: 'WAV links only. Ask for Inés.',
    submissionUrl: 'https://papermoon.example/demos',
  });
  const salt = await device.addLabel('Salt Cellar');
  const fourth = await device.addLabel('Fourth Wall');
  const half = await device.addLabel('Half Light', { closedUntil: '2027-02-28' });
  await device.addLabel('Kiln Records');

  const closed = [
    ['2026-03-09', rust, paper, '2026-03-18', 'rejected', 'Too hard for us.'],
    ['2026-03-09', rust, half, '2026-04-20', 'no_response'],
    ['2026-05-04', fern, fourth, '2026-05-09', 'rejected', 'Lovely, but we are full this year.'],
    ['2026-05-04', fern, paper, '2026-05-16', 'accepted', 'We want it for the autumn sampler.'],
    ['2026-07-13', ember, paper, '2026-08-24', 'no_response'],
    ['2026-09-07', tide, paper, '2026-09-17', 'rejected', 'Close. Keep sending.'],
    ['2026-10-05', glass, paper, '2026-11-02', 'rejected', 'The break is too long.'],
    ['2026-10-05', glass, salt, '2026-10-09', 'rejected', 'Not our sound.'],
  ];
  for (const [sent, version, label, answered, status, note] of closed)
    await reply(answered, await send(sent, version, label), status, note);

  const first = await send('2026-11-23', night1, deep);
  on('2026-12-01');
  await device.write(markFollowedUp(first, '2026-12-08', null));
  await reply('2026-12-04', first, 'interested', 'Love the second drop. Can you cut the intro?');
  on('2026-12-14');
  await device.write(closePitch(first, 'replaced'));
  const second = await device.logPitch(night2, deep);
  await reply('2026-12-21', second, 'interested', 'That is the one. We will play it out.');
  await device.write(postponePitch(second, '2027-01-11'));

  const lead = await send('2026-12-16', ember, salt);
  await reply('2026-12-22', lead, 'interested', 'Ask me after New Year.');
  await device.write(postponePitch(lead, '2027-01-06'));

  for (const version of [night2, glass, tide])
    await send('2026-12-23', version, north, { playlistUrl: EP_LINK });
  await send('2027-01-04', rust, fourth);
}

/** The sheet that the producer kept before. */
export const OLD_SHEET = `Tune,Sent to,When,Answer
Harbour Lights,Deep Field,21/4/2025,no
Harbour Lights,Quarry Tapes,21/4/2025,ghosted
Harbour Lights,Fourth Wall,5/5/2025,signed!
Slow Orbit,Quarry Tapes,2/6/2025,after summer
Slow Orbit,Blue Hour,2/6/2025,no
Slow Orbit,Salt Cellar,16/6/2025,ghosted
Tin Roof,Blue Hour,8/9/2025,after summer
Tin Roof,Half Light,8/9/2025,no
Tin Roof,Lantern Club,22/9/2025,ghosted
Undertow,Lantern Club,3/11/2025,no
Undertow,Deep Field,3/11/2025,no
Undertow,Northbound Audio,17/11/2025,ghosted`;
