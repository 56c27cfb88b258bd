/** A light tick under the thumb when something is saved. */
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

// A phone without a vibrator rejects, and that is no reason to fail a save.
export const tickLightly = () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
