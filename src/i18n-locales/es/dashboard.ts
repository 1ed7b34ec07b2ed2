import type en from '../en/dashboard';

export default {
  title: 'Panel',
  streaks: {
    title: 'Rachas',
    current: 'Racha actual',
    longest: 'Mejor racha',
    about:
      'Una racha cuenta los días seguidos en los que sellaste al menos una cápsula. Tienes hasta la medianoche para mantenerla.\n\nCada día se cuenta según el lugar donde estabas al sellar. Ni viajar, ni el cambio de hora, ni eliminar una cápsula te quitan un día.'
  },
  nudges: {
    first: 'Sella tu primera cápsula y hoy será el primer día.',
    again: 'Sella una cápsula hoy para empezar otra racha.',
    keep: 'Sella una cápsula antes de medianoche para mantenerla.',
    done: 'Hoy ya está sellado. Hasta mañana.'
  },
  create: 'Escribir la cápsula de hoy',
  week: 'Esta semana',
  month: 'Este mes',
  chart: '{{title}}, gráfico de barras. {{bars}}',
  noBars: 'Ninguna cápsula por ahora.',
  span: 'Del {{first}} al {{last}}',
  next: 'Próximas aperturas',
  noneLocked:
    'Ahora no hay nada sellado. Aquí verás la cuenta atrás de tus cinco próximas aperturas.'
} satisfies typeof en;
