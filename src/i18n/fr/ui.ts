import type english from '@i18n/en/ui';

const strings: typeof english = {
  back: 'Retour',
  done: 'Terminé',
  search: 'Rechercher',
  clearSearch: 'Effacer la recherche',
  clearField: 'Effacer {{label}}',
  choose: 'Choisir',
  loading: 'Chargement…',
  showMore: 'Afficher plus',
  tagline: 'Une machine, un historique',
  noMatches: 'Aucun résultat. Essayez d’autres mots.',
  noChoices: 'Il n’y a encore rien à choisir.',
  moreChoices: 'Encore {{hidden, number}}. Cherchez pour réduire la liste.',
  error: {
    title: 'Cela n’a pas fonctionné',
    loadTitle: 'Chargement impossible',
    message: 'Rien n’est perdu. Réessayez dans un instant.',
    stale: 'Impossible d’actualiser cette liste.',
  },
  offline: {
    title: 'Vous êtes hors ligne',
    message:
      'Ce contenu n’est pas encore sur votre appareil. Il se chargera au retour de la connexion.',
    more: 'La suite se chargera au retour de la connexion.',
  },
  reconnecting: {
    title: 'Reconnexion…',
    retry: 'Réessayer',
  },
};

export default strings;
