/**
 * Keeps the focused field in sight while a scroll view shrinks, which only iOS does not do itself.
 * `KeyboardAwareScrollView` does not fit a sheet: it measures the field before the sheet has risen
 * with the keyboard, so it scrolls too far, and it adds the keyboard's height a second time.
 */
import { useRef, type ComponentRef } from 'react';
import { Platform, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

import { space } from '@/theme/tokens';

/** Answers the props for the scroll view. */
export function useFocusedFieldInSight() {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolled = useRef(0);

  const handlers: ScrollViewProps = {
    onScroll: ({ nativeEvent }) => void (scrolled.current = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      const content = ref.current?.getInnerViewRef();
      if (!content) return;
      // A field of another sheet is not inside this content, and is not measured.
      TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, top, _width, height) => {
        const y = top + height + space.md - layout.height;
        if (y > scrolled.current) ref.current?.scrollTo({ y, animated: false });
      });
    },
  };
  return Platform.OS === 'ios' ? { ref, ...handlers } : {};
}
