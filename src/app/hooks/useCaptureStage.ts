import { createRef, type ReactElement, type Ref, useCallback } from 'react';
import { useSheets } from '~/common/ui';
import type { PlainMedia } from '../lib/services/media';

interface StageHandle {
  /** Ends a recording, and keeps it, before closing. */
  leave(): void;
}

export interface StageProps {
  ref: Ref<StageHandle>;
  onDone: (media?: PlainMedia) => void;
}

type ShowStage = (
  render: (props: StageProps) => ReactElement
) => Promise<PlainMedia | undefined>;

/**
 * Shows the camera or the recorder. Nothing dismisses it, which would lose a
 * recording. The result does not wait for the closing animation, which stands
 * still in the background, so that it is encrypted before the app can be killed.
 */
export function useCaptureStage(): ShowStage {
  const { show } = useSheets();
  return useCallback(
    render =>
      new Promise(resolve => {
        const ref = createRef<StageHandle>();
        void show(
          close =>
            render({
              ref,
              onDone(media) {
                close();
                resolve(media);
              }
            }),
          { dismissable: false, onBack: () => ref.current?.leave() }
        );
      }),
    [show]
  );
}
