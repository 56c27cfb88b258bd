/** The part of a list that one read brings. */
export interface Page {
  limit: number;
  offset: number;
}

export const FIRST_PAGE: Page = { limit: 40, offset: 0 };
