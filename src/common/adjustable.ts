import type { NativeSyntheticEvent, ViewProps } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Percent, by screen reader action or by key. */
const STEPS: Record<string, number> = {
  increment: 10,
  decrement: -10,
  ArrowRight: 5,
  ArrowUp: 5,
  ArrowLeft: -5,
  ArrowDown: -5,
  End: 100,
  Home: -100
};

/** Props that let a screen reader or a keyboard move a slider. */
export const adjustable = (moveBy: (percent: number) => void): ViewProps => ({
  accessible: true,
  tabIndex: 0,
  // iOS does not make `role="slider"` adjustable.
  accessibilityRole: 'adjustable',
  accessibilityActions: ACTIONS,
  onAccessibilityAction: ({ nativeEvent }) =>
    moveBy(STEPS[nativeEvent.actionName] ?? 0),
  ...({
    onKeyDown(event: NativeSyntheticEvent<{ key: string }>): void {
      const step = STEPS[event.nativeEvent.key];
      if (!step) return;
      event.preventDefault();
      moveBy(step);
    }
  } as object)
});
