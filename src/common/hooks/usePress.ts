import { useRef, useState } from 'react';

/** Ignores presses until the promise of the last one has settled. */
export function usePress(
  onPress: () => unknown
): [handlePress: () => void, pending: boolean] {
  const [pending, setPending] = useState(false);
  const running = useRef(false);
  const handlePress = (): void => {
    if (running.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setPending((running.current = true));
    void result.finally(() => setPending((running.current = false)));
  };
  return [handlePress, pending];
}
