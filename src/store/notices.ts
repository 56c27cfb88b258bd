/** The short message at the bottom of the screen. A new one replaces the last. */
import { create } from 'zustand';

export interface Notice {
  id: number;
  text: string;
  action?: { label: string; onPress: () => void };
}

interface NoticeState {
  notice: Notice | null;
  /** How far the screen's own bottom controls reach, which a message must not cover. */
  clearance: number;
}

export const useNoticeStore = create<NoticeState>(() => ({ notice: null, clearance: 0 }));

let lastId = 0;

export const showNotice = (text: string, action?: Notice['action']) =>
  useNoticeStore.setState({ notice: { id: ++lastId, text, action } });

export const clearNotice = () => useNoticeStore.setState({ notice: null });
