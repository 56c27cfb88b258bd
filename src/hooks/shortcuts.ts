/** What the keyboard's shortcuts do. */
import { useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';

import { goBack, showQuickLog, showTab } from '@/commands/navigation';
import { holdsAddress } from '@/domain/sharedTitle';
import { focusSearchBox, watchShortcuts } from '@/lib/shortcuts';
import { useLetterShortcuts } from '@/store/letterShortcuts';
import { useWide } from '@/store/panes';
import { receiveText } from '@/store/sharedTexts';

const ITEMS = ['pitch', 'track', 'label'];

export function useShortcuts() {
  const [front = '', tab] = useSegments();
  const wide = useWide();
  const lettersOn = useLetterShortcuts();
  const searchOnArrival = useRef(false);

  useEffect(() => {
    if (searchOnArrival.current && tab === 'pitches') focusSearchBox();
    searchOnArrival.current = false;
    // A form's sheet is drawn only once its record is read.
    if (front === 'sheet') return;

    const log = () => front !== 'log' && showQuickLog();
    function search() {
      if (focusSearchBox() || front === 'log') return;
      searchOnArrival.current = true;
      showTab('/pitches');
    }
    return watchShortcuts({
      keys: {
        ...(lettersOn && { n: log, '/': search }),
        escape: wide && ITEMS.includes(front) ? goBack : undefined,
      },
      onPaste: (text) => holdsAddress(text) && receiveText(text),
    });
  }, [front, tab, wide, lettersOn]);
}
