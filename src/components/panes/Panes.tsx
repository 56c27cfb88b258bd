/**
 * Draws the router's stack in browsers and on tablets: one screen at a time in a narrow window, and
 * the rail, a list and its open item in a wide one. Each route keeps its place in the tree in both,
 * so a resize loses nothing.
 */
import { router, type Href } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { t } from '@/i18n';
import { OUT_OF_REACH } from '@/lib/panes';
import { InListPane, IsFirstItem, useWide } from '@/store/panes';
import { PAGE_WIDTH, palette } from '@/theme/tokens';

import { useListBeneath } from './listBeneath';
import { NothingOpen } from './NothingOpen';
import { Pane, type Panel } from './Pane';
import { Rail } from './Rail';
import { homeOf, isSheet, readStack, type StackLayout, type StackRoute } from './stack';
import { GAP, widthsIn } from './widths';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
/** Quick log has two columns. */
const LOG_WIDTH = 1120;

/** Every row of the list follows this, so it stays the same for as long as it can. */
function useListPane(shownTab: string | undefined, openId: string | undefined, depth: number) {
  const choose = useCallback(
    (href: Href) => {
      if (depth > 1) router.dismiss(depth - 1);
      if (depth > 0) router.replace(href);
      else router.navigate(href);
    },
    [depth],
  );
  return { shownTab, openId, choose };
}

function Panes(props: StackLayout) {
  const { state, descriptors } = props;
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const widths = widthsIn(useSafeAreaFrame().width - insets.left - insets.right);
  const { list, tab, aboveList, front, listShows, openId } = readStack(state.routes);
  const shownTab = listShows ? tab?.name : undefined;
  const listPane = useListPane(shownTab, openId, aboveList.length);
  useListBeneath(props, wide && !list);

  const underSheet = state.routes.at(-1) === front ? undefined : 'underSheet';
  const shows = (route: StackRoute) => route === front || (wide && listShows && route === list);

  function panelOf(route: StackRoute): Panel {
    if (homeOf(route))
      return { side: 'right', width: widths.item, name: t('Open item'), takesFocus: true };
    if (route === list && (tab?.opens || aboveList.some(homeOf)))
      return { side: 'left', width: widths.list, name: tab?.title };
    const longestLine = route.name === 'log' ? LOG_WIDTH : PAGE_WIDTH;
    return { side: 'left', width: widths.page, longestLine };
  }

  function draw(route: StackRoute) {
    const screen = descriptors[route.key]?.render();
    if (isSheet(route))
      return (
        <View key={route.key} style={StyleSheet.absoluteFill}>
          {screen}
        </View>
      );
    return (
      <Pane
        key={route.key}
        {...(wide && panelOf(route))}
        standing={shows(route) ? underSheet : 'covered'}
      >
        <InListPane value={wide && route === list ? listPane : null}>
          <IsFirstItem value={wide && route === aboveList[0]}>{screen}</IsFirstItem>
        </InListPane>
      </Pane>
    );
  }

  const margins = {
    paddingTop: insets.top + GAP,
    paddingRight: insets.right + GAP,
    paddingBottom: insets.bottom + GAP,
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.window, wide && [styles.backdrop, margins]]}>
      {wide && (
        <View {...(underSheet && OUT_OF_REACH.underSheet)} style={{ width: widths.rail }}>
          <Rail current={shownTab} roomy={widths.roomy} />
        </View>
      )}
      <View style={styles.panes}>
        {/* The window's margins have taken the system bars' room. */}
        <SafeAreaInsetsContext value={wide ? NO_INSETS : insets}>
          {state.routes.map(draw)}
          {wide && front === list && tab?.opens && (
            <Pane side="right" width={widths.item} standing={underSheet}>
              <NothingOpen kind={tab.opens} />
            </Pane>
          )}
        </SafeAreaInsetsContext>
      </View>
    </View>
  );
}

/** The stack's `layout`. It draws the routes itself, in place of the native stack. */
export const inPanes = (props: StackLayout) => <Panes {...props} />;

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  backdrop: { backgroundColor: palette.backdrop },
  panes: { flex: 1 },
});
