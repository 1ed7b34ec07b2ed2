import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PixelRatio,
  Text,
  type TextProps,
  View,
  type ViewProps
} from 'react-native';
import { PALETTES } from '~/common/palette';
import { HUES } from '~/common/ui';
import { useFormat } from '../../hooks/useFormat';
import type { Pair } from '../../hooks/useMeasuredPhoto';
import { useTimeBetween } from '../../hooks/useTimeBetween';
import { textLength } from '../../lib/input';
import { placePair, stageAspect } from '../../lib/traveler/geometry';
import { PHOTO_ROLES, type PhotoRole } from '../../lib/traveler/kinds';
import type { CompleteProject } from '../../lib/traveler/projects';
import WaxSeal from '../WaxSeal';
import PlacedPhoto from './PlacedPhoto';
import { PROJECT_LOOKS } from './projectLooks';

// In pixels of the finished picture.
const WIDTH = 2400;
const MARGIN = 96;
const GAP = 48;

const LONG_TITLE = 36;

/** The picture looks the same whatever the phone's theme. */
const { paper, ink, muted, white } = PALETTES.light;

const points = (pixels: number): number => pixels / PixelRatio.get();

function Lettering({
  size,
  color = ink,
  className = 'font-title',
  ...props
}: TextProps & { size: number; color?: string }): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      className={`text-center ${className}`}
      style={{ color, fontSize: points(size), lineHeight: points(size * 1.3) }}
      {...props}
    />
  );
}

/** The picture that Share hands out, laid out pixel for pixel. */
export default function Poster({
  ref,
  project,
  title,
  pair,
  onDisplay,
  onError,
  onLayout
}: Pick<ViewProps, 'onLayout'> & {
  ref: Ref<View>;
  project: CompleteProject;
  title: string;
  pair: Pair;
  onDisplay: (role: PhotoRole) => void;
  onError: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wordTimeBetween = useTimeBetween();
  const accent = HUES[PROJECT_LOOKS[project.type].hue].deep;
  const width = points((WIDTH - GAP) / 2 - MARGIN);
  const stage = { width, height: width / stageAspect(pair.before.aspect) };
  const placed = placePair(stage, pair, project.after.adjustment);

  return (
    <View
      ref={ref}
      collapsable={false}
      onLayout={onLayout}
      style={{
        width: points(WIDTH),
        padding: points(MARGIN),
        paddingBottom: points(72),
        gap: points(GAP),
        backgroundColor: paper
      }}
    >
      <View style={{ gap: points(24), marginBottom: points(16) }}>
        <Lettering size={textLength(title) > LONG_TITLE ? 84 : 116}>
          {title}
        </Lettering>
        <View
          className="self-center"
          style={{
            paddingHorizontal: points(48),
            paddingVertical: points(16),
            borderRadius: points(52),
            backgroundColor: accent
          }}
        >
          <Lettering size={56} color={white}>
            {wordTimeBetween(project.before, project.after)}
          </Lettering>
        </View>
      </View>
      <View className="flex-row justify-between">
        {PHOTO_ROLES.map(role => (
          <View key={role} style={{ width }}>
            <View
              className="overflow-hidden"
              style={[
                stage,
                { borderRadius: points(48), marginBottom: points(36) }
              ]}
            >
              <PlacedPhoto
                uri={pair[role].uri}
                stage={stage}
                placement={placed[role]}
                onDisplay={() => onDisplay(role)}
                onError={onError}
              />
            </View>
            <Lettering
              size={56}
              color={accent}
              className="font-title uppercase"
            >
              {t(`traveler.roles.${role}`)}
            </Lettering>
            <Lettering size={52} color={muted} className="font-mono">
              {format.longDate(project[role].addedAt)}
            </Lettering>
          </View>
        ))}
      </View>
      <View
        className="flex-row items-center justify-center"
        style={{ gap: points(16) }}
      >
        <WaxSeal size={points(72)} />
        <Lettering size={44} color={muted}>
          Amberpost
        </Lettering>
      </View>
    </View>
  );
}
