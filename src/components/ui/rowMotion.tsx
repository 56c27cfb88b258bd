/**
 * When a few rows leave a list or return to it, the others glide to their places and the new ones
 * fade in. At any other time a cell is still, since the list reuses it for other rows as it scrolls.
 */
import { createContext, use, useEffect, useState, type ComponentProps } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { ListCell } from '@/lib/ListCell';

const GLIDE_MS = 220;
/** How long cells may move after a change. It leaves a slow device the time to finish. */
const MOTION_MS = 2 * GLIDE_MS;
/** More than this is a new list, such as after an import, and is simply drawn. */
const MOST_ROWS_CHANGED = 12;

type Rows = readonly { id: string }[] | null | undefined;

interface Motion {
  ids: string[];
  filterKey?: string;
  /** The rows that left last, which Undo may bring back. */
  left: string[];
  moving: boolean;
}

export const RowMotion = createContext<Motion>({ ids: [], left: [], moving: false });

function without(ids: string[], others: string[]) {
  const known = new Set(others);
  return ids.filter((id) => !known.has(id));
}

function motionTo(ids: string[], before: Motion): Motion {
  const [came, left] = [without(ids, before.ids), without(before.ids, ids)];
  // New rows at the end are the first draw or the next page, unless they have just left.
  const onlyGrew = before.ids.every((id, at) => id === ids[at]);
  const moving = onlyGrew
    ? came.some((id) => before.left.includes(id))
    : Math.max(came.length, left.length) <= MOST_ROWS_CHANGED;
  return { ...before, ids, left, moving };
}

/** The value for `RowMotion`. Rows that change together with `filterKey` do not move. */
export function useRowMotion(rows: Rows, filterKey?: string) {
  const reducedMotion = useReducedMotion();
  const ids = rows?.map(({ id }) => id) ?? [];
  const [motion, setMotion] = useState<Motion>({ ids, filterKey, left: [], moving: false });
  const isSame = ids.length === motion.ids.length && ids.every((id, at) => id === motion.ids[at]);
  if (filterKey !== motion.filterKey || (reducedMotion && !isSame))
    setMotion({ ids, filterKey, left: [], moving: false });
  else if (!isSame) setMotion(motionTo(ids, motion));

  useEffect(() => {
    if (!motion.moving) return;
    const timer = setTimeout(() => setMotion((now) => ({ ...now, moving: false })), MOTION_MS);
    return () => clearTimeout(timer);
  }, [motion]);
  return motion;
}

const Cell = Animated.createAnimatedComponent(ListCell);

/** The list's `CellRendererComponent`. */
export function MovingCell({ style, ...cell }: ComponentProps<typeof Cell> & { index: number }) {
  const { ids, moving } = use(RowMotion);
  const id = ids[cell.index];
  const [idAtRest, setIdAtRest] = useState(moving ? undefined : id);
  if (!moving && idAtRest !== id) setIdAtRest(id);
  const how = moving && (id === idAtRest ? styles.glides : styles.arrives);
  return <Cell {...cell} style={[style, styles.still, how]} />;
}

const styles = css.create({
  // On a phone, a transition starts only from a style that already named it.
  still: { transitionProperty: 'top', transitionDuration: 0, transitionTimingFunction: 'ease-out' },
  glides: { transitionDuration: GLIDE_MS },
  arrives: {
    animationName: { from: { opacity: 0 } },
    animationDuration: GLIDE_MS,
    animationTimingFunction: 'ease-in',
  },
});
