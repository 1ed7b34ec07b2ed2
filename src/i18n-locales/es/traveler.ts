import type en from '../en/traveler';

export default {
  title: 'Viaje en el tiempo',
  add: 'Nuevo proyecto',
  types: {
    fitness: 'Forma física',
    homeRenovation: 'Reforma del hogar',
    plantGrowth: 'Plantas',
    babyGrowth: 'Bebé',
    petGrowth: 'Mascota',
    hair: 'Cabello',
    other: 'Otro'
  },
  roles: { before: 'Antes', after: 'Después' },
  photos: { before: 'Foto del antes', after: 'Foto del después' },
  offer: {
    title: 'Mira cuánto has avanzado',
    pitch:
      'Los cambios son tan lentos que no se notan. Haz una foto hoy y otra más adelante, y desliza entre las dos.',
    remind: 'Un recordatorio el día que elijas.',
    ghost: 'La cámara superpone tu primera foto para que las dos coincidan.',
    share: 'Una imagen con las dos fotos para compartir, sin tu ubicación.',
    private: 'Las fotos se quedan cifradas en este teléfono.',
    kept: 'Puedes terminar y compartir tus proyectos. Para empezar uno nuevo necesitas Premium.'
  },
  empty: {
    title: 'Aún no hay proyectos',
    hint: 'Fotografía algo que esté por cambiar: una habitación, un brote, un cachorro, tú. Más adelante, desliza entre el antes y el después.'
  },
  status: {
    waiting_one: 'Falta {{count, number}} día',
    waiting_other: 'Faltan {{count, number}} días',
    due: 'Toca la foto del después',
    sameDay: 'El mismo día',
    later: '{{time}} después'
  },
  span: {
    years_one: '{{count}} año',
    years_other: '{{count}} años',
    months_one: '{{count}} mes',
    months_other: '{{count}} meses',
    days_one: '{{count}} día',
    days_other: '{{count}} días',
    and: ' y '
  },
  form: {
    title: 'Título',
    examples: {
      fitness: 'Reto de 90 días',
      homeRenovation: 'La cocina vieja',
      plantGrowth: 'El limonero',
      babyGrowth: 'El primer año',
      petGrowth: 'Luna crece',
      hair: 'Mi melena',
      other: 'Mi calle'
    },
    type: 'Tipo',
    start: 'Empezar proyecto',
    started: 'Proyecto en marcha'
  },
  target: {
    label: 'Fecha objetivo',
    row: 'Fecha',
    presetsLabel: 'Tiempo a partir de hoy',
    presets: {
      month: '1 mes',
      threeMonths: '3 meses',
      sixMonths: '6 meses',
      year: '1 año'
    },
    reminder: 'Recordatorio ese día a las {{time}}',
    noReminder: 'Las notificaciones están desactivadas: no habrá recordatorio.',
    changed: 'Fecha objetivo cambiada'
  },
  photo: {
    take: 'Hacer foto',
    choose: 'Elegir foto',
    tips: {
      before: 'Busca un lugar y una luz que puedas repetir.',
      after:
        'La cámara superpone tu foto del antes para que repitas el encuadre.'
    },
    addAfter: 'Añadir foto del después',
    replace: {
      before: 'Cambiar foto del antes',
      after: 'Cambiar foto del después'
    },
    view: { before: 'Ver foto del antes', after: 'Ver foto del después' },
    replaceWarning: 'La foto anterior se borrará.',
    use: 'Usar esta foto',
    saving: 'Cifrando la foto',
    saved: {
      before: 'Foto del antes guardada',
      after: 'Foto del después guardada'
    },
    taken: 'Hecha el',
    date: {
      before: 'Fecha de la foto del antes',
      after: 'Fecha de la foto del después'
    },
    dateChanged: 'Fecha de la foto cambiada',
    trouble: {
      before: 'No se puede mostrar la foto del antes',
      after: 'No se puede mostrar la foto del después'
    },
    troubleHint:
      'Cámbiala más abajo o combina una copia de seguridad para recuperarla.'
  },
  compare: {
    label: 'Comparar el antes y el después',
    value: '{{before}} % antes, {{after}} % después',
    hint: 'Desliza sobre la foto para viajar en el tiempo.'
  },
  align: {
    title: 'Alinear',
    stage: 'La foto del después, translúcida sobre la del antes',
    hint: 'Arrastra, pellizca y gira la foto del después hasta que coincidan. Tus originales no cambian.',
    value: 'Zoom {{zoom}} %, giro {{degrees, number}}°',
    moves: {
      left: 'Mover a la izquierda',
      right: 'Mover a la derecha',
      up: 'Mover hacia arriba',
      down: 'Mover hacia abajo',
      smaller: 'Alejar',
      larger: 'Acercar',
      anticlockwise: 'Girar a la izquierda',
      clockwise: 'Girar a la derecha'
    },
    reset: 'Restablecer',
    saved: 'Fotos alineadas'
  },
  share: {
    title: 'Tu imagen',
    preview: 'Las fotos del antes y del después, una junto a otra',
    drawing: 'Preparando tu imagen',
    privacy:
      'Solo se comparte lo que ves, sin ubicación ni datos de la cámara. La imagen no va cifrada.'
  },
  delete: {
    title: 'Eliminar proyecto',
    message:
      '«{{title}}» y sus fotos se borrarán de este teléfono. No se puede deshacer.',
    done: 'Proyecto eliminado'
  },
  gone: 'No se encontró el proyecto'
} satisfies typeof en;
