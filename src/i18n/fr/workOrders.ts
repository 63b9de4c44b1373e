import type english from '@i18n/en/workOrders';

const strings: typeof english = {
  title: 'Ordre de travail',
  kind: 'Type',
  dueAt: 'Échéance',
  doneDate: 'Réalisé le',
  overdue: 'En retard',
  assignee: 'Technicien',
  signedBy: 'Validé par',
  assign: 'Attribuer',
  changeStatus: 'Changer le statut',
  shareReport: 'Partager le rapport',
  visibleToCustomer: 'Le propriétaire de la machine peut le lire.',
  checklist: 'Liste de contrôle',
  noChecklist: 'Cet ordre de travail n’a pas de liste de contrôle',
  related: 'Éléments liés',
  link: {
    plan: 'Plan de maintenance',
    alarm: 'Alarme',
    ticket: 'Ticket',
    machine: 'Machine',
  },
  type: {
    preventive: 'Préventif',
    corrective: 'Correctif',
    predictive: 'Prédictif',
  },
  status: {
    planned: 'Planifié',
    in_progress: 'En cours',
    done: 'Terminé',
    cancelled: 'Annulé',
  },
  transition: {
    start: 'Commencer',
    signOff: 'Valider',
    cancel: 'Annuler l’ordre',
    reopen: 'Rouvrir',
  },
  items: {
    progress: 'Faits\u00a0: {{checked}} sur {{total}}',
    checked: 'Fait',
    unchecked: 'Non fait',
  },
  time: {
    tile: 'Temps',
    title: 'Temps passé',
    message: 'Saisissez le total pour cet ordre de travail.',
    hours: 'Heures',
    minutes: 'Minutes',
  },
  parts: {
    tile: 'Pièces',
    title: 'Pièces utilisées',
    add: 'Ajouter une pièce',
    order: 'Commander des pièces',
    empty: 'Aucune pièce utilisée',
    stockHint:
      'Le stock est réduit à la validation. Les pièces commandées pour cet ordre ne sont pas déduites une seconde fois.',
    quantity: 'Quantité',
    quantityError: 'Saisissez un nombre entier de 1 à {{limit}}.',
  },
  photos: {
    title: 'Photos',
    add: 'Ajouter des photos ou des fichiers',
    empty: 'Aucune photo',
    removeTitle: 'Supprimer ce fichier\u00a0?',
  },
  schedule: {
    title: 'Calcul de l’échéance',
    fixed: 'Cet ordre garde sa propre date. Selon le plan\u00a0:',
  },
  reschedule: {
    title: 'Replanifier',
    planMessage: 'Le plan ne déplacera plus cet ordre de travail.',
  },
  cancel: {
    title: 'Annuler cet ordre de travail\u00a0?',
    planMessage:
      'Le plan continue. Son prochain ordre est compté à partir d’aujourd’hui.',
    reason: 'Motif de l’annulation',
    keep: 'Conserver',
  },
  signOff: {
    title: 'Valider ce travail',
    message: 'Il est enregistré à votre nom et ne pourra plus être modifié.',
    uncheckedReason: 'Motif des points non cochés',
    uncheckedCount_one: '{{count}} point de la liste n’est pas fait.',
    uncheckedCount_other: '{{count}} points de la liste ne sont pas faits.',
    notes: 'Remarques',
  },
  form: {
    new: 'Nouvel ordre',
    create: 'Créer l’ordre de travail',
    work: 'Le travail',
    title: 'Titre',
    checklistHint: 'Un point par ligne.',
  },
  unsent: {
    count_one:
      '{{count}} modification est enregistrée sur cet appareil et pas encore envoyée.',
    count_other:
      '{{count}} modifications sont enregistrées sur cet appareil et pas encore envoyées.',
    refused:
      'Des données de maintenance saisies sur cet appareil ont été refusées.',
    review: 'Vérifier',
    discardTitle: 'Abandonner ce qui n’a pas été envoyé\u00a0?',
    discardMessage_one:
      '{{count}} modification sera supprimée de cet appareil.',
    discardMessage_other:
      '{{count}} modifications seront supprimées de cet appareil.',
  },
  validation: {
    timeSpentTooLong: 'Saisissez 1 000 heures au plus.',
  },
  refusals: {
    workOrderDone: 'Cet ordre de travail a déjà été validé.',
    workOrderNotDone:
      'Le rapport sera disponible une fois la validation envoyée.',
    workOrderCancelled:
      'Cet ordre a été annulé. Rouvrez-le depuis son statut, puis réessayez.',
    uncheckedReasonRequired:
      'Des points de la liste ne sont pas faits. Validez à nouveau en indiquant un motif.',
    tooManyWorkOrderParts:
      'Un ordre contient au plus {{limit}} pièces différentes.',
    tooManyWorkOrderFiles:
      'Un ordre contient au plus {{limit}} photos et fichiers.',
  },
};

export default strings;
