import type english from '@i18n/en/privacy';

const strings: typeof english = {
  title: 'Confidentialité',
  export: {
    user: {
      title: 'Mes données',
      hint: 'Votre compte, ainsi que vos tickets, messages, questions, commandes et fichiers.',
      action: 'Exporter mes données',
    },
    organization: {
      title: 'Toute l’organisation',
      hint: 'Machines, tickets, historiques, réglages et fichiers, sans mots de passe ni clés.',
      action: 'Tout exporter',
    },
    again: 'Créer un nouvel export',
    running:
      'L’export est en préparation. Vous pouvez quitter cet écran et y revenir.',
    failed:
      'L’export a été interrompu plusieurs fois et n’a pas pu aboutir. Créez-en un nouveau.',
    ready: 'L’export du {{time}} est prêt. Il est conservé jusqu’au {{date}}.',
    save: 'Enregistrer le ZIP ({{size}})',
    saveVolume: 'Fichier {{number}} sur {{total}} ({{size}})',
  },
  deletion: {
    title: 'Supprimer mon compte',
    hint: 'Votre nom, vos coordonnées et votre accès sont effacés. Les tickets et l’historique des machines sont conservés.',
    action: 'Demander la suppression',
    confirmTitle: 'Demander la suppression\u00a0?',
    confirmMessage:
      'Un administrateur la confirme sous {{days}} jours. D’ici là, vous pouvez retirer la demande. Enregistrez d’abord vos données et certificats.',
    confirm: 'Demander',
    pending:
      'Vous avez demandé la suppression. Un administrateur doit la confirmer d’ici le {{date}}.',
    withdraw: 'Retirer la demande',
  },
  organization: {
    title: 'Supprimer l’organisation',
    hint: 'Après {{days}} jours, tous les comptes, machines, tickets et fichiers sont définitivement supprimés, y compris votre propre compte.',
    action: 'Programmer la suppression',
    message:
      'L’équipe et les clients voient aussitôt un avis. Tout administrateur peut annuler pendant {{days}} jours. Pour confirmer, saisissez «\u00a0{{name}}\u00a0».',
    scheduled:
      'Cette organisation sera supprimée le {{time}}, avec votre compte et toutes ses données. Exportez d’abord ce dont vous avez besoin.',
    cancel: 'Conserver l’organisation',
  },
  ownAccount: {
    title: 'Supprimer votre compte\u00a0?',
    message:
      'Vos coordonnées et votre accès sont effacés immédiatement. Vous pourrez vous réinscrire plus tard.',
    action: 'Supprimer',
  },
  deleted: {
    title: 'Votre compte a été supprimé',
    message:
      'Vos données personnelles ont été effacées. Déconnectez-vous pour vider aussi cet appareil.',
  },
  requests: {
    title: 'Demandes d’effacement',
    open: 'En attente',
    erased: 'Traitées',
    waiting_one: '{{count}} demande d’effacement',
    waiting_other: '{{count}} demandes d’effacement',
    due: 'Avant le {{date}}',
    overdue: 'Échue le {{date}}',
    empty: 'Aucune demande en attente',
    emptyHint:
      'Quand une personne demande la suppression de son compte, vous avez {{days}} jours pour la confirmer ici.',
  },
  log: {
    empty: 'Aucun effacement',
    emptyHint:
      'Chaque effacement est consigné ici, sans le nom de la personne.',
    running: 'Effacement en cours…',
    completed: 'Effacé le {{date}}',
    requested: 'Demandé le {{date}}',
    confirmedBy: 'Confirmé par {{name}}',
  },
  erasure: {
    title: 'Effacer les données',
    erased: 'Ce qui est effacé',
    erasedDetails:
      'Nom, adresse e-mail, numéros de téléphone et accès. Également ses discussions sur les manuels, cours et certificats, astreintes, e-mails d’origine, transcriptions et enregistrements.',
    kept: 'Ce qui est conservé',
    keptDetails:
      'Tickets, messages, pièces jointes, ordres de travail, commandes et historique des machines. Leur auteur n’est plus nommé.',
    typedText: 'Effacer aussi des textes',
    typedTextHint:
      'Remplace le nom complet, l’adresse et les numéros par […] dans les signatures, messages et notes. L’historique indique alors ces textes comme masqués.',
    action: 'Effacer',
    confirmTitle: 'Effacer les données de cette personne\u00a0?',
    confirmMessage: 'Cette action est irréversible.',
  },
  refusals: {
    deletionNotRequested:
      'Cette personne n’a pas de demande en attente. Pour effacer quand même ses données, désactivez-la d’abord.',
    wrongOrganizationName: 'Ce n’est pas le nom de cette organisation.',
    organizationDeletionStarted:
      'La suppression a commencé et ne peut plus être annulée.',
    tooManyExports:
      'Vous pouvez créer {{limit}} exports par jour. Réessayez demain.',
  },
};

export default strings;
