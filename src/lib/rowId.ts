/** Ids that sort by time, so that a large sync or restore adds to the end of each index. */
import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

export const newRowId = () => v7({ random: getRandomValues(new Uint8Array(16)) });
