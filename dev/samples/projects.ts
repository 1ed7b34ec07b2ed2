import type { ProjectType } from '~/app/lib/traveler/kinds';
import type { Scene } from './scenes';

export interface StoryProject {
  title: string;
  type: ProjectType;
  /** In days from today. */
  days: [started: number, target: number];
  before: Scene;
  after?: Scene;
}

export const PROJECTS: StoryProject[] = [
  {
    title: 'Basil on the windowsill',
    type: 'plantGrowth',
    days: [-29, -1],
    before: 'seedling',
    after: 'plant'
  },
  {
    title: 'The reading corner',
    type: 'homeRenovation',
    days: [-12, 48],
    before: 'bareRoom'
  },
  {
    title: 'Our first living room',
    type: 'homeRenovation',
    days: [-1095, -900],
    before: 'bareRoom',
    after: 'finishedRoom'
  }
];
