// Where the two photos lie. An aspect is width over height, once upright.
import type { Adjustment, PhotoRole } from './kinds';

export interface Size {
  width: number;
  height: number;
}

/** From the centre of whatever holds it, right and down. */
export interface Point {
  x: number;
  y: number;
}

/** A photo's size, where its centre is, and how far it is turned about it. */
export interface Placement extends Size, Point {
  degrees: number;
}

export const UNADJUSTED: Adjustment = { x: 0, y: 0, scale: 1, degrees: 0 };

/** A stage any thinner has no room for a handle, so such a photo is cropped. */
const STAGE_ASPECTS = { min: 0.45, max: 3 };

/** A pair that shares less than this is shown whole, gaps and all. */
const SMALLEST_CROP = 0.25;
const CROP_STEP = 0.0025;
const CROP_ROUNDS = 8;
const TOLERANCE = 1e-6;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Clockwise, about the centre. */
export function turn({ x, y }: Point, degrees: number): Point {
  'worklet';
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

const sized = (width: number, aspect: number): Size => ({
  width,
  height: width / aspect
});

const cover = (aspect: number, box: Size): Size =>
  sized(Math.max(box.width, box.height * aspect), aspect);

export const contain = (aspect: number, box: Size): Size =>
  sized(Math.min(box.width, box.height * aspect), aspect);

export const stageAspect = (beforeAspect: number): number =>
  clamp(beforeAspect, STAGE_ASPECTS.min, STAGE_ASPECTS.max);

/** The nearest centre that keeps `crop` within `photo`, if it fits at all. */
function pullInside(photo: Placement, crop: Size, centre: Point): Point | null {
  const axis = turn({ x: 1, y: 0 }, photo.degrees);
  const [cos, sin] = [Math.abs(axis.x), Math.abs(axis.y)];
  const slackX = (photo.width - crop.width * cos - crop.height * sin) / 2;
  const slackY = (photo.height - crop.width * sin - crop.height * cos) / 2;
  if (Math.min(slackX, slackY) < -TOLERANCE) return null;
  const local = turn(
    { x: centre.x - photo.x, y: centre.y - photo.y },
    -photo.degrees
  );
  const { x, y } = turn(
    { x: clamp(local.x, -slackX, slackX), y: clamp(local.y, -slackY, slackY) },
    photo.degrees
  );
  return { x: x + photo.x, y: y + photo.y };
}

/** The largest crop in the stage's shape that both photos fill. */
function sharedCrop(
  stage: Size,
  { before, after }: Record<PhotoRole, Placement>
): Point & { share: number } {
  for (let share = 1; share >= SMALLEST_CROP; share -= CROP_STEP) {
    const crop = { width: stage.width * share, height: stage.height * share };
    let centre: Point | null = { x: 0, y: 0 };
    for (let round = 0; centre && round < CROP_ROUNDS; round++) {
      const inAfter = pullInside(after, crop, centre);
      centre = inAfter && pullInside(before, crop, inAfter);
      if (!inAfter || !centre) break;
      if (Math.hypot(centre.x - inAfter.x, centre.y - inAfter.y) < TOLERANCE) {
        return { ...centre, share };
      }
    }
  }
  return { x: 0, y: 0, share: 1 };
}

/**
 * Lays both photos on a stage, lined up and enlarged to the part that they
 * share, so that a moved or turned photo leaves no empty corner.
 */
export function placePair(
  stage: Size,
  pair: Record<PhotoRole, { aspect: number }>,
  adjustment: Adjustment | null
): Record<PhotoRole, Placement> {
  const { x, y, scale, degrees } = adjustment ?? UNADJUSTED;
  const before = {
    ...cover(pair.before.aspect, stage),
    x: 0,
    y: 0,
    degrees: 0
  };
  const after = {
    ...sized(cover(pair.after.aspect, before).width * scale, pair.after.aspect),
    x: x * before.width,
    y: y * before.height,
    degrees
  };
  const crop = sharedCrop(stage, { before, after });
  const enlarge = (photo: Placement): Placement => ({
    width: photo.width / crop.share,
    height: photo.height / crop.share,
    x: (photo.x - crop.x) / crop.share,
    y: (photo.y - crop.y) / crop.share,
    degrees: photo.degrees
  });
  return { before: enlarge(before), after: enlarge(after) };
}
