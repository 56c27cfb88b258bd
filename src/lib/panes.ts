/** Which devices lay their screens out in panes, and how a pane steps back there. */
import type { Ref } from 'react';
import { Dimensions } from 'react-native';

/** Android's line between a phone and a tablet. */
const TABLET_SIDE = 600;
const { width, height } = Dimensions.get('screen');

/**
 * A phone keeps the native stack, which shows one screen at a time. This follows the device and not
 * the window, since a change from one to the other would mount every screen again.
 */
export const HAS_PANES = Math.min(width, height) >= TABLET_SIDE;

/** The props of a pane that another screen covers, and of one that shows beneath a sheet. */
export const OUT_OF_REACH = {
  covered: { 'aria-hidden': true, pointerEvents: 'none' as const },
  underSheet: { 'aria-hidden': true },
};

/** A finger or a screen reader on a tablet goes straight to either pane. */
export const useFocusOnOpen = (_enabled: boolean): { ref?: Ref<never> } => ({});
