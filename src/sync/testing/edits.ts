/** What a producer might do next, chosen among the rows that their device shows. */
import { plusDays } from '@/domain/days';
import { RESPONSES } from '@/domain/rows';

const NAMES = ['Deep Field', 'DEEP FIELD', 'Night Shift', 'night shift', 'Großstadt'];

const linkOf = (text) => `https://example.org/${text}`;

const pitchTo = (label, { app, version, text, today }) =>
  app.logPitches({
    versionIds: [version],
    labels: [{ ...label, method: 'email', followUpDate: plusDays(today, 7) }],
    sentDate: plusDays(today, -5),
    note: text,
    outcome: null,
  });

/** Each makes an action of `app` from the chosen ids, or nothing if it lacks the row or the action. */
export const EDITS = {
  addVersion: ({ app, track, text, pick }) =>
    track && app.addVersion(track, { label: text, makeCurrent: pick([true, false]) }),
  addLabel: ({ app, pick, text }) => app.addLabel({ name: pick(NAMES), contactNote: text }),
  addLinkedLabel: ({ app, pick, text }) =>
    app.addLabel({ name: pick(NAMES), submissionUrl: linkOf(text) }),
  pitchSavedLabel: (it) => it.version && it.label && pitchTo({ labelId: it.label, name: '' }, it),
  pitchTypedLabel: (it) => it.version && pitchTo({ labelId: '', name: it.pick(NAMES) }, it),
  respond: ({ app, pitch, pick, text }) =>
    pitch && app.markResponse(pitch, { status: pick(RESPONSES), note: text, onDate: null }),
  reopen: ({ app, pitch, text, today }) => pitch && app.reopenPitch(pitch, today, text),
  redateReply: ({ app, pitch, today }) =>
    pitch && app.editPitch(pitch, { respondedAt: plusDays(today, -1) }),
  withdraw: ({ app, pitch }) => pitch && app.closePitch?.(pitch, 'withdrawn'),
  giveExclusivity: ({ app, pitch, today }) =>
    pitch && app.setExclusivity?.(pitch, plusDays(today, 21)),
  addNote: ({ app, pitch, text }) => pitch && app.addNote?.(pitch, text),
  correctReply: ({ app, reply, today, pick }) =>
    reply &&
    app.correctReply?.(reply.submissionId, reply.id, {
      onDate: pick([null, plusDays(today, -1), today]),
    }),
  linkSend: ({ app, pitch, text }) => pitch && app.setPlaylistLink?.(pitch, linkOf(text)),
  postpone: ({ app, pitch, pick, today }) =>
    pitch && app.postponePitch(pitch, plusDays(today, pick([3, 7, 14]))),
  notePitch: ({ app, pitch, text }) => pitch && app.editPitch(pitch, { note: text }),
  movePitch: ({ app, pitch, label }) => pitch && label && app.editPitch(pitch, { labelId: label }),
  noteTrack: ({ app, track, text }) => track && app.editTrack(track, { notes: text }),
  noteVersion: ({ app, version, text }) => version && app.editVersion(version, { notes: text }),
  linkVersion: ({ app, version, text }) =>
    version && app.editVersion(version, { demoUrl: linkOf(text) }),
  noteLabel: ({ app, label, text }) => label && app.editLabel(label, { contactNote: text }),
  linkLabel: ({ app, label, text }) =>
    label && app.editLabel(label, { submissionUrl: linkOf(text) }),
  renameLabel: ({ app, label, text }) => label && app.editLabel(label, { name: text }),
  renameToTwin: ({ app, label, pick }) => label && app.editLabel(label, { name: pick(NAMES) }),
  mergeLabels: ({ app, label, labels }) =>
    labels.length > 1 &&
    app.mergeTwoLabels?.(
      label,
      labels.findLast((id) => id !== label),
    ),
  closeLabel: ({ app, label, today }) =>
    label && app.mergeTwoLabels && app.editLabel(label, { closedUntil: plusDays(today, 30) }),
  restoreText: ({ app, other }) => other && app.restoreText(...other),
  dismissText: ({ app, other }) => other && app.dismissText(...other),
  deletePitch: ({ app, pitch }) => pitch && app.deletePitch(pitch),
  deleteVersion: ({ app, version }) => version && app.deleteVersion(version),
  deleteLabel: ({ app, label }) => label && app.deleteLabel(label),
  deleteTrack: ({ app, track }) => track && app.deleteTrack(track),
};
