import type en from '../en/recovery';

export default {
  failed: {
    title: 'Amberpost no pudo iniciarse',
    text: 'No se ha cambiado nada de lo que guardaste.'
  },
  keystoreBusy: {
    title: 'Tu clave no está disponible',
    text: 'El almacén seguro del teléfono no respondió. No se ha cambiado nada.\n\nVuelve a intentarlo. Si sigue pasando, reinicia el teléfono. No elimines la app: se borrarían también tus cápsulas.'
  },
  keyLost: {
    title: 'Se perdió la clave de tus cápsulas',
    text: 'Puede pasar al restablecer o cambiar el teléfono. Sin esa clave, ni tú ni nadie puede descifrar tus datos.\n\nCon una copia de seguridad de Amberpost y su frase de contraseña recuperarás tus cápsulas.'
  },
  unreadable: {
    title: 'No se pudieron leer tus cápsulas',
    text: 'El archivo que las registra falta o está dañado. Amberpost no ha borrado nada.\n\nSi Reintentar no funciona tras reiniciar el teléfono, restaura una copia de seguridad.'
  },
  partlyUnreadable: {
    title: 'No se pudieron leer algunas cápsulas',
    text: 'Parte del archivo que las registra está dañada. Amberpost no ha borrado nada.\n\nExporta lo que aún se abra y no esté en tu copia de seguridad, y luego restaura esa copia.'
  },
  newer: {
    title: 'Actualiza Amberpost',
    text: 'Tus cápsulas se guardaron con una versión más reciente de Amberpost. Actualiza la app desde tu tienda para abrirlas. No se ha cambiado nada.\n\nNo elimines la app: se borrarían también tus cápsulas.'
  },
  restore: 'Restaurar una copia',
  carryOn: 'Abrir lo que queda',
  startOver: {
    label: 'Empezar de nuevo',
    title: '¿Empezar de nuevo?',
    message:
      'Amberpost empezará vacío. Renuncias a todas las cápsulas, proyectos y predicciones de este teléfono, y solo una copia de seguridad podrá recuperarlos.',
    confirm: 'Empezar de cero'
  },
  crash: {
    title: 'Algo salió mal',
    text: 'Esta pantalla tuvo que cerrarse. Todo lo que sellaste está a salvo.',
    carryOn: 'Continuar'
  }
} satisfies typeof en;
