/** Offers to close the open pitches that the new ones follow. Draws nothing without any. */
import { SwitchRow } from '@/components/ui/inputs';
import { useLargeText } from '@/components/ui/largeText';
import { exclusivityOf, type Pitch } from '@/domain/pitchState';
import { shortened } from '@/domain/text';
import { dotted, t } from '@/i18n';
import { useToday } from '@/store/today';

interface Props {
  earlier: Pitch[];
  value: boolean;
  onChange: (value: boolean) => void;
}

const namesIn = (names: string[]) => {
  const [first = '', ...rest] = new Set(names);
  return shortened(first, 24) + (rest.length > 0 ? ` +${rest.length}` : '');
};

export function ReplaceSwitch({ earlier, ...choice }: Props) {
  const today = useToday();
  // The footer does not scroll, so large text leaves no room for the names.
  const roomy = !useLargeText();
  if (earlier.length === 0) return null;
  return (
    <SwitchRow
      {...choice}
      label={t('Replace {{count}} earlier pitches', { count: earlier.length })}
      detail={dotted(
        roomy && namesIn(earlier.map(({ labelName }) => labelName)),
        roomy && namesIn(earlier.map((pitch) => `${pitch.trackTitle} ${pitch.versionLabel}`)),
        earlier.some((pitch) => exclusivityOf(pitch, today)) && t('ends its exclusivity'),
      )}
    />
  );
}
