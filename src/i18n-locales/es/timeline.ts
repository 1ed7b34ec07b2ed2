import type en from '../en/timeline';

export default {
  title: 'Cronología',
  sections: {
    missed: 'Pendientes de hoy',
    ready: 'Ya disponible',
    today: 'Hoy',
    thisWeek: 'Esta semana',
    later: 'Más adelante'
  },
  tiles: {
    open: 'Abrir ahora',
    judge: 'Evaluar ahora',
    addAfter: 'Añadir el después',
    predictions_one: '{{count, number}} predicción',
    predictions_other: '{{count, number}} predicciones'
  },
  create: 'Crear una cápsula',
  empty: {
    title: 'Aún no hay cápsulas',
    hint: 'Sella una carta, fotos, un vídeo o tu voz para tu yo del futuro. No se abrirá hasta el día que elijas.',
    privacy:
      'Todo cifrado en este teléfono y sin cuenta. Amberpost no envía nada a ninguna parte.'
  },
  allOpened: {
    title: 'Nada en camino',
    hint: 'Ya has abierto todas tus cápsulas. Sella otra y tendrás algo que esperar con ilusión.',
    reread: 'Volver a leerlas'
  },
  deletedCapsule: 'Esa cápsula se eliminó.',
  deletedProject: 'Ese proyecto se eliminó.'
} satisfies typeof en;
