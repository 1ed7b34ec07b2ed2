import type { EventLoop } from '~/app/lib/services/system';

export const browserEventLoop: EventLoop = {
  timeSliceMs: 2,
  // Unlike a timer, a MessageChannel is not throttled in a hidden tab.
  yieldToEventLoop: () =>
    new Promise(resolve => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = () => {
        port1.close();
        resolve();
      };
      port2.postMessage(null);
    })
};
