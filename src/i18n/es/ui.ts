import type english from '@i18n/en/ui';

const strings: typeof english = {
  back: 'Atrás',
  done: 'Listo',
  search: 'Buscar',
  clearSearch: 'Borrar la búsqueda',
  clearField: 'Borrar {{label}}',
  choose: 'Elegir',
  loading: 'Cargando…',
  showMore: 'Ver más',
  tagline: 'Cada máquina, un historial',
  noMatches: 'Nada coincide. Pruebe con otras palabras.',
  noChoices: 'Aún no hay nada que elegir.',
  moreChoices: '{{hidden, number}} más. Busque para acotar la lista.',
  error: {
    title: 'No ha funcionado',
    loadTitle: 'No se pudo cargar',
    message: 'No se ha perdido nada. Inténtelo de nuevo en un momento.',
    stale: 'No se pudo actualizar esta lista.',
  },
  offline: {
    title: 'Sin conexión',
    message:
      'Aún no está guardado en su dispositivo. Se cargará cuando vuelva la conexión.',
    more: 'Se cargará más cuando vuelva la conexión.',
  },
  reconnecting: {
    title: 'Reconectando…',
    retry: 'Reintentar',
  },
};

export default strings;
