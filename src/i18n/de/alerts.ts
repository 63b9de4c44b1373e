import type english from '@i18n/en/alerts';

const strings: typeof english = {
  title: 'Mitteilungen',
  tabs: 'Angezeigte Mitteilungen',
  tab: { all: 'Alle', unread: 'Ungelesen' },
  unread: 'Neu',
  markRead: 'Als gelesen markieren: {{title}}',
  markAllRead: 'Alle als gelesen markieren',
  empty: {
    all: {
      title: 'Noch keine Mitteilungen',
      message: 'Antworten und Neuigkeiten zu Ihren Tickets erscheinen hier.',
    },
    unread: {
      title: 'Sie sind auf dem neuesten Stand',
      message: 'Gelesene Mitteilungen bleiben unter „Alle“.',
    },
  },
};

export default strings;
