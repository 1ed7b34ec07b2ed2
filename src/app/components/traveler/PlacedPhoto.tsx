import type { ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import type { Placement, Size } from '../../lib/traveler/geometry';
import PrivateImage from '../media/PrivateImage';

/** A photo is decoded at its layout size. Android cannot draw one of 100 MB. */
const MAX_DECODED_PIXELS = 4096;

/** A photo in a view of its own shape, so no renderer has to fit or crop it. */
export default function PlacedPhoto({
  stage,
  placement: { x, y, degrees, ...size },
  ...image
}: Pick<ImageProps, 'onDisplay' | 'onError'> & {
  uri: string;
  stage: Size;
  placement: Placement;
}): ReactElement {
  const pixels = Math.max(size.width, size.height) * PixelRatio.get();
  const scale = Math.max(1, pixels / MAX_DECODED_PIXELS);
  const [width, height] = [size.width / scale, size.height / scale];
  return (
    <View
      style={{
        position: 'absolute',
        width,
        height,
        left: (stage.width - width) / 2 + x,
        top: (stage.height - height) / 2 + y,
        transform: [{ rotate: `${degrees}deg` }, { scale }]
      }}
    >
      <PrivateImage
        label=""
        loading="eager"
        autoplay={false}
        // The shared picture is captured from this view, so quality comes first.
        enforceEarlyResizing={false}
        {...image}
      />
    </View>
  );
}
