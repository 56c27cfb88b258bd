/** What a producer can do to a pitch that is logged. */
import type { Day } from '@/domain/days';
import { planPitchEdit, type PitchValues } from '@/domain/pitchEdit';
import { deleteRow, joinPlans } from '@/domain/plan';
import {
  planFollowedUp,
  planPostpone,
  planReopen,
  planResent,
  planResponse,
  type Reply,
} from '@/domain/responses';

import type { Action } from '../localCopy';
import { existingPitch, existingRow } from './existing';
import { readPitchesById } from '../reads/pitches';
import { readProfile } from '../reads/profile';

export const markResponse =
  (id: string, reply: Reply): Action =>
  async ({ db, today }) =>
    planResponse(await existingPitch(db, id), reply, today);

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
    return planPitchEdit(pitch, values, parents, today);
  };

export const deletePitch =
  (id: string): Action =>
  () => ({ rows: [deleteRow('submissions', id)] });
