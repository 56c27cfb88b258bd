/** What a producer can do with a text that lost to another device's. */
import type { OtherText } from '@/domain/rows';

import type { Action } from '../localCopy';
import { inTurn } from './compose';
import { editLabel } from './labels';
import { editPitch } from './pitches';
import { editTrack, editVersion } from './tracks';

const EDITS = {
  tracks: editTrack,
  versions: editVersion,
  labels: editLabel,
  submissions: editPitch,
};

export type TypedTable = keyof typeof EDITS;

export const dismissText =
  (table: TypedTable, id: string, other: OtherText): Action =>
  () => ({ rows: [{ table, id, set: {}, dismiss: [other] }] });

export const restoreText = (table: TypedTable, id: string, other: OtherText) =>
  inTurn([EDITS[table](id, { [other.field]: other.text }), dismissText(table, id, other)]);
