import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/**
 * Scrolls a focused field to the top when the keyboard shrinks its scroll view. iOS does not do so
 * for a multiline field.
 */
export function useFieldScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const fieldRef = useRef({ offset: 0, isFocused: false });

  function scrollToField() {
    const { offset, isFocused } = fieldRef.current;
    if (isFocused) scrollRef.current?.scrollTo({ y: offset });
  }

  function setOffset({ nativeEvent }: LayoutChangeEvent) {
    fieldRef.current.offset = nativeEvent.layout.y;
  }

  function setFocus(isFocused: boolean) {
    fieldRef.current.isFocused = isFocused;
    scrollToField();
  }

  return {
    scrollProps: { ref: scrollRef, onLayout: scrollToField },
    fieldProps: { onLayout: setOffset, onFocusChange: setFocus },
  };
}
