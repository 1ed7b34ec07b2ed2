import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VideoProps } from '~/app/nativeViews';

export default function Video({
  uri,
  label,
  onError
}: VideoProps): ReactElement {
  const player = useVideoPlayer(uri);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  useEffect(() => {
    player.play();
  }, [player]);

  // The system's own fullscreen and picture-in-picture would stay above the
  // app lock, and its frame analysis would read text out of private videos.
  return (
    <View role="group" aria-label={label} style={StyleSheet.absoluteFill}>
      <VideoView
        player={player}
        style={styles.video}
        contentFit="contain"
        nativeControls
        playsInline
        fullscreenOptions={{ enable: false }}
        allowsPictureInPicture={false}
        allowsVideoFrameAnalysis={false}
        // Android's default surface ignores rounded corners and fades.
        surfaceType="textureView"
      />
    </View>
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
