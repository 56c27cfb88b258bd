/** How many rows of a list are read before it is scrolled. */
export const FIRST_ROWS = 40;
