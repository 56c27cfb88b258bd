/** An EP that one label already has, for Quick log's journeys. */
import { catalogue } from './seeds';

export const EP_LINK = 'https://soundcloud.com/kiro/sets/winter-ep/s-Zq41';

/** The catalogue, with three tracks sent to Northbound Audio on 23 December with one link. */
export async function sentEp(device) {
  const ids = await catalogue(device);
  const glass = await device.addTrack('Glasshouse');
  const glassV3 = await device.addVersion(glass, 'v3 master');
  const north = await device.addLabel('Northbound Audio');
  await device.addLabel('Paper Moon');
  for (const version of [ids.v2, glassV3, ids.tideV1])
    await device.logPitch(version, north, { sentDate: '2026-12-23', playlistUrl: EP_LINK });
  return { ...ids, glass, glassV3, north };
}
