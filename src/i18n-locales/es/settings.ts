import type en from '../en/settings';

export default {
  title: 'Ajustes'
} satisfies typeof en;
