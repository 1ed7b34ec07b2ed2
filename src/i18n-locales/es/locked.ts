import type en from '../en/locked';

export default {
  title: 'Cápsula sellada',
  units: {
    days_one: 'día',
    days_other: 'días',
    hours_one: 'hora',
    hours_other: 'horas',
    minutes_one: 'minuto',
    minutes_other: 'minutos'
  },
  created: 'Creada',
  unlocks: 'Se abre',
  inside: 'Contiene',
  counts: {
    letter_one: '{{count}} carta',
    letter_other: '{{count}} cartas',
    photo_one: '{{count}} foto',
    photo_other: '{{count}} fotos',
    video_one: '{{count}} vídeo',
    video_other: '{{count}} vídeos',
    audio_one: '{{count}} nota de voz',
    audio_other: '{{count}} notas de voz'
  },
  waitOver: 'Se acabó la espera',
  open: 'Abrir',
  early: {
    title: 'Abrir antes de tiempo',
    message:
      'Esta cápsula se abre el {{date}}, dentro de {{time}}. Una vez abierta, no se puede volver a sellar.',
    confirm: 'Abrir ahora',
    cancel: 'Esperar'
  },
  postpone: {
    title: 'Cambiar la fecha',
    hint: 'Ahora se abre el {{date}}; puedes alargar la espera, pero no acortarla.',
    done: 'Ahora se abre el {{date}}'
  },
  calendar: 'Añadir al calendario',
  calendarHint: 'Comparte un archivo de calendario solo con la fecha',
  event: {
    title: 'Amberpost: ya puedes abrir una cápsula',
    description:
      'Abre Amberpost para leerla. En un teléfono nuevo, restaura antes tu copia de seguridad o importa la cápsula.'
  }
} satisfies typeof en;
