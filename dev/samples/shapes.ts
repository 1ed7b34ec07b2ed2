// SVG fragments on a canvas of 1200 by 900.
export const WIDTH = 1200;
export const HEIGHT = 900;

export const repeat = (
  count: number,
  draw: (index: number) => string
): string => Array.from({ length: count }, (_, index) => draw(index)).join('');

export const shape = (fill: string, path: string): string =>
  `<path fill="${fill}" d="${path}"/>`;

export const line = (colour: string, width: number, path: string): string =>
  `<path fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" d="${path}"/>`;

export const oval = (
  fill: string,
  x: number,
  y: number,
  across: number,
  down = across
): string =>
  `<ellipse fill="${fill}" cx="${x}" cy="${y}" rx="${across}" ry="${down}"/>`;

export const box = (
  fill: string,
  x: number,
  y: number,
  width: number,
  height: number,
  radius = 0
): string =>
  `<rect fill="${fill}" x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"/>`;

export const moved = (transform: string, ...parts: string[]): string =>
  `<g transform="${transform}">${parts.join('')}</g>`;

/** A band across the canvas that fades from one colour down to another. */
export function wash(
  from: string,
  to: string,
  top = 0,
  bottom = HEIGHT
): string {
  const id = `wash${top}`;
  return (
    `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>` +
    box(`url(#${id})`, 0, top, WIDTH, bottom - top)
  );
}

/** A disc of light with a halo. `colour` has six hexadecimal digits. */
export const glow = (
  colour: string,
  x: number,
  y: number,
  radius: number
): string =>
  repeat(24, ring => oval(`${colour}06`, x, y, radius * (1.1 + ring / 10))) +
  oval(colour, x, y, radius);
