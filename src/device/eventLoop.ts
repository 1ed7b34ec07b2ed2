// React Native's `setImmediate` is a microtask, so it cannot be used to yield.
import { Platform } from 'react-native';
import type { EventLoop } from '~/app/lib/services/system';

/** Timers stop in the background. Idle callbacks do not, and add no delay. */
const androidEventLoop: EventLoop = {
  timeSliceMs: 2,
  yieldToEventLoop: () =>
    new Promise(resolve => requestIdleCallback(() => resolve()))
};

/**
 * A timer returns to the run loop, which drains the autorelease pool. It fires
 * on the next display frame, so a time slice must fill most of a 60 Hz frame:
 * a job is idle for the remainder.
 */
const iosEventLoop: EventLoop = {
  timeSliceMs: 14,
  yieldToEventLoop: () => new Promise(resolve => setTimeout(resolve, 0))
};

export const eventLoop =
  Platform.OS === 'android' ? androidEventLoop : iosEventLoop;
