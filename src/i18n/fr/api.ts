import type english from '@i18n/en/api';

const strings: typeof english = {
  title: 'Clés API',
  add: 'Nouvelle clé API',
  create: 'Créer la clé',
  empty: 'Aucune clé API',
  emptyHint:
    'Une clé permet à une passerelle de capteurs ou à un système de gestion d’accéder à vos tickets, machines et mesures.',
  allCustomers: 'Tous les clients',
  neverUsed: 'Jamais utilisée',
  lastUsed: 'Dernière utilisation\u00a0: {{time}}',
  revokedAt: 'Révoquée le {{time}}',
  revoke: 'Révoquer',
  revokeNamed: 'Révoquer {{name}}',
  revokeTitle: 'Révoquer {{name}}\u00a0?',
  revokeMessage:
    'Tout ce qui utilise cette clé cesse aussitôt de fonctionner. Cette action est irréversible.',
  developers: 'Pour les développeurs',
  baseUrl: 'Adresse',
  openApi: 'Description OpenAPI',
  scope: {
    readings: { write: 'Envoyer des mesures', read: 'Voir les mesures' },
    tickets: { write: 'Écrire des tickets', read: 'Voir les tickets' },
    machines: { write: 'Modifier les machines', read: 'Voir les machines' },
    orders: { write: 'Modifier les commandes', read: 'Voir les commandes' },
    parts: { write: 'Gérer prix et stock', read: 'Voir les pièces' },
    customers: { write: 'Modifier les clients' },
    fees: { read: 'Voir les redevances' },
  },
  form: {
    title: 'Clé',
    name: 'Nom',
    nameHint:
      'Il figure comme auteur dans les tickets et l’historique, y compris pour les clients.',
    scopes: 'Autorisations',
    scopesHint:
      'Pour une passerelle de capteurs, «\u00a0Envoyer des mesures\u00a0» suffit.',
    customerHint:
      'Pour un système installé chez un client, choisissez ce client. La clé ne voit alors que ses machines et écrit en son nom.',
  },
  token: {
    title: 'Votre nouvelle clé',
    shownOnce:
      'Conservez cette clé dès maintenant. Elle n’est affichée qu’une fois, et quiconque la détient peut l’utiliser.',
    copy: 'Copier la clé',
    share: 'Copier ou partager',
    copied: 'La clé est copiée.',
  },
  validation: {
    scopeRequired: 'Choisissez au moins une autorisation.',
    scopeNotForCustomer:
      'La clé d’un client peut seulement utiliser les mesures et les tickets, et voir les machines et les commandes.',
  },
};

export default strings;
