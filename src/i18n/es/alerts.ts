import type english from '@i18n/en/alerts';

const strings: typeof english = {
  title: 'Avisos',
  tabs: 'Avisos que se muestran',
  tab: { all: 'Todos', unread: 'No leídos' },
  unread: 'Nuevo',
  markRead: 'Marcar como leído: {{title}}',
  markAllRead: 'Marcar todo como leído',
  empty: {
    all: {
      title: 'Aún no hay avisos',
      message: 'Aquí aparecen las respuestas y otras novedades de sus tickets.',
    },
    unread: {
      title: 'Está al día',
      message: 'Los avisos leídos siguen en «Todos».',
    },
  },
};

export default strings;
