/** What another app has shared with this one through the phone's share sheet. */
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

function readPayloads() {
  try {
    return getSharedPayloads();
  } catch {
    // iOS throws in an app with no App Group, such as Expo Go, which is in no share sheet either.
    return [];
  }
}

/** Each share is read once. The library's "resolved" payloads would fetch the link. */
export function takeFromShareSheet(): string {
  const payloads = readPayloads();
  if (payloads.length > 0) clearSharedPayloads();
  return payloads
    .filter(({ shareType }) => shareType === 'text' || shareType === 'url')
    .map(({ value }) => value)
    .join(' ');
}
