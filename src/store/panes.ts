/** What a component knows of the panes that a wide window is divided into. */
import type { Href } from 'expo-router';
import { createContext, use } from 'react';

export const IsWide = createContext(false);

/** Whether the window shows the rail, and a list beside its open item. */
export const useWide = () => use(IsWide);

/** Undefined in a narrow window, and in a sheet. */
export const PaneWidth = createContext<number | undefined>(undefined);

/** True for an item with only the list behind it, which is in sight already. */
export const IsFirstItem = createContext(false);

export interface ListPane {
  /** The tab in sight. Undefined while a page such as Quick log covers the list. */
  shownTab: string | undefined;
  /** The id of the row whose item is open beside the list. */
  openId: string | undefined;
  /** Opens an item in place of whatever is open. */
  choose: (href: Href) => void;
}

/** Null outside the list of a wide window. */
export const InListPane = createContext<ListPane | null>(null);
