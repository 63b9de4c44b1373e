import type english from '@i18n/en/imports';

const strings: typeof english = {
  title: 'Imports',
  add: 'Nouvel import',
  start: 'Lancer l’import',
  empty: 'Aucun import récent',
  emptyHint: 'Importez vos machines ou vos pièces depuis un tableur.',
  retention:
    'Un rapport est conservé {{days}} jours. Les données importées restent.',
  line: 'Ligne {{line}}',
  kind: {
    machines: 'Machines',
    parts: 'Pièces',
  },
  formTitle: {
    machines: 'Importer des machines',
    parts: 'Importer des pièces',
  },
  state: {
    running: 'En cours',
    stopped: 'Arrêté',
    failed: 'Interrompu',
    done: 'Terminé',
  },
  counts: {
    added: 'Nouveaux',
    existing: 'Déjà enregistrés',
    rejected: 'Rejetés',
    summary: 'Nouveaux\u00a0: {{added}} · Rejetés\u00a0: {{rejected}}',
  },
  file: {
    title: 'Fichier',
    limits: 'CSV ou xlsx, jusqu’à {{megabytes}} Mo et {{rows}} lignes',
    kind: 'Le fichier contient',
    hint: {
      machines:
        'Une machine par ligne, avec son numéro de série et son modèle. Le client, la date d’installation et le site sont facultatifs. Les nouveaux modèles et clients sont créés automatiquement.',
      parts:
        'Une pièce par ligne, avec sa référence et sa désignation. Le prix, la devise et le stock initial sont facultatifs.',
    },
    choose: 'Choisir un fichier',
    chooseOther: 'Choisir un autre fichier',
    uploading: 'Envoi du fichier',
  },
  columns: {
    title: 'Colonnes',
    hint: 'Vérifiez le contenu de chaque colonne.',
    sheet: 'Feuille',
    header: 'En-tête',
    noHeader: 'Pas d’en-tête',
    unnamed: 'Colonne {{number}}',
    unmapped: 'Ne pas importer',
    sample: 'Par exemple\u00a0: {{sample}}',
    required: 'Choisissez une colonne.',
  },
  questions: {
    title: 'À confirmer',
    hint: 'Votre réponse vaut pour tout le fichier.',
    dateOrder:
      'Quelle date désigne «\u00a0{{text}}\u00a0» à la ligne {{line}}\u00a0?',
    decimalMark:
      'Combien vaut «\u00a0{{text}}\u00a0» à la ligne {{line}}\u00a0?',
    about: 'Environ {{number}}',
    currency:
      'Dans quelle devise est «\u00a0{{text}}\u00a0» à la ligne {{line}}\u00a0?',
  },
  preview: {
    title: 'Aperçu',
    hint: 'Les données existantes ne sont jamais modifiées.',
    loading: 'Lecture du fichier…',
    offline: 'L’aperçu se chargera au retour de la connexion.',
    uncompared:
      'Lignes pas encore comparées à vos données, comptées comme nouvelles\u00a0: {{lines}}',
    stock: '{{stock}} en stock',
  },
  rejected: {
    title: 'Lignes rejetées',
    previewHint:
      'Elles seront ignorées. Après l’import, vous les recevrez toutes dans un fichier à corriger.',
    hint: 'Enregistrez-les dans un fichier, corrigez-le et importez-le.',
    export: 'Enregistrer les lignes rejetées',
  },
  run: {
    title: 'Import',
    notStarted: 'Aucune ligne traitée pour l’instant',
    progress: '{{processed}} lignes sur {{total}}',
    runningHint: 'Vous pouvez fermer l’application. L’import continue.',
    stoppedHint: 'Ce qui est importé reste. La reprise n’ajoute que la suite.',
    stop: 'Arrêter',
    resume: 'Reprendre',
    open: {
      machines: 'Voir les machines',
      parts: 'Voir les pièces',
    },
  },
  refusals: {
    importUnreadable:
      'Ce fichier n’est pas un tableau lisible. Enregistrez-le en xlsx ou CSV, sans mot de passe.',
    importUnclosedQuote:
      'Un guillemet de la ligne {{line}} n’est pas refermé. Corrigez-le et choisissez de nouveau le fichier.',
    importUnpackedTooLarge:
      'Ce classeur dépasse {{megabytes}} Mo une fois décompressé. N’enregistrez que la feuille utile.',
    importTooManyRows:
      'Ce fichier compte plus de {{limit}} lignes. Scindez-le en plusieurs fichiers.',
    importTooManyColumns:
      'Ce fichier compte plus de {{limit}} colonnes. Supprimez celles qui sont inutiles.',
    importNoRows: 'Ce fichier ne contient aucune donnée.',
    importIncomplete:
      'Il manque une colonne ou une réponse obligatoire. Lancez un nouvel import.',
    importInterrupted: 'L’import a été interrompu avant la fin.',
  },
};

export default strings;
