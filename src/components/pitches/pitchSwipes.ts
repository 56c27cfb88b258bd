/** What swiping a pitch or a card does: right answers, and left postpones while that is possible. */
import type { SwipeActions } from '@/components/ui/SlidingRow';
import { isOpen, type Pitch } from '@/domain/pitchState';
import type { PitchAction } from '@/domain/sheetChoice';
import { t } from '@/i18n';

export const pitchSwipes = (pitch: Pitch, show: (kind: PitchAction) => void): SwipeActions => ({
  rightwards: {
    icon: 'chatbubble-outline',
    label: t('Mark response'),
    onSwipe: () => show('response'),
  },
  leftwards: isOpen(pitch)
    ? { icon: 'time-outline', label: t('Postpone'), onSwipe: () => show('postpone') }
    : undefined,
});
