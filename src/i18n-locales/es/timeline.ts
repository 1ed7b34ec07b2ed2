import type en from '../en/timeline';

export default {
  title: 'Cronología'
} satisfies typeof en;
