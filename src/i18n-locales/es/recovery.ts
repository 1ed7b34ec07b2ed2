import type en from '../en/recovery';

export default {
  title: 'Amberpost'
} satisfies typeof en;
