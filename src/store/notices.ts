/** The short message at the bottom of a screen. A new one replaces the last. */
import { create } from 'zustand';

export interface Notice {
  id: number;
  text: string;
  action?: { label: string; onPress: () => void };
}

interface NoticeState {
  notice: Notice | null;
  /** The key of the route that first drew it. No other draws it. */
  home?: string;
}

export const useNoticeStore = create<NoticeState>(() => ({ notice: null }));

let lastId = 0;

export const showNotice = (text: string, action?: Notice['action']) =>
  useNoticeStore.setState({ notice: { id: ++lastId, text, action }, home: undefined });

export const clearNotice = () => useNoticeStore.setState({ notice: null, home: undefined });

/** Long enough to reach Undo, or to read a reason. */
export const durationOf = ({ text, action }: Notice) => (action || text.length > 40 ? 8000 : 3000);
