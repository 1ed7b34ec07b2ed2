import type en from '../en/predictions';

export default {
  title: 'Predicciones'
} satisfies typeof en;
