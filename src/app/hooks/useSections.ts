import { type ComponentRef, type RefCallback, useRef } from 'react';
import type { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { ScrollBody } from '~/common/ui';

type Body = ComponentRef<typeof ScrollBody>;

interface Sections<Name> {
  setBody: RefCallback<Body>;
  /** `column` is the view at the top of the body that holds the others. */
  section(name: Name | 'column'): RefCallback<View>;
  /** Shows a section's start, or a long one's end, where its message is. */
  scrollTo(name: Name): void;
}

/** Lets a long form bring one of its fields into view. */
export function useSections<Name extends string>(): Sections<Name> {
  const room = useSafeAreaFrame().height / 2;
  const animated = !useReducedMotion();
  const body = useRef<Body>(null);
  const views = useRef(new Map<string, View | null>());
  return {
    setBody: view => void (body.current = view),
    section: name => view => void views.current.set(name, view),
    scrollTo(name) {
      // After the frame that draws the message.
      requestAnimationFrame(() => {
        const column = views.current.get('column');
        if (!column) return;
        views.current
          .get(name)
          ?.measureLayout(column, (_x, y, _width, height) =>
            body.current?.scrollTo({
              y: y + Math.max(0, height - room),
              animated
            })
          );
      });
    }
  };
}
