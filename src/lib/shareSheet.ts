/** What another app has shared with this one through the phone's share sheet. */
import { isRunningInExpoGo } from 'expo';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

/** Each share is read once. The library's "resolved" payloads would fetch the link. */
export function takeFromShareSheet(): string {
  // Expo Go is in no share sheet, and on iOS lacks the App Group that the library asks for.
  if (isRunningInExpoGo()) return '';
  const payloads = getSharedPayloads();
  if (payloads.length > 0) clearSharedPayloads();
  return payloads
    .filter(({ shareType }) => shareType === 'text' || shareType === 'url')
    .map(({ value }) => value)
    .join(' ');
}
