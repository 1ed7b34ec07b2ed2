import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Button, ButtonRow, FullScreen, IconButton, Text } from '~/common/ui';
import type { Pair } from '../../hooks/useMeasuredPhoto';
import { applyMove, type Move } from '../../lib/traveler/aligning';
import { stageAspect, UNADJUSTED } from '../../lib/traveler/geometry';
import type { Adjustment } from '../../lib/traveler/kinds';
import ShapedArea from '../media/ShapedArea';
import AlignStage from './AlignStage';

const BUTTON_PAIRS = [
  [
    { name: 'left', icon: 'arrow-left', move: { x: -0.01 } },
    { name: 'right', icon: 'arrow-right', move: { x: 0.01 } }
  ],
  [
    { name: 'up', icon: 'arrow-up', move: { y: -0.01 } },
    { name: 'down', icon: 'arrow-down', move: { y: 0.01 } }
  ],
  [
    { name: 'smaller', icon: 'magnify-minus', move: { scale: 1 / 1.02 } },
    { name: 'larger', icon: 'magnify-plus', move: { scale: 1.02 } }
  ],
  [
    { name: 'anticlockwise', icon: 'rotate-left', move: { degrees: -0.5 } },
    { name: 'clockwise', icon: 'rotate-right', move: { degrees: 0.5 } }
  ]
] as const;

/** Lines the after photo up with the before. Show it through `useSheets`. */
export default function AlignEditor({
  pair,
  initial,
  onSave
}: {
  pair: Pair;
  initial: Adjustment | null;
  onSave: (adjustment: Adjustment | null) => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const live = useSharedValue(initial ?? UNADJUSTED);
  const [resting, setResting] = useState(initial);
  const { scale, degrees } = resting ?? UNADJUSTED;

  const jumpTo = (adjustment: Adjustment | null): void => {
    live.set(adjustment ?? UNADJUSTED);
    setResting(adjustment);
  };
  const handleMove = (move: Move): void => {
    const frame = { width: pair.before.aspect, height: 1 };
    jumpTo(applyMove(resting ?? UNADJUSTED, move, frame));
  };

  return (
    <FullScreen title={t('traveler.align.title')}>
      <View className="min-h-48 flex-1">
        <ShapedArea aspect={stageAspect(pair.before.aspect)}>
          {stage => (
            <AlignStage
              pair={pair}
              stage={stage}
              adjustment={live}
              onRest={setResting}
            />
          )}
        </ShapedArea>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        className="grow-0"
        contentContainerClassName="w-full max-w-content gap-3 self-center px-1 pt-3"
      >
        <Text variant="secondary" tone="white" className="px-3 text-center">
          {t('traveler.align.hint')}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-2">
          {[BUTTON_PAIRS.slice(0, 2), BUTTON_PAIRS.slice(2)].map(
            (half, index) => (
              <View key={index} className="flex-row gap-2">
                {half.map(buttons => (
                  <View
                    key={buttons[0].name}
                    className="flex-row rounded-full bg-neutral-800"
                  >
                    {buttons.map(({ name, icon, move }) => (
                      <IconButton
                        key={name}
                        icon={icon}
                        tone="white"
                        label={t(`traveler.align.moves.${name}`)}
                        onPress={() => handleMove(move)}
                      />
                    ))}
                  </View>
                ))}
              </View>
            )
          )}
        </View>
        <Text
          variant="mono"
          tone="white"
          aria-live="polite"
          className="text-center"
        >
          {t('traveler.align.value', {
            zoom: Math.round(scale * 100),
            degrees: Math.round(degrees * 10) / 10 || 0
          })}
        </Text>
      </ScrollView>
      <ButtonRow className="w-full max-w-content self-center p-4">
        <Button
          mode="tinted"
          label={t('traveler.align.reset')}

          onPress={() => jumpTo(null)}
        />
        <Button
          label={t('common.save')}

          onPress={() => onSave(resting)}
        />
      </ButtonRow>
    </FullScreen>
  );
}
