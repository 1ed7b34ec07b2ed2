import type en from '../en/media';

export default {
  title: 'Adjuntos'
} satisfies typeof en;
