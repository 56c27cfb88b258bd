/** The five tabs. */
import { Tabs } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { TABS_HEIGHT } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { useSyncStatus } from '@/store/syncStatus';
import { palette, space, typeface } from '@/theme/tokens';

const TABS = [
  { name: 'index', title: t('Today'), icon: 'today' },
  { name: 'pitches', title: t('Pitches'), icon: 'paper-plane' },
  { name: 'tracks', title: t('Tracks'), icon: 'musical-notes' },
  { name: 'labels', title: t('Labels'), icon: 'albums' },
  { name: 'settings', title: t('Settings'), icon: 'settings' },
] as const;

const PRELOAD_GAP_MS = 120;

/** Tabs are drawn ahead of their first visit, one at a time so that taps get in between. */
function usePreloadedCount() {
  const filled = useSyncStatus(({ lastSyncAt }) => lastSyncAt !== null);
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (!filled || count === TABS.length) return;
    const timer = setTimeout(() => setCount(count + 1), PRELOAD_GAP_MS);
    return () => clearTimeout(timer);
  }, [filled, count]);
  return count;
}

export default function MainTabs() {
  const preloaded = usePreloadedCount();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: palette.text,
        tabBarInactiveTintColor: palette.textSoft,
        tabBarLabelStyle: { fontFamily: typeface.regular, fontSize: 11, lineHeight: 14 },
        tabBarStyle: { height: TABS_HEIGHT + bottom, paddingTop: space.xs, borderTopWidth: 0 },
      }}
    >
      {TABS.map(({ name, title, icon }, position) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            lazy: position >= preloaded,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                tone={focused ? 'text' : 'textSoft'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
