import { useEffect, useState } from 'react';
import type { View } from 'react-native';
import { type FailureCode, failureCode } from '../lib/failure';
import { shareAndRemove } from '../lib/storage/scratch';
import { finishPicture, PICTURE_MIME } from '../lib/traveler/sharePicture';
import { useNativeViews, useServices } from './useServices';

interface SharePicture {
  /** The very file that `share` hands out. */
  uri?: string;
  share?: () => Promise<void>;
  failure?: FailureCode;
}

/** Captures `view` once it is given. Unless shared, the file goes with the caller. */
export function useSharePicture(
  view: View | null,
  title: string
): SharePicture {
  const services = useServices();
  const { capture } = useNativeViews();
  const [picture, setPicture] = useState<SharePicture>({});

  useEffect(() => {
    if (!view) return;
    let shared = false;
    const making = capture(view).then(captured =>
      finishPicture(services, captured, title)
    );
    making
      .then(async file =>
        setPicture({
          uri: await services.files.displayUri(file.uri, PICTURE_MIME),
          share() {
            shared = true;
            return shareAndRemove(services, file, PICTURE_MIME);
          }
        })
      )
      .catch((error: unknown) => setPicture({ failure: failureCode(error) }));
    return () => {
      if (shared) return;
      making.then(
        file => file.remove(),
        () => {}
      );
    };
  }, [capture, services, title, view]);

  return picture;
}
