import { Directory } from 'expo-file-system';
import * as Picker from 'expo-image-picker';
import { randomUUID } from 'react-native-quick-crypto';
import { removeQuietly } from '~/app/lib/bytes/fileStreams';
import type { Media, PlainMedia } from '~/app/lib/services/media';
import { copyIntoInbox, files, INBOX, PICKER_FOLDER } from './files';
import { getMediaPermission, requestMediaPermission } from './mediaPermissions';

/** JPEG and H.264 from an iPhone, so that an export opens anywhere. */
const PORTABLE: Picker.ImagePickerOptions = {
  preferredAssetRepresentationMode:
    Picker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  // An upper bound: a smaller video keeps its size.
  videoExportPreset: Picker.VideoExportPreset.H264_3840x2160,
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

/** Exists while the latest pick was of one photo. It outlives the process. */
const ONE_PHOTO_MARK = `${files.cache}/picked-one-photo`;

/**
 * For an item of unknown type Android gives the owner's original, and the app
 * removes what it is given. Intake refuses a copy that is no picture, or is
 * missing, and says so.
 */
async function copyOf(original: string): Promise<string> {
  const uri = `${INBOX}/${randomUUID()}`;
  await copyIntoInbox(original, uri).catch(() => {});
  return uri;
}

async function toMedia({
  type,
  uri,
  mimeType,
  duration
}: Picker.ImagePickerAsset): Promise<PlainMedia> {
  if (type === 'video') {
    const durationSec = duration ? Math.round(duration / 1000) : null;
    return { kind: 'video', uri, mime: mimeType ?? 'video/mp4', durationSec };
  }
  return {
    kind: 'photo',
    uri: type === 'image' ? uri : await copyOf(uri),
    mime: mimeType ?? 'image/jpeg',
    durationSec: null
  };
}

/** Gives the assets that `choose` keeps, and removes the picker's other copies. */
async function receive(
  choose: () => Promise<Picker.ImagePickerAsset[] | null>
): Promise<PlainMedia[]> {
  const earlier = await files.list(PICKER_FOLDER);
  let picked: PlainMedia[] = [];
  try {
    picked = await Promise.all(((await choose()) ?? []).map(toMedia));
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

const pickFromLibrary = (what: keyof typeof CHOICES): Promise<PlainMedia[]> =>
  receive(async () => {
    if (what === 'onePhoto') await files.makeFolder(ONE_PHOTO_MARK);
    else await files.remove(ONE_PHOTO_MARK);
    const options = { ...PORTABLE, ...CHOICES[what] };
    return (await Picker.launchImageLibraryAsync(options)).assets;
  });

let picking = false;

export const media: Media = {
  permission: getMediaPermission,
  requestPermission: requestMediaPermission,

  async pick(what) {
    // A second pick would clear away the first one's files.
    if (picking) return [];
    picking = true;
    return pickFromLibrary(what).finally(() => (picking = false));
  },

  interruptedPick: () =>
    receive(async () => {
      const result = await Picker.getPendingResultAsync();
      if (!result || !('assets' in result)) return null;
      return new Directory(ONE_PHOTO_MARK).exists ? null : result.assets;
    })
};
