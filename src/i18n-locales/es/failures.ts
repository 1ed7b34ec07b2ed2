import type en from '../en/failures';

export default {
  cancelled: 'Cancelado. No se cambió nada.',
  damaged:
    'Este elemento está dañado y no se puede abrir. Puedes recuperarlo combinando una copia de seguridad.',
  readFailed:
    'El teléfono no ha podido leer el archivo. Reinícialo y vuelve a intentarlo.',
  noSpace: 'No hay espacio suficiente. Libera un poco e inténtalo de nuevo.',
  notFound: 'Esto ya no está en este teléfono.',
  stillLocked: 'Aún no se puede abrir.',
  alreadyOpened: 'Esta cápsula ya se abrió.',
  limitReached:
    'El plan gratuito admite 20 cápsulas. Elimina una o consigue Premium.',
  premiumNeeded: 'Para esto necesitas Premium.',
  titleEmpty: 'Ponle un título.',
  titleTooLong: 'El título puede tener hasta 80 caracteres.',
  bodyTooLong: 'La carta puede tener hasta 20.000 caracteres.',
  contentMissing: 'Escribe algo o añade una foto, un vídeo o una nota de voz.',
  dateTooSoon: 'Elige un momento para el que falte al menos 1 minuto.',
  dateTooFar: 'Elige una fecha anterior al año 9999.',
  dateNotLater: 'Elige un momento posterior a la fecha de apertura actual.',
  dayInPast: 'Elige hoy o un día posterior.',
  dayInFuture: 'Elige hoy o un día anterior.',
  daysOutOfOrder: 'La foto del antes no puede ser posterior a la del después.',
  photoMissing: 'Haz una foto o elige una de tu galería.',
  statementEmpty: 'Escribe tu predicción.',
  statementIncomplete: 'Termina la frase.',
  statementTooLong: 'La predicción puede tener hasta 500 caracteres.',
  passphraseTooShort: 'Usa al menos 8 caracteres.',
  passphrasesDiffer: 'Las dos frases no coinciden.',
  fileEmpty: 'Este archivo está vacío.',
  fileVanished: 'Este archivo ya no está. Vuelve a elegirlo.',
  videoTooLarge:
    'Un vídeo puede ocupar hasta 500 MB. Recórtalo o elige uno más corto.',
  notAPicture: 'Este archivo no es una imagen.',
  passphraseOrDamage: 'Frase de contraseña incorrecta o archivo dañado',
  archiveNewer:
    'Este archivo es de una versión más reciente de Amberpost. Actualiza la app para abrirlo.',
  archiveForeign:
    'Este archivo no es una copia ni una exportación de Amberpost.',
  archiveRepacked:
    'Este ZIP se volvió a comprimir. Descomprímelo y elige el archivo payload.amberpost.',
  archiveInvalid:
    'Este archivo contiene un registro no válido. No se cambió nada.',
  readBackFailed:
    'El archivo no superó la comprobación y se descartó. Inténtalo de nuevo.',
  exportTooLarge:
    'Esta cápsula no cabe en un ZIP, que admite 4 GB. Haz una copia de seguridad.',
  storeUnreachable:
    'No se pudo conectar con la tienda. Tu plan no ha cambiado.',
  purchaseCancelled: 'Compra cancelada. Tu plan no ha cambiado.',
  purchaseRefused: 'La tienda rechazó la compra. Tu plan no ha cambiado.',
  nothingToRestore:
    'La tienda no tiene ninguna compra que restaurar. Tu plan no ha cambiado.',
  unexpected: 'Algo salió mal. Inténtalo de nuevo.'
} satisfies typeof en;
