/** The five tabs, and the options that give the router's tab bar the app's look. */
import type { BottomTabBarButtonProps, BottomTabNavigationOptions } from 'expo-router/js-tabs';

import { t } from '@/i18n';
import { palette, space, typeface, typeSize } from '@/theme/tokens';

import { Icon } from './Icon';
import { Tappable } from './Tappable';

export const TABS_HEIGHT = 60;

export const TABS = [
  { name: 'index', title: t('Today'), icon: 'today' },
  { name: 'pitches', title: t('Pitches'), icon: 'paper-plane' },
  { name: 'tracks', title: t('Tracks'), icon: 'musical-notes' },
  { name: 'labels', title: t('Labels'), icon: 'albums' },
  { name: 'settings', title: t('Settings'), icon: 'settings' },
] as const;

/** The app's own pressable, so that a double tap on a sheet's last button does not change tabs. */
const TabButton = ({ role, style, children, onPress, ...tab }: BottomTabBarButtonProps) => (
  <Tappable
    role={role}
    aria-label={tab['aria-label']}
    aria-selected={tab['aria-selected']}
    accessibilityLargeContentTitle={tab.accessibilityLargeContentTitle}
    accessibilityShowsLargeContentViewer
    // The bar's handler makes no use of the event that its type asks for.
    onPress={onPress as () => void}
    style={[style, { justifyContent: 'center', paddingHorizontal: 0 }]}
  >
    {children}
  </Tappable>
);

export const tabBarOptions = (bottomInset: number): BottomTabNavigationOptions => ({
  tabBarButton: (props) => <TabButton {...props} />,
  tabBarHideOnKeyboard: true,
  tabBarStyle: { height: TABS_HEIGHT + bottomInset, borderTopWidth: 0, elevation: 0 },
  tabBarActiveTintColor: palette.text,
  tabBarInactiveTintColor: palette.textSoft,
  tabBarAllowFontScaling: false,
  tabBarLabelPosition: 'below-icon',
  tabBarLabelStyle: {
    fontFamily: typeface.regular,
    fontWeight: 'normal',
    fontSize: typeSize.xs,
    lineHeight: space.lg,
  },
});

export const tabOptions = ({ title, icon }: (typeof TABS)[number]): BottomTabNavigationOptions => ({
  title,
  // On iOS the bar would otherwise add "tab, 1 of 5", always in English.
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }) => (
    <Icon
      name={focused ? icon : `${icon}-outline`}
      size={24}
      tone={focused ? 'text' : 'textSoft'}
    />
  ),
});
