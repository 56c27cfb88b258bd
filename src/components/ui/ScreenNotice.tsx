/** A screen's message: the one whose action ended on this screen. */
import { useIsFocused, useRoute } from 'expo-router';
import { useDeferredValue, useLayoutEffect, useState } from 'react';

import { useCovered } from '@/lib/FocusScope';
import { useNoticeStore, type Notice } from '@/store/notices';

import { NoticeBar, type NoticePlace } from './NoticeBar';

/** An action can end by closing this screen. A deferred value waits for that navigation. */
function useSettled(notice: Notice | null, focused: boolean) {
  const [cameUnseen, setCameUnseen] = useState<Notice | null>(null);
  if (!focused && cameUnseen !== notice) setCameUnseen(notice);
  const inDoubt = focused && notice !== cameUnseen ? notice : null;
  return useDeferredValue(inDoubt) === inDoubt || !inDoubt;
}

export function ScreenNotice({ above }: { above: NoticePlace }) {
  const { key: routeKey } = useRoute();
  const [isFocused, covered] = [useIsFocused(), useCovered()];
  const focused = isFocused && !covered;
  const notice = useNoticeStore((state) =>
    (state.home ?? routeKey) === routeKey ? state.notice : null,
  );
  const settled = useSettled(notice, focused);
  const [drawn, setDrawn] = useState<Notice>();
  if (notice && focused && settled && drawn !== notice) setDrawn(notice);

  useLayoutEffect(() => {
    if (drawn && drawn === useNoticeStore.getState().notice)
      useNoticeStore.setState({ home: routeKey });
  }, [drawn, routeKey]);

  return notice === drawn && <NoticeBar key={notice.id} notice={notice} above={above} />;
}
