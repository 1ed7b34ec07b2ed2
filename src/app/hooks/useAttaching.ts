import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  attachAll,
  dropPlainFiles,
  giveUp,
  type Leftovers,
  mediaOf,
  type Unattached
} from '../lib/drafts/attaching';
import type { MediaAccess, PlainMedia } from '../lib/services/media';
import { useJob } from './useJob';
import { useJournal } from './useJournal';

export interface Attaching extends Leftovers {
  /** Where files are on their way from. A picker can take long to convert. */
  source: MediaAccess | null;
  add(
    draftId: string,
    source: MediaAccess,
    obtain: () => Promise<PlainMedia[]>
  ): Promise<void>;
  /** Says whether all that waited is in the draft now. */
  retry(draftId: string): Promise<boolean>;
  drop(item: Unattached): Promise<void>;
}

/** Files on their way into the draft. None stays plain once the screen closes. */
export function useAttaching(): Attaching {
  const { t } = useTranslation();
  const journal = useJournal();
  const runJob = useJob();
  const [source, setSource] = useState<MediaAccess | null>(null);
  const [waiting, setWaiting] = useState<Unattached[]>([]);
  const [refused, setRefused] = useState<Unattached[]>([]);

  /** All that ever waited here. Null once the screen has closed. */
  const held = useRef<PlainMedia[]>(null);
  useEffect(() => {
    const items = (held.current = []);
    return () => {
      held.current = null;
      void dropPlainFiles(journal, items);
    };
  }, [journal]);

  const encrypt = async (
    draftId: string,
    batch: PlainMedia[],
    precious: boolean
  ): Promise<boolean> => {
    if (batch.length === 0) return true;
    const left = await runJob(t('create.attach.encrypting'), job =>
      attachAll(journal, draftId, batch, { ...job, precious })
    );
    if (held.current) held.current.push(...mediaOf(left.waiting));
    else await giveUp(journal, left);
    setRefused(left.refused);
    setWaiting(earlier => [
      ...earlier.filter(({ media }) => !batch.includes(media)),
      ...left.waiting
    ]);
    return left.waiting.length + left.refused.length === 0;
  };

  return {
    source,
    waiting,
    refused,
    async add(draftId, from, obtain) {
      setSource(from);
      setRefused([]);
      try {
        await encrypt(draftId, await obtain(), from !== 'photos');
      } finally {
        setSource(null);
      }
    },
    retry: draftId => encrypt(draftId, mediaOf(waiting), true),
    drop(item) {
      setWaiting(earlier => earlier.filter(other => other !== item));
      return dropPlainFiles(journal, [item.media]);
    }
  };
}
