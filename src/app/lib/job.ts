import { Failure } from './failure';
import type { Services } from './services';
import type { EventLoop } from './services/system';

/** How a screen watches and cancels long work. */
export interface Job {
  signal?: AbortSignal;
  /** The share that is done, from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Counts finished work. Throws `cancelled` once the job was cancelled. */
export type Step = (amount: number) => Promise<void>;

interface Pacing {
  clock: Pick<Services['clock'], 'uptime'>;
  system: EventLoop;
}

/** Paces work of a known total, so that the screen keeps answering. */
export function pace(
  { clock, system }: Pacing,
  total: number,
  { signal, onProgress }: Job = {}
): Step {
  let done = 0;
  let sliceStart = clock.uptime();
  return async amount => {
    done += amount;
    onProgress?.(done < total ? done / total : 1);
    if (clock.uptime() - sliceStart >= system.timeSliceMs) {
      await system.yieldToEventLoop();
      sliceStart = clock.uptime();
    }
    if (signal?.aborted) throw new Failure('cancelled');
  };
}

/** Their waits overlap, and together they still take less than a frame. */
const AT_ONCE = 10;

/** Maps items a few at a time, without stalling the screen on a long list. */
export async function mapPaced<Item, Result>(
  services: Pacing,
  items: Item[],
  map: (item: Item) => Promise<Result>
): Promise<Result[]> {
  const step = pace(services, items.length);
  const results: Result[] = [];
  while (results.length < items.length) {
    const batch = items.slice(results.length, results.length + AT_ONCE);
    results.push(...(await Promise.all(batch.map(item => map(item)))));
    await step(batch.length);
  }
  return results;
}
