import { useEffect, useRef, useState } from 'react';
import { removeQuietly } from '../lib/bytes/fileStreams';
import { Failure, type FailureCode, failureCode } from '../lib/failure';
import { inspectMedia } from '../lib/media/intake';
import type { PlainMedia } from '../lib/services/media';
import { useServices } from './useServices';

export interface PickedPhoto {
  /** What the preview loads. */
  uri: string | null;
  /** Null until the preview has shown that the file really is a picture. */
  media: PlainMedia | null;
  failure: FailureCode | null;
  take(media: PlainMedia): Promise<void>;
  onShown(): void;
  /** Drops the photo, if there is one, and says why. */
  refuse(reason: FailureCode): void;
}

/** Holds a photo until it is stored. Its plain file goes with the caller. */
export function usePickedPhoto(): PickedPhoto {
  const { files } = useServices();
  const [held, setHeld] = useState<{ media: PlainMedia; uri: string }>();
  const [shown, setShown] = useState<typeof held>();
  const [failure, setFailure] = useState<FailureCode | null>(null);
  const mounted = useRef(false);

  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);
  useEffect(
    () => () => void (held && removeQuietly(files, held.media.uri)),
    [files, held]
  );

  return {
    uri: held?.uri ?? null,
    media: held && held === shown ? held.media : null,
    failure,
    async take(media) {
      try {
        const { mime } = await inspectMedia(files, { ...media, kind: 'photo' });
        const uri = await files.displayUri(media.uri, mime);
        if (!mounted.current) throw new Failure('cancelled');
        setHeld({ media, uri });
        setFailure(null);
      } catch (error) {
        await removeQuietly(files, media.uri);
        setFailure(failureCode(error));
      }
    },
    onShown: () => setShown(held),
    refuse(reason) {
      setHeld(undefined);
      setFailure(reason);
    }
  };
}
