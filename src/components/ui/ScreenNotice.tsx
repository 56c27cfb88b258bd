/** A screen's message: the one whose action ended on this screen. */
import { useIsFocused, useRoute } from 'expo-router';
import { useDeferredValue, useLayoutEffect } from 'react';

import { useNoticeStore } from '@/store/notices';

import { NoticeBar, type NoticePlace } from './NoticeBar';

export function ScreenNotice({ above }: { above: NoticePlace }) {
  const { key: routeKey } = useRoute();
  const focused = useIsFocused();
  const { notice: latest, home } = useNoticeStore();
  // An action can end by closing its form or page. A deferred value waits for that navigation.
  const notice = useDeferredValue(latest);
  const arrives = !!notice && notice === latest && home?.notice !== notice && focused;
  const isHome = home?.notice === notice && home.routeKey === routeKey;

  useLayoutEffect(() => {
    if (arrives) useNoticeStore.setState({ home: { notice, routeKey } });
  }, [arrives, notice, routeKey]);

  if (!notice || !(arrives || isHome)) return null;
  return <NoticeBar key={notice.id} notice={notice} above={above} />;
}
