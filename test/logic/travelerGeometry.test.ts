import fc from 'fast-check';
import { applyMove } from '~/app/lib/traveler/aligning';
import {
  placePair,
  stageAspect,
  turn,
  UNADJUSTED
} from '~/app/lib/traveler/geometry';

const between = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100);
const photo = fc.record({ aspect: between(0.2, 6) });
const adjustments = fc.record({
  x: between(-0.2, 0.2),
  y: between(-0.2, 0.2),
  scale: between(0.8, 3),
  degrees: between(-15, 15)
});

function forAnyPair(check) {
  fc.assert(
    fc.property(
      fc.record({ before: photo, after: photo }),
      adjustments,
      (pair, adjustment) => {
        const stage = {
          width: 360,
          height: 360 / stageAspect(pair.before.aspect)
        };
        check({
          pair,
          adjustment,
          stage,
          ...placePair(stage, pair, adjustment)
        });
      }
    ),
    { seed: 10, numRuns: 300 }
  );
}

const FRAME = { width: 300, height: 400 };
const UPRIGHT = { aspect: 3 / 4 };
const WHOLE = { ...FRAME, x: 0, y: 0, degrees: 0 };

describe('placing a pair', () => {
  it('centres the after photo, just large enough to cover the before', () => {
    expect(
      placePair(FRAME, { before: UPRIGHT, after: { aspect: 2 } }, null)
    ).toEqual({
      before: WHOLE,
      after: { ...WHOLE, width: 800 }
    });
  });

  it('never stretches a photo', () =>
    forAnyPair(({ pair, before, after }) => {
      expect(before.width / before.height).toBeCloseTo(pair.before.aspect);
      expect(after.width / after.height).toBeCloseTo(pair.after.aspect);
    }));

  it('keeps the photos as the owner lined them up', () =>
    forAnyPair(({ adjustment, before, after }) => {
      expect((after.x - before.x) / before.width).toBeCloseTo(adjustment.x);
      expect((after.y - before.y) / before.height).toBeCloseTo(adjustment.y);
      expect(
        Math.min(after.width / before.width, after.height / before.height)
      ).toBeCloseTo(adjustment.scale);
      expect(after.degrees).toBe(adjustment.degrees);
    }));

  it('leaves no corner of the stage empty', () =>
    forAnyPair(({ stage, before, after }) => {
      for (const { x, y, width, height, degrees } of [before, after]) {
        for (const [right, down] of [
          [-1, -1],
          [-1, 1],
          [1, -1],
          [1, 1]
        ]) {
          const corner = turn(
            {
              x: (right * stage.width) / 2 - x,
              y: (down * stage.height) / 2 - y
            },
            -degrees
          );
          expect(Math.abs(corner.x)).toBeLessThan(width / 2 + 0.01);
          expect(Math.abs(corner.y)).toBeLessThan(height / 2 + 0.01);
        }
      }
    }));

  it('crops no more than it must, and not at all when little is shared', () => {
    const place = x =>
      placePair(
        FRAME,
        { before: UPRIGHT, after: UPRIGHT },
        { ...UNADJUSTED, x }
      );
    expect(place(0.2).before.width).toBeCloseTo(300 / 0.8);
    expect(place(0.9).before).toEqual(WHOLE);
  });
});

describe('a move', () => {
  it('zooms and turns about the spot between the fingers', () => {
    const pivot = { x: 60, y: 0 };
    expect(
      applyMove(UNADJUSTED, { scale: 2, degrees: 90, pivot }, FRAME)
    ).toEqual({
      x: expect.closeTo(60 / 300),
      y: expect.closeTo(-120 / 400),
      scale: 2,
      degrees: 90
    });
  });

  it('cannot lose the photo, and keeps its turn within a half circle', () => {
    expect(
      applyMove(UNADJUSTED, { x: 9, y: -9, scale: 0, degrees: 350 }, FRAME)
    ).toEqual({
      x: 0.55,
      y: -0.55,
      scale: 0.3,
      degrees: -10
    });
  });
});
