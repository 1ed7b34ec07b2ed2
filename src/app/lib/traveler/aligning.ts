import { clamp, type Point, type Size, turn } from './geometry';
import type { Adjustment } from './kinds';

/** One step of a gesture, or one press of a button. */
export interface Move extends Partial<Adjustment> {
  /** The spot that stays put while zooming or turning, in points. */
  pivot?: Point;
}

const MIN_SCALE = 0.3;
const MAX_SCALE = 5;

/** Keeps a part of the after photo over the before, so it is never lost. */
const MAX_OVERHANG = 0.4;

/** `frame` is the before photo's size on screen. Runs on the UI thread too. */
export function applyMove(
  from: Adjustment,
  move: Move,
  frame: Size
): Adjustment {
  'worklet';
  const { x = 0, y = 0, degrees = 0, pivot = { x: 0, y: 0 } } = move;
  const scale = clamp(from.scale * (move.scale ?? 1), MIN_SCALE, MAX_SCALE);
  const zoom = scale / from.scale;
  const arm = turn(
    {
      x: (from.x * frame.width - pivot.x) * zoom,
      y: (from.y * frame.height - pivot.y) * zoom
    },
    degrees
  );
  const reach = scale / 2 + MAX_OVERHANG;
  const turned = from.degrees + degrees;
  return {
    x: clamp((pivot.x + arm.x) / frame.width + x, -reach, reach),
    y: clamp((pivot.y + arm.y) / frame.height + y, -reach, reach),
    scale,
    degrees: turned - 360 * Math.round(turned / 360)
  };
}
