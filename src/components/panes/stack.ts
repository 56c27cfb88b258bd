/** Reads the router's stack as a wide window shows it: a list, the items above it, and sheets. */
import type { NavigationState, Stack } from 'expo-router';
import type { ComponentProps } from 'react';

import { TABS } from '@/components/ui/TabBar';

/** What the stack hands to its `layout`. */
export type StackLayout = Parameters<NonNullable<ComponentProps<typeof Stack>['layout']>>[0];

export type StackRoute = NavigationState['routes'][number];

export const TABS_ROUTE = '(tabs)';

export const isSheet = ({ name }: StackRoute) => name.startsWith('sheet/');

/** The tab that lists an item's kind. Undefined for a route that is no item. */
export const homeOf = ({ name }: StackRoute) => TABS.findLast(({ opens }) => opens === name);

const idOf = (route?: StackRoute) => (route?.params as { id?: string } | undefined)?.id;

export function readStack(routes: StackRoute[]) {
  const screens = routes.filter((route) => !isSheet(route));
  const list = screens.findLast(({ name }) => name === TABS_ROUTE);
  const { routes: tabs = [], index = 0 } = list?.state ?? {};
  const tab = TABS.find(({ name }) => name === tabs[index]?.name);
  const aboveList = list ? screens.slice(screens.indexOf(list) + 1) : [];
  const front = screens.at(-1);
  return {
    list,
    tab,
    aboveList,
    /** The topmost screen, which a sheet may lie over. */
    front,
    /** Whether the list is in sight: alone, or beside an item. */
    listShows: !!list && !!front && (front === list || !!homeOf(front)),
    openId: idOf(aboveList.findLast(({ name }) => name === tab?.opens)),
  };
}
