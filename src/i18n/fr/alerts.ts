import type english from '@i18n/en/alerts';

const strings: typeof english = {
  title: 'Alertes',
  tabs: 'Alertes à afficher',
  tab: { all: 'Toutes', unread: 'Non lues' },
  unread: 'Nouveau',
  markRead: 'Marquer comme lue\u00a0: {{title}}',
  markAllRead: 'Tout marquer comme lu',
  empty: {
    all: {
      title: 'Aucune alerte',
      message:
        'Les réponses et autres nouvelles de vos tickets s’affichent ici.',
    },
    unread: {
      title: 'Vous êtes à jour',
      message: 'Les alertes lues restent sous «\u00a0Toutes\u00a0».',
    },
  },
};

export default strings;
