import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState } from 'react';
import { type FailureCode, failureCode } from '../lib/failure';
import { makeDisplayCopy } from '../lib/media/displayCopy';
import type { SealedFile } from '../lib/storage/sealedFiles';
import { useJob } from './useJob';
import { useJournal } from './useJournal';
import { useLock } from './useLock';

interface Player {
  /**
   * Stops whatever else plays, and decrypts behind the ring the first time.
   * Gives the URI to play, or null if playing is no longer wanted or possible.
   */
  prepare(title: string): Promise<string | null>;
  failure: FailureCode | null;
}

/** Stops the one player that may make a sound. */
let stopCurrent: (() => void) | null = null;

function giveUpTurn(stop: () => void): void {
  if (stopCurrent !== stop) return;
  stopCurrent = null;
  stop();
}

export const stopPlaying = (): void => stopCurrent?.();

/**
 * What voice and video share. `stop`, which must be stable, is called when
 * another player starts, or when the screen or the app goes out of view.
 */
export function usePlayer(sealed: SealedFile, stop: () => void): Player {
  const journal = useJournal();
  const navigation = useContext(NavigationContext);
  const runJob = useJob();
  const copy = useRef<{ lease?: AbortController; uri?: string }>({});
  const [failure, setFailure] = useState<FailureCode | null>(null);

  useEffect(() => {
    const leave = (): void => giveUpTurn(stop);
    const stopBlur = navigation?.addListener('blur', leave);
    const stopPresence = journal.services.system.onPresence(presence => {
      if (presence === 'background') leave();
    });
    return () => {
      stopBlur?.();
      stopPresence();
      leave();
      copy.current.lease?.abort();
      copy.current = {};
    };
  }, [journal, navigation, stop]);

  // The lock's cover also comes down while the app is only inactive.
  const { locked } = useLock();
  useEffect(() => {
    if (locked) giveUpTurn(stop);
  }, [locked, stop]);

  const decrypt = async (title: string): Promise<string> => {
    const lease = new AbortController();
    copy.current = { lease };
    const uri = await runJob(title, job => {
      const cancel = (): void => lease.abort();
      job.signal?.addEventListener('abort', cancel);
      // Cancel can still be tapped while the ring slides away.
      return makeDisplayCopy(journal, sealed, {
        ...job,
        signal: lease.signal
      }).finally(() => job.signal?.removeEventListener('abort', cancel));
    });
    copy.current = { lease, uri };
    return uri;
  };

  return {
    failure,
    async prepare(title) {
      if (stopCurrent !== stop) stopCurrent?.();
      stopCurrent = stop;
      setFailure(null);
      try {
        const uri = copy.current.uri ?? (await decrypt(title));
        return stopCurrent === stop ? uri : null;
      } catch (error) {
        const code = failureCode(error);
        if (code !== 'cancelled') setFailure(code);
        return null;
      }
    }
  };
}
