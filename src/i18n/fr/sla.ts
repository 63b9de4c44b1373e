import type english from '@i18n/en/sla';

const strings: typeof english = {
  clocks: 'Échéances',
  clock: {
    response: 'Première réponse',
    nextReply: 'Réponse suivante',
    resolve: 'Résolution',
  },
  standing: {
    green: 'Reste {{time}}',
    amber: 'À risque · reste {{time}}',
    red: '{{time}} de retard',
    paused: 'En pause',
    met: 'Respectée',
    missed: 'Dépassée',
  },
  spoken: {
    green: '{{clock}}\u00a0: dans les temps, reste {{time}}',
    amber: '{{clock}}\u00a0: à risque, reste {{time}}',
    red: '{{clock}}\u00a0: {{time}} de retard',
    paused: '{{clock}}\u00a0: en pause',
    met: '{{clock}}\u00a0: échéance respectée',
    missed: '{{clock}}\u00a0: échéance dépassée',
  },
  targetDue: 'Objectif {{target}} · pour le {{due}}',
  targetPaused: 'Objectif {{target}} · en attente du client',
  used: 'Part de l’objectif consommée',
  earlierMiss:
    'Une échéance antérieure a été dépassée ({{clock}}). Le détail figure dans l’historique.',
  standardTerms: 'Conditions standard',
  serviceHours: 'Heures de service',
  always: '24\u00a0h/24',
  timeZone: 'Fuseau horaire',
  weekday: {
    mon: 'Lundi',
    tue: 'Mardi',
    wed: 'Mercredi',
    thu: 'Jeudi',
    fri: 'Vendredi',
    sat: 'Samedi',
    sun: 'Dimanche',
  },
  why: {
    title: 'Pourquoi ce délai\u00a0?',
    short: 'Pourquoi\u00a0?',
    promise: {
      response: 'La première réponse est due {{within}}.',
      nextReply: 'La réponse au message du client est due {{within}}.',
      resolve: 'La résolution est due {{within}}.',
    },
    withinHours: 'sous {{target}}, en ne comptant que les heures de service',
    withinAlways: 'sous {{target}}, en comptant 24\u00a0h/24',
    verdict: {
      green: 'Dans les temps\u00a0: {{used}} sur {{target}} jusqu’ici.',
      amber: 'À risque\u00a0: {{used}} sur {{target}} jusqu’ici.',
      red: 'En retard\u00a0: l’échéance est passée depuis {{time}}.',
      paused:
        'En pause après {{used}} sur {{target}}. Le décompte reprend quand le client répond.',
      met: 'Respectée\u00a0: le décompte s’est arrêté {{time}} avant l’échéance ({{due}}).',
      missed:
        'Dépassée\u00a0: le décompte s’est arrêté {{time}} après l’échéance ({{due}}).',
    },
    start: 'Début',
    end: { due: 'Échéance', stopped: 'Arrêt', now: 'Maintenant' },
    stretch: {
      counted: 'Compte pour l’objectif',
      closed: 'Hors heures de service',
      paused: 'En pause',
    },
    total: 'Durée totale',
    holidays: 'Jours fériés sur cette durée',
    terms: 'Conditions de ce ticket',
    policy: 'Conditions',
    ownPolicy: 'Celles du contrat',
    priority: 'Priorité',
    target: 'Objectif',
    rule: {
      response:
        'Ce décompte s’arrête quand l’équipe SAV répond au client. Les attributions, notes internes et e-mails automatiques ne l’arrêtent pas.',
      nextReply:
        'Ce décompte court du plus ancien message du client resté sans réponse jusqu’à la réponse de l’équipe SAV.',
      resolve:
        'Ce décompte est suspendu tant que le ticket attend le client, et entre une résolution et une réouverture.',
    },
    inherited:
      'Cette échéance vient d’un ticket fusionné qui était dû plus tôt. Elle est calculée depuis le début de ce ticket, selon ses conditions.',
    shownIn: 'Les heures sont affichées dans le fuseau {{zone}}.',
  },
  newTicketsOnly:
    'Les modifications ne valent que pour les nouveaux tickets. Les tickets existants gardent leurs conditions.',
  module: {
    manuals: 'Manuels et chat du manuel',
    knowledge: 'Base de connaissances',
    iot: 'Capteurs et alarmes',
    onCall: 'Service d’astreinte',
    maintenance: 'Maintenance',
    decisionMaps: 'Arbres de décision',
    parts: 'Pièces détachées',
    academy: 'Académie',
    remoteSupport: 'Assistance à distance',
  },
  policy: {
    title: 'Conditions de service',
    save: 'Enregistrer',
    saved: 'Conditions enregistrées',
    fixFirst: 'Rien n’a été enregistré. {{problem}}',
    targets: 'Objectifs',
    targetsHint: 'Choisissez une priorité pour modifier ses délais.',
    targetsOf: 'Priorité\u00a0: {{priority}}',
    countsAlways: 'Ces délais courent 24\u00a0h/24.',
    countsHours: 'Ces délais ne courent que pendant les heures de service.',
    hoursOf: '{{label}}, heures',
    minutesOf: '{{label}}, minutes',
    hoursUnit: 'h',
    minutesUnit: 'min',
    hint: {
      response: 'Jusqu’à la première réponse de votre équipe.',
      nextReply:
        'Pour chaque message suivant du client. Laissez vide s’il n’y a pas d’objectif.',
      resolve: 'Suspendu tant que vous attendez le client.',
    },
    clocksRun: 'Les délais courent',
    setHours: 'À heures fixes',
    listsFailed: 'Certaines options n’ont pas pu être chargées.',
  },
  day: {
    closed: 'Fermé',
    closedHint: 'Fermé toute la journée.',
    span: 'Plage {{number}}',
    from: 'De',
    to: 'À',
    add: 'Ajouter une plage',
    remove: 'Retirer la plage {{number}}',
    overnight: 'Se termine le lendemain',
    hint: 'Pour un poste de nuit, indiquez une fin antérieure au début. De minuit à minuit, c’est la journée entière.',
    copy: 'Appliquer du lundi au vendredi',
  },
  holiday: {
    title: 'Jours fériés',
    hint: 'Les délais ne courent pas ces jours-là.',
    unnamed: 'Jour de fermeture',
    country: 'Pays des jours fériés',
    noCountry: 'Aucun pays',
    region: 'Région',
    wholeCountry: 'Jours fériés nationaux',
    observed: 'Jours chômés',
    observedCount: '{{closed}} sur {{all}} jours fériés',
    observedHint:
      'Décochez les jours fériés où vous travaillez. Cela vaut pour chaque année.',
    renews:
      'Les années suivantes sont ajoutées automatiquement. Dates\u00a0: date-holidays, CC BY-SA 4.0.',
    add: 'Ajouter une fermeture',
    confirmAdd: 'Ajouter',
    remove: 'Retirer {{name}}, {{dates}}',
    name: 'Nom',
    nameHint: 'Les clients le voient quand il décale une échéance.',
    first: 'Premier jour',
    last: 'Dernier jour',
    lastHint: 'Laissez vide pour un seul jour.',
  },
  preview: {
    title: 'Un ticket ouvert maintenant',
    now: '{{time}}, fuseau {{zone}}',
    due: '{{clock}}\u00a0: échéance',
    invalid: 'Corrigez les champs signalés pour voir les échéances.',
    needsHolidays:
      'Les échéances s’affichent une fois les jours fériés chargés.',
  },
  rival: {
    title: 'Modifié par quelqu’un d’autre',
    message:
      'Un collègue a enregistré pendant que vous modifiiez. Chargez sa version, ou gardez la vôtre et enregistrez-la par-dessus.',
    takeTheirs: 'Charger sa version',
    keepMine: 'Garder la mienne',
  },
  plan: {
    one: 'Contrat de service',
    many: 'Contrats de service',
    none: 'Sans contrat de service',
    noneHint: 'Conditions standard et modules gratuits',
    notLoaded: 'Il s’affichera au retour de la connexion.',
    change: 'Changer de contrat',
    add: 'Nouveau contrat',
    edit: 'Modifier le contrat',
    save: 'Enregistrer le contrat',
    list: 'Contrats',
    empty: 'Aucun contrat',
    emptyHint:
      'Vendez un service plus rapide ou l’accès aux manuels pour un tarif mensuel, machine par machine.',
    without: 'Sans contrat',
    standardHint: 'Objectifs, heures de service et jours fériés',
    perMonth: '{{fee}} par mois',
    name: 'Nom',
    fee: 'Tarif mensuel',
    currency: 'Devise',
    feeHint: 'Par machine',
    basics: 'Nom et tarif',
    covers: 'Ce qu’il couvre',
    coversHint: 'Les tickets et l’historique sont toujours gratuits.',
    modules: 'Modules',
    onlyFree: 'Seulement les gratuits',
    ownTerms: 'Conditions propres',
    termsHint: {
      standard:
        'Le contrat suit les objectifs et les heures de service standard.',
      starting:
        'Au départ, elles copient les conditions standard. Vous les modifiez après l’enregistrement.',
      own: 'Le contrat a ses propres objectifs et heures de service.',
      ending:
        'L’enregistrement supprime les conditions propres au contrat. Les nouveaux tickets auront les conditions standard.',
    },
    machines: 'Machines sous ce contrat',
    noMachines: 'Aucune machine',
    noMachinesHint:
      'Choisissez-en une ci-dessus pour la placer sous ce contrat.',
    assign: 'Ajouter une machine',
    joining: {
      title: 'Placer {{serial}} sous {{plan}}\u00a0?',
      message:
        'Les modules du contrat s’ouvrent aussitôt, et ses conditions valent pour les nouveaux tickets.',
      confirm: 'Attribuer',
    },
    leaving: {
      title: 'Retirer {{serial}} de {{plan}}\u00a0?',
      message:
        'Elle ne garde que les modules gratuits, et les nouveaux tickets auront les conditions standard.',
      confirm: 'Retirer',
    },
    replaces: 'Cela remplace son contrat actuel, {{plan}}.',
    unassign: 'Retirer {{serial}} de ce contrat',
    delete: 'Supprimer le contrat',
    deleteTitle: 'Supprimer {{plan}}\u00a0?',
    deleteMessage:
      'Cette action est irréversible. Les tickets et l’historique gardent le nom et les conditions du contrat.',
  },
  free: {
    title: 'Modules gratuits',
    yes: 'Gratuit pour tous les clients',
    sold: 'Seulement avec un contrat qui le couvre',
    unsold: 'Ni gratuit ni dans un contrat, donc aucun client ne l’a',
    withdraw: 'Ne plus l’offrir',
    withdrawHint:
      '{{module}}\u00a0: les clients auront besoin d’un contrat qui couvre ce module.',
    withdrawTitle: 'Ne plus l’offrir gratuitement\u00a0?',
    withdrawConfirm: 'Exiger un contrat',
  },
  refusals: {
    editedMeanwhile:
      'Un collègue l’a modifié avant vous, rien n’a donc été enregistré.',
    unknownCountry:
      'Aucun jour férié n’est connu pour ce pays ou cette région. Faites un autre choix ou ajoutez les jours vous-même.',
    planNameTaken: 'Un contrat s’appelle déjà {{name}}.',
    tooManyPlans:
      'Vous pouvez avoir au plus {{limit}} contrats. Supprimez-en un qui ne sert pas.',
    planInUse:
      'Ce contrat est encore utilisé, par exemple par {{serial}}. Retirez-en d’abord les machines.',
  },
  validation: {
    wholeMinutes: 'Saisissez les heures ou les minutes en nombres entiers.',
    targetTooShort: 'Saisissez au moins 1 minute.',
    targetTooLong: 'Saisissez au plus 8\u00a0760 heures.',
    targetOutOfReach:
      'Avec ces heures de service, un objectif prendrait plus de dix ans.',
    invalidTime: 'Choisissez une heure.',
    emptySpan: 'La fin doit être différente du début.',
    tooManySpans: 'Une journée compte au plus {{limit}} plages.',
    noOpenTime:
      'Indiquez des heures de service pour au moins un jour, ou choisissez «\u00a024\u00a0h/24\u00a0».',
    unknownTimeZone: 'Choisissez un fuseau horaire dans la liste.',
    invalidDate: 'Choisissez une date.',
    lastDayFirst: 'Le dernier jour ne peut pas précéder le premier.',
    tooManyHolidays:
      'Vous pouvez ajouter au plus 250 jours de fermeture. Retirez d’abord ceux qui sont passés.',
    invalidAmount:
      'Saisissez un montant comme 1249,50, sans séparateur de milliers.',
    tooManyDecimals:
      'Trop de décimales pour cette devise. N’utilisez pas de séparateur de milliers.',
  },
};

export default strings;
