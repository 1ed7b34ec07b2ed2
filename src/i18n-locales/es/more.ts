import type en from '../en/more';

export default {
  title: 'Más'
} satisfies typeof en;
