import type en from '../en/create';

export default {
  title: 'Crear',
  blank: { name: 'En blanco', hint: 'Una página vacía, para lo que quieras.' },
  rituals: 'O empieza con un ritual',
  opensIn: 'Se abre en {{time}}',
  templates: {
    weeklyReflection: {
      name: 'Reflexión semanal',
      question: '¿Con qué momento de esta semana te quedas?',
      more: '¿Qué te dio energía y qué te la quitó? Nombra algo que harás de otra manera antes de leer esto.'
    },
    futureLetter: {
      name: 'Carta al futuro',
      question: '¿Qué esperas que siga siendo cierto dentro de un año?',
      more: 'Describe un día cualquiera tal como es hoy. Cuenta qué te quita el sueño y haz la pregunta que solo tu yo del futuro podrá responder.'
    },
    gratitudeSnapshot: {
      name: 'Instante de gratitud',
      question: '¿Qué pequeña cosa echarías más de menos si te faltara?',
      more: '¿Quién te hizo el día más fácil, quizá sin saberlo? Escríbelo para cuando necesites recordarlo.'
    },
    goalCheckpoint: {
      name: 'Revisión de metas',
      question: '¿Qué te dará orgullo haber logrado para entonces?',
      more: 'Cuenta en qué punto estás hoy, qué es lo que más podría frenarte y cuál será tu primer paso mañana.'
    },
    familyMemory: {
      name: 'Recuerdo familiar',
      question: '¿Cómo suena tu casa ahora mismo?',
      more: '¿Dónde se sienta cada uno a la mesa? Guarda las frases, las costumbres y las bromas que a nadie se le ocurre anotar.'
    }
  },
  draft: {
    heading: 'Tu borrador',
    untitled: 'Aún sin título',
    attachments_one: '{{count}} adjunto',
    attachments_other: '{{count}} adjuntos',
    resume: 'Continuar borrador',
    discard: 'Descartar',
    discardTitle: 'Descartar borrador',
    discardMessage:
      'Se eliminarán el borrador y todos sus adjuntos. No se puede deshacer.',
    discarded: 'Borrador descartado',
    saving: 'Guardando…',
    saved: 'Guardado',
    saveFailed: 'Tus últimos cambios no están guardados. {{reason}}',
    damaged:
      'El texto de este borrador se dañó y no se puede mostrar. Sus adjuntos están más abajo.'
  },
  clash: {
    title: 'Tienes un borrador',
    message:
      'Continúalo o empieza de nuevo. Si empiezas de nuevo, se eliminarán este borrador y todos sus adjuntos.',
    startOver: 'Empezar de nuevo'
  },
  form: {
    heading: 'Nueva cápsula',
    title: 'Título',
    titleHint: 'Ábrela cuando…',
    letter: 'Carta',
    letterHint: 'Hola, yo del futuro:',
    category: 'Categoría',
    until: 'Sellada hasta el {{date}}',
    seal: 'Sellar'
  },
  unlock: {
    label: 'Se abre',
    wait: 'dentro de {{time}}',
    presetsLabel: 'Tiempo de espera',
    presets: {
      week: '1 semana',
      month: '1 mes',
      year: '1 año',
      fiveYears: '5 años'
    },
    date: 'Fecha',
    time: 'Hora',
    dateLabel: 'Fecha de apertura',
    timeLabel: 'Hora de apertura'
  },
  attach: {
    label: 'Adjuntos',
    sources: { photos: 'Galería', camera: 'Cámara', microphone: 'Voz' },
    encrypting: 'Cifrando',
    remove: 'Quitar: {{name}}',
    removeTitle: 'Quitar adjunto',
    removeMessage:
      '«{{name}}» se eliminará de este borrador. Si lo creaste en Amberpost, no hay otra copia.',
    removeConfirm: 'Quitar',
    refused_one: 'No se añadió un archivo. {{reason}}',
    refused_other: 'No se añadieron {{count}} archivos. {{reason}}',
    waiting: 'Aún sin guardar',
    paused: 'Se canceló el cifrado. Se intentará de nuevo al sellar.'
  },
  leave: {
    title: 'Queda algo sin guardar',
    attachments_one:
      'Un adjunto aún no está guardado en el borrador. Si sales, se eliminará.',
    attachments_other:
      '{{count}} adjuntos aún no están guardados en el borrador. Si sales, se eliminarán.',
    words: 'No se pudieron guardar tus últimos cambios. Si sales, se perderán.',
    stay: 'Quedarme',
    confirm: 'Salir'
  },
  sealed: {
    title: 'Sellada',
    until: 'Hasta el {{date}}',
    toast: 'Cápsula sellada hasta el {{date}}'
  },
  exactAlarms: {
    title: 'Avisos puntuales',
    message:
      'Android puede retrasar un aviso hasta una hora. Para enterarte en cuanto una cápsula esté lista, permite «Alarmas y recordatorios» para Amberpost.',
    confirm: 'Abrir ajustes',
    later: 'Ahora no'
  }
} satisfies typeof en;
