import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useScrollToFocusedInput } from '~/common/hooks/useScrollToFocusedInput';

/** Shrinks the viewport around an input at y = 216, and returns `scrollTo`. */
function shrinkViewport({ isKeyboardVisible }) {
  useKeyboardState.mockReturnValue(isKeyboardVisible);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 216)
  });
  const { result, rerender } = renderHook(
    viewportHeight => useScrollToFocusedInput(viewportHeight, 400),
    { initialProps: 400 }
  );
  const scrollTo = jest.fn();
  result.current.scrollViewRef.current = { scrollTo };
  result.current.contentRef.current = {};

  rerender(240);
  return scrollTo;
}

test('scrolls to the label of the focused input when the viewport shrinks', () => {
  const scrollTo = shrinkViewport({ isKeyboardVisible: true });

  expect(scrollTo.mock.calls).toEqual([[{ y: 168 }]]);
});

test('does not scroll while the keyboard is hidden', () => {
  const scrollTo = shrinkViewport({ isKeyboardVisible: false });

  expect(scrollTo).not.toHaveBeenCalled();
});
