import { useCallback } from 'react';
import { useSheets } from '~/common/ui';
import PhotoViewer from '../components/media/PhotoViewer';
import type { SealedFile } from '../lib/storage/sealedFiles';

type ShowPhotos = (
  photos: SealedFile[],
  index: number,
  options?: { shareable: boolean }
) => Promise<unknown>;

/** Shows photos full screen, starting at `index`. */
export function usePhotoViewer(): ShowPhotos {
  const { show } = useSheets();
  return useCallback(
    (photos, index, { shareable } = { shareable: false }) =>
      show(() => (
        <PhotoViewer photos={photos} first={index} shareable={shareable} />
      )),
    [show]
  );
}
