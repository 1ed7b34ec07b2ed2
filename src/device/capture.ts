import { Buffer, randomUUID } from 'react-native-quick-crypto';
import { captureRef } from 'react-native-view-shot';
import { writeFile } from '~/app/lib/bytes/fileStreams';
import type { NativeViews } from '~/app/nativeViews';
import { files, INBOX } from './files';

const QUALITY = 0.92;

export const capture: NativeViews['capture'] = async view => {
  // As a file, Android may put it in external storage, out of the sweep's reach.
  const base64 = await captureRef(view, {
    format: 'jpg',
    quality: QUALITY,
    result: 'base64',
    // By default iOS draws a view that is large or unseen as a blank.
    useRenderInContext: true
  });
  const uri = `${INBOX}/${randomUUID()}.jpg`;
  await writeFile(files, uri, sink =>
    sink.write(Buffer.from(base64, 'base64'))
  );
  return uri;
};
