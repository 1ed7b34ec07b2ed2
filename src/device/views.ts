import type { NativeViews } from '~/app/nativeViews';
import Camera from './Camera';
import { capture } from './capture';
import DateTimePicker from './DateTimePicker';
import Video from './Video';

export const deviceViews: NativeViews = {
  Camera,
  DateTimePicker,
  Video,
  capture
};
