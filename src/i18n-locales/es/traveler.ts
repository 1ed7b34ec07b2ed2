import type en from '../en/traveler';

export default {
  title: 'Viaje en el tiempo'
} satisfies typeof en;
