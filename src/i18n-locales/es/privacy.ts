import type en from '../en/privacy';

export default {
  title: 'Sobre la privacidad'
} satisfies typeof en;
