import type en from '../en/lock';

export default {
  title: 'Amberpost está bloqueado',
  cover: 'Amberpost',
  reason: 'Desbloquea Amberpost',
  passcodeReason: 'Desbloquea Amberpost con el código de este teléfono',
  failed: 'El teléfono no pudo confirmar que eres tú.',
  usePasscode: 'Usar el código del teléfono',
  notEnrolled:
    'Este teléfono no tiene disponible ningún rostro ni huella. Usa su código.',
  noPasscode:
    'Este teléfono ya no tiene código, así que Amberpost no puede comprobar quién lo usa. Crea uno en los ajustes del sistema y el bloqueo volverá a funcionar.',
  continue: 'Continuar',
  setting: {
    group: 'Seguridad',
    label: 'Bloqueo biométrico',
    hint: 'Pide tu rostro o tu huella al abrir, y tras un minuto fuera',
    onReason: 'Activa el bloqueo',
    offReason: 'Desactiva el bloqueo',
    failed: 'El teléfono no pudo confirmar que eres tú. No se cambió nada.',
    noPasscode:
      'Crea un código para este teléfono en los ajustes del sistema y luego activa el bloqueo.'
  }
} satisfies typeof en;
