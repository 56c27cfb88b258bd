/** All that a pitch's page shows. */
import { sql } from 'kysely';

import { conversationOf } from '@/domain/conversation';
import { historyOf } from '@/domain/history';
import { hasOldLink, type Pitch } from '@/domain/pitchState';
import { holdersIn } from '@/domain/trackStanding';

import { listOf, loadRows } from '../storedRows';
import type { Db } from '../tables';
import { readConversation, readLivePitchesOf, readSend } from './pitches';

const readLiveEvents = (db: Db, pitches: Pitch[]) =>
  loadRows(
    db,
    'events',
    sql`not deleted and submissionId in ${listOf(pitches.map(({ id }) => id))}`,
  );

export const readHistory = async (db: Db, pitch: Pitch) =>
  historyOf(pitch, await readLiveEvents(db, [pitch]));

/** The contact notes of the labels that these pitches went to, by their ids. */
export async function readContacts(db: Db, pitches: Pitch[]) {
  const labels = await db
    .selectFrom('labels')
    .select(['id', 'contactNote', 'submissionUrl'])
    .where('id', 'in', listOf(pitches.map(({ labelId }) => labelId)))
    .execute();
  return Object.fromEntries(labels.map((label) => [label.id, label]));
}

export async function readPitchDetail(db: Db, id: string) {
  const send = await readSend(db, id);
  const pitch = send.find((each) => each.id === id);
  if (!pitch) return null;
  const conversation = await readConversation(db, pitch);
  // Other labels show only beside an acceptance or an old link.
  const ofTrack =
    pitch.status === 'accepted' || hasOldLink(pitch)
      ? await readLivePitchesOf(db, pitch.trackId)
      : [];
  const events = await readLiveEvents(db, conversation);
  const { steps, edits } = conversationOf(conversation, events);
  const holders = pitch.status === 'accepted' ? holdersIn(ofTrack) : [];
  // Events merge without loss where a counter would not.
  const postponed = steps.filter(({ kind, pitchId }) => kind === 'postponed' && pitchId === id);
  return {
    pitch: { ...pitch, postponeCount: postponed.length },
    history: steps,
    edits,
    alsoSent: conversation.filter((other) => other.id !== id),
    sentWith: send.filter(({ trackId }) => trackId !== pitch.trackId),
    sameVersion: ofTrack.filter(({ versionId }) => versionId === pitch.versionId),
    holders,
    contacts: await readContacts(db, [pitch, ...holders]),
  };
}

/** One pitch with its own history, for the forms that correct them. */
export async function readPitchToCorrect(db: Db, id: string) {
  const send = await readSend(db, id);
  const pitch = send.find((each) => each.id === id);
  return pitch ? { pitch, history: await readHistory(db, pitch), sendSize: send.length } : null;
}
