import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef
} from 'react';
import type { Recording } from '~/app/lib/services/voice';
import type { CameraProps, NativeViews } from '~/app/nativeViews';
import type { Handset } from '../handset/handset';
import type { BrowserFiles } from './files';
import { toJpeg } from './pictures';
import { recordStream, stopTracks } from './recording';
import { requirePermission } from './systemScreens';

async function openCamera(
  handset: Handset,
  facing: CameraProps['facing'],
  audio: boolean
): Promise<MediaStream> {
  requirePermission(handset, 'camera');
  return navigator.mediaDevices.getUserMedia({
    audio,
    video: { facingMode: facing === 'front' ? 'user' : 'environment' }
  });
}

export const createCamera = (
  handset: Handset,
  files: BrowserFiles
): NativeViews['Camera'] =>
  function Camera({
    ref,
    facing,
    muted,
    mode,
    onReady,
    onError
  }: CameraProps): ReactElement {
    const viewfinder = useRef<HTMLVideoElement>(null);
    const showing = useRef<Promise<MediaStream>>(null);
    const recording = useRef<Promise<Recording>>(null);
    const reportReady = useEffectEvent(onReady);
    const reportError = useEffectEvent(onError);
    const withSound = mode === 'video' && !muted;

    useEffect(() => {
      let closed = false;
      const opening = openCamera(handset, facing, withSound);
      showing.current = opening.then(async stream => {
        if (!closed && viewfinder.current) {
          viewfinder.current.srcObject = stream;
          await viewfinder.current.play();
        }
        return stream;
      });
      showing.current.then(
        () => closed || reportReady(),
        () => closed || reportError()
      );
      return () => {
        closed = true;
        opening.then(stopTracks, () => {});
      };
    }, [facing, withSound]);

    useImperativeHandle(ref, () => ({
      async takePhoto() {
        await showing.current;
        const video = viewfinder.current;
        if (!video) throw new Error('The camera is closed');
        const photo = await toJpeg(video, video.videoWidth, video.videoHeight);
        const uri = await files.takeCopy(photo);
        return { kind: 'photo', uri, mime: photo.type, durationSec: null };
      },
      async recordVideo(maxBytes) {
        if (mode !== 'video' || !showing.current) {
          throw new Error('The camera is not in video mode');
        }
        if (withSound) requirePermission(handset, 'microphone');
        recording.current = showing.current.then(stream =>
          recordStream(handset, files, stream, maxBytes)
        );
        return (await recording.current).finished;
      },
      stopVideo() {
        recording.current?.then(
          ({ stop }) => stop(),
          () => {}
        );
      }
    }));

    return (
      <video
        ref={viewfinder}
        className="dev-viewfinder"
        data-facing={facing}
        aria-hidden
        muted
        playsInline
      />
    );
  };
