/** The five tabs. */
import { Tabs } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { TABS_HEIGHT } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { palette, space, typeface } from '@/theme/tokens';

const TABS = [
  { name: 'index', title: t('Today'), icon: 'today' },
  { name: 'pitches', title: t('Pitches'), icon: 'paper-plane' },
  { name: 'tracks', title: t('Tracks'), icon: 'musical-notes' },
  { name: 'labels', title: t('Labels'), icon: 'albums' },
  { name: 'settings', title: t('Settings'), icon: 'settings' },
] as const;

export default function MainTabs() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: palette.text,
        tabBarInactiveTintColor: palette.textSoft,
        tabBarLabelStyle: { fontFamily: typeface.regular, fontSize: 11, lineHeight: 14 },
        tabBarStyle: { height: TABS_HEIGHT + bottom, paddingTop: space.xs, borderTopWidth: 0 },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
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
