import { bareRoom, cake, finishedRoom, windowsill } from './indoors';
import { balloons, beach, camp, city, lake } from './outdoors';
import { HEIGHT, WIDTH } from './shapes';

const SCENES = {
  balloons,
  bareRoom,
  beach,
  cake,
  camp,
  city,
  finishedRoom,
  lakeAtDawn: () =>
    lake('#6fa3cf', '#ffd9b0', ['#9aa5c9', '#6c7fae', '#435a85'], '#1c3144'),
  lakeInAutumn: () =>
    lake('#f0b47a', '#fff0d4', ['#e0a184', '#cc6f4e', '#9c3f30'], '#4a2320'),
  seedling: () => windowsill(1),
  plant: () => windowsill(6)
};

export type Scene = keyof typeof SCENES;

/** Gives a scene as a JPEG. */
export type Photograph = (scene: Scene) => Promise<Uint8Array>;

export const sceneSvg = (scene: Scene): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${SCENES[scene]()}</svg>`;
