import { useCallback } from 'react';
import CameraStage, {
  type CameraOptions
} from '../components/camera/CameraStage';
import type { PlainMedia } from '../lib/services/media';
import { useCaptureStage } from './useCaptureStage';

type OpenCamera = (options?: CameraOptions) => Promise<PlainMedia | undefined>;

/**
 * Takes one photo or video, whose plain file the caller then owns. Ask for the
 * camera through `useMediaAccess` first.
 */
export function useCamera(): OpenCamera {
  const showStage = useCaptureStage();
  return useCallback(
    options => showStage(stage => <CameraStage {...options} {...stage} />),
    [showStage]
  );
}
