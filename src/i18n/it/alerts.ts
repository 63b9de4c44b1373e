import type english from '@i18n/en/alerts';

const strings: typeof english = {
  title: 'Avvisi',
  tabs: 'Avvisi da mostrare',
  tab: { all: 'Tutti', unread: 'Non letti' },
  unread: 'Nuovo',
  markRead: 'Segna come letto: {{title}}',
  markAllRead: 'Segna tutti come letti',
  empty: {
    all: {
      title: 'Ancora nessun avviso',
      message: 'Qui compaiono le risposte e le altre novità sui suoi ticket.',
    },
    unread: {
      title: 'Nessuna novità',
      message: 'Gli avvisi letti restano in «Tutti».',
    },
  },
};

export default strings;
