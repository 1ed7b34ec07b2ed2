import type { Permission } from './system';

/** The app's own plain copy of a photo, video or recording. */
export interface PlainMedia {
  kind: 'photo' | 'video' | 'audio';
  /** Readable and removable through `Files`. */
  uri: string;
  /** The source's claim, which can be wrong for a converted photo. */
  mime: string;
  durationSec: number | null;
}

export type MediaAccess = 'camera' | 'microphone' | 'photos';

export interface Media {
  /** A phone's own picker needs no permission, so `photos` is granted there. */
  permission(access: MediaAccess): Promise<Permission>;
  requestPermission(access: MediaAccess): Promise<Permission>;
  /** Opens the photo library. Cancelling gives an empty list. */
  pick(what: 'photosAndVideos' | 'onePhoto'): Promise<PlainMedia[]>;
  /** The `photosAndVideos` picked while Android had destroyed the app. */
  interruptedPick(): Promise<PlainMedia[]>;
}
