import type english from '@i18n/en/documents';

const strings: typeof english = {
  title: 'Documents',
  document: 'Document',
  upload: 'Ajouter un manuel',
  pages_one: '{{count, number}} page',
  pages_other: '{{count, number}} pages',
  revision: 'Révision {{number}}',
  list: {
    allModels: 'Tous les modèles',
    empty: 'Aucun document',
    emptyForModel: 'Aucun document pour ce modèle',
    uploadFirst:
      'Ajoutez un manuel au format PDF. Les opérateurs pourront le lire et l’interroger.',
    askAdmin: 'Un administrateur peut ajouter des manuels ici.',
  },
  state: { pending: 'Indexation', indexed: 'Indexé', failed: 'Échec' },
  replacementState: {
    pending: 'Révision en indexation',
    failed: 'Échec de la révision',
  },
  progress: {
    waiting: 'Ouverture du fichier…',
    reading: 'Pages lues\u00a0: {{read, number}} sur {{pages, number}}',
    finishing: 'Création de l’index de recherche…',
    hint: 'Vous pouvez quitter cet écran. Chaque page numérisée prend quelques secondes.',
  },
  failure: {
    title: 'Impossible d’indexer {{name}}',
    notPdf: 'Le fichier n’est pas un PDF.',
    passwordProtected:
      'Le PDF exige un mot de passe. Ajoutez une copie non protégée.',
    damaged: 'Le PDF est endommagé. Exportez-le ou téléchargez-le à nouveau.',
    tooLarge: 'Le PDF dépasse 100 Mo. Scindez-le en plusieurs parties.',
    tooManyPages:
      'Le PDF dépasse 3\u00a0000 pages. Scindez-le en plusieurs parties.',
    nothingSearchable:
      'Aucun texte n’a pu être lu. Ajoutez un PDF avec du texte ou une numérisation plus nette.',
    libraryFull:
      'L’un de ses modèles a trop de documents et d’articles. Supprimez-en, puis réessayez.',
    stuck:
      'L’indexation s’est interrompue à chaque essai. Réessayez ou scindez le PDF.',
    stuckAt:
      'La lecture s’est interrompue à chaque essai vers la page {{page}}. Exportez à nouveau le PDF ou retirez cette page.',
  },
  audience: {
    label: 'Qui peut le lire',
    everyone: 'Tout le monde',
    staff: 'Interne',
    customer: 'Un client',
    machines: 'Machines listées',
  },
  audienceHint: {
    everyone:
      'Votre personnel et tout client qui a une machine de ces modèles.',
    staff: 'Les clients ne le voient jamais, même dans les réponses.',
    customer: 'Votre personnel et ce client, pour ses machines de ces modèles.',
    machines: 'Votre personnel et les propriétaires de ces machines.',
  },
  form: {
    edit: 'Modifier le document',
    file: 'Fichier PDF',
    chooseFile: 'Choisir un fichier',
    fileHint: 'Jusqu’à 100 Mo et 3\u00a0000 pages.',
    noFile: 'Choisissez un PDF.',
    name: 'Titre',
    nameHint: 'Affiché avec chaque réponse qui le cite.',
    machines: 'Machines',
    submit: 'Envoyer',
    resume: 'Reprendre l’envoi',
    uploading: 'Envoi en cours',
    uploaded: 'Envoyé\u00a0: {{sent}} sur {{size}}',
  },
  detail: {
    open: 'Ouvrir le manuel',
    models: 'Modèles',
    file: 'Fichier',
    published: 'Publié',
    stillAnswers:
      'La révision {{number}} continue de répondre jusqu’à l’indexation d’une nouvelle.',
    unsearchable_one: '{{count, number}} page est exclue de la recherche',
    unsearchable_other: '{{count, number}} pages sont exclues de la recherche',
    unsearchablePages_one:
      'Aucun texte n’a pu être lu à la page {{pages}}. Elle reste consultable, mais ne fournit pas de réponses.',
    unsearchablePages_other:
      'Aucun texte n’a pu être lu aux pages {{pages}}. Elles restent consultables, mais ne fournissent pas de réponses.',
    scanned_one: '{{count, number}} page a été lue sur une numérisation',
    scanned_other: '{{count, number}} pages ont été lues sur une numérisation',
    scannedPages_one:
      'Les valeurs de la page {{pages}} peuvent être mal lues. Les réponses qui en proviennent le signalent.',
    scannedPages_other:
      'Les valeurs des pages {{pages}} peuvent être mal lues. Les réponses qui en proviennent le signalent.',
    earlier: 'Révisions remplacées',
    keepPublished: 'Garder la révision {{number}}',
  },
  replace: {
    action: 'Ajouter une révision',
    other: 'Choisir un autre fichier',
    title: 'Remplacer par {{name}}\u00a0?',
    message:
      'Une fois indexé, il répond à la place de la révision actuelle, dont les passages épinglés sont retirés.',
  },
  remove: {
    action: 'Supprimer le document',
    title: 'Supprimer «\u00a0{{title}}\u00a0»\u00a0?',
    message:
      'Il cesse aussitôt de répondre et son fichier est supprimé. Cette action est irréversible.',
  },
  copy: {
    current: 'Disponible hors ligne',
    superseded: 'Copie locale périmée',
  },
  viewer: {
    title: 'Manuel',
    opening: 'Ouverture du manuel…',
    pageOf: 'Page {{page}} sur {{pages}}',
    goTo: 'Aller à la page',
    go: 'Aller',
    pageNumber: 'Numéro de page',
    pageRange: 'Saisissez un nombre de 1 à {{pages}}.',
    zoomIn: 'Agrandir',
    zoomOut: 'Réduire',
    showPassage: 'Revenir au passage cité',
    share: 'Partager',
    search: 'Chercher dans ce manuel',
    endSearch: 'Fermer la recherche',
    searching: 'Recherche…',
    match: '{{current, number}} sur {{total, number}}',
    noMatch: 'Aucun résultat',
    next: 'Résultat suivant',
    previous: 'Résultat précédent',
    superseded:
      'Cette copie est périmée. Ses valeurs ne sont peut-être plus exactes.',
    openNewest: 'Ouvrir la nouvelle révision',
    connectForNewest: 'Il faut une connexion pour ouvrir la nouvelle révision.',
    citedEarlier:
      'La révision citée a été remplacée. Voici la révision actuelle, où le passage a pu être déplacé ou modifié.',
    notKept: 'Ce manuel n’a pas pu être enregistré pour l’usage hors ligne.',
    interrupted:
      'Certaines pages n’ont pas pu être chargées. Vérifiez votre connexion.',
    offline:
      'Ce manuel n’est pas enregistré sur cet appareil. Ouvrez-le une fois en ligne pour qu’il reste disponible.',
    unavailable: 'Ce manuel n’est pas disponible',
    failed:
      'Impossible d’afficher le manuel. Réessayez, ou partagez-le pour l’ouvrir dans une autre appli.',
  },
  refusals: {
    libraryFull:
      'Il n’y a plus de place pour d’autres documents ou articles. Supprimez ceux qui ne servent plus.',
    machineOfOtherModel:
      '{{serial}} n’est d’aucun des modèles choisis. Ajoutez son modèle ou retirez la machine.',
    tooManyReaders:
      'Il y a trop de machines pour autant de modèles. Retirez les modèles auxquels aucune n’appartient.',
    indexStateChanged: 'Ce document a changé entre-temps. Vérifiez son état.',
  },
  validation: {
    chooseOne: 'Choisissez une option.',
    chooseSome: 'Choisissez au moins une option.',
  },
};

export default strings;
