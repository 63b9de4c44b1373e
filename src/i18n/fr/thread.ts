import type english from '@i18n/en/thread';

const strings: typeof english = {
  title: 'Ticket',
  numbered: 'Ticket {{number}}',
  showDetails: 'Afficher les détails',
  facts: {
    machine: 'Machine',
    customer: 'Client',
    requester: 'Signalé par',
    priority: 'Priorité',
    assignee: 'Responsable',
    tags: 'Mots-clés',
    followers: 'Abonnés',
    none: 'Aucun',
  },
  links: {
    related: 'Lié à {{number}}',
    followUp: 'Suite dans {{number}}',
    origin: 'Fait suite à {{number}}',
    mergedFrom: 'Inclut {{number}}',
    mergedInto: 'Fusionné dans {{number}}',
    open: 'Ouvrir {{number}}',
  },
  thread: {
    earlier: 'Messages précédents',
    newest: 'Aller au dernier message',
    unseen: 'Nouveau message',
    notSaved:
      'Vous êtes hors ligne. Les messages absents de cet appareil s’afficheront au retour de la connexion.',
    note: 'Note interne',
    written: 'Écrit\u00a0: {{written}}, reçu\u00a0: {{received}}',
    opened: 'A ouvert le ticket',
    openedBy: 'A ouvert le ticket · {{channel}}',
    citation: '{{title}}, page {{page}}',
    redactedMessage: 'Ce message a été effacé.',
    redactedText: 'Ce texte a été effacé.',
    redactedFiles_one: '{{count}} fichier a été effacé.',
    redactedFiles_other: '{{count}} fichiers ont été effacés.',
    setsStatus: 'Passe le statut à «\u00a0{{status}}\u00a0»',
  },
  presence: {
    viewing: '{{name}} consulte',
    typing: '{{name}} écrit…',
    others: '+{{count}} de plus',
  },
  composer: {
    kind: 'Type de message',
    withDraft: '{{name}}, avec un brouillon',
    everyone: {
      tab: 'Réponse',
      field: 'Réponse',
      placeholder: 'Répondre au client',
      send: 'Envoyer la réponse',
    },
    staff: {
      tab: 'Note',
      field: 'Note interne',
      placeholder: 'Visible en interne',
      send: 'Ajouter la note interne',
    },
    customer: { field: 'Message', placeholder: 'Message', send: 'Envoyer' },
    sendAnd: {
      waiting_customer: 'Envoyer et attendre',
      resolved: 'Envoyer et résoudre',
    },
    status: 'Statut après l’envoi',
    keepStatus: 'Ne pas changer',
    removeCitation: 'Retirer la source {{name}}',
    closed:
      'Un ticket clos n’accepte plus de réponses. Vous pouvez encore ajouter une note.',
    goesTo: 'Ce que vous écrivez ici va dans {{number}}.',
    opensFollowUp: 'Ce ticket est clos. Un message ouvre un ticket de suivi.',
    reopens: 'Cet envoi rouvre le ticket.',
    awaited: 'L’équipe SAV attend votre réponse.',
  },
  delivery: {
    elsewhere: 'Votre message a été ajouté au ticket {{number}}.',
    statusSkipped:
      'Votre réponse est partie, mais le ticket avait évolué et n’est pas passé à «\u00a0{{status}}\u00a0».',
    dismiss: 'Compris',
  },
  correction: {
    title: 'Modifier le message non envoyé',
    asNote: 'En faire une note interne',
  },
  status: {
    button: 'Statut\u00a0: {{status}}',
    current: 'Actuellement\u00a0: {{status}}',
    resume: {
      label: 'Reprendre le travail',
      detail: 'Le délai de résolution court à nouveau.',
    },
    wait: {
      label: 'Attendre le client',
      detail: 'Exige un message. Suspend le délai de résolution.',
    },
    resolve: {
      label: 'Résoudre',
      detail: 'Le client a 7 jours pour confirmer ou rouvrir.',
    },
    reopen: {
      label: 'Rouvrir',
      detail: 'Les délais reprennent avec le temps qui restait.',
    },
    closeDuplicate: {
      label: 'Clore comme doublon',
      detail: 'Exige un motif. C’est définitif.',
    },
  },
  actions: {
    title: 'Actions du ticket',
    status: 'Changer le statut',
    take: 'Me l’attribuer',
    assign: 'Attribuer',
    priority: 'Changer la priorité',
    rename: 'Modifier le titre',
    logCall: 'Noter un appel',
    workOrder: 'Créer un ordre de travail',
    tags: 'Modifier les mots-clés',
    follow: 'Suivre',
    unfollow: 'Ne plus suivre',
    article: 'Rédiger un article',
    link: 'Lier un ticket',
    merge: 'Fusionner dans un autre ticket',
    move: 'Déplacer vers une autre machine',
    redact: 'Effacer du contenu',
  },
  rename: { hint: 'L’ancien titre reste dans l’historique.' },
  reason: { label: 'Motif', hint: 'Le client voit ce motif.' },
  wait: { label: 'Qu’attendez-vous du client\u00a0?' },
  priority: {
    message: 'Les échéances sont recalculées depuis l’ouverture du ticket.',
  },
  duplicate: {
    message: 'Un ticket clos ne peut pas être rouvert.',
    confirm: 'Clore le ticket',
  },
  tags: {
    label: 'Nouveau mot-clé',
    hint: 'Seul le personnel voit les mots-clés. Séparez-les par des virgules.',
    add: 'Ajouter le mot-clé',
    remove: 'Retirer le mot-clé {{tag}}',
  },
  picker: {
    noneOpen: 'Ce client n’a pas d’autre ticket ouvert.',
    noneFound: 'Aucun ticket de ce client ne correspond. Essayez son numéro.',
  },
  link: { remove: 'Retirer le lien vers {{number}}' },
  merge: {
    title: 'Fusionner {{from}} dans {{into}}\u00a0?',
    message:
      '{{from}} est clos définitivement, et la conversation se poursuit dans {{into}} «\u00a0{{title}}\u00a0». Les échéances les plus proches s’appliquent.',
    confirm: 'Fusionner',
  },
  move: {
    message:
      'Les échéances sont recalculées selon les conditions de cette machine. Les deux historiques consignent le déplacement.',
    confirm: 'Déplacer',
  },
  redact: {
    open: 'Effacer ce que {{name}} a écrit',
    openReason: 'Effacer le motif',
    message:
      'Le contenu est effacé pour tous, de façon irréversible. L’historique consigne qui l’a fait.',
    confirm: 'Effacer',
    part: {
      message: 'Tout le message',
      title: 'Le titre et les anciens titres',
      reason: 'Le motif',
      description: 'La description',
      ratingComment: 'Les commentaires d’évaluation',
    },
  },
  resolution: {
    question: 'Le problème est-il résolu\u00a0?',
    closes: 'Sans réponse, le ticket sera clos le {{date}}.',
    close: 'Oui, clore',
    reopen: 'Non, rouvrir',
  },
  rating: {
    question: 'Comment était le service\u00a0?',
    title: 'Évaluation',
    stars_one: '{{count}} étoile sur 5',
    stars_other: '{{count}} étoiles sur 5',
    comment: 'Commentaire',
    send: 'Envoyer l’évaluation',
  },
  saved: {
    title: 'Réponses types',
    insert: 'Insérer une réponse type',
    new: 'Nouvelle réponse type',
    edit: 'Modifier la réponse',
    emptyTitle: 'Aucune réponse type',
    emptyMessage:
      'Rédigez une fois une réponse fréquente, et toute l’équipe pourra l’insérer dans n’importe quel ticket.',
    name: 'Nom',
    namePlaceholder: 'Demander une photo',
    body: 'Texte',
    placeholders: 'Variables',
    placeholdersHint:
      'Touchez-en une pour l’insérer. Elle est remplie d’après le ticket.',
    placeholder: {
      requester: 'Demandeur',
      agent: 'Votre nom',
      customer: 'Client',
      number: 'Numéro du ticket',
      title: 'Titre du ticket',
      serial: 'N° de série',
      model: 'Modèle',
    },
    deleteTitle: 'Supprimer «\u00a0{{name}}\u00a0»\u00a0?',
    deleteMessage:
      'Elle disparaît pour toute l’équipe. Les messages envoyés restent.',
  },
};

export default strings;
