import { createContext } from 'react';
import { useProvided } from '~/common/hooks/useProvided';
import type { Handset, HandsetState } from '../handset/handset';

export type SystemScreen = 'home' | 'switcher';

interface Simulation {
  handset: Handset;
  state: HandsetState;
  now: number;
  /** Leaves the app for a screen of the system's. */
  leave(screen: SystemScreen): void;
  /** Brings the app back, by a tap on an alert if one is named. */
  resume(alertId?: string): void;
}

export const SimulationContext = createContext<Simulation | null>(null);

export const useSimulation = (): Simulation => useProvided(SimulationContext);
