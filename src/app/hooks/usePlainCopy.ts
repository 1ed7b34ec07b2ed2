import { useEffect, useMemo, useState } from 'react';
import { type FailureCode, failureCode } from '../lib/failure';
import { queueDisplayCopy } from '../lib/media/displayCopy';
import type { SealedFile } from '../lib/storage/sealedFiles';
import { useJournal } from './useJournal';

interface PlainCopy {
  /** What an image view loads. Null until the file has decrypted. */
  uri: string | null;
  failure: FailureCode | null;
}

const WAITING: PlainCopy = { uri: null, failure: null };

/** A decrypted copy that lasts as long as the caller is mounted. */
export function usePlainCopy(
  { table, id, file, mime, bytes }: SealedFile,
  urgent = false
): PlainCopy {
  const journal = useJournal();
  // A query that runs again gives new objects for the same files.
  const sealed = useMemo(
    () => ({ table, id, file, mime, bytes }),
    [table, id, file, mime, bytes]
  );
  const [result, setResult] = useState<PlainCopy & { of: SealedFile }>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const settle = (outcome: Partial<PlainCopy>): void => {
      if (!signal.aborted) setResult({ ...WAITING, ...outcome, of: sealed });
    };
    queueDisplayCopy(journal, sealed, { signal, urgent }).then(
      uri => settle({ uri }),
      (error: unknown) => settle({ failure: failureCode(error) })
    );
    return () => controller.abort();
  }, [journal, sealed, urgent]);

  return result?.of === sealed ? result : WAITING;
}
