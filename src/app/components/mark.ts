// Amberpost's mark on a 100 by 100 grid: a wax seal stamped with an envelope.
// The app, its icons and its splash are all drawn from these paths.
const LOBES = 12;

function rimPoint(index: number): string {
  const angle = ((index + 0.5) / LOBES) * 2 * Math.PI;
  return [Math.sin(angle), -Math.cos(angle)]
    .map(offset => (50 + 44 * offset).toFixed(2))
    .join(' ');
}

export const MARK = {
  /** Filled in amber. */
  wax: `M${rimPoint(0)}${Array.from(
    { length: LOBES },
    (_, index) => `A14 14 0 0 1 ${rimPoint(index + 1)}`
  ).join('')}Z`,
  /** The pressed disc, filled in the other amber. */
  disc: 'M50 16a34 34 0 1 0 0 68a34 34 0 1 0 0-68Z',
  /** The flap and the pocket, filled in the wax's colour. */
  envelope:
    'M33 36h34a3 3 0 0 1 2.4 1.2L50 51L30.6 37.2A3 3 0 0 1 33 36ZM30 41.5L50 55.7L70 41.5V61a3 3 0 0 1-3 3H33a3 3 0 0 1-3-3Z'
};
