import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import ShapedArea from '../media/ShapedArea';

/** The camera's picture, with what is drawn over it. */
export default function Viewfinder({
  aspect,
  overlay,
  mirrored,
  children
}: {
  aspect: number | undefined;
  overlay: ReactNode;
  /** The front camera shows a mirror image, yet takes a true one. */
  mirrored: boolean;
  children: ReactNode;
}): ReactElement {
  const layers = (
    <>
      {children}
      <View
        className="absolute inset-0"
        style={{
          pointerEvents: 'none',
          transform: [{ scaleX: mirrored ? -1 : 1 }]
        }}
      >
        {overlay}
      </View>
    </>
  );
  return aspect ? (
    <ShapedArea aspect={aspect}>{() => layers}</ShapedArea>
  ) : (
    layers
  );
}
