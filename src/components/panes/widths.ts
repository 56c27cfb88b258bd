/** How a wide window is shared out. */
import { space } from '@/theme/tokens';

export const GAP = space.sm;

/** From here the rail has room for its words beside their icons. */
const ROOMY_WINDOW = 1200;
const RAIL = { slim: 88, roomy: 208 };
const LIST = { least: 400, most: 520, share: 0.4 };

export function widthsIn(window: number) {
  const roomy = window >= ROOMY_WINDOW;
  const rail = roomy ? RAIL.roomy : RAIL.slim;
  const page = window - rail - GAP;
  const list = Math.round(Math.min(Math.max(page * LIST.share, LIST.least), LIST.most));
  return { roomy, rail, page, list, item: page - list - GAP };
}
