import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useImperativeHandle,
  useRef,
  useState
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FullScreen, IconButton, Text } from '~/common/ui';
import { useAttempt } from '../../hooks/useAttempt';
import type { StageProps } from '../../hooks/useCaptureStage';
import { useLock } from '../../hooks/useLock';
import { useMediaAccess } from '../../hooks/useMediaAccess';
import { usePresence } from '../../hooks/usePresence';
import { useNativeViews, useServices } from '../../hooks/useServices';
import { MAX_VIDEO_BYTES } from '../../lib/media/intake';
import type { CameraHandle, CameraProps } from '../../nativeViews';
import CameraFailed from './CameraFailed';
import ModeSwitch from './ModeSwitch';
import Shutter from './Shutter';
import VideoTimer from './VideoTimer';
import Viewfinder from './Viewfinder';

export interface CameraOptions {
  photoOnly?: boolean;
  /** The viewfinder's shape, when it should not fill the screen. */
  aspect?: number;
  /** Drawn over the viewfinder, mirrored with it, and never into the picture. */
  overlay?: ReactNode;
}

export default function CameraStage({
  ref,
  onDone,
  photoOnly = false,
  aspect,
  overlay
}: CameraOptions & StageProps): ReactElement {
  const { t } = useTranslation();
  const { Camera } = useNativeViews();
  const { system } = useServices();
  const attempt = useAttempt();
  const microphone = useMediaAccess('microphone');
  const { locked } = useLock();
  const away = usePresence() === 'background' || locked;
  const camera = useRef<CameraHandle>(null);
  const [setup, setSetup] = useState<
    Pick<CameraProps, 'facing' | 'mode' | 'muted'>
  >({ facing: 'back', mode: 'photo', muted: true });
  const [starts, setStarts] = useState(0);
  const [state, setState] = useState<
    'starting' | 'ready' | 'capturing' | 'failed'
  >('starting');
  if (away && state === 'ready') setState('starting');
  const capturing = state === 'capturing';
  const recording = capturing && setup.mode === 'video';

  // A new viewfinder for each change: only a new one says when it is ready.
  const restart = (changes: Partial<typeof setup> = {}): void => {
    setSetup(now => ({ ...now, ...changes }));
    setStarts(count => count + 1);
    setState('starting');
  };
  const handleMode = (mode: CameraProps['mode']): Promise<void> =>
    attempt(async () => {
      if (mode === setup.mode) return;
      restart({ mode, muted: mode === 'photo' || !(await microphone.ask()) });
    });
  const capture = async (): Promise<void> => {
    setState('capturing');
    try {
      onDone(
        await (setup.mode === 'photo'
          ? camera.current?.takePhoto()
          : camera.current?.recordVideo(MAX_VIDEO_BYTES))
      );
    } catch (error) {
      restart();
      throw error;
    }
  };
  const leave = (): void => {
    if (recording) camera.current?.stopVideo();
    else if (!capturing) onDone();
  };

  useImperativeHandle(ref, () => ({ leave }));
  useEffect(
    () => (recording ? system.keepAwake() : undefined),
    [recording, system]
  );
  useEffect(() => {
    if (away && recording) camera.current?.stopVideo();
  }, [away, recording]);

  return (
    <FullScreen
      title={t('camera.title')}
      right={recording && <VideoTimer />}
      onClose={leave}
    >
      <View className="flex-1 overflow-hidden">
        {state === 'failed' ? (
          <CameraFailed onRetry={() => restart()} />
        ) : (
          (capturing || !away) && (
            <Viewfinder
              aspect={aspect}
              overlay={overlay}
              mirrored={setup.facing === 'front'}
            >
              <Camera
                key={starts}
                ref={camera}
                {...setup}
                onReady={() =>
                  setState(now => (now === 'starting' ? 'ready' : now))
                }
                onError={() =>
                  setState(now => (now === 'capturing' ? now : 'failed'))
                }
              />
            </Viewfinder>
          )
        )}
      </View>
      <View className="w-full max-w-content items-center gap-3 self-center p-4">
        {setup.mode === 'video' && setup.muted && (
          <Text variant="secondary" tone="white" className="text-center">
            {t('camera.silent')}
          </Text>
        )}
        {!photoOnly && (
          <View className="min-h-11 justify-center">
            {!capturing && (
              <ModeSwitch value={setup.mode} onChange={handleMode} />
            )}
          </View>
        )}
        <View className="flex-row items-center justify-evenly self-stretch">
          <View className="size-12" />
          <Shutter
            action={recording ? 'stop' : setup.mode}
            disabled={state !== 'ready' && !recording}
            onPress={recording ? leave : () => void attempt(capture)}
          />
          <IconButton
            icon="camera-flip-outline"
            tone="white"
            label={t(`camera.flipFrom.${setup.facing}`)}
            className="size-12 bg-neutral-800"
            disabled={capturing}
            onPress={() =>
              restart({ facing: setup.facing === 'back' ? 'front' : 'back' })
            }
          />
        </View>
      </View>
    </FullScreen>
  );
}
