import type { Media, PlainMedia } from '~/app/lib/services/media';
import type { Handset } from '../handset/handset';
import { createPermissions } from '../handset/permissions';
import { measureDuration, unload } from './duration';
import type { BrowserFiles } from './files';
import { chooseFiles, requirePermission } from './systemScreens';

const CHOICES = {
  photosAndVideos: { accept: 'image/*,video/*', multiple: true },
  onePhoto: { accept: 'image/*', multiple: false }
};

async function videoSeconds(file: File): Promise<number | null> {
  const video = document.createElement('video');
  const url = URL.createObjectURL(file);
  Object.assign(video, { preload: 'metadata', src: url });
  const seconds = await measureDuration(video);
  unload(video);
  URL.revokeObjectURL(url);
  return seconds === null ? null : Math.round(seconds);
}

export function createMedia(handset: Handset, files: BrowserFiles): Media {
  const takeIn = async (file: File): Promise<PlainMedia> => {
    const isVideo = file.type.startsWith('video/');
    return {
      kind: isVideo ? 'video' : 'photo',
      uri: await files.takeCopy(file),
      mime: file.type,
      durationSec: isVideo ? await videoSeconds(file) : null
    };
  };
  return {
    ...createPermissions(handset),
    async pick(what) {
      requirePermission(handset, 'photos');
      const chosen = await chooseFiles(handset, CHOICES[what]);
      // Sequential, because concurrent copies starve the page's timers.
      const picked: PlainMedia[] = [];
      for (const file of chosen) picked.push(await takeIn(file));
      return picked;
    },
    // A reload closes the browser's chooser, so no pick outlives the app.
    interruptedPick: async () => []
  };
}
