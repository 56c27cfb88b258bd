/** A browser allows `aria-selected` only on tabs, options and cells. */

export const currentItem = { 'aria-current': true };
