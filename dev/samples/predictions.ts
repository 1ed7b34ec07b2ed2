import type { Outcome, PredictionCategory } from '~/app/lib/predictions/kinds';

export interface StoryPrediction {
  statement: string;
  category: PredictionCategory;
  confidence: number | null;
  daysAgo: number;
  years: number;
  outcome?: Outcome;
}

export const PREDICTIONS: StoryPrediction[] = [
  {
    statement: 'I will run a half marathon in under two hours.',
    category: 'health',
    confidence: 60,
    daysAgo: 2,
    years: 1
  },
  {
    statement: 'We will still be living in this apartment.',
    category: 'personal',
    confidence: 75,
    daysAgo: 18,
    years: 3
  },
  {
    statement: 'Most buses in town will be electric.',
    category: 'tech',
    confidence: 70,
    daysAgo: 400,
    years: 5
  },
  {
    statement: 'I will be leading a team of my own.',
    category: 'career',
    confidence: 65,
    daysAgo: 734,
    years: 2
  },
  {
    statement: 'Theo will really buy a boat.',
    category: 'other',
    confidence: 55,
    daysAgo: 900,
    years: 2,
    outcome: 'didntHappen'
  },
  {
    statement: 'I will have three months of rent saved.',
    category: 'money',
    confidence: 80,
    daysAgo: 1000,
    years: 2,
    outcome: 'cameTrue'
  },
  {
    statement: 'I will have changed jobs.',
    category: 'career',
    confidence: 90,
    daysAgo: 1200,
    years: 2,
    outcome: 'cameTrue'
  },
  {
    statement: 'The new bridge will open on time.',
    category: 'world',
    confidence: 70,
    daysAgo: 1400,
    years: 1,
    outcome: 'didntHappen'
  },
  {
    statement: 'I will have been to Japan.',
    category: 'personal',
    confidence: 85,
    daysAgo: 1600,
    years: 4,
    outcome: 'cameTrue'
  },
  {
    statement: 'I will swim a kilometer without stopping.',
    category: 'health',
    confidence: null,
    daysAgo: 1750,
    years: 1,
    outcome: 'cameTrue'
  }
];
