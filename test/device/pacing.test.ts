import './native';
import { pace } from '~/app/lib/job';
import { system } from '~/device/system';
import { isIos } from './native/phone';

const FRAME_MS = 1000 / 60;
const WORK_MS = 1000;

/** Runs a job of 1 ms steps on a simulated clock, with the device time slice. */
async function simulateJob() {
  let elapsedMs = 0;
  let sliceStartMs = 0;
  let longestSliceMs = 0;
  async function yieldToEventLoop() {
    longestSliceMs = Math.max(longestSliceMs, elapsedMs - sliceStartMs);
    // ObjCTimerRegistry.mm schedules every timer for the next display frame.
    if (isIos) elapsedMs = Math.ceil(elapsedMs / FRAME_MS) * FRAME_MS;
    sliceStartMs = elapsedMs;
  }

  const step = pace(
    {
      clock: { uptime: () => elapsedMs },
      system: { timeSliceMs: system.timeSliceMs, yieldToEventLoop }
    },
    WORK_MS
  );
  for (let index = 0; index < WORK_MS; index++) {
    elapsedMs += 1;
    await step(1);
  }
  return { elapsedMs, longestSliceMs };
}

test('yielding adds less than 25% to a job of 1 ms steps', async () => {
  const { elapsedMs } = await simulateJob();

  expect(elapsedMs).toBeLessThan(1.25 * WORK_MS);
});

test('a job yields at least once per frame', async () => {
  const { longestSliceMs } = await simulateJob();

  expect(longestSliceMs).toBeGreaterThan(0);
  expect(longestSliceMs).toBeLessThan(FRAME_MS);
});
