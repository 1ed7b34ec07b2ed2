import { createRef, useCallback } from 'react';
import { useSheets } from '~/common/ui';
import JobSheet, { type JobDisplay } from '../components/JobSheet';
import type { Job } from '../lib/job';
import { useServices } from './useServices';

/** Work that ends sooner would only flash the sheet. */
const SHOW_AFTER_MS = 200;

type RunJob = <T>(title: string, work: (job: Job) => Promise<T>) => Promise<T>;

/** Runs long work behind the progress ring, with Cancel and the screen awake. */
export function useJob(): RunJob {
  const { system } = useServices();
  const { show } = useSheets();
  return useCallback(
    async (title, work) => {
      const controller = new AbortController();
      const display = createRef<JobDisplay>();
      let hide = (): void => {};
      let hidden: Promise<unknown> = Promise.resolve();
      const timer = setTimeout(() => {
        hidden = show(
          close => {
            hide = close;
            return (
              <JobSheet
                ref={display}
                title={title}
                onCancel={() => controller.abort()}
              />
            );
          },
          { dismissable: false }
        );
      }, SHOW_AFTER_MS);
      const letSleep = system.keepAwake();
      try {
        return await work({
          signal: controller.signal,
          onProgress: share => display.current?.showProgress(share)
        });
      } finally {
        letSleep();
        clearTimeout(timer);
        hide();
        await hidden;
      }
    },
    [show, system]
  );
}
