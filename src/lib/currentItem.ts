/** The props that tell a screen reader which row's item is open. */

export const currentItem = { 'aria-selected': true };
