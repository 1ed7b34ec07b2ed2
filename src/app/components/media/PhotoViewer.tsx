import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnnouncement } from '~/common/hooks/useAnnouncement';
import { FullScreen, IconButton } from '~/common/ui';
import { type Framing, usePhotoGestures } from '../../hooks/usePhotoGestures';
import type { SealedFile } from '../../lib/storage/sealedFiles';
import SealedPhoto from './SealedPhoto';
import ShareOriginal from './ShareOriginal';

/**
 * A phone decodes a photo at its view's size. A view this much larger, scaled
 * down, stays sharp when zoomed without holding all 48 megapixels.
 */
const OVERSIZE = 2;

function Page({
  index,
  current,
  width,
  framing: { position, scale, x, y },
  children
}: {
  index: number;
  current: boolean;
  width: number;
  framing: Framing;
  children: ReactNode;
}): ReactElement {
  const placed = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: (index - position.get()) * width + (current ? x.get() : 0)
      },
      { translateY: current ? y.get() : 0 },
      { scale: current ? scale.get() : 1 }
    ]
  }));
  return (
    <Animated.View
      aria-hidden={!current}
      style={[StyleSheet.absoluteFill, placed]}
    >
      {children}
    </Animated.View>
  );
}

/** Show it with `usePhotoViewer`. */
export default function PhotoViewer({
  photos,
  first,
  shareable
}: {
  photos: SealedFile[];
  first: number;
  shareable: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const [index, setIndex] = useState(first);
  const [{ width, height }, setStage] = useState({ width: 0, height: 0 });
  const count = photos.length;
  const [gesture, framing] = usePhotoGestures({
    index,
    count,
    width,
    height,
    onTurn: setIndex
  });
  const nameOf = (at: number): string =>
    t('media.photoOf', { number: at + 1, total: count });
  useAnnouncement(nameOf(index));
  const shown = photos[index];
  const neighbours = width > 0 ? 1 : 0;

  return (
    <FullScreen
      title={nameOf(index)}
      right={
        shareable &&
        shown && (
          <ShareOriginal
            sealed={shown}
            tone="white"
            label={t('media.share', { name: nameOf(index) })}
          />
        )
      }
    >
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="flex-1 overflow-hidden"
          onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
        >
          {photos.map(
            (photo, at) =>
              Math.abs(at - index) <= neighbours && (
                <Page
                  key={photo.file}
                  index={at}
                  current={at === index}
                  width={width}
                  framing={framing}
                >
                  <SealedPhoto
                    urgent
                    sealed={photo}
                    label={nameOf(at)}
                    contentFit="contain"
                    style={styles.oversized}
                  />
                </Page>
              )
          )}
        </View>
      </GestureDetector>
      {count > 1 && (
        <View className="flex-row justify-center gap-12 p-3">
          <IconButton
            icon="chevron-left"
            size={32}
            tone="white"
            label={t('media.previous')}
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <IconButton
            icon="chevron-right"
            size={32}
            tone="white"
            label={t('media.next')}
            disabled={index === count - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
      )}
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  oversized: {
    position: 'absolute',
    left: `${-50 * (OVERSIZE - 1)}%`,
    top: `${-50 * (OVERSIZE - 1)}%`,
    width: `${100 * OVERSIZE}%`,
    height: `${100 * OVERSIZE}%`,
    transform: [{ scale: 1 / OVERSIZE }]
  }
});
