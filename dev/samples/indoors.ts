import { seededRandom } from './random';
import {
  box,
  glow,
  line,
  moved,
  oval,
  repeat,
  shape,
  wash,
  WIDTH
} from './shapes';

const PARTY = ['#e2574c', '#f2a541', '#2f8296', '#fff6ea'];

const leaf = (rise: number, degrees: number, scale: number): string =>
  moved(
    `translate(0 ${-rise}) rotate(${degrees}) scale(${scale})`,
    shape(
      degrees > 0 ? '#3f9158' : '#5cab66',
      'M0 0C-62-40-44-116 0-156C44-116 62-40 0 0'
    ),
    line('#ffffff50', 3, 'M0-8v-116')
  );

/** A pot whose rim is at the origin, with that many pairs of leaves. */
const potted = (pairs: number): string =>
  [
    line('#3a7d4c', 5 + pairs, `M0 0v${-pairs * 62}`),
    repeat(pairs, pair => {
      const [rise, degrees] = [62 * (pair + 1), 50 + (pairs - pair) * 7];
      const scale = 0.25 + (pairs - pair) * 0.2;
      return leaf(rise, -degrees, scale) + leaf(rise, degrees, scale);
    }),
    shape('#c8693f', 'M-92 30h184l-24 140H-68z'),
    box('#dc7f52', -104, 0, 208, 42, 8)
  ].join('');

const pane = (x: number, y: number, width: number, height: number): string =>
  box('#fffdf8', x - 20, y - 20, width + 40, height + 40, 6) +
  box('#cde8f6', x, y, width, height) +
  oval('#fff8dc', x + width * 0.82, y + height * 0.2, width / 13);

export const windowsill = (pairs: number): string =>
  [
    wash('#f6ead8', '#e9d5b9'),
    pane(220, 70, 760, 650),
    shape('#b5d8cb', 'M220 620q190-90 380-20t380-40v160H220z'),
    box('#00000014', 150, 770, 900, 26),
    box('#fffdf8', 130, 730, 940, 44, 8),
    moved('translate(600 570)', potted(pairs))
  ].join('');

const room = (wall: string, floor: string): string =>
  box(wall, 0, 0, WIDTH, 700) +
  box(floor, 0, 700, WIDTH, 200) +
  repeat(11, n => line('#00000018', 3, `M${n * 120} 700l${n * 36 - 180} 200`)) +
  box('#fffdf8', 0, 676, WIDTH, 26) +
  pane(110, 150, 250, 340);

export const bareRoom = (): string =>
  [
    room('#d5cfc4', '#9d9284'),
    box('#e6e1d8', 520, 190, 230, 160, 10),
    line('#a9a193', 3, 'M1010 0l-24 90 34 50-20 80'),
    line('#4d8582', 54, 'M500 440v150M548 420v190M596 460v120'),
    line('#9a6b43', 16, 'M800 790l90-470 90 470'),
    repeat(4, n =>
      line('#9a6b43', 12, `M${869 - n * 18} ${430 + n * 92}h${42 + n * 36}`)
    ),
    box('#c49a6c', 170, 660, 210, 140, 4),
    box('#e3c9a3', 258, 660, 34, 60),
    box('#eeeeee', 560, 720, 76, 84, 6),
    box('#4d8582', 560, 744, 76, 36)
  ].join('');

export const finishedRoom = (): string =>
  [
    room('#4d8582', '#c99a66'),
    box('#f3e6d0', 56, 110, 70, 520, 10),
    box('#f3e6d0', 344, 110, 70, 520, 10),
    box('#fffdf8', 590, 180, 250, 180, 4),
    box('#f7cfa0', 606, 196, 218, 148),
    shape('#b5604a', 'M606 344l70-96 46 56 36-36 66 76z'),
    oval('#f3e6d0', 700, 810, 400, 62),
    line('#5b3a29', 14, 'M520 730v40M910 730v40'),
    box('#d9902f', 490, 490, 450, 200, 40),
    box('#eaa845', 470, 630, 490, 104, 24),
    repeat(2, n => box('#c9801f', 446 + n * 474, 570, 64, 164, 28)),
    box('#fff6ea', 540, 540, 104, 94, 20),
    line('#2d2a26', 9, 'M1080 380v380m-40 0h80'),
    glow('#ffe9b0', 1080, 350, 40),
    shape('#fff1cf', 'M1040 290h80l30 104h-140z'),
    moved('translate(220 700) scale(.55)', potted(5))
  ].join('');

export function cake(): string {
  const { below, pick } = seededRandom(5);
  const candle = (n: number): string =>
    box('#2f8296', 472 + n * 60, 380, 16, 100, 4) +
    glow('#ffd166', 480 + n * 60, 358, 13);
  return [
    wash('#f9d9cf', '#f2b5a7'),
    repeat(50, () => oval(pick(PARTY), below(WIDTH), 170 + below(520), 5)),
    line('#fff6ea', 5, 'M0 60h1200'),
    repeat(10, n => shape(PARTY[n % 4]!, `M${n * 120 + 10} 60h100l-50 96z`)),
    box('#a8714b', 0, 740, WIDTH, 160),
    oval('#fffdf8', 600, 765, 320, 40),
    box('#7a4632', 380, 480, 440, 285, 22),
    box('#f2a5b0', 380, 650, 440, 26),
    box('#fff6ea', 372, 468, 456, 76, 26),
    repeat(8, n => oval('#fff6ea', 401 + n * 57, 540, 29, 30 + (n % 3) * 12)),
    repeat(5, candle)
  ].join('');
}
