/** Opens the sheets that are routes. A form without an `id` adds a row. */
import { router, type Href } from 'expo-router';

import type { Pitch } from '@/domain/pitchState';
import { useFormOpener, type OnAdded } from '@/store/formOpener';
import { useTappedPitch } from '@/store/tappedPitch';

export type TrackFormParams = { id?: string; title?: string };
export type VersionFormParams = { trackId: string; id?: string };
export type PitchAction = 'response' | 'postpone' | 'chase' | 'followedUp' | 'reopen';

function showAddingForm(href: Href, onAdded?: OnAdded) {
  useFormOpener.setState({ onAdded });
  router.navigate(href);
}

export const showTrackForm = (params: TrackFormParams, onAdded?: OnAdded) =>
  showAddingForm({ pathname: '/sheet/track', params }, onAdded);

export const showVersionForm = (params: VersionFormParams, onAdded?: OnAdded) =>
  showAddingForm({ pathname: '/sheet/version', params }, onAdded);

export const showLabelForm = (params: { id?: string }) =>
  router.navigate({ pathname: '/sheet/label', params });

export const showPitchForm = (id: string) =>
  router.navigate({ pathname: '/sheet/pitch', params: { id } });

export const showFollowUpDaysForm = () => router.navigate('/sheet/follow-up-days');

export function showPitchAction(kind: PitchAction, pitch: Pitch) {
  useTappedPitch.setState({ pitch });
  router.navigate({ pathname: '/sheet/action', params: { kind, id: pitch.id } });
}
