/** The one dark theme. Free of React Native, so the server's pages use it too. */

export const palette = {
  /** Around the panes of a wide window. */
  backdrop: '#000000',
  page: '#121212',
  card: '#181818',
  control: '#282828',
  text: '#FFFFFF',
  textSoft: '#B3B3B3',
  textFaint: '#949494',
  accent: '#1DB954',
  onAccent: '#000000',
  info: '#6CB4FF',
  error: '#FF7B7B',
  warning: '#FFA42B',
  scrim: 'rgba(0, 0, 0, 0.65)',
  /** A card on any surface. On the page it gives `card`. */
  raised: 'rgba(255, 255, 255, 0.03)',
  /** Behind the row or card whose item is open. */
  chosen: 'rgba(255, 255, 255, 0.07)',
  pressed: 'rgba(255, 255, 255, 0.12)',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { sm: 4, md: 8, lg: 12, pill: 999 } as const;

export const typeSize = { xs: 12, sm: 14, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const typeface = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  heavy: 'Inter_800ExtraBold',
} as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_SIZE = 48;

/** The most that a sheet, or a screen with no panes beside it, grows to. */
export const COLUMN_WIDTH = 560;

/** From this width a window has the rail and panes. */
export const WIDE_WINDOW = 900;

/** The most that a pane's content grows to, so that a row still reads as one thing. */
export const PAGE_WIDTH = 760;
