import type english from '@i18n/en/telemetry';

const strings: typeof english = {
  title: 'Capteurs',
  locked: 'Les capteurs ne sont pas disponibles',
  status: {
    alarms_one: '{{count}} alarme',
    alarms_other: '{{count}} alarmes',
    stale_one: '{{count}} muet',
    stale_other: '{{count}} muets',
    live_one: '{{count}} actif',
    live_other: '{{count}} actifs',
    lastReading: 'Dernière mesure\u00a0: {{time}}',
  },
  sensors: {
    title: 'Dernières valeurs',
    empty: 'Aucune mesure',
    emptyHint:
      'Demandez à l’administrateur du fabricant de connecter cette machine.',
    adminHint:
      'Créez une clé API autorisée à envoyer des mesures et saisissez-la dans la passerelle de la machine. Chaque capteur apparaît à sa première mesure.',
    stale: 'Muet',
    retention:
      'Les mesures sont conservées {{days}} jours après leur réception.',
    remove: 'Retirer le capteur',
    removeTitle: 'Retirer {{sensor}}\u00a0?',
    removeMessage:
      'Ses alarmes actives prennent fin. Le capteur réapparaît à sa prochaine mesure.',
    confirmRemove: 'Retirer',
  },
  chart: {
    span: 'Période',
    hour: 'Heure',
    day: 'Jour',
    week: 'Semaine',
    earlier: 'Plus tôt',
    later: 'Plus tard',
    range: 'De {{min}} à {{max}}',
    empty: 'Il n’y a aucune mesure sur cette période.',
    offline:
      'Le graphique a besoin d’une connexion. Il se chargera à son retour.',
  },
  alarms: {
    title: 'Alarmes',
    filter: { active: 'Actives', all: 'Toutes' },
    empty: { active: 'Aucune alarme active', all: 'Aucune alarme' },
    emptyHint: 'Une alarme s’affiche ici quand une mesure franchit son seuil.',
  },
  alarm: {
    title: 'Alarme',
    open: 'Voir l’alarme',
    status: {
      active: 'Active',
      recovered: 'Rétablie',
      merged: 'Fusionnée',
      dismissed: 'Terminée',
    },
    firstBreach: 'Premier dépassement',
    lastBreach: 'Dernier dépassement',
    recoveryHint:
      'L’alarme prend fin quand la valeur est restée dans la plage pendant {{duration}}.',
    mergedHint:
      'Des mesures tardives ont montré qu’elle fait partie d’une autre alarme.',
    allSensors: 'Tous les capteurs de la machine',
    createTicket: 'Créer un ticket d’alarme',
    ticketHint: 'Le client voit le ticket, et ses délais courent aussitôt.',
    confirmTicket: 'Créer le ticket',
    openTicket: 'Voir le ticket',
  },
  limits: {
    title: 'Seuils des capteurs',
    empty: 'Aucun seuil',
    emptyHint:
      'Fixez la plage dans laquelle un capteur doit rester. Une mesure hors plage déclenche une alarme.',
    ticket: 'Ouvre un ticket\u00a0: {{priority}}',
  },
  limit: {
    add: 'Ajouter un seuil',
    edit: 'Modifier le seuil',
    save: 'Enregistrer le seuil',
    delete: 'Supprimer le seuil',
    deleteTitle: 'Supprimer ce seuil\u00a0?',
    deleteMessage:
      'Il ne déclenche plus d’alarmes. Les alarmes passées restent.',
    subject: 'Capteur',
    appliesTo: 'S’applique à',
    target: { model: 'Un modèle', machine: 'Une machine' },
    targetHint: {
      model: 'Pour toutes les machines de ce modèle.',
      machine: 'Pour cette machine, à la place du seuil de son modèle.',
    },
    sensor: 'Nom du capteur',
    sensorHint:
      'Exactement tel que la machine l’envoie, par exemple oilTemperature.',
    range: 'Plage autorisée',
    rangeHint:
      'Dans l’unité du capteur. Elle vaut pour les mesures reçues à partir de maintenant.',
    lower: 'Seuil bas',
    upper: 'Seuil haut',
    recovery: 'Délai de rétablissement',
    recoveryMinutes: 'Délai de rétablissement en minutes',
    recoveryHint:
      'Durée pendant laquelle la valeur doit rester dans la plage pour que l’alarme prenne fin. D’ici là, aucune autre alarme n’est déclenchée.',
    onAlarm: 'À chaque alarme',
    checklist: 'Liste de contrôle de l’ordre de travail',
    checklistHint: 'Une étape par ligne.',
    opensTicket: 'Ouvrir un ticket',
    priority: 'Priorité du ticket',
  },
  validation: {
    invalidSensorName:
      'Utilisez seulement les lettres A à Z, les chiffres et - . / _',
    invalidNumber: 'Saisissez un nombre comme 1500 ou -2,5.',
    invalidChecklist:
      'Utilisez au plus 50 lignes de 200 caractères, sans tabulation.',
    thresholdRequired: 'Saisissez au moins un seuil.',
    upperBelowLower: 'Cette valeur est sous le seuil bas.',
  },
  refusals: {
    limitExists:
      'Il existe déjà ici un seuil pour {{sensor}}. Modifiez plutôt celui-là.',
    tooManySensors: 'Une machine peut avoir au plus {{limit}} capteurs.',
    tooManyReadings: '{{sensor}} a envoyé trop de mesures en une heure.',
    batchTooLarge: 'Trop de mesures ont été envoyées à la fois.',
    unitMismatch:
      '{{sensor}} utilise l’unité {{expected}}, et non {{received}}.',
    invalidHourMeter: 'Les heures de marche ne sont pas valides.',
  },
};

export default strings;
