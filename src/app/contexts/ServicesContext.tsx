import {
  createContext,
  type ReactElement,
  type ReactNode,
  useState
} from 'react';
import type { Services } from '../lib/services';
import { createTicker, type Ticker } from '../lib/time/ticker';
import {
  createUnfinishedWork,
  type UnfinishedWork
} from '../lib/unfinishedWork';
import type { NativeViews } from '../nativeViews';

export interface Handed {
  services: Services;
  views: NativeViews;
}

export const ServicesContext = createContext<
  (Handed & { ticker: Ticker; unfinished: UnfinishedWork }) | null
>(null);

/** Provides what the entry point handed in. */
export function ServicesProvider({
  services,
  views,
  children
}: Handed & { children: ReactNode }): ReactElement {
  const [value] = useState(() => ({
    services,
    views,
    ticker: createTicker(services),
    unfinished: createUnfinishedWork()
  }));
  return <ServicesContext value={value}>{children}</ServicesContext>;
}
