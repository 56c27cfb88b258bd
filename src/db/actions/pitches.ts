/** What a producer can do to a pitch that is logged. */
import type { Day } from '@/domain/days';
import { refuseIf } from '@/domain/phrase';
import { planPitchEdit, type PitchValues } from '@/domain/pitchEdit';
import { deleteRow, joinPlans } from '@/domain/plan';
import {
  planRedating,
  planReplyCorrection,
  replyOrderProblem,
  type ReplyValues,
} from '@/domain/replyCorrection';
import {
  planClosing,
  planExclusivity,
  planFollowedUp,
  planNote,
  planPostpone,
  planReopen,
  planResent,
  planResponse,
  type Reply,
} from '@/domain/responses';
import type { CloseReason } from '@/domain/rows';

import type { Action } from '../localCopy';
import { existingPitch, existingRow } from './existing';
import { readHistory } from '../reads/pitchDetail';
import { readPitchesById } from '../reads/pitches';
import { readProfile } from '../reads/profile';

export const markResponse =
  (id: string, reply: Reply): Action =>
  async ({ db, today }) => {
    const pitch = await existingPitch(db, id);
    const plan = planResponse(pitch, reply, today);
    if (reply.onDate) refuseIf(replyOrderProblem(await readHistory(db, pitch), reply.onDate));
    return plan;
  };

export const addNote =
  (id: string, note: string, onDate: Day | null = null): Action =>
  async ({ db, today }) =>
    planNote(await existingPitch(db, id), note, onDate, today);

export const correctReply =
  (id: string, eventId: string, values: Partial<ReplyValues>): Action =>
  async ({ db, today }) => {
    const pitch = await existingPitch(db, id);
    return planReplyCorrection(pitch, await readHistory(db, pitch), eventId, values, today);
  };

export const closePitch =
  (id: string, reason: CloseReason): Action =>
  async ({ db, today }) =>
    planClosing(await existingPitch(db, id), reason, today);

export const setExclusivity =
  (id: string, until: Day | null): Action =>
  async ({ db, today }) =>
    planExclusivity(await existingPitch(db, id), until, today);

export const reopenPitch =
  (id: string, followUpDate: Day, note: string | null): Action =>
  async ({ db, today }) =>
    planReopen(await existingPitch(db, id), followUpDate, note, today);

export const postponePitch =
  (id: string, to: Day): Action =>
  async ({ db, today }) =>
    planPostpone(
      await existingPitch(db, id),
      to,
      (await readProfile(db)).defaultFollowUpDays,
      today,
    );

export const markFollowedUp =
  (id: string, next: Day, note: string | null): Action =>
  async ({ db, today }) =>
    planFollowedUp(await existingPitch(db, id), next, note, today);

export const markResent =
  (ids: string[]): Action =>
  async ({ db, today }) =>
    joinPlans((await readPitchesById(db, ids)).map((pitch) => planResent(pitch, today)));

export const editPitch =
  (id: string, values: Partial<PitchValues>): Action =>
  async ({ db, today }) => {
    const pitch = await existingPitch(db, id);
    const parents = {
      track: await existingRow(db, 'tracks', pitch.trackId),
      version: await existingRow(db, 'versions', values.versionId ?? pitch.versionId),
      label: await existingRow(db, 'labels', values.labelId ?? pitch.labelId),
    };
    const plan = planPitchEdit(pitch, values, parents, today);
    if (values.sentDate === undefined && values.respondedAt === undefined) return plan;
    return joinPlans([plan, planRedating(await readHistory(db, pitch), values)]);
  };

export const deletePitch =
  (id: string): Action =>
  () => ({ rows: [deleteRow('submissions', id)] });
