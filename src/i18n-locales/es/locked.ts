import type en from '../en/locked';

export default {
  title: 'Cápsula sellada'
} satisfies typeof en;
