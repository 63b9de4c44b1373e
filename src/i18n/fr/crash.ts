import type english from '@i18n/en/crash';

const strings: typeof english = {
  title: 'Une erreur est survenue',
  message:
    'Cet écran n’a pas pu s’afficher. Ce que vous avez enregistré ou mis en attente d’envoi est conservé.',
  restart: 'Revenir à l’accueil',
  clearCacheHint:
    'Si cela se reproduit, téléchargez à nouveau vos données. Il faut une connexion, et les copies hors ligne de cet appareil sont remplacées.',
  clearCache: 'Retélécharger les données',
};

export default strings;
