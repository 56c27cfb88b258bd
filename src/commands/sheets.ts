/** Opens the sheets that are routes. A form without an `id` adds a row. */
import { router, type Href } from 'expo-router';

import type { Pitch } from '@/domain/pitchState';
import type { PitchAction } from '@/domain/sheetChoice';
import { useFormOpener, type OnAdded } from '@/store/formOpener';
import { useTappedPitches } from '@/store/tappedPitches';

import { readAhead } from './reads';

export type TrackFormParams = { id?: string; title?: string };
export type VersionFormParams = { trackId: string; id?: string };

function showAddingForm(href: Href, onAdded?: OnAdded, demoUrl?: string) {
  useFormOpener.setState({ onAdded, demoUrl });
  router.navigate(href);
}

export const showTrackForm = (params: TrackFormParams, onAdded?: OnAdded) =>
  showAddingForm({ pathname: '/sheet/track', params }, onAdded);

export const showVersionForm = (
  { demoUrl, ...params }: VersionFormParams & { demoUrl?: string },
  onAdded?: OnAdded,
) => showAddingForm({ pathname: '/sheet/version', params }, onAdded, demoUrl);

export const showLabelForm = (params: { id?: string }) =>
  router.navigate({ pathname: '/sheet/label', params });

export const showPitchForm = (id: string) =>
  router.navigate({ pathname: '/sheet/pitch', params: { id } });

export const showFollowUpDaysForm = () => router.navigate('/sheet/follow-up-days');

export const showReplyForm = (pitchId: string, id: string) =>
  router.navigate({ pathname: '/sheet/reply', params: { pitchId, id } });

export function showPitchAction(kind: PitchAction, pitch: Pitch) {
  useTappedPitches.setState({ pitches: [pitch] });
  readAhead('send', [pitch.id]);
  router.navigate({ pathname: '/sheet/action', params: { kind, id: pitch.id } });
}

/** The sheet acts on all of a card's pitches, unless some are ticked. */
export function showCardAction(kind: PitchAction, pitches: [Pitch, ...Pitch[]]) {
  useTappedPitches.setState({ pitches });
  readAhead('send', [pitches[0].id]);
  const card = pitches.map(({ id }) => id).join(',');
  router.navigate({ pathname: '/sheet/action', params: { kind, id: pitches[0].id, card } });
}
