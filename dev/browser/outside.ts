import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import type { Unsubscribe } from '~/app/lib/services/clock';

export const appRoot = (): HTMLElement => document.getElementById('root')!;

/** Shows something outside the app's tree until the result is called. */
export function showOutside(element: ReactElement): Unsubscribe {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  root.render(element);
  return () => {
    root.unmount();
    container.remove();
  };
}
