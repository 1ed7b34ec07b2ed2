import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** A picture that fills its parent and never reaches an image cache. */
export default function PrivateImage({
  uri,
  label,
  ...props
}: Omit<ImageProps, 'source' | 'placeholder' | 'cachePolicy'> & {
  /** From `Files.displayUri`. */
  uri: string;
  /** Empty where the control around it carries the name. */
  label: string;
}): ReactElement {
  return (
    <Image
      source={{ uri }}
      accessible={label !== ''}
      accessibilityLabel={label}
      accessibilityIgnoresInvertColors
      draggable={false}
      // Without it, iOS decodes at full size and downscales on the UI thread.
      enforceEarlyResizing
      style={StyleSheet.absoluteFill}
      {...props}
      cachePolicy="none"
    />
  );
}
