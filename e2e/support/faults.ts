import type { BrowserContext } from '@playwright/test';

/** `blob:`, `data:` and `file:` addresses have no host. */
export const leavesMachine = (url: string) =>
  !['', 'localhost', '127.0.0.1'].includes(new URL(url).hostname);

/** Adds each page error and each request to another machine to `faults`. */
export function watchForFaults(context: BrowserContext, faults: string[]) {
  const check = (request: { url(): string }) => {
    if (leavesMachine(request.url())) faults.push(`Request: ${request.url()}`);
  };
  context.on('request', check);
  context.on('page', page => page.on('websocket', check));
  context.on('weberror', fault => {
    const { stack, message } = fault.error();
    faults.push(`Page error: ${stack || message}`);
  });
}
