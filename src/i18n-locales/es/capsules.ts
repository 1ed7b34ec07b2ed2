import type en from '../en/capsules';

export default {
  title: 'Cápsulas',
  count_one: '{{count, number}} cápsula',
  count_other: '{{count, number}} cápsulas',
  menu: 'Cápsula',
  export: 'Exportar',
  search: {
    label: 'Buscar cápsulas',
    hint: 'Buscar',
    clear: 'Borrar búsqueda'
  },
  reading: {
    titles: 'Cargando más cápsulas…',
    letters: 'Buscando aún en las cartas abiertas…'
  },
  filters: {
    title: 'Filtros',
    active: 'Filtros activos',
    clear: 'Quitar filtros',
    state: 'Estado',
    content: 'Contenido',
    category: 'Categoría'
  },
  contents: { text: 'Texto', photo: 'Foto', video: 'Vídeo', audio: 'Voz' },
  sort: {
    title: 'Ordenar',
    current: 'Orden: {{order}}',
    keys: {
      createdAt: 'Fecha de creación',
      unlockAt: 'Fecha de apertura',
      title: 'Título'
    },
    names: {
      newest: 'Más recientes',
      oldest: 'Más antiguas',
      soonest: 'Se abren antes',
      latest: 'Se abren después',
      aToZ: 'De la A a la Z',
      zToA: 'De la Z a la A'
    }
  },
  empty: {
    title: 'Aquí empieza tu colección',
    hint: 'Todas tus cápsulas, selladas o abiertas, se guardan aquí para que vuelvas a encontrarlas.'
  },
  noMatches: {
    title: 'Sin resultados',
    words:
      'Se busca en los títulos y en las cartas que ya abriste. Las cartas selladas guardan sus secretos.',
    filters: 'Ninguna cápsula cumple todos estos filtros.'
  }
} satisfies typeof en;
