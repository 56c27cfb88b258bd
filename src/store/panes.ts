/** What a component knows of the panes that a wide window is divided into. */
import type { Href } from 'expo-router';
import { createContext, use } from 'react';

export const IsWide = createContext(false);

/** Whether the window shows the rail, and a list beside its open item. */
export const useWide = () => use(IsWide);

interface ListPane {
  /** The id of the row whose item is open beside the list. */
  openId: string | undefined;
  /** Opens an item in place of whatever is open. */
  choose: (href: Href) => void;
}

/** Null outside the list of a wide window. */
export const InListPane = createContext<ListPane | null>(null);
