import type en from '../en/create';

export default {
  title: 'Crear'
} satisfies typeof en;
