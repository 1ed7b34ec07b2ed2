import { type RefObject, useEffect, useRef } from 'react';
import { type ScrollView, TextInput, type View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** The space kept above the input, so that its label stays visible. */
const LABEL_HEIGHT = 48;

/**
 * Scrolls the focused input to the top while the keyboard is visible, whenever
 * `viewportHeight` or `contentHeight` changes. Neither platform does so when
 * the keyboard shrinks a ScrollView or an error appears below the input.
 */
export function useScrollToFocusedInput(
  viewportHeight: number,
  contentHeight: number
): {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
} {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);

  useEffect(() => {
    if (!isKeyboardVisible || !contentRef.current) return;
    const focusedInput = TextInput.State.currentlyFocusedInput();
    focusedInput?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - LABEL_HEIGHT) })
    );
  }, [contentHeight, isKeyboardVisible, viewportHeight]);

  return { scrollViewRef, contentRef };
}
