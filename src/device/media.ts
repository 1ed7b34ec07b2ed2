import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync
} from 'expo-audio';
import * as Picker from 'expo-image-picker';
import { removeQuietly } from '~/app/lib/bytes/fileStreams';
import type { Media, PlainMedia } from '~/app/lib/services/media';
import { files, PICKER_FOLDER } from './files';
import { currentPermission, promptAnswer } from './permissions';

const PERMISSIONS = {
  camera: {
    read: Picker.getCameraPermissionsAsync,
    ask: Picker.requestCameraPermissionsAsync
  },
  microphone: {
    read: getRecordingPermissionsAsync,
    ask: requestRecordingPermissionsAsync
  }
};

/** JPEG and H.264 from an iPhone, so that an export opens anywhere. */
const PORTABLE: Picker.ImagePickerOptions = {
  preferredAssetRepresentationMode:
    Picker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  videoExportPreset: Picker.VideoExportPreset.H264_1920x1080,
  shouldDownloadFromNetwork: true
};

const CHOICES = {
  onePhoto: { mediaTypes: ['images'] },
  photosAndVideos: {
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    orderedSelection: true
  }
} satisfies Record<string, Picker.ImagePickerOptions>;

const toMedia = (assets: Picker.ImagePickerAsset[] | null): PlainMedia[] =>
  (assets ?? []).flatMap(({ type, uri, mimeType, duration }): PlainMedia[] => {
    if (type === 'video') {
      const durationSec = duration ? Math.round(duration / 1000) : null;
      return [
        { kind: 'video', uri, mime: mimeType ?? 'video/mp4', durationSec }
      ];
    }
    // For an item of unknown type Android gives the owner's original, not a
    // copy, and the app removes what it is given.
    if (type !== 'image') return [];
    return [
      { kind: 'photo', uri, mime: mimeType ?? 'image/jpeg', durationSec: null }
    ];
  });

async function pickFromLibrary(
  choice: Picker.ImagePickerOptions
): Promise<PlainMedia[]> {
  const earlier = await files.list(PICKER_FOLDER);
  let picked: PlainMedia[] = [];
  try {
    const options = { ...PORTABLE, ...choice };
    picked = toMedia((await Picker.launchImageLibraryAsync(options)).assets);
    return picked;
  } finally {
    // The picker leaves a plain copy of each video from before converting it.
    for (const name of await files.list(PICKER_FOLDER)) {
      const wanted =
        earlier.includes(name) || picked.some(({ uri }) => uri.endsWith(name));
      if (!wanted) await removeQuietly(files, `${PICKER_FOLDER}/${name}`);
    }
  }
}

let picking = false;

export const media: Media = {
  permission: async access =>
    access === 'photos'
      ? 'granted'
      : currentPermission(await PERMISSIONS[access].read()),

  requestPermission: async access =>
    access === 'photos'
      ? 'granted'
      : promptAnswer(await PERMISSIONS[access].ask()),

  async pick(what) {
    // A second pick would clear away the first one's files.
    if (picking) return [];
    picking = true;
    return pickFromLibrary(CHOICES[what]).finally(() => (picking = false));
  },

  async interruptedPick() {
    const result = await Picker.getPendingResultAsync();
    return result && 'assets' in result ? toMedia(result.assets) : [];
  }
};
