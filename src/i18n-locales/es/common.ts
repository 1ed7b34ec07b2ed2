import type en from '../en/common';

export default {
  about: 'Información: {{topic}}',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  getPremium: 'Conseguir Premium',
  gotIt: 'Entendido',
  leave: {
    title: '¿Descartar?',
    message: 'Lo que has puesto aquí aún no está guardado.',
    confirmLabel: 'Descartar',
    cancelLabel: 'Seguir editando'
  },
  loading: 'Cargando',
  percent: '{{percent}} %',
  retry: 'Reintentar',
  save: 'Guardar',
  share: 'Compartir',
  openSettings: 'Activar en los ajustes del sistema',
  keepOpen: 'Mantén Amberpost abierto hasta que termine.',
  loadFailed: 'No se pudo cargar',
  length: '{{length, number}} / {{max, number}}',
  days_one: '{{count, number}} día',
  days_other: '{{count, number}} días',
  hours_one: '{{count}} hora',
  hours_other: '{{count}} horas',
  minutes_one: '{{count}} minuto',
  minutes_other: '{{count}} minutos',
  short: {
    days: '{{count}}d',
    hours: '{{count}}h',
    minutes: '{{count}}min'
  }
} satisfies typeof en;
