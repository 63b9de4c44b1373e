import type english from '@i18n/en/onCall';

const strings: typeof english = {
  title: 'Astreinte',
  status: {
    current: 'Fin de l’astreinte\u00a0: {{end}}',
    callNow: 'Appeler',
    callAgent: 'Appeler\u00a0: {{name}}',
    checkAlerts: 'Vérifier vos alertes',
    nobody: 'Personne n’est d’astreinte',
    next: '{{name}} commence le {{start}}.',
    staffHint:
      'Les tickets urgents vont aux administrateurs jusqu’à la prochaine astreinte.',
    customerHint: 'Ouvrez un ticket et demandez-y un rappel.',
    unknown: 'Impossible de savoir qui est d’astreinte.',
    notInPlan: 'L’astreinte n’est pas incluse',
    notInPlanHint:
      'Demandez au fabricant un contrat de service qui l’inclut. Vous pouvez toujours ouvrir un ticket.',
  },
  rota: {
    title: 'Planning',
    timeZone: 'Fuseau horaire\u00a0: {{zone}}',
    previousWeek: '7 jours précédents',
    nextWeek: '7 jours suivants',
    today: 'Aujourd’hui',
    gap: 'Personne d’astreinte',
    fillGap: 'Personne d’astreinte\u00a0: {{period}}. Ajouter un créneau',
    overlap: 'Chevauchement',
    gapCount_one: '{{count}} trou',
    gapCount_other: '{{count}} trous',
    overlapCount_one: '{{count}} chevauchement',
    overlapCount_other: '{{count}} chevauchements',
    covered: 'Aucun trou',
    allDay: 'Toute la journée',
    from: 'À partir de {{time}}',
    until: 'Jusqu’à {{time}}',
    editShift: 'Modifier le créneau de {{name}}\u00a0: {{period}}',
    inactive:
      'Ne fait plus partie du personnel, ce créneau n’est donc pas couvert',
  },
  shift: {
    add: 'Ajouter un créneau',
    edit: 'Modifier le créneau',
    who: 'Qui',
    when: 'Quand',
    agent: 'Agent',
    phone: 'Numéro que les clients appellent',
    startDate: 'Date de début',
    startTime: 'Heure de début',
    endDate: 'Date de fin',
    endTime: 'Heure de fin',
    timeZone: 'Fuseau horaire',
    timeZonesFailed: 'Impossible de charger les autres fuseaux horaires.',
    repeat: 'Répétition',
    recurrence: {
      none: 'Une fois',
      daily: 'Chaque jour',
      weekdays: 'Du lundi au vendredi',
      weekly: 'Chaque semaine',
    },
    repeatUntil: 'Répéter jusqu’au',
    preview_one: '{{period}} sur cet appareil ({{duration}})',
    preview_other:
      '{{count}} créneaux. Le premier\u00a0: {{period}} sur cet appareil ({{duration}})',
    deleteTitle: 'Supprimer ce créneau\u00a0?',
    deleteFollowing: 'Supprimer aussi les créneaux suivants de cette série',
  },
  validation: {
    shiftEndAfterStart: 'La fin doit être postérieure au début.',
    shiftTooLong: 'Un créneau dure au plus 31 jours.',
    repeatUntilAfterStart:
      'Choisissez la date du premier créneau ou une date ultérieure.',
    seriesTooLong:
      'Une série compte au plus 92 créneaux. Choisissez une date plus proche.',
  },
  refusals: {
    shiftInPast: 'Ce créneau est déjà terminé. Vérifiez les dates.',
    notOwnShift:
      'Seul un administrateur peut modifier les créneaux d’un collègue.',
  },
};

export default strings;
