/** How many rows of a list are read before it is scrolled. */
export const FIRST_ROWS = 40;

/** A card is three rows high, and holds a whole send. */
export const FIRST_CARDS = 12;

/** What Quick log offers at first. One more track is read, which tells whether there are others. */
export const RECENT_TRACKS = 10;
export const RECENT_SETS = 2;

/** How many labels a track suggests. */
export const NEXT_LABELS = 3;

/** How far Today looks ahead. */
export const COMING_UP_DAYS = 7;
