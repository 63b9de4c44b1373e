import type english from '@i18n/en/maintenance';

const strings: typeof english = {
  title: 'Maintenance',
  home: {
    title: 'Travaux à faire',
    none: 'Aucune échéance dans les {{days}} prochains jours',
  },
  locked: 'La maintenance n’est pas disponible',
  planner: {
    view: {
      calendar: 'Calendrier',
      mine: 'Mes travaux',
      overdue: 'En retard',
      undated: 'Pas encore de date',
      closed: 'Terminés',
    },
    empty: {
      calendar: 'Aucune échéance',
      mine: 'Aucun travail ne vous est attribué',
      overdue: 'Aucun retard',
      undated: 'Tous les travaux ont une date',
      closed: 'Aucun travail terminé',
    },
    emptyHint: 'Les plans créent des ordres pour l’entretien récurrent.',
  },
  calendar: {
    previous: 'Mois précédent',
    next: 'Mois suivant',
    due: '{{date}}, travaux prévus',
    overdue: '{{date}}, travaux en retard',
  },
  plans: {
    title: 'Plans de maintenance',
    short: 'Plans',
    forModels: 'Modèles',
    forMachines: 'Machines',
    empty: 'Aucun plan',
    emptyHint:
      'Un plan répète un travail après un nombre de jours ou d’heures de marche.',
  },
  plan: {
    add: 'Nouveau plan',
    edit: 'Modifier le plan',
    delete: 'Supprimer le plan',
    deleteTitle: 'Supprimer ce plan\u00a0?',
    deleteMessage:
      'Son ordre planifié est annulé. Les travaux commencés ou terminés sont conservés.',
    deleteModelMessage:
      'Il est retiré de toutes les machines qui le suivent, et leurs ordres planifiés sont annulés.',
    nextDue: 'Prochaine échéance',
    lastDone: 'Dernière réalisation',
    neverDone: 'Pas encore',
    nextWorkOrder: 'Prochain ordre',
    fromModel: 'Suit le plan du modèle',
  },
  rollout: {
    applying_one: 'Application en cours\u00a0: {{count, number}} machine',
    applying_other: 'Application en cours\u00a0: {{count, number}} machines',
    applied_one: 'Appliqué à {{count, number}} machine',
    applied_other: 'Appliqué à {{count, number}} machines',
    deleting: 'Suppression en cours',
    interrupted: 'Interrompu\u00a0: enregistrez ou supprimez à nouveau',
  },
  interval: {
    days_one: 'Après {{count, number}} jour',
    days_other: 'Tous les {{count, number}} jours',
    hours_one: 'Après {{count, number}} heure de marche',
    hours_other: 'Toutes les {{count, number}} heures de marche',
  },
  due: {
    noDate: 'Pas encore de date',
    first: 'Arrive en premier',
    sinceService: 'Compté depuis le dernier entretien, le {{date}}.',
    sinceStart: 'Compté depuis le {{date}}.',
    atReading: 'Échéance à {{hours, number}} h au compteur.',
    hours: {
      reached: 'Le compteur a atteint cette valeur.',
      estimated:
        'Estimation à {{rate}} h par jour. Dernier relevé\u00a0: {{date}}.',
      idle: 'La machine a très peu tourné récemment. Dernier relevé\u00a0: {{date}}.',
      noRate: 'L’estimation demande deux relevés espacés d’au moins un jour.',
      noReadings:
        'Il n’y a pas encore de relevé. Saisissez les heures dans l’onglet Maintenance de la machine.',
    },
  },
  form: {
    appliesTo: 'S’applique à',
    target: {
      machine: 'Une machine',
      model: 'Tout un modèle',
    },
    modelHint:
      'Chaque machine reçoit sa propre copie. Pour une machine ajoutée plus tard, le plan court à partir de ce jour.',
    detachHint:
      'Si vous modifiez ici le travail ou un intervalle, cette machine ne suit plus le plan du modèle.',
    editHint:
      'Les ordres existants gardent leur titre et leur liste de contrôle.',
    interval: 'Intervalle',
    intervalHint: 'Avec les deux, le premier atteint s’applique.',
    intervalDays: 'Jours',
    intervalHours: 'Heures de marche',
    lastDoneHint: 'Laissez vide pour compter à partir d’aujourd’hui.',
    lastDoneHours: 'Compteur à la dernière réalisation',
    lastDoneHoursHint: 'Laissez vide pour utiliser les heures enregistrées.',
    save: {
      machine: 'Enregistrer le plan',
      model: 'Enregistrer et appliquer',
    },
  },
  hours: {
    enter: 'Saisir les heures',
    label: 'Relevé du compteur horaire',
    date: 'Relevé le',
    current: 'Dernier relevé\u00a0: {{hours, number}} h',
    lowerReading: 'Pourquoi est-il inférieur au dernier relevé\u00a0?',
    cause: {
      replaced: 'Le compteur a été remplacé',
      corrected: 'Le dernier relevé était faux',
    },
  },
  validation: {
    integerRequired: 'Saisissez un nombre entier, sans séparateur.',
    intervalNotPositive: 'Un intervalle doit valoir au moins 1.',
    intervalRequired: 'Saisissez des jours, des heures de marche ou les deux.',
    dateInFuture: 'Choisissez aujourd’hui ou un jour antérieur.',
  },
  refusals: {
    dateInFuture: 'Un travail ne peut pas avoir été réalisé à une date future.',
    tooManyMaintenancePlans:
      'Il y a déjà {{limit}} plans ici. Supprimez-en un d’abord.',
    hoursOutOfSequence:
      'Ce relevé du compteur en contredit d’autres. Abandonnez-le et saisissez le relevé actuel.',
  },
};

export default strings;
