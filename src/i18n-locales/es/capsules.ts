import type en from '../en/capsules';

export default {
  title: 'Cápsulas'
} satisfies typeof en;
