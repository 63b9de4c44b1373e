import type english from '@i18n/en/erp';

const strings: typeof english = {
  title: 'ERP et CRM',
  endpoint: 'Point de terminaison',
  endpointHint:
    'Les éléments nouveaux ou modifiés y sont envoyés par webhooks signés.',
  url: 'Adresse',
  urlHint:
    'Une adresse https publique de votre ERP, CRM ou plateforme d’intégration.',
  topics: 'Données à envoyer',
  topic: {
    order: 'Commandes',
    ticket: 'Tickets',
    customer: 'Clients',
  },
  connect: 'Connecter',
  save: 'Enregistrer les modifications',
  test: 'Envoyer un test',
  secret: {
    title: 'Clé de signature',
    hint: 'Votre système s’en sert pour vérifier la signature de chaque webhook.',
  },
  rotate: {
    title: 'Remplacer la clé de signature',
    message:
      'Les webhooks sont aussitôt signés avec la nouvelle clé. Ceux que votre système refuse sont renvoyés.',
  },
  disconnect: {
    title: 'Déconnecter',
    message:
      'Plus rien ne sera envoyé et la clé de signature sera supprimée. Les clés d’API restent valides.',
  },
  apiKeysHint:
    'Avec une clé, votre ERP confirme les commandes et gère prix, stock et clients.',
  undelivered:
    'L’ERP n’a pas accepté toutes les mises à jour de cette commande. Un administrateur peut en voir la cause dans le journal des envois.',
  outcome: {
    accepted: 'Le serveur l’a accepté (HTTP {{statusCode}}).',
    errorStatus: 'Le serveur a répondu par l’erreur HTTP {{statusCode}}.',
    redirect:
      'Le serveur redirige (HTTP {{statusCode}}). Saisissez l’adresse finale.',
    timeout: 'Le serveur n’a pas répondu à temps.',
    connection: 'La connexion a été refusée ou interrompue.',
    tls: 'Aucune connexion sécurisée n’a été possible. Vérifiez le certificat du serveur.',
    hostNotFound: 'Le nom du serveur est introuvable.',
    hostNotPublic: 'L’adresse n’est pas sur l’internet public.',
    noEndpoint: 'Aucun point de terminaison n’est connecté.',
    noSecret: 'La clé de signature n’est plus lisible. Remplacez-la.',
  },
  state: {
    pending: 'En attente',
    delivered: 'Remis',
    failed: 'Échec',
  },
  event: {
    order: {
      created: 'Nouvelle commande',
      updated: 'Commande modifiée',
    },
    ticket: {
      created: 'Nouveau ticket',
      updated: 'Ticket modifié',
    },
    customer: {
      created: 'Nouveau client',
      updated: 'Client modifié',
    },
  },
  log: {
    title: 'Journal des envois',
    hint: 'Les envois des 30 derniers jours.',
    empty: 'Aucun envoi pour le moment',
    emptyHint:
      'Dès qu’un point de terminaison est connecté, chaque élément nouveau ou modifié apparaît ici.',
    attempts: 'Tentatives\u00a0: {{attemptCount}}',
    nextAttempt: 'Prochaine\u00a0: {{time}}',
    resend: 'Renvoyer',
    failedCount: 'En échec, sans nouvelle tentative\u00a0: {{failedCount}}',
    resendFailed: 'Les renvoyer',
  },
  validation: {
    invalidEndpoint:
      'Saisissez une adresse comme https://erp.example.com/hooks, sans identifiant ni mot de passe.',
    topicRequired: 'Choisissez au moins un élément.',
  },
  refusals: {
    erpRefConflict: 'Le client {{name}} a déjà le numéro ERP {{erpRef}}.',
    httpsRequired: 'L’adresse doit commencer par https://.',
  },
};

export default strings;
