/** A detail screen: a gradient hero that scrolls away into a solid bar with the title. */
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/commands/navigation';
import { shortened } from '@/domain/text';
import { t } from '@/i18n';
import { Gradient } from '@/lib/Gradient';
import { IsFirstItem, PaneWidth } from '@/store/panes';
import { coloursOf } from '@/theme/artwork';
import { PAGE_WIDTH, palette, space, TOUCH_SIZE } from '@/theme/tokens';

import { IconButton } from './buttons';
import { EmptyState } from './EmptyState';
import { MenuSheet, type MenuItem } from './MenuSheet';
import { END_ROOM, Screen } from './Screen';
import { ScrollList, type ScrollListProps } from './ScrollList';
import { SwipeArea } from './SwipeArea';
import { Words } from './Words';

const BAR_HEIGHT = TOUCH_SIZE + space.sm;

type Props<Item> = Omit<ScrollListProps<Item>, 'children'> & {
  title: string;
  /** The id whose colours tint the page. */
  colourId: string;
  /** How far the page scrolls before its own title has gone under the bar. */
  collapseAt: number;
  menu: MenuItem[];
  /** All that stands above the list's rows. */
  children: ReactNode;
};

const BACK = { icon: 'chevron-back', label: t('Back') } as const;
const CLOSE = { icon: 'close', label: t('Close') } as const;

const BackButton = () => (
  <IconButton {...(use(IsFirstItem) ? CLOSE : BACK)} tone="text" onPress={goBack} />
);

/** In a pane the page keeps to the middle, while its tint and its scrolling reach the edges. */
function useMargin() {
  const pane = use(PaneWidth);
  return pane ? Math.max(space.lg, (pane - PAGE_WIDTH) / 2 + space.lg) : space.lg;
}

export function HeroPage<Item extends { id: string }>(props: Props<Item>) {
  const { title, colourId, collapseAt, menu, children, ...list } = props;
  const [, , tint] = coloursOf(colourId);
  const { top } = useSafeAreaInsets();
  const margin = useMargin();
  const [menuOpen, setMenuOpen] = useState(false);
  const scrolled = useSharedValue(0);
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrolled.get(), [collapseAt * 0.5, collapseAt], [0, 1], 'clamp'),
  }));

  return (
    <Screen bleeds>
      <View style={[styles.bar, { paddingTop: top, height: top + BAR_HEIGHT }]}>
        <Animated.View
          aria-hidden
          style={[styles.solid, { paddingTop: top, backgroundColor: tint }, barStyle]}
        >
          <Words kind="name" numberOfLines={1} ellipsizeMode="middle">
            {shortened(title, 26)}
          </Words>
        </Animated.View>
        <BackButton />
        <IconButton
          icon="ellipsis-horizontal"
          tone="text"
          label={t('More actions')}
          onPress={() => setMenuOpen(true)}
        />
      </View>
      <SwipeArea pushed>
        <ScrollList
          {...list}
          contentContainerStyle={{ paddingHorizontal: margin, paddingBottom: END_ROOM }}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => scrolled.set(nativeEvent.contentOffset.y)}
          ListHeaderComponent={
            <View style={{ paddingTop: top + BAR_HEIGHT }}>
              <Gradient
                towards="bottom"
                colours={[tint, palette.page]}
                style={[
                  styles.gradient,
                  { height: top + BAR_HEIGHT + collapseAt + 80, left: -margin, right: -margin },
                ]}
              />
              {children}
            </View>
          }
        />
      </SwipeArea>
      {menuOpen && <MenuSheet title={title} items={menu} onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
}

/** Stands in for a detail screen while its row is read (`undefined`), or when it is gone (`null`). */
export const AbsentPage = ({ row, title }: { row: null | undefined; title: string }) => (
  <Screen
    header={
      <View style={styles.lone}>
        <BackButton />
      </View>
    }
  >
    {row === null && (
      <EmptyState
        alone
        icon="help-outline"
        title={title}
        body={t('It was deleted, or has not synced to this device yet.')}
      />
    )}
  </Screen>
);

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
  },
  solid: { ...StyleSheet.absoluteFill, justifyContent: 'center', paddingHorizontal: BAR_HEIGHT },
  gradient: { position: 'absolute', top: 0 },
  lone: { alignItems: 'flex-start', marginLeft: -space.md, paddingTop: space.xs },
});
