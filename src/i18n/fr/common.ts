import type english from '@i18n/en/common';

const strings: typeof english = {
  productName: 'Serialwright',
  save: 'Enregistrer',
  cancel: 'Annuler',
  close: 'Fermer',
  edit: 'Modifier',
  delete: 'Supprimer',
  discard: 'Abandonner',
  retry: 'Réessayer',
  you: 'Vous',
  someone: 'Quelqu’un',
  goHome: 'Aller à l’accueil',
  notSet: 'Non renseigné',
  notFound: 'Introuvable',
  showingSaved: 'Affichage des données enregistrées sur cet appareil.',
  unsent_one: '{{count}} élément en attente d’envoi.',
  unsent_other: '{{count}} éléments en attente d’envoi.',
  saveFailure: {
    title: 'Cet appareil ne peut plus enregistrer',
    detail:
      'Libérez de l’espace. Sinon, vos derniers brouillons seront perdus à la fermeture de l’application.',
  },
  unreadable: {
    title_one: '{{count}} élément non envoyé est illisible',
    title_other: '{{count}} éléments non envoyés sont illisibles',
    detail: 'Tout le reste est envoyé normalement.',
    show: 'Voir',
    keep: 'Conserver',
    damaged:
      'Cet élément a été endommagé sur l’appareil et ne peut pas être envoyé. Veuillez le saisir à nouveau.',
    unreadableTicket:
      'Ce message appartient à un ticket non envoyé qui est illisible.',
    inaccessible: 'Le stockage de l’appareil n’a pas pu être ouvert',
    restart:
      'Redémarrez l’application pour envoyer ce que vous avez déjà enregistré.',
    newerVersion:
      'Une version plus récente de l’application a enregistré cet élément. Mettez-la à jour pour le récupérer.',
  },
  role: { admin: 'Administrateur', agent: 'Agent SAV', customer: 'Client' },
  priority: {
    low: 'Basse',
    normal: 'Normale',
    high: 'Haute',
    critical: 'Critique',
  },
  status: {
    open: 'Ouvert',
    in_progress: 'En cours',
    waiting_customer: 'Attente client',
    resolved: 'Résolu',
    closed: 'Clos',
  },
  channel: {
    app: 'Appli',
    phone: 'Téléphone',
    email: 'E-mail',
    iot: 'Capteur',
    erp: 'ERP',
    system: 'Automatique',
  },
  duration: {
    days: '{{count}} j',
    hours: '{{count}} h',
    minutes: '{{count}} min',
    seconds: '{{count}} s',
  },
  sizeUnit: { kilobytes: 'Ko', megabytes: 'Mo' },
  leave: {
    title: 'Abandonner vos modifications\u00a0?',
    message: 'Ce que vous avez saisi n’a pas été enregistré.',
    stay: 'Continuer',
  },
  validation: {
    required: 'Renseignez ce champ.',
    invalid: 'Cette valeur n’est pas valide.',
    email: 'Saisissez une adresse comme nom@entreprise.fr.',
    tooLong: 'Utilisez au plus {{limit, number}} caractères.',
    tooMany: 'Choisissez-en au plus {{limit, number}}.',
    tooBig: 'Saisissez {{limit, number}} ou moins.',
    tooSmall: 'Saisissez {{limit, number}} ou plus.',
  },
  refusals: {
    unreachable:
      'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
    unexpected: 'Une erreur s’est produite. Réessayez.',
    storageFailed:
      'L’enregistrement sur cet appareil a échoué. Libérez de l’espace et réessayez.',
    sessionRevoked: 'Cet appareil a été déconnecté. Reconnectez-vous.',
    notDownloaded:
      'Impossible de télécharger le fichier. Vérifiez votre connexion et l’espace libre.',
    signedOut: 'Votre session a expiré. Reconnectez-vous.',
    deactivated:
      'Votre compte a été désactivé. Contactez votre administrateur.',
    forbidden: 'Votre rôle ne le permet pas.',
    notFound: 'Cet élément n’existe plus ou n’est pas partagé avec vous.',
    invalid: 'Le serveur n’a pas pu accepter cette saisie ({{field}}).',
    idempotencyKeyReused:
      'Cet élément a déjà été envoyé avec un autre contenu.',
    moduleOff: 'Cette fonction est désactivée dans votre organisation.',
    notInPlan:
      'Le contrat de service de cette machine n’inclut pas cette fonction.',
    claimUnconfirmed:
      'Disponible dès que le fabricant aura confirmé votre machine.',
    rateLimited: 'Trop de requêtes. Attendez une minute et réessayez.',
    busy: 'Plusieurs personnes modifient cet élément en ce moment. Réessayez.',
  },
  moreActions: 'Autres actions',
};

export default strings;
