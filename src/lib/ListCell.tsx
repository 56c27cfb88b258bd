/** A phone's screen reader orders rows by their place on screen, so the list's default cell is fine. */

export const ListCell = undefined;
