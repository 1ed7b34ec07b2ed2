import type { ComponentType, Ref } from 'react';
import type { View } from 'react-native';
import type { PlainMedia } from './lib/services/media';

export interface CameraHandle {
  takePhoto(): Promise<PlainMedia>;
  /** Resolves after `stopVideo`, an interruption, or just under `maxBytes`. */
  recordVideo(maxBytes: number): Promise<PlainMedia>;
  stopVideo(): void;
}

/** A bare viewfinder that fills its parent. The app draws the controls. */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  facing: 'back' | 'front';
  mode: 'photo' | 'video';
  /** Records without sound, for when the microphone is denied. */
  muted: boolean;
  onReady: () => void;
  onError: () => void;
}

/** Fills its parent and starts playing, with controls for pause and seeking. */
export interface VideoProps {
  /** From `Files.displayUri`. */
  uri: string;
  label: string;
  onError: () => void;
}

/** A compact control that shows `value` and opens the system's picker. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  /** `value` as the app formats it, for pickers that draw no control. */
  text: string;
  minimumDate?: Date;
  /** On iOS, calls `onChange` once when the popover closes, not on each step. */
  commitOnDismiss?: boolean;
  /** Gives `value` with only its date, or only its time of day, changed. */
  onChange: (value: Date) => void;
}

/** The views that only an entry point can supply. */
export interface NativeViews {
  Camera: ComponentType<CameraProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Video: ComponentType<VideoProps>;
  /**
   * Draws a mounted, non-collapsable view at its size in pixels into a JPEG
   * with no metadata. Gives a `Files` URI for the caller to remove.
   */
  capture(view: View): Promise<string>;
}
