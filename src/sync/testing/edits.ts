/** What a producer might do next, chosen among the rows that their device shows. */
import { addLabel, deleteLabel, editLabel } from '@/db/actions/labels';
import { logPitches } from '@/db/actions/logPitches';
import { deletePitch, editPitch, markResponse, postponePitch } from '@/db/actions/pitches';
import { addVersion, deleteTrack, editTrack, editVersion } from '@/db/actions/tracks';
import { undo } from '@/db/localCopy';
import { plusDays } from '@/domain/days';
import { RESPONSES } from '@/domain/rows';

const NAMES = ['Deep Field', 'DEEP FIELD', 'Night Shift', 'night shift', 'Großstadt'];

const pitchTo = (label, { version, text, today }) =>
  logPitches({
    versionIds: [version],
    labels: [{ ...label, method: 'email', followUpDate: plusDays(today, 7) }],
    sentDate: today,
    note: text,
    outcome: null,
  });

/** Each makes an action from the chosen ids, or nothing if the device shows no such row. */
export const EDITS = {
  addVersion: ({ track, text }) => track && addVersion(track, { label: text, makeCurrent: true }),
  addLabel: ({ pick, text }) => addLabel({ name: pick(NAMES), contactNote: text }),
  pitchSavedLabel: (it) => it.version && it.label && pitchTo({ labelId: it.label, name: '' }, it),
  pitchTypedLabel: (it) => it.version && pitchTo({ labelId: '', name: it.pick(NAMES) }, it),
  respond: ({ pitch, pick, text }) =>
    pitch && markResponse(pitch, { status: pick(RESPONSES), note: text, onDate: null }),
  postpone: ({ pitch, pick, today }) =>
    pitch && postponePitch(pitch, plusDays(today, pick([3, 7, 14]))),
  notePitch: ({ pitch, text }) => pitch && editPitch(pitch, { note: text }),
  movePitch: ({ pitch, label }) => pitch && label && editPitch(pitch, { labelId: label }),
  noteTrack: ({ track, text }) => track && editTrack(track, { notes: text }),
  noteVersion: ({ version, text }) => version && editVersion(version, { notes: text }),
  noteLabel: ({ label, text }) => label && editLabel(label, { contactNote: text }),
  renameLabel: ({ label, pick }) => label && editLabel(label, { name: pick(NAMES) }),
  deletePitch: ({ pitch }) => pitch && deletePitch(pitch),
  deleteLabel: ({ label }) => label && deleteLabel(label),
  deleteTrack: ({ track }) => track && deleteTrack(track),
  undo: ({ lastReceipt }) => lastReceipt && undo(lastReceipt),
};
