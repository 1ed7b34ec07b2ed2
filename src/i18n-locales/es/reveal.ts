import type en from '../en/reveal';

export default {
  title: 'Tu cápsula',
  writtenAgo: 'Escrita hace {{time}}',
  writtenOn: 'Escrita el {{date}}',
  openedOn: 'Abierta el {{date}}',
  shareLetter: 'Compartir la carta',
  damagedLetter:
    'La carta de esta cápsula está dañada y no se puede mostrar. Puedes recuperarla al combinar una copia de seguridad.',
  writeBack: 'Responder',
  writeBackHint: '¿Qué le dirías a tu próximo yo?',
  replyPrefix: 'Re:'
} satisfies typeof en;
