import { type ReactNode, useState } from 'react';
import PrivateImage from '../components/media/PrivateImage';
import Backstage from '../components/traveler/Backstage';
import type { FailureCode } from '../lib/failure';
import type { SealedFile } from '../lib/storage/sealedFiles';
import type { PhotoRole } from '../lib/traveler/kinds';
import { usePlainCopy } from './usePlainCopy';

export interface Picture {
  uri: string;
  /** Width over height, once upright. */
  aspect: number;
}

export type Pair = Record<PhotoRole, Picture>;

export interface MeasuredPhoto {
  picture: Picture | null;
  failure: FailureCode | null;
  /** Does the measuring. Render it anywhere: it is invisible. */
  gauge: ReactNode;
}

// Android reports the size that it scaled the photo down to, in whole pixels,
// so only the ratio counts, and a smaller view would make that coarse.
const GAUGE_SIZE = { width: 400, height: 400 };

/** Decrypts a photo, and has the system's own decoder say what shape it is. */
export function useMeasuredPhoto(sealed: SealedFile): MeasuredPhoto {
  const { uri, failure } = usePlainCopy(sealed, true);
  const [result, setResult] = useState<Picture>();
  const nothing = { picture: null, failure: null, gauge: null };

  if (uri === null) return { ...nothing, failure };
  if (result?.uri === uri) {
    return result.aspect > 0
      ? { ...nothing, picture: result }
      : { ...nothing, failure: 'notAPicture' };
  }
  return {
    ...nothing,
    gauge: (
      <Backstage>
        <PrivateImage
          uri={uri}
          label=""
          loading="eager"
          style={GAUGE_SIZE}
          onLoad={({ source }) =>
            setResult({ uri, aspect: source.width / source.height })
          }
          onError={() => setResult({ uri, aspect: 0 })}
        />
      </Backstage>
    )
  };
}
