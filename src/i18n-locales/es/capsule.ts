import type en from '../en/capsule';

export default {
  categories: {
    personal: 'Personal',
    goals: 'Metas',
    memories: 'Recuerdos',
    achievements: 'Logros',
    work: 'Trabajo',
    travel: 'Viajes',
    family: 'Familia',
    other: 'Otros'
  },
  states: {
    locked: 'Sellada',
    ready: 'Lista',
    opened: 'Abierta'
  },
  openedEarly: 'Abierta antes de tiempo',
  damagedTitle: 'Título dañado',
  opensIn: 'Sellada, se abre en {{time}}',
  waitProgress: 'Tiempo transcurrido',
  delete: {
    title: 'Eliminar cápsula',
    message:
      '«{{title}}» y todo lo que contiene se borrarán de este teléfono. No se puede deshacer.',
    done: 'Cápsula eliminada'
  }
} satisfies typeof en;
