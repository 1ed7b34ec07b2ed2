import type en from '../en/predictions';

export default {
  title: 'Predicciones',
  offer: {
    title: '¿Lo ves venir?',
    pitch:
      'Di lo que crees que pasará. Años después, descubre cuánto acertaste.',
    points: [
      'Sella una predicción de uno a cinco años. Ni siquiera tú podrás mirarla.',
      'Cuando llegue el día, decide si se cumplió o no.',
      'Mira tus aciertos por categoría y si sentir certeza significa acertar.'
    ]
  },
  add: 'Nueva predicción',
  tabs: {
    locked: 'Selladas',
    toJudge: 'Por evaluar',
    judged: 'Evaluadas'
  },
  empty: {
    locked: {
      title: 'No hay predicciones selladas',
      hint: '¿Qué será verdad dentro de un año? Escríbelo antes de saberlo.'
    },
    toJudge: {
      title: 'Nada por evaluar',
      hint: 'Cada predicción llega aquí cuando termina su plazo.'
    },
    judged: {
      title: 'Aún no hay veredictos',
      hint: 'Aquí se guardan las predicciones que ya evaluaste.'
    }
  },
  categories: {
    personal: 'Personal',
    career: 'Carrera',
    world: 'Mundo',
    money: 'Dinero',
    health: 'Salud',
    tech: 'Tecnología',
    other: 'Otros'
  },
  outcomes: {
    cameTrue: 'Se cumplió',
    didntHappen: 'No ocurrió'
  },
  written: 'Escrita el {{date}}',
  sure: 'Tenías un {{percent}} % de certeza.',
  lockedUntil: 'Sellada hasta el {{date}}',
  judged: 'Marcada como «{{outcome}}». Puedes cambiarlo en Evaluadas.',
  change: {
    title: 'Cambiar veredicto',
    later: 'Evaluar más tarde'
  },
  delete: {
    title: 'Eliminar predicción',
    message:
      'Se borrará la predicción que escribiste el {{date}}. No se puede deshacer.',
    done: 'Predicción eliminada'
  },
  form: {
    category: 'Categoría',
    templates: '¿Buscas ideas?',
    statement: 'Tu predicción',
    placeholder: 'Algo que será claramente cierto o falso',
    lock: 'Sellar durante',
    years_one: '{{count}} año',
    years_other: '{{count}} años',
    hidden: 'No volverás a verla hasta el {{date}}.',
    confidence: '¿Qué certeza tienes?',
    skip: 'Omitir',
    seal: 'Sellar predicción',
    done: 'Predicción sellada hasta el {{date}}'
  },
  accuracy: {
    title: 'Aciertos',
    info: 'La parte de tus predicciones evaluadas que se cumplió. No cuentan las selladas ni las que aún no evaluaste.',
    score: '{{right}} de {{judged}}',
    overall: 'Cumplidas: {{right}} de {{judged}}',
    none: 'Aún sin evaluar',
    byCategory: 'Por categoría',
    categoryInfo:
      'Tus aciertos en cada categoría y en cuántas predicciones se basan. Una raya indica que aún no evaluaste ninguna.',
    byConfidence: 'Por certeza',
    confidenceInfo:
      'Si te conoces bien, se cumplirán unas 9 de cada 10 cosas en las que tenías un 90 % de certeza. Si son menos, tiendes a confiar de más; si son más, puedes fiarte más de ti.',
    sentence_one:
      'Con un {{percent}} % de certeza, acertaste {{count}} vez de {{judged}}.',
    sentence_other:
      'Con un {{percent}} % de certeza, acertaste {{count}} veces de {{judged}}.',
    tooFew: 'Son muy pocas para hablar de tendencia.',
    level: '{{percent}} % de certeza'
  },
  templates: {
    personal: [
      'Estaré viviendo en',
      'La persona con la que más hable será',
      'Por fin habré aprendido a',
      'Ya no me preocupará'
    ],
    career: [
      'Mi puesto será',
      'Estaré trabajando en',
      'Habré terminado y presentado',
      'Me conocerán por saber'
    ],
    world: [
      'Las próximas elecciones las ganará',
      'Ya nadie hablará de',
      'Mi ciudad por fin tendrá',
      'La ciencia habrá descubierto'
    ],
    money: [
      'Habré ahorrado al menos',
      'Habré terminado de pagar',
      'Un café costará más de',
      'Mi mayor compra habrá sido'
    ],
    health: [
      'Podré correr sin parar',
      'Habré dejado',
      'Casi todas las noches me dormiré antes de',
      'Cada semana seguiré'
    ],
    tech: [
      'El aparato que más use será',
      'Los ordenadores seguirán sin poder',
      'Habré dejado de usar',
      'La mayoría de los coches nuevos'
    ],
    other: [
      'Mi equipo habrá ganado',
      'Habré viajado a',
      'Mi canción favorita seguirá siendo',
      'Entre mis amistades, se mudará primero'
    ]
  }
} satisfies typeof en;
