import type en from '../en/more';

export default {
  title: 'Más',
  lookAhead: 'Mira al futuro',
  thisPhone: 'En este teléfono',
  app: 'Amberpost',
  travelerHint: 'Compara fotos de antes y después',
  predictionsHint: 'Predice hoy y compruébalo en unos años',
  usage: '{{used, number}} de {{max}} cápsulas gratis',
  full: 'Plan gratuito lleno',
  owned: 'Tuyo para siempre',
  promise: 'Amberpost no envía nada a ninguna parte.'
} satisfies typeof en;
