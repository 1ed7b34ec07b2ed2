// After MediaHandler, DocumentPickerModule and SharingModule, .kt and .swift.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { basename } from 'node:path';
import { outsideUri, pathOf } from './fileSystem';
import {
  askPermission,
  folders,
  isIos,
  phone,
  put,
  readPermission
} from './phone';

function toAsset({ mime, content, milliseconds }, { videoExportPreset }) {
  const [type, extension] = mime.split('/');
  const copy = () =>
    put(`${folders.cache}/ImagePicker/${randomUUID()}.${extension}`, content);
  if (type === 'image') return { type, uri: copy(), mimeType: mime };
  if (type !== 'video') {
    const original = `${folders.outside}/original`;
    if (content) put(original, content);
    return { type: null, uri: outsideUri(original) };
  }
  // iOS converts from a first copy, and leaves that behind.
  if (isIos && videoExportPreset) copy();
  return { type, uri: copy(), mimeType: mime, duration: milliseconds };
}

const toResult = assets =>
  assets.length > 0
    ? { canceled: false, assets }
    : { canceled: true, assets: null };

export const ExponentImagePicker = {
  getCameraPermissionsAsync: async () => readPermission('camera'),
  requestCameraPermissionsAsync: async () => askPermission('camera'),
  launchImageLibraryAsync: jest.fn(async options =>
    toResult(phone.picks.map(pick => toAsset(pick, options)))
  ),
  async getPendingResultAsync() {
    const picks = phone.pendingPicks;
    phone.pendingPicks = null;
    return picks && toResult(picks.map(pick => toAsset(pick, {})));
  }
};

export const ExpoDocumentPicker = {
  async getDocumentAsync({ copyToCacheDirectory }) {
    if (copyToCacheDirectory) throw new Error('This would block the screen');
    return toResult(
      phone.picks.map(({ name, content }) => {
        const path = `${isIos ? `${folders.tmp}/Inbox` : folders.outside}/${name}`;
        put(path, content);
        return { uri: outsideUri(path), name, size: content.length };
      })
    );
  }
};

export const ExpoSharing = {
  async shareAsync(uri) {
    const path = pathOf(uri);
    const content = fs.readFileSync(path, 'utf8');
    if (!phone.cancelsSheets)
      phone.shared.push({ name: basename(path), content });
  }
};
