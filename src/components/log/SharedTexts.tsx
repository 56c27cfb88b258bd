/** Brings a shared text to Quick log. While none waits, these follow no navigation and draw nothing. */
import { useIsFocused, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { showQuickLog } from '@/commands/navigation';
import { t } from '@/i18n';
import { useOpenSheets } from '@/lib/openSheets';
import { useAccountStore } from '@/store/account';
import { showNotice } from '@/store/notices';
import { takeSharedTexts, useTextIsWaiting } from '@/store/sharedTexts';

const useSheetIsOpen = () => useOpenSheets((open) => open.length > 0);

function OpenQuickLog() {
  const [front] = useSegments();
  // A sheet is drawn above every screen, and may hold typed text, so it is left to the user.
  const underSheet = useSheetIsOpen() || front === 'sheet';
  const onItsWay = front === 'log' || front === 'sign-in' || front === 'signed-in';
  useEffect(() => {
    if (underSheet) showNotice(t('What you shared opens when you finish here.'));
    else if (!onItsWay) showQuickLog();
  }, [underSheet, onItsWay]);
  return null;
}

/** For the root. */
export function SharedTextOpener() {
  const signedIn = useAccountStore(({ account }) => account !== null);
  return useTextIsWaiting() && signedIn ? <OpenQuickLog /> : null;
}

interface ReceiverProps {
  onReceive: (texts: string[]) => void;
}

function TakeTexts({ onReceive }: ReceiverProps) {
  const covered = useSheetIsOpen();
  const inFront = useIsFocused() && !covered;
  const take = useEffectEvent(() => onReceive(takeSharedTexts()));
  useEffect(() => {
    if (inFront) take();
  }, [inFront]);
  return null;
}

/** For Quick log. */
export const SharedTextReceiver = (props: ReceiverProps) =>
  useTextIsWaiting() ? <TakeTexts {...props} /> : null;
