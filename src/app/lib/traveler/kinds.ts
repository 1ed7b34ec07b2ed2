import { number, object, type ZodType } from 'zod';

export const PROJECT_TYPES = [
  'fitness',
  'homeRenovation',
  'plantGrowth',
  'babyGrowth',
  'petGrowth',
  'hair',
  'other'
] as const;

export type ProjectType = (typeof PROJECT_TYPES)[number];

export const PHOTO_ROLES = ['before', 'after'] as const;

export type PhotoRole = (typeof PHOTO_ROLES)[number];

/**
 * How the after photo lies over the before photo. It starts centred, just
 * large enough to cover it, is scaled and turned about its centre, then moved.
 */
export interface Adjustment {
  /** Shares of the before photo's width and height, right and down. */
  x: number;
  y: number;
  scale: number;
  /** Clockwise. */
  degrees: number;
}

export const adjustmentRule = (): ZodType<Adjustment, Adjustment> =>
  object({
    x: number(),
    y: number(),
    scale: number().positive(),
    degrees: number()
  });
