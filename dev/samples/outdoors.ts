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

function ridge(fill: string, foot: number, height: number): string {
  const { below } = seededRandom(foot * height);
  const peaks = repeat(12, step => {
    const rise = (step % 2 ? 60 + below(40) : 25 + below(30)) / 100;
    return `L${step * 125 - 90 + below(70)} ${foot - height * rise}`;
  });
  return shape(fill, `M-90 ${foot}${peaks}V${foot}Z`);
}

const pine = (fill: string, x: number, y: number, scale: number): string =>
  moved(
    `translate(${x} ${y}) scale(${scale})`,
    shape(
      fill,
      'M0-200l30 60h-14l34 60h-20l36 60H7v24H-7v-24h-59l36-60h-20l34-60h-14z'
    )
  );

function stars(depth: number): string {
  const { below } = seededRandom(depth);
  return repeat(110, () =>
    oval('#ffffffb0', below(WIDTH), below(depth), 1 + below(20) / 10)
  );
}

function ripples(x: number, top: number): string {
  const { below } = seededRandom(x);
  return repeat(11, row => {
    const width = 50 + row * 12 + below(90);
    const left = x - width / 2 + below(50) - 25;
    return box('#fff4d670', left, top + row * 19, width, 5, 3);
  });
}

export function lake(
  sky: string,
  haze: string,
  hills: [string, string, string],
  shore: string
): string {
  const range = hills
    .map((fill, layer) => ridge(fill, 560, 340 - layer * 110))
    .join('');
  return [
    wash(sky, haze, 0, 560),
    glow('#fff4d6', 760, 250, 62),
    range,
    wash(haze, sky, 560),
    `<g opacity=".35">${moved('translate(0 1008) scale(1 -.8)', range)}</g>`,
    ripples(760, 590),
    shape(shore, 'M0 760q220 10 470 140H0zM1200 810q-160 10-300 90h300z'),
    repeat(4, n => pine(shore, 55 + n * 92, 775 + n * 24, 1.9 - n * 0.35)),
    pine(shore, 1130, 830, 1.2),
    shape(shore, 'M560 690q70 14 140 0q-14 24-70 24t-70-24M622 698v-28h16v28z'),
    oval(shore, 630, 660, 9)
  ].join('');
}

export const beach = (): string =>
  [
    wash('#7b6cb5', '#ffc58a', 0, 500),
    glow('#fff1c9', 520, 450, 84),
    repeat(4, n =>
      box('#ffffff38', 90 + n * 270, 130 + ((n * 95) % 170), 240, 26, 13)
    ),
    wash('#e99a8b', '#2f8296', 500),
    ripples(520, 514),
    shape('#fff6ea', 'M0 770q200-50 420-10t400-10 380-20v170H0z'),
    shape('#eec79a', 'M0 795q220-50 430-12t400-6 370-25v150H0z'),
    shape('#fff6ea', 'M900 400v140h-78zM910 430v110h54z'),
    shape('#45365e', 'M815 548h160l-26 26H840z'),
    repeat(3, n =>
      line(
        '#45365e',
        4,
        `M${210 + n * 62} ${300 - ((n * 47) % 70)}q14-14 26 2q12-16 26-2`
      )
    )
  ].join('');

export const camp = (): string =>
  [
    wash('#0d1538', '#4a5596', 0, 700),
    stars(520),
    glow('#f4f1de', 930, 170, 44),
    ridge('#2b3569', 700, 330),
    ridge('#1d2650', 700, 170),
    box('#131a38', 0, 690, WIDTH, 210),
    repeat(6, n =>
      pine('#0b1027', n * 95 + (n > 2 ? 680 : 50), 770, 1.4 + (n % 2) * 0.6)
    ),
    shape('#f59e42', 'M500 540L330 790h340z'),
    shape('#ffe0a3', 'M500 610l-62 180h124z'),
    glow('#ffb347', 790, 780, 26),
    shape('#ff8c42', 'M790 706q52 60 30 96h-60q-22-36 30-96'),
    line('#5b3a29', 14, 'M745 815l90-14M745 801l90 14')
  ].join('');

const balloon = (fill: string, x: number, y: number, scale: number): string =>
  moved(
    `translate(${x} ${y}) scale(${scale})`,
    line('#5b3a29', 2, 'M-22 128l8 34M22 128l-8 34'),
    shape(fill, 'M-24 130C-170 10-90-100 0-100S170 10 24 130z'),
    shape('#fff6ea', 'M-14 130C-96 10-56-100 0-100S96 10 14 130z'),
    shape(fill, 'M-5 130C-34 10-22-100 0-100S34 10 5 130z'),
    box('#8a5a3b', -17, 160, 34, 26, 5)
  );

export const balloons = (): string =>
  [
    wash('#7fc0ea', '#ffedd0', 0, 760),
    glow('#fffaf0', 180, 600, 56),
    shape('#a9cba0', 'M0 700q260-130 560-20t640-50v270H0z'),
    shape('#74ad7c', 'M0 740q300 70 620-10t580 30v140H0z'),
    shape('#47875f', 'M0 830q340-90 700 10t500-10v70H0z'),
    repeat(4, n => pine('#2c6147', 150 + n * 60, 815, 0.5 + (n % 2) * 0.2)),
    balloon('#e2574c', 690, 270, 1.6),
    balloon('#f2a541', 330, 250, 0.8),
    balloon('#2f8296', 1010, 430, 0.55)
  ].join('');

export function city(): string {
  const { below } = seededRandom(7);
  const tower = (column: number): string => {
    const [left, floors] = [column * 122 - 8, 5 + below(8)];
    const top = 880 - floors * 42;
    const pane = (n: number): string =>
      box(
        below(5) < 2 ? '#ffd88a' : '#2f2b57',
        left + 18 + (n % 3) * 30,
        top + 22 + Math.floor(n / 3) * 42,
        17,
        23,
        2
      );
    return box('#1c1a3d', left, top, 114, 600) + repeat(floors * 3, pane);
  };
  return [
    wash('#232760', '#f59a7b'),
    stars(260),
    glow('#fff4d6', 270, 170, 40),
    repeat(14, n => box('#55427a', n * 88, 340 + below(220), 80, 600)),
    repeat(10, tower)
  ].join('');
}
