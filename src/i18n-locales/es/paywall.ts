import type en from '../en/paywall';

export default {
  title: 'Premium'
} satisfies typeof en;
