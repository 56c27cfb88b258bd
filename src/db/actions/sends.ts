/** What a producer can do to several pitches at once. */
import { dueDateOf } from '@/domain/pitchState';
import { joinPlans } from '@/domain/plan';
import { nextFollowUp, planClosing, planFollowedUp } from '@/domain/responses';
import { leftOpen } from '@/domain/trackStanding';

import type { Action } from '../localCopy';
import { onEach } from './compose';
import { existingRow } from './existing';
import { editPitch } from './pitches';
import { readPitchesById, readPitchesOfTracks, readSend } from '../reads/pitches';
import { readProfile } from '../reads/profile';

/** One that is no longer due has been dealt with meanwhile, by a second tap or another device. */
export const chaseDue =
  (ids: string[]): Action =>
  async ({ db, today }) => {
    const { defaultFollowUpDays } = await readProfile(db);
    const plans = [];
    for (const pitch of await readPitchesById(db, ids)) {
      const due = dueDateOf(pitch, defaultFollowUpDays);
      if (due === null || due > today) continue;
      const { followUpDays } = await existingRow(db, 'labels', pitch.labelId);
      const next = nextFollowUp(pitch, followUpDays ?? defaultFollowUpDays, today);
      plans.push(planFollowedUp(pitch, next, null, today));
    }
    return joinPlans(plans);
  };

/** For the whole send that pitch `id` is part of. */
export const setPlaylistLink =
  (id: string, playlistUrl: string | null): Action =>
  async (context) => {
    const ids = (await readSend(context.db, id)).map((pitch) => pitch.id);
    return onEach(ids, (each) => editPitch(each, { playlistUrl }))(context);
  };

/** Closes all that is still open of an accepted track. */
export const withdrawAll =
  (trackId: string): Action =>
  async ({ db, today }) =>
    joinPlans(
      leftOpen(await readPitchesOfTracks(db, [trackId])).map(({ pitch, reason }) =>
        planClosing(pitch, reason, today),
      ),
    );
