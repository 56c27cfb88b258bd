/** Announces each message and ends it in time. The screen that it belongs to draws it. */
import { useEffect } from 'react';

import { useAnnouncement } from '@/lib/announcement';
import { clearNotice, durationOf, useNoticeStore } from '@/store/notices';

export function NoticeHost() {
  const notice = useNoticeStore((state) => state.notice);
  useAnnouncement(notice?.text);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(clearNotice, durationOf(notice));
    return () => clearTimeout(timer);
  }, [notice]);
  return null;
}
