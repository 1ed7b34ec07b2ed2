import type en from '../en/paywall';

export default {
  title: 'Premium',
  offer: {
    title: 'Espacio para toda una vida',
    lead: 'Paga una vez y es tuyo para siempre.',
    text: 'Sin suscripción y sin cuenta.'
  },
  thanks: {
    title: 'Gracias',
    lead: 'Premium es tuyo para siempre.',
    text: 'Tu compra mantiene Amberpost sin anuncios ni rastreo.'
  },
  full: {
    title: 'Tu plan gratuito está lleno',
    text_one:
      'Caben {{max}} cápsulas. Para añadir otra, consigue Premium o elimina una.',
    text_other:
      'Caben {{max}} cápsulas. Puedes seguir leyendo todas las tuyas, pero para añadir otra necesitas Premium o eliminar {{count, number}}.',
    kept: 'Tu carta queda guardada, elijas lo que elijas.'
  },
  unlimited: 'Cápsulas ilimitadas',
  hints: {
    capsules: 'Sella todas las que quepan en tu teléfono',
    traveler: 'Compara el antes y el después con un deslizador',
    predictions: 'Sella una predicción durante años y mira si aciertas',
    backup: 'Un archivo cifrado que dura más que este teléfono'
  },
  themes: 'Temas Premium',
  later: 'Más adelante',
  price: '{{price}}, pago único',
  buy: 'Comprar',
  restore: 'Restaurar compra',
  done: {
    buy: 'Ya tienes Premium. ¡Gracias!',
    restore: 'Tu compra se ha restaurado.'
  }
} satisfies typeof en;
