/** The tabs of a wide window, down its side, with the way into Quick log. */
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { showTab } from '@/commands/navigation';
import { logPitchAction } from '@/components/pitches/LogPitchButton';
import { PillButton, RoundButton } from '@/components/ui/buttons';
import { Icon } from '@/components/ui/Icon';
import { asTab, TABS } from '@/components/ui/TabBar';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { corner, palette, space } from '@/theme/tokens';

interface Props {
  current: string | undefined;
  /** There is room for words beside the icons. */
  roomy: boolean;
}

function RailTab({ tab, current, roomy }: Props & { tab: (typeof TABS)[number] }) {
  const { name, href, title, icon } = tab;
  const selected = name === current;
  const tone = selected ? 'text' : 'textSoft';
  return (
    <Tappable
      {...asTab(title, selected)}
      onPress={() => showTab(href)}
      style={[styles.tab, roomy ? styles.inLine : styles.stacked, selected && styles.selected]}
    >
      <Icon name={selected ? icon : `${icon}-outline`} size={24} tone={tone} />
      <Words kind={roomy ? 'name' : 'caption'} tone={tone} allowFontScaling={false}>
        {title}
      </Words>
    </Tappable>
  );
}

export const Rail = ({ current, roomy }: Props) => (
  <ScrollView role="navigation" contentContainerStyle={[styles.rail, roomy && styles.roomy]}>
    <View style={[styles.brand, !roomy && styles.centred]}>
      <Image aria-hidden source={require('../../../assets/mark.png')} style={styles.mark} />
      {roomy && (
        <Words kind="name" allowFontScaling={false}>
          Pitch Tracker
        </Words>
      )}
    </View>
    {roomy ? (
      <PillButton icon="add" {...logPitchAction} />
    ) : (
      <View style={styles.centred}>
        <RoundButton {...logPitchAction} />
      </View>
    )}
    <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
      {TABS.map((tab) => (
        <RailTab key={tab.name} tab={tab} current={current} roomy={roomy} />
      ))}
    </View>
  </ScrollView>
);

const styles = StyleSheet.create({
  rail: { gap: space.lg, paddingVertical: space.xl, paddingHorizontal: space.sm },
  roomy: { paddingHorizontal: space.md },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.sm },
  centred: { flexDirection: 'row', justifyContent: 'center' },
  // The picture has the empty margin that launcher icons need.
  mark: { width: 64, height: 64, marginHorizontal: -space.lg, marginVertical: -space.md },
  tabs: { gap: space.xs },
  tab: { alignItems: 'center', borderRadius: corner.md },
  inLine: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: space.lg,
    paddingHorizontal: space.md,
  },
  stacked: { gap: 2, paddingVertical: space.sm },
  selected: { backgroundColor: palette.pressed },
});
