/** In a sheet: which of a send's tracks it acts on. */
import { StyleSheet, View } from 'react-native';

import { Chip, ChipWrap } from '@/components/ui/Chip';
import type { SheetPitches } from '@/hooks/sheetPitches';
import { t } from '@/i18n';
import { trackAndVersion } from '@/i18n/terms';
import { space } from '@/theme/tokens';

export function TrackTicks({ offered, chosen, isAll, tickAll, toggle }: SheetPitches) {
  if (offered.length < 2) return null;
  return (
    <View style={styles.ticks}>
      <ChipWrap>
        <Chip
          role="checkbox"
          label={t('All {{count}}', { count: offered.length })}
          checked={isAll}
          onPress={tickAll}
        />
        {offered.map((pitch) => {
          const { id, trackId, trackTitle, versionLabel } = pitch;
          const isTwice = offered.some((other) => other !== pitch && other.trackId === trackId);
          const checked = !isAll && chosen.includes(pitch);
          return (
            <Chip
              key={id}
              role="checkbox"
              icon={checked ? 'checkmark' : undefined}
              label={trackAndVersion(trackTitle, isTwice ? versionLabel : null)}
              name={`${trackTitle} · ${versionLabel}`}
              checked={checked}
              onPress={() => toggle(id)}
            />
          );
        })}
      </ChipWrap>
    </View>
  );
}

/** A card's sheet always has this line, so that ticking a track moves no button. */
export function whatComesNext({ isAll, offered, comeNext: count }: SheetPitches) {
  if (count > 0) return t('The other {{count}} tracks come next.', { count });
  return isAll && offered.length > 1 ? t('Tick a track to deal with it alone.') : null;
}

const styles = StyleSheet.create({ ticks: { marginBottom: space.sm } });
