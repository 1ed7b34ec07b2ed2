import type en from '../en/media';

export default {
  photo: 'Foto',
  audio: 'Nota de voz',
  video: 'Vídeo',
  numbered: '{{name}} {{number}}',
  photoOf: 'Foto {{number}} de {{total}}',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  play: 'Reproducir: {{name}}',
  pause: 'Pausar: {{name}}',
  share: 'Compartir: {{name}}',
  seek: 'Posición: {{name}}',
  position: '{{at}} de {{total}}',
  preparing: 'Preparando para compartir',
  unsealing: {
    audio: 'Abriendo la nota de voz',
    video: 'Abriendo el vídeo'
  },
  damaged:
    'El archivo «{{name}}» está dañado y no se puede abrir. Puedes recuperarlo al combinar una copia de seguridad.',
  unplayable:
    'Este teléfono no puede reproducir «{{name}}». El archivo está intacto y quizá otra app pueda.',
  photoTrouble: {
    damaged: 'Foto dañada',
    noSpace: 'No hay espacio',
    unshowable: 'No se puede mostrar'
  }
} satisfies typeof en;
