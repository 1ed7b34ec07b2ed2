import { captureRef } from 'react-native-view-shot';
import type { Handed } from '~/app/contexts/ServicesContext';
import Video from '~/device/Video';
import { createClock } from '../handset/clock';
import type { Handset } from '../handset/handset';
import { createKeystore } from '../handset/keystore';
import { createNotifier } from '../handset/notifier';
import { createTestStore } from '../handset/store';
import { createSystem } from '../handset/system';
import { createBiometrics } from './biometrics';
import { createCamera } from './Camera';
import { browserEventLoop } from '../../opener/eventLoop';
import { ciphers } from '../../opener/webCiphers';
import DateTimePicker from './DateTimePicker';
import { createBrowserFiles } from './files';
import { createMedia } from './media';
import { blobOf } from './pictures';
import { region } from './region';
import { createSharing } from './sharing';
import { sql } from './sql';
import { createRecorder, voicePlayer } from './voice';

export function createStandIns(handset: Handset): Handed {
  const clock = createClock(handset);
  const files = createBrowserFiles(handset);
  return {
    services: {
      ciphers,
      clock,
      files,
      sql,
      voicePlayer,
      biometrics: createBiometrics(handset),
      keystore: createKeystore(handset),
      media: createMedia(handset, files),
      notifier: createNotifier(handset, clock),
      purchases: createTestStore(handset),
      recorder: createRecorder(handset, files, clock),
      sharing: createSharing(handset, files),
      system: createSystem(handset, {
        region,
        ...browserEventLoop,
        reload: async () => location.reload()
      })
    },
    views: {
      Camera: createCamera(handset, files),
      DateTimePicker,
      Video,
      async capture(view) {
        const jpeg = await captureRef(view, {
          format: 'jpg',
          quality: 0.92,
          result: 'data-uri'
        });
        return files.takeCopy(await blobOf(jpeg));
      }
    }
  };
}
