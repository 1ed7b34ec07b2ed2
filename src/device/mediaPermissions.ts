import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync
} from 'expo-audio';
import {
  getCameraPermissionsAsync,
  requestCameraPermissionsAsync
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { MediaAccess } from '~/app/lib/services/media';
import type { Permission } from '~/app/lib/services/system';
import { currentPermission, promptAnswer } from './permissions';

const PERMISSION_APIS = {
  camera: {
    get: getCameraPermissionsAsync,
    request: requestCameraPermissionsAsync
  },
  microphone: {
    get: getRecordingPermissionsAsync,
    request: requestRecordingPermissionsAsync
  }
};

const requestedSinceLaunch = new Set<MediaAccess>();

export async function getMediaPermission(
  access: MediaAccess
): Promise<Permission> {
  // The system photo picker needs no permission.
  if (access === 'photos') return 'granted';
  const permission = currentPermission(await PERMISSION_APIS[access].get());

  // On Android, Expo persists a dismissed dialog as a permanent denial, and
  // only another request corrects that value.
  const mayBeStale =
    Platform.OS === 'android' && !requestedSinceLaunch.has(access);
  return permission === 'denied' && mayBeStale ? 'undecided' : permission;
}

export async function requestMediaPermission(
  access: MediaAccess
): Promise<Permission> {
  if (access === 'photos') return 'granted';
  // On Android, even a redundant request pauses the activity.
  if ((await getMediaPermission(access)) === 'granted') return 'granted';
  requestedSinceLaunch.add(access);
  return promptAnswer(await PERMISSION_APIS[access].request());
}
