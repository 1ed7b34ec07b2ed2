import type en from '../en/camera';

export default {
  title: 'Cámara',
  mode: 'Modo de cámara',
  modes: { photo: 'Foto', video: 'Vídeo' },
  shutter: {
    photo: 'Hacer foto',
    video: 'Empezar a grabar',
    stop: 'Detener grabación'
  },
  flipFrom: { back: 'Usar la cámara frontal', front: 'Usar la cámara trasera' },
  silent: 'Sin permiso para el micrófono, este vídeo no tendrá sonido.',
  failed: 'La cámara no se inició. Puede que otra app la esté usando.',
  voice: {
    title: 'Nota de voz',
    level: 'Nivel de sonido',
    limit: 'Grabando. Se detiene sola a los {{time}}.',
    failed: 'No se grabó nada. Puede que otra app esté usando el micrófono.'
  },
  denied: {
    photos:
      'Amberpost no tiene permiso para ver tu galería, así que no puedes elegir nada de ella.',
    camera:
      'Amberpost no tiene permiso para usar la cámara, así que no puedes hacer fotos ni vídeos.',
    microphone:
      'Amberpost no tiene permiso para usar el micrófono, así que no puedes grabar tu voz.'
  }
} satisfies typeof en;
