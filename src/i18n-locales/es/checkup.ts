import type en from '../en/checkup';

export default {
  label: 'Comprobar mis cápsulas',
  hint: 'Busca daños sin abrir nada',
  checking: 'Comprobando tus cápsulas',
  sound: 'No hay nada dañado',
  allRead: 'Todo se descifra tal como lo sellaste. No se abrió nada.',
  nothingStored: 'Aún no has sellado nada.',
  counts: {
    capsules_one: '{{count, number}} cápsula',
    capsules_other: '{{count, number}} cápsulas',
    projects_one: '{{count, number}} proyecto',
    projects_other: '{{count, number}} proyectos',
    predictions_one: '{{count, number}} predicción',
    predictions_other: '{{count, number}} predicciones',
    files_one: '{{count, number}} foto, vídeo o nota de voz',
    files_other: '{{count, number}} fotos, vídeos y notas de voz'
  },
  damaged_one: '{{count, number}} elemento dañado',
  damaged_other: '{{count, number}} elementos dañados',
  repair:
    'Todo lo demás está bien, y no se abrió nada. Para reparar el daño, restaura una copia de seguridad y elige Combinar.',
  repairDraft:
    'Todo lo que sellaste está bien. Abre tu borrador en Crear para reemplazar lo que está dañado.',
  showMore: 'Mostrar más',
  draft: 'Tu borrador'
} satisfies typeof en;
