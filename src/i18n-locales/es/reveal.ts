import type en from '../en/reveal';

export default {
  title: 'Tu cápsula'
} satisfies typeof en;
