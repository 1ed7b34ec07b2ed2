import type en from '../en/alerts';

export default {
  capsule: 'Una cápsula está lista para abrirse.',
  prediction: 'Una predicción está lista para evaluarse.',
  project: 'Es hora de hacer la foto del después.',
  daily: 'Tómate un momento para pensar en tu día.'
} satisfies typeof en;
