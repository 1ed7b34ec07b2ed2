import type en from '../en/backup';

export default {
  title: 'Copias de seguridad',
  offer: {
    title: 'Tuyas de por vida',
    pitch:
      'Cambiarás de teléfono antes de que se abra una cápsula de cinco años. Llévatelas todas contigo.',
    points: [
      'Un solo archivo cifrado guarda cada carta, foto, vídeo y nota de voz.',
      'Tú eliges la frase de contraseña y dónde se guarda el archivo.',
      'Cada copia se comprueba entera antes de entregártela.'
    ]
  },
  last: 'Última copia',
  never: 'Aún ninguna',
  since: 'Sellado desde entonces: {{records}}',
  onlyHere: 'Solo en este teléfono: {{records}}',
  upToDate: 'No has sellado nada nuevo desde entonces.',
  nothingYet: 'Aún no hay nada que copiar.',
  backUp: 'Hacer una copia',
  copying: 'Leyendo el archivo',
  bringBack: 'Recuperar',
  makeSure: 'Por si acaso',
  records: {
    capsules_one: '{{count, number}} cápsula',
    capsules_other: '{{count, number}} cápsulas',
    projects_one: '{{count, number}} proyecto',
    projects_other: '{{count, number}} proyectos',
    predictions_one: '{{count, number}} predicción',
    predictions_other: '{{count, number}} predicciones'
  },
  summary: {
    made: 'Del {{date}}',
    media_one: '{{count, number}} archivo multimedia, {{size}}',
    media_other: '{{count, number}} archivos multimedia, {{size}}'
  },
  passphrase: {
    label: 'Frase de contraseña',
    repeat: 'Repite la frase',
    show: 'Mostrar lo que escribo',
    choose:
      'Elige una frase de 8 caracteres o más y anótala en un lugar seguro.',
    info: 'La frase es la única clave de este archivo. Amberpost no la guarda y nadie puede recuperarla, ni siquiera nosotros.\n\nCuatro o cinco palabras sin relación son fáciles de recordar y difíciles de adivinar.',
    enter: 'Escribe la frase con la que se creó este archivo.',
    unlockTitle: 'Abrir archivo',
    unlock: 'Abrir'
  },
  backup: {
    title: 'Nueva copia',
    action: 'Hacer copia',
    working: 'Haciendo la copia',
    ready: 'Copia lista',
    without: 'Copiar el resto',
    failed: 'No se hizo la copia',
    saved: 'Copia guardada',
    notSaved: 'La copia no se guardó.'
  },
  export: {
    title: 'Exportar cápsula',
    action: 'Exportar',
    working: 'Exportando',
    ready: 'Exportación lista',
    without: 'Exportar el resto',
    failed: 'No se exportó',
    saved: 'Exportación guardada',
    notSaved: 'La exportación no se guardó.',
    readable:
      'Exportar no abre la cápsula. El título, la categoría, las fechas y los tipos de archivo se pueden leer sin la frase. Todo lo demás va cifrado.'
  },
  deliver: {
    verified:
      'El archivo se comprobó entero. Ahora guárdalo fuera de este teléfono.',
    share: 'Guardar o compartir',
    toFolder: 'Guardar en carpeta',
    askTitle: '¿Se guardó?',
    ask: 'Amberpost no ve lo que pasa al compartir. ¿Llegó el archivo a un lugar seguro?',
    yes: 'Sí, se guardó',
    no: 'Todavía no'
  },
  damage: {
    title: 'Hay daños',
    intro: 'Esto ya no se puede leer:',
    rest: 'Todo lo demás está bien y se puede guardar sin ello.',
    line: '{{record}}: {{part}}',
    titled: '«{{title}}»',
    untitled: {
      capsule: 'La cápsula del {{date}}',
      project: 'El proyecto del {{date}}',
      prediction: 'La predicción del {{date}}'
    },
    parts: {
      title: 'el título',
      body: 'la carta',
      statement: 'el texto',
      photo: 'una foto',
      video: 'un vídeo',
      audio: 'una nota de voz',
      before: 'la foto del antes',
      after: 'la foto del después'
    }
  },
  restore: {
    row: 'Restaurar una copia',
    title: 'Restaurar',
    working: 'Restaurando',
    done: 'Copia restaurada',
    failed: 'No se cambió nada',
    merge: 'Combinar',
    replace: 'Reemplazar todo',
    mergeHint:
      'Combinar lo añade a lo que hay en este teléfono y no borra nada.',
    replaceHint:
      'Reemplazar todo borra antes lo que hay en este teléfono: {{records}}.',
    replaceNothing:
      'Reemplazar todo recupera también tu recordatorio diario. No se perdería nada de este teléfono.',
    replaceUnreadable:
      'Esta copia ocupará el lugar de los datos que ya no se pueden abrir.',
    eraseTitle: '¿Reemplazar todo?',
    erase:
      'Se borrará de este teléfono: {{records}}. Lo que no esté en la copia se perderá para siempre.',
    eraseConfirm: 'Borrar y restaurar'
  },
  import: {
    row: 'Importar una cápsula',
    title: 'Importar cápsula',
    action: 'Importar',
    working: 'Importando',
    done: 'Cápsula importada',
    hint: 'La cápsula vuelve tal como estaba. Si estaba sellada, seguirá así hasta su fecha.',
    notNow:
      'Este archivo es una cápsula exportada, no una copia. Restaura una copia o empieza de cero, y luego impórtala desde Más.'
  },
  test: {
    row: 'Comprobar una copia',
    hint: 'Lee un archivo entero sin cambiar nada',
    working: 'Comprobando',
    passed: 'El archivo está bien',
    detail: 'La frase es correcta y se comprobó cada byte.',
    failed: 'No superó la comprobación'
  },
  opener: {
    row: 'Compartir el lector',
    hint: 'Una página que abre tus copias en cualquier navegador, sin esta app. Guárdala junto a ellas.'
  }
} satisfies typeof en;
