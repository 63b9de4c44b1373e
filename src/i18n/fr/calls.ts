import type english from '@i18n/en/calls';

const strings: typeof english = {
  phoneHint: 'Avec l’indicatif du pays, comme +33',
  noDialer: 'L’appel n’a pas démarré. Le numéro est le {{phone}}.',
  request: {
    open: 'Appeler ou être rappelé',
    title: 'Parler à l’équipe SAV',
    phone: 'Numéro où vous joindre',
    submit: 'Être rappelé',
    update: 'Enregistrer',
    pending: 'Rappel demandé',
    cancel: 'Annuler le rappel',
    cancelTitle: 'Annuler la demande de rappel\u00a0?',
    keep: 'Conserver',
    callBack: 'Appeler {{name}}',
  },
  log: {
    title: 'Noter un appel',
    ticketHeading: 'Objet de l’appel',
    callHeading: 'L’appel',
    ticket: 'Ticket',
    newTicket: 'Nouveau ticket',
    openTicketCount_zero: 'Cette machine n’a aucun ticket ouvert.',
    openTicketCount_one: 'Cette machine a {{count}} ticket ouvert.',
    openTicketCount_other: 'Cette machine a {{count}} tickets ouverts.',
    ticketsFailed:
      'Impossible de charger les tickets ouverts de cette machine.',
    callType: 'Type d’appel',
    type: {
      inbound: 'Appel du client',
      outbound: 'Client joint',
      unanswered: 'Pas de réponse',
    },
    duration: 'Durée en minutes',
    summary: 'Résumé de l’échange',
    description: 'Ce texte devient la description, que le client peut lire.',
    internal: 'Ce texte est enregistré comme note interne.',
    shared: 'Ce texte est envoyé au client comme réponse.',
    shareSummary: 'Montrer ce texte au client',
    helpGiven: 'J’ai apporté une aide pendant cet appel',
    countsAsReply: 'Cet appel compte comme une réponse au client.',
    clockContinues: 'Cet appel ne compte pas comme une réponse au client.',
    submit: 'Enregistrer l’appel',
  },
  validation: {
    phoneNumber:
      'Saisissez le numéro complet avec l’indicatif du pays, comme +33.',
  },
};

export default strings;
