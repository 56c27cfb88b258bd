/** Scrolls to the focused field once the keyboard has shrunk its scroll view. Android does it alone. */
import { useEffect, useRef, type ComponentRef } from 'react';
import { Keyboard, Platform, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

import { space } from '@/theme/tokens';

/** Answers the props for the scroll view. */
export function useFocusedFieldInSight() {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const visible = useRef({ top: 0, height: 0 });

  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      const content = ref.current?.getInnerViewRef();
      if (!content) return;
      // A field of another sheet is not inside this content, and is not measured.
      TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, top, _width, height) => {
        const y = top + height + space.md - visible.current.height;
        if (y > visible.current.top) ref.current?.scrollTo({ y });
      });
    });
    return () => shown.remove();
  }, []);

  const handlers: ScrollViewProps = {
    onLayout: ({ nativeEvent }) => void (visible.current.height = nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => void (visible.current.top = nativeEvent.contentOffset.y),
  };
  return Platform.OS === 'ios' ? { ref, ...handlers } : {};
}
