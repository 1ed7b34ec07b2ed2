import type en from '../en/privacy';

export default {
  title: 'Sobre la privacidad',
  promise: 'Amberpost no envía nada a ninguna parte.',
  summary:
    'Sin cuenta, sin nube, sin analíticas y sin rastreo. Quienes hacen Amberpost no pueden leer ni recuperar lo que sellas.',
  sections: {
    protected: 'Qué está protegido',
    limits: 'Qué no lo está',
    moving: 'Al cambiar de teléfono'
  },
  points: {
    encrypted: {
      title: 'Todo lo que escribes o grabas',
      text: 'Títulos, cartas, borradores, predicciones, fotos, vídeos y notas de voz se cifran con AES-256. La clave está en el almacén seguro del teléfono, así que una copia de los archivos no basta para abrir nada.'
    },
    lock: {
      title: 'De quien tenga tu teléfono',
      text: 'Activa el bloqueo biométrico en Ajustes. Amberpost comprobará quién eres al abrirse y tras un minuto fuera, y se ocultará en el selector de apps.'
    },
    alerts: {
      title: 'Los avisos',
      text: 'Una notificación nunca muestra un título ni ninguna palabra tuya.'
    },
    files: {
      title: 'Copias y archivos ZIP',
      text: 'Se cifran con una frase de contraseña que tú eliges. Si es larga, es difícil de adivinar, y nadie puede restablecerla.'
    },
    dateLock: {
      title: 'La fecha es una promesa',
      text: 'Es la app, no el cifrado, la que mantiene cerrada una cápsula hasta su fecha. Siempre puedes abrirla antes, igual que cualquiera que esté usando la app.'
    },
    readable: {
      title: 'Fechas, categorías y tamaños',
      text: 'Se guardan sin cifrar. Un ZIP exportado también muestra el título, la categoría, las fechas y los tipos de archivo de su cápsula sin la frase de contraseña.'
    },
    shared: {
      title: 'Lo que compartes y tus originales',
      text: 'Una foto o carta que compartes deja de estar cifrada. La copia de un archivo compartido puede quedar en la caché privada de Amberpost hasta el siguiente inicio. Lo que añades desde tu galería sigue en tu galería.'
    },
    phone: {
      title: 'Alguien que sepa tu código',
      text: 'El código del teléfono también abre el bloqueo. Un programa que controle el teléfono podría leer lo mismo que tú.'
    },
    iphone: {
      title: 'En un iPhone',
      text: 'La copia del propio iPhone, en iCloud o en un ordenador, incluye los archivos cifrados de Amberpost. Puede que la clave no llegue al teléfono nuevo, así que haz también una copia de Amberpost.'
    },
    android: {
      title: 'En Android',
      text: 'Amberpost queda fuera de la copia de Google y de la transferencia entre teléfonos. Una copia de Amberpost es la única forma de llevarte todo.'
    }
  }
} satisfies typeof en;
