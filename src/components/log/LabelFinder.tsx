/** Quick log's box for labels, with the chips that narrow their list. */
import type { RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hint } from '@/components/ui/blocks';
import { Chip } from '@/components/ui/Chip';
import { SearchBox, type SearchBoxHandle } from '@/components/ui/inputs';
import { useLargeText } from '@/components/ui/largeText';
import type { LabelSearch } from '@/hooks/labelSearch';
import { t } from '@/i18n';
import { space } from '@/theme/tokens';

interface Props {
  labels: LabelSearch;
  box: RefObject<SearchBoxHandle | null>;
  onFocus?: () => void;
}

export function LabelFinder({ labels, box, onFocus }: Props) {
  const { onlyUnsent } = labels;
  const large = useLargeText();
  return (
    <>
      <View style={styles.finder}>
        <View style={[styles.box, large && styles.wide]}>
          <SearchBox
            ref={box}
            initial={labels.query}
            name={t('Find or add a label')}
            onChange={labels.setQuery}
            onFocus={onFocus}
          />
        </View>
        {labels.canHide && (
          <Chip
            role="checkbox"
            label={t('Not sent yet')}
            checked={onlyUnsent}
            onPress={() => labels.setOnlyUnsent(!onlyUnsent)}
          />
        )}
      </View>
      <Hint text={labels.problem} />
    </>
  );
}

const styles = StyleSheet.create({
  finder: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.sm,
    marginTop: space.xs,
  },
  box: { flexGrow: 1, flexBasis: 220 },
  wide: { flexBasis: '100%' },
});
