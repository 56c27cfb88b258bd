/** All that a pitch's page shows. */
import { sql, type Expression } from 'kysely';

import { conversationOf } from '@/domain/conversation';
import { historyOf } from '@/domain/history';
import { hasOldLink, type Pitch } from '@/domain/pitchState';
import { holdersIn } from '@/domain/trackStanding';

import { listOf, loadRows } from '../storedRows';
import type { Db } from '../tables';
import {
  conversationAround,
  readConversation,
  readPitchesById,
  readLivePitchesOf,
  readSend,
} from './pitches';
import { readVersionsAround } from './tracks';

export type PitchDetail = NonNullable<Awaited<ReturnType<typeof readPitchDetail>>>;

const readLiveEvents = (db: Db, pitchIds: Expression<unknown>) =>
  loadRows(db, 'events', sql`not deleted and submissionId in ${pitchIds}`);

export const readHistory = async (db: Db, pitch: Pitch) =>
  historyOf(pitch, await readLiveEvents(db, listOf([pitch.id])));

export async function readPitchDetail(db: Db, id: string) {
  const [conversation, events, send, versions] = await Promise.all([
    readConversation(db, id),
    readLiveEvents(db, conversationAround(db, id).select('id')),
    readSend(db, id),
    readVersionsAround(db, id),
  ]);
  const pitch = conversation.find((each) => each.id === id);
  if (!pitch) return null;
  // Other labels show only beside an acceptance or an old link.
  const ofTrack =
    pitch.status === 'accepted' || hasOldLink(pitch)
      ? await readLivePitchesOf(db, pitch.trackId)
      : [];
  const { steps, edits } = conversationOf(conversation, events);
  // Events merge without loss where a counter would not.
  const postponed = steps.filter(({ kind, pitchId }) => kind === 'postponed' && pitchId === id);
  return {
    pitch: { ...pitch, postponeCount: postponed.length },
    history: steps,
    edits,
    alsoSent: conversation.filter((other) => other.id !== id),
    sentWith: send.filter(({ trackId }) => trackId !== pitch.trackId),
    sameVersion: ofTrack.filter(({ versionId }) => versionId === pitch.versionId),
    holders: pitch.status === 'accepted' ? holdersIn(ofTrack) : [],
    versions,
    sendSize: send.length,
  };
}

/** One pitch with its own history, for the form that corrects a step of it. */
export async function readPitchToCorrect(db: Db, id: string) {
  const [pitch] = await readPitchesById(db, [id]);
  return pitch ? { pitch, history: await readHistory(db, pitch) } : null;
}
