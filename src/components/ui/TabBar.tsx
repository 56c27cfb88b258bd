/**
 * The bar of the five tabs. The router's own redraws all of its tabs whenever any route opens,
 * closes or gains unsaved input, which doubles the cost of each.
 */
import { router } from 'expo-router';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n';
import { useKeyboardHeight } from '@/lib/keyboard';
import { useWide } from '@/store/panes';
import { palette } from '@/theme/tokens';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

export const TABS_HEIGHT = 60;

/** What a screen reader is told of a tab. VoiceOver has no role for one. */
export const asTab = (title: string, selected: boolean) =>
  ({
    role: Platform.OS === 'ios' ? 'button' : 'tab',
    'aria-label': title,
    'aria-selected': selected,
    accessibilityLargeContentTitle: title,
    accessibilityShowsLargeContentViewer: true,
  }) as const;

/** `opens` is the route of a row's item. */
export const TABS = [
  { name: 'index', href: '/', title: t('Today'), icon: 'today', opens: 'pitch/[id]' },
  {
    name: 'pitches',
    href: '/pitches',
    title: t('Pitches'),
    icon: 'paper-plane',
    opens: 'pitch/[id]',
  },
  {
    name: 'tracks',
    href: '/tracks',
    title: t('Tracks'),
    icon: 'musical-notes',
    opens: 'track/[id]',
  },
  { name: 'labels', href: '/labels', title: t('Labels'), icon: 'albums', opens: 'label/[id]' },
  { name: 'settings', href: '/settings', title: t('Settings'), icon: 'settings', opens: null },
] as const;

function Tab({ href, title, icon, selected }: (typeof TABS)[number] & { selected: boolean }) {
  const tone = selected ? 'text' : 'textSoft';
  return (
    <Tappable {...asTab(title, selected)} onPress={() => router.navigate(href)} style={styles.tab}>
      <Icon name={selected ? icon : `${icon}-outline`} size={24} tone={tone} />
      <Words kind="caption" tone={tone} allowFontScaling={false} numberOfLines={1}>
        {title}
      </Words>
    </Tappable>
  );
}

export function TabBar({ current }: { current: string | undefined }) {
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();
  if (useKeyboardHeight() > 0 || wide) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {TABS.map((tab) => (
        <Tab key={tab.name} {...tab} selected={tab.name === current} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: palette.page },
  tab: { flex: 1, height: TABS_HEIGHT, alignItems: 'center', gap: 2 },
});
