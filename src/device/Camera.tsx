import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { CameraProps } from '~/app/nativeViews';

const PHOTO_QUALITY = 0.9;
/** The recorder finishes its file after reaching the cap, so the cap is lower. */
const SIZE_MARGIN = 0.98;
const VIDEO_MIME = Platform.OS === 'ios' ? 'video/quicktime' : 'video/mp4';

function capturedUri(result: { uri: string } | undefined): string {
  if (!result) throw new Error('The camera has closed');
  return result.uri;
}

export default function Camera({
  ref,
  facing,
  mode,
  muted,
  onReady,
  onError
}: CameraProps): ReactElement {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const uri = capturedUri(
          await camera.current?.takePictureAsync({ quality: PHOTO_QUALITY })
        );
        return { kind: 'photo', uri, mime: 'image/jpeg', durationSec: null };
      },
      async recordVideo(maxBytes) {
        const start = performance.now();
        const uri = capturedUri(
          await camera.current?.recordAsync({
            maxFileSize: Math.floor(maxBytes * SIZE_MARGIN),
            // H.264 plays anywhere. An iPhone would choose HEVC.
            codec: 'avc1'
          })
        );
        const durationSec = Math.max(
          1,
          Math.round((performance.now() - start) / 1000)
        );
        return { kind: 'video', uri, mime: VIDEO_MIME, durationSec };
      },
      stopVideo: () => camera.current?.stopRecording()
    }),
    []
  );

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing={facing}
      mode={mode === 'photo' ? 'picture' : 'video'}
      mute={muted}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={() => onError()}
    />
  );
}
