import type english from '@i18n/en/triage';

const strings: typeof english = {
  title: 'Tri',
  tabs: 'Demandes à afficher',
  tab: {
    waiting: 'En attente',
    dismissed: 'Écartées',
  },
  waitingCount_one: '{{count}} demande à trier',
  waitingCount_other: '{{count}} demandes à trier',
  noSubject: '(Sans objet)',
  noSender: 'Sans expéditeur',
  becomesContact: '{{address}} devient un contact de {{customer}}.',
  empty: {
    waiting: {
      title: 'Rien à trier',
      message:
        'Les e-mails d’expéditeurs inconnus et les demandes sans machine attendent ici.',
    },
    dismissed: {
      title: 'Rien d’écarté',
      message:
        'Les demandes écartées et les e-mails automatiques restent ici {{days}} jours.',
    },
  },
  reason: {
    unknownSender: {
      label: 'Expéditeur inconnu',
      message:
        'Aucun utilisateur ni contact n’a cette adresse. Vérifiez qui écrit avant d’ouvrir un ticket.',
    },
    staffSender: {
      label: 'D’un collègue',
      message:
        'Un e-mail ne compte jamais comme une réponse de l’équipe SAV. Ouvrez un ticket pour le client, ou ajoutez-le à un ticket comme note.',
    },
    unverifiedSender: {
      label: 'Expéditeur non vérifié',
      message:
        'Votre serveur de messagerie signale que l’adresse de l’expéditeur est peut-être usurpée.',
    },
    otherCustomer: {
      label: 'Ticket d’un autre client',
      message:
        'Cet e-mail répond à un ticket qui n’appartient pas à l’entreprise de l’expéditeur.',
    },
    noMachine: {
      label: 'Aucune machine citée',
      message:
        'L’e-mail ne cite aucun numéro de série de ce client. Choisissez la machine.',
    },
    severalMachines: {
      label: 'Plusieurs machines citées',
      message:
        'L’e-mail cite plusieurs numéros de série. Choisissez la machine.',
    },
    machineUnavailable: {
      label: 'Machine hors service',
      message:
        'La machine est archivée ou n’est plus à ce client. Restaurez-la ou choisissez-en une autre.',
    },
    automatic: {
      label: 'E-mail automatique',
      message:
        'Un programme a envoyé cet e-mail, qui n’a donc ouvert aucun ticket ni reçu de réponse.',
    },
    rateLimited: {
      label: 'Trop d’e-mails',
      message: 'Cet expéditeur a écrit anormalement souvent en une heure.',
    },
    tooLarge: {
      label: 'Trop volumineux',
      message:
        'L’e-mail dépasse {{megabytes}} Mo. Ses pièces jointes ne sont que dans la boîte mail.',
    },
    unreadable: {
      label: 'Illisible',
      message:
        'L’e-mail n’a pas pu être lu. Ouvrez-le dans un logiciel de messagerie.',
    },
    refused: {
      label: 'Ajout impossible',
      message:
        'Le ticket ou la machine n’a pas pu recevoir cet e-mail. Ouvrez un nouveau ticket ou choisissez-en un autre.',
    },
  },
  item: {
    title: 'Demande',
    from: 'De',
    arrived: 'Reçue',
    dismiss: 'Écarter',
    restore: 'Remettre au tri',
    dismissed: 'Écartée. Elle sera supprimée après {{days}} jours.',
  },
  convert: {
    title: 'Nouveau ticket',
    hint: 'Ses délais courent depuis la réception de la demande.',
    submit: 'Ouvrir le ticket',
  },
  join: {
    title: 'Ajouter à un ticket',
    titleFor: 'Ajouter au ticket {{ticket}}',
    another: 'Ajouter à un autre ticket',
    confirm: 'Ajouter',
    asNote: 'Comme note interne',
    asNoteHint: 'Sinon, elle compte comme un message du client.',
    onlyAsNote: 'L’expéditeur ne travaille pas chez le client de ce ticket.',
  },
  filed: {
    title: 'Cette demande est maintenant dans un ticket',
    open: 'Voir le ticket',
  },
  diverted: {
    waiting: {
      label: 'En cours d’examen',
      message:
        'L’équipe SAV a bien reçu votre demande. Elle vérifie d’abord de quelle machine il s’agit, car celle-ci n’est pas en service.',
    },
    dismissed: {
      label: 'Close',
      message:
        'L’équipe SAV n’a pas ouvert de ticket. Contactez-la si vous avez encore besoin d’aide.',
    },
    open: 'Ouvrir dans le tri',
  },
  refusals: {
    alreadyTriaged: 'Un collègue a déjà placé cette demande dans un ticket.',
    senderNotOfCustomer:
      'L’expéditeur ne travaille pas chez ce client. Choisissez le demandeur, ou ajoutez la demande à un ticket comme note.',
  },
};

export default strings;
