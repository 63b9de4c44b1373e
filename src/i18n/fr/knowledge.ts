import type english from '@i18n/en/knowledge';

const strings: typeof english = {
  title: 'Base de connaissances',
  writeArticle: 'Rédiger un article',
  allModels: 'Tous les modèles',
  state: {
    draft: 'Brouillon',
    edited: 'Modifications non publiées',
    published: 'Publié',
  },
  list: {
    search: 'Chercher un article',
    filter: { all: 'Tous', drafts: 'Brouillons', published: 'Publiés' },
    empty: 'Aucun article',
    emptyForStaff:
      'Notez ce qui a résolu un problème. Les articles publiés répondent aussi dans le chat du manuel.',
    emptyForCustomer:
      'Les articles que l’équipe SAV publie pour vos machines s’affichent ici.',
    noMatch: 'Aucun article ne correspond',
    noMatchHint: 'Essayez moins de mots, un nom de pièce ou un code défaut.',
    noMatchForFilter: 'Choisissez un autre filtre ou un autre modèle.',
    offline: 'Seuls les articles ouverts sur cet appareil sont listés.',
    truncated:
      'Voici les {{limit, number}} premiers articles. Utilisez la recherche pour les autres.',
    unavailable: 'La base de connaissances n’est pas disponible',
  },
  article: {
    title: 'Article',
    unavailable: 'Cet article n’est pas disponible',
    publishedOn: 'Publié le {{date}}',
    editedBy: 'Modifié le {{date}} par {{name}}',
    cached:
      'Cette copie a été enregistrée sur votre appareil. Elle n’est peut-être plus à jour.',
    cited: 'Cité dans la réponse',
    draftHint:
      'Seul le personnel voit ce brouillon, qui ne répond encore à aucune question.',
    editedHint:
      'Les lecteurs voient la version ci-dessous jusqu’à la publication des modifications.',
    continueEditing: 'Reprendre la rédaction',
    openTicket: 'Ouvrir le ticket d’origine',
    unpublish: 'Dépublier',
    unpublishTitle: 'Dépublier cet article\u00a0?',
    unpublishMessage:
      'Il disparaît aussitôt de la recherche des clients et de toutes les réponses, et reste ici comme brouillon.',
    delete: 'Supprimer l’article',
    deleteTitle: 'Supprimer cet article\u00a0?',
    deleteMessage:
      'Il est supprimé définitivement et ne répond plus aux questions.',
  },
  editor: {
    newTitle: 'Nouvel article',
    editTitle: 'Modifier l’article',
    title: 'Titre',
    titlePlaceholder: 'Le problème ou la tâche',
    body: 'Texte',
    bodyHint:
      'Commencez une ligne par # pour un titre, 1. pour une étape, - pour une liste ou Avertissement\u00a0: pour une consigne de sécurité.',
    preview: 'Aperçu',
    publish: 'Publier',
    saveDraft: 'Garder en brouillon',
    fromTicketTitle: 'À vérifier avant de publier',
    fromTicket:
      'Les notes internes sont omises, et les noms et coordonnées reconnus sont remplacés, par exemple par [nom]. Vérifiez qu’il n’en reste pas.',
    forQuestion: 'Une fois publié, il répond à cette question',
    restriction:
      'Retirer un modèle ou choisir «\u00a0Interne\u00a0» prend effet dès l’enregistrement, même en brouillon.',
    deleted:
      'Un collègue a supprimé cet article. En enregistrant, vous gardez votre texte comme nouvel article.',
    invalid: 'Rien n’a été enregistré. Vérifiez les champs signalés ci-dessus.',
  },
  review: {
    title: 'Questions à examiner',
    state: { open: 'Ouvertes', settled: 'Traitées', dismissed: 'Écartées' },
    unanswered: '{{count}} sans réponse',
    unhelpful: '{{count}} sans utilité',
    lastAsked: 'Dernière fois\u00a0: {{date}}',
    empty: {
      open: {
        title: 'Rien à examiner',
        message:
          'Les questions restées sans réponse dans le chat du manuel, ou dont la réponse n’a pas aidé, s’affichent ici.',
      },
      settled: {
        title: 'Aucune question traitée',
        message:
          'Choisissez une question ouverte, puis épinglez un passage ou rédigez un article.',
      },
      dismissed: {
        title: 'Aucune question écartée',
        message:
          'Écartez une question ouverte si elle n’appelle pas de réponse.',
      },
    },
  },
  group: {
    title: 'Question',
    askCount_one: 'Posée une fois',
    askCount_other: 'Posée {{count}} fois',
    actions: 'Y répondre pour la prochaine fois',
    replaceActions: 'Changer la réponse',
    pinPassage: 'Épingler un passage',
    pinPassageHint: 'La réponse figure déjà dans un manuel.',
    writeArticleHint: 'La réponse n’est pas encore rédigée.',
    pinArticle: 'Épingler un article',
    pinArticleHint: 'Un article publié y répond.',
    addTerm: 'Ajouter au glossaire',
    addTermHint: 'Le manuel emploie un autre mot.',
    termSaved:
      'Ajouté au glossaire. Reposez la question, et écartez-la si elle a maintenant une réponse.',
    givenAnswer: 'La réponse était\u00a0: {{quote}}',
    examples: 'Dernières questions',
    shortfall: { unanswered: 'Sans réponse', unhelpful: 'Pas utile' },
    dismiss: 'Écarter',
    reopen: 'Rouvrir',
  },
  pins: {
    title: 'Réponses épinglées',
    current: 'Réponse épinglée',
    pinPassage: 'Épingler ce passage',
    pinArticle: 'Épingler cet article',
    staffOnlyHint: 'Les clients ne recevront pas cette réponse.',
    withdrawnHint:
      'Sa source a été remplacée ou supprimée, elle ne sert donc plus.',
    openGroup: 'Ouvrir la question',
    remove: 'Désépingler',
    removeTitle: 'Désépingler cette réponse\u00a0?',
    removeMessage:
      'Les questions similaires seront alors cherchées dans les manuels, comme d’habitude.',
    empty: 'Rien d’épinglé',
    emptyHint:
      'Choisissez une question à examiner et épinglez le passage qui y répond.',
    noArticle: 'Aucun article publié ne correspond',
    noArticleHint:
      'Essayez d’autres mots ou rédigez un article pour ce modèle.',
  },
  glossary: {
    title: 'Glossaire',
    add: 'Ajouter des mots',
    edit: 'Modifier les mots',
    words: 'Mots de même sens',
    wordsHint: 'Séparez-les par des virgules et incluez celui du manuel.',
    wordsPlaceholder: 'coulisseau, bélier',
    empty: 'Aucun mot',
    emptyHint:
      'Ajoutez les mots qu’emploient vos équipes et vos clients, pour que le chat du manuel les comprenne.',
    delete: 'Supprimer «\u00a0{{word}}\u00a0»',
    deleteTitle: 'Supprimer «\u00a0{{word}}\u00a0»\u00a0?',
    deleteMessage:
      'Le chat du manuel ne traitera plus ces mots comme équivalents.',
  },
  refusals: {
    ticketNotResolved: 'Résolvez le ticket avant d’en tirer un article.',
  },
  validation: {
    articleBodyRequired: 'Rédigez le texte avant de publier.',
    articleModelRequired: 'Choisissez au moins un modèle avant de publier.',
  },
};

export default strings;
