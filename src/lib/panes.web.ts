/** Any browser's window can be made wide. */
import { useEffect, useRef } from 'react';

export const HAS_PANES = true;

/**
 * `public/index.html` hides what is inert and keeps its layout. Under `display: none` a virtualised
 * list would measure its rows as empty, and under `content-visibility` Chromium can leave it blank.
 * A sheet is modal by itself.
 */
export const OUT_OF_REACH = { covered: { inert: true }, underSheet: {} };

/**
 * Moves the keyboard's focus into a pane as it opens, and back as it closes. The Tab key would
 * otherwise reach it only after the list's last row.
 */
export function useFocusOnOpen(enabled: boolean) {
  const ref = useRef<HTMLElement>(null);
  useEffect(() => {
    if (!enabled) return;
    const opener = document.activeElement;
    ref.current?.focus({ preventScroll: true });
    return () => {
      const isLost = document.activeElement === document.body;
      if (isLost && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [enabled]);
  return enabled ? { ref, tabIndex: -1 } : {};
}
