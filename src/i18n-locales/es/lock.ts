import type en from '../en/lock';

export default {
  title: 'Amberpost está bloqueado'
} satisfies typeof en;
