import type en from '../en/opener';

export default {
  title: 'Lector de Amberpost',
  intro:
    'Lee una copia de seguridad o una cápsula exportada en este navegador, sin la app.',
  private:
    'Esta página funciona sin conexión y no envía nada a ninguna parte. Nunca modifica tu archivo.',
  choose: 'Elige una copia o una exportación',
  chooseHint: 'Un archivo .amberpost o .zip. También puedes soltarlo aquí.',
  chosenHint: '{{size}} · Elegir otro archivo',
  passphrase: 'Frase de contraseña',
  showPassphrase: 'Mostrar',
  hidePassphrase: 'Ocultar',
  unlock: 'Desbloquear',
  reading: 'Leyendo el archivo',
  newer:
    'Este archivo es de una versión más reciente de Amberpost. Usa el lector de esa versión.',
  kinds: { backup: 'Tu copia de seguridad', export: 'Cápsula exportada' },
  made: 'Creada el {{date}}',
  closeFile: 'Cerrar archivo',
  partial: 'Este archivo está dañado. Solo se muestra lo que se pudo leer.',
  empty: 'Esta copia no contiene cápsulas, proyectos ni predicciones.',
  capsules: 'Cápsulas',
  search: 'Buscar por título',
  noMatches: 'Sin resultados',
  showMore: 'Mostrar más',
  sealed: 'Sellada el {{date}}',
  opens: 'Se abre el {{date}}',
  early: {
    title: '¿Abrir antes de tiempo?',
    message:
      '«{{title}}» es para el {{date}}, dentro de {{distance}}. Aunque la leas aquí, seguirá sellada en la app.',
    keep: 'Dejarla sellada',
    open: 'Abrir ahora'
  },
  saveLetter: 'Guardar carta',
  lost: 'Esta parte ya estaba dañada cuando se creó el archivo.',
  media: { photo: 'Foto', video: 'Vídeo', audio: 'Nota de voz' },
  load: 'Cargar',
  damagedMedia: 'Este archivo está dañado y no se puede abrir.',
  unsupported:
    'Este navegador no puede mostrarlo. Guárdalo y ábrelo con otro programa.',
  target: 'Fecha objetivo: {{date}}',
  inProgress: 'En curso',
  complete: 'Completado',
  lockedPrediction: 'Predicción sellada'
} satisfies typeof en;
