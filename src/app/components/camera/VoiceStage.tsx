import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorText, Sheet, Text } from '~/common/ui';
import type { StageProps } from '../../hooks/useCaptureStage';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { MAX_VOICE_SECONDS } from '../../lib/media/intake';

const BARS = 32;
const SILENCE = { seconds: 0, levels: Array<number>(BARS).fill(0) };

/** Records from the moment it opens. Whatever ends the recording, it is kept. */
export default function VoiceStage({ ref, onDone }: StageProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { recorder, system } = useServices();
  const [{ seconds, levels }, setHeard] = useState(SILENCE);
  const [failed, setFailed] = useState(false);
  const stop = useRef<() => void>(null);

  useEffect(() => {
    const letSleep = system.keepAwake();
    const fail = (): void => setFailed(true);
    const starting = recorder.start(MAX_VOICE_SECONDS, ({ seconds, level }) =>
      setHeard(({ levels }) => ({
        seconds,
        levels: [...levels.slice(1), level]
      }))
    );
    const end = (): void =>
      void starting.then(recording => recording.stop(), fail);
    starting
      .then(recording => recording.finished)
      .finally(letSleep)
      .then(onDone, fail);
    stop.current = end;
    return end;
  }, [onDone, recorder, system]);

  const leave = (): void => (failed ? onDone() : stop.current?.());
  useImperativeHandle(ref, () => ({ leave }));

  return (
    <Sheet compact title={t('camera.voice.title')} icon="microphone">
      {failed ? (
        <>
          <ErrorText message={t('camera.voice.failed')} />
          <Button mode="tinted" label={t('common.close')} onPress={leave} />
        </>
      ) : (
        <>
          <Text role="timer" variant="monoFigure" className="pt-2 text-center">
            {format.duration(seconds)}
          </Text>
          <View
            accessible
            role="meter"
            aria-label={t('camera.voice.level')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(100 * (levels.at(-1) ?? 0))}
            className="h-16 flex-row items-center justify-center gap-1"
          >
            {levels.map((level, index) => (
              <View
                key={index}
                className="w-1 rounded-full bg-primary"
                style={{ height: 4 + 60 * level }}
              />
            ))}
          </View>
          <Text variant="secondary" tone="muted" className="text-center">
            {t('camera.voice.limit', {
              time: format.spokenCountdown(MAX_VOICE_SECONDS / 60)
            })}
          </Text>
          <Button
            icon="stop"
            label={t('camera.shutter.stop')}
            onPress={leave}
          />
        </>
      )}
    </Sheet>
  );
}
