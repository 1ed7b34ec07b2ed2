import type en from '../en/dashboard';

export default {
  title: 'Panel'
} satisfies typeof en;
