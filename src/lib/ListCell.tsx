/** A phone's screen reader takes a list's rows by where they stand, so the list's own cell serves. */

export const ListCell = undefined;
