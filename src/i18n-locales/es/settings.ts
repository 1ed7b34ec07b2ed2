import type en from '../en/settings';

export default {
  title: 'Ajustes',
  daily: {
    title: 'Reflexión',
    toggle: 'Recordatorio diario',
    hint: 'Una invitación a escribir, una vez al día',
    silenced: 'No sonará hasta que permitas las notificaciones',
    time: 'Hora'
  },
  alerts: {
    title: 'Notificaciones',
    permission: 'Permiso',
    allow: 'Permitir notificaciones',
    statuses: {
      granted: 'Concedido',
      denied: 'Desactivado',
      undecided: 'Pendiente'
    },
    hints: {
      granted:
        'Recibirás un aviso cuando una cápsula esté lista. Nunca muestra tus palabras.',
      denied:
        'Las cápsulas estarán listas a su hora, pero solo lo sabrás al abrir Amberpost.',
      undecided:
        'Recibe un aviso cuando una cápsula esté lista. Nunca muestra tus palabras.'
    }
  },
  android: {
    title: 'Avisos dentro de años',
    exact: 'Recibir los avisos a tiempo',
    exactHint:
      'Permite «Alarmas y recordatorios» a Amberpost, o un aviso puede llegar una hora tarde.',
    awake: 'Conservar los avisos en pausas largas',
    awakeHint:
      'Desactiva «Pausar actividad de la aplicación si no se usa», o Android cancelará los avisos tras unos meses sin abrirla.'
  }
} satisfies typeof en;
