import type english from '@i18n/en/chat';

const strings: typeof english = {
  title: 'Interroger le manuel',
  question: 'Question ou code défaut',
  ask: 'Demander',
  searching: 'Recherche dans les manuels…',
  offline:
    'Il faut une connexion pour poser une question. Les réponses enregistrées restent lisibles.',
  newConversation: 'Nouvelle conversation',
  openTicket: 'Ouvrir un ticket',
  choose: {
    title: 'De quelle machine s’agit-il\u00a0?',
    model: 'Ou tout un modèle',
  },
  start: {
    title: 'Que voulez-vous savoir\u00a0?',
    message:
      'Posez la question avec vos mots ou saisissez un code défaut. Les réponses viennent des manuels de ce modèle et citent leur page.',
    recorded: 'Les questions sont conservées dans l’historique de la machine.',
    try: 'Essayez une question ou un sujet',
  },
  answer: {
    safety: 'Consigne de sécurité',
    safetyBelow: 'Lisez d’abord la consigne de sécurité ci-dessous',
    fromScan: 'Tiré d’une page numérisée',
    context: 'Contexte dans le manuel',
    pinned: 'Choisie par l’équipe SAV',
    corrected:
      'Recherche de «\u00a0{{used}}\u00a0» au lieu de «\u00a0{{typed}}\u00a0».',
    written: 'Rédigée par un modèle de langage',
    ownWords: 'Dans les termes du manuel',
    variants:
      'La valeur dépend de la variante\u00a0: {{names}}. Vérifiez la vôtre sur la plaque signalétique.',
    scanned:
      'La reconnaissance de texte peut mal lire des valeurs. Vérifiez-les sur la page.',
    sources_one: 'Source',
    sources_other: 'Sources',
    further: 'Autres résultats possibles',
  },
  noAnswer: {
    title: 'Aucune réponse trouvée dans les manuels',
    message:
      'Essayez d’autres mots, ou laissez l’équipe SAV prendre le relais.',
    closest: 'Pages les plus proches, pas une réponse',
  },
  source: {
    named: '{{title}}, page {{page}}',
    page: 'Page {{page}}',
    printed: 'numérotée {{printedPage}}',
    article: 'Article',
    scanned: 'Numérisée',
    staffOnly: 'Interne',
  },
  lapse: {
    askAgain: 'Redemander',
    superseded: {
      title: 'Remplacée',
      message:
        'Une révision plus récente a remplacé cette source. Reposez la question avant d’agir.',
    },
    withdrawn: {
      title: 'Retirée',
      message:
        'Cette source n’est plus disponible. Reposez la question avant d’agir.',
    },
  },
  rating: {
    label: 'Cela vous a aidé\u00a0?',
    helpful: 'Utile',
    unhelpful: 'Pas utile',
    noted:
      'L’équipe SAV examinera cette réponse. Pour un retour, ouvrez un ticket.',
  },
  saved: {
    title: 'Vos conversations',
    questions_one: '{{count}} question',
    questions_other: '{{count}} questions',
    delete: 'Supprimer «\u00a0{{title}}\u00a0»',
    deleteTitle: 'Supprimer cette conversation\u00a0?',
    deleteMessage:
      'Ses réponses sont supprimées définitivement. Les questions qui figurent dans l’historique de la machine ou que l’équipe SAV examine sont conservées.',
  },
  noManuals: {
    title: 'Aucun manuel pour ce modèle',
    admin:
      'Ajoutez un manuel au format PDF. Il répond aux questions une fois indexé.',
    agent: 'Demandez à un administrateur d’en ajouter un.',
    customer: 'Ouvrez un ticket, et l’équipe SAV répondra à votre question.',
  },
  barred: {
    title: 'Les manuels ne sont pas disponibles',
    claimUnconfirmed: {
      title: 'En attente de confirmation',
      message:
        'Vous pourrez poser vos questions quand le fabricant aura confirmé votre machine. D’ici là, ouvrez un ticket.',
    },
    notInPlan: {
      title: 'Non inclus dans votre contrat',
      message:
        'Le contrat de cette machine n’inclut pas les manuels. Ouvrez un ticket pour poser votre question ou les faire ajouter.',
    },
  },
  ticket: {
    asked: 'Question posée au manuel\u00a0: {{question}}',
    askedBefore: 'Question précédente\u00a0: {{question}}',
    noAnswer: 'Aucune réponse trouvée.',
    read: 'Lu\u00a0: {{pages}}',
    closest: 'Pages les plus proches\u00a0: {{pages}}',
  },
  passages: {
    title: 'Passages suggérés',
    search: 'Chercher dans les manuels',
    insert: 'Insérer avec la source',
    notesOnly:
      'Ce client n’a pas accès à la source, qui ne va donc que dans les notes internes.',
    none: 'Aucun passage ne correspond',
    tryOthers: 'Cherchez une pièce, un symptôme ou un code défaut.',
    offline: 'Il faut une connexion pour chercher dans les manuels.',
  },
  refusals: {
    conversationFull:
      'Une conversation est limitée à {{limit, number}} questions. Commencez-en une nouvelle.',
    passageGone:
      'Ce passage a été remplacé ou supprimé. Relancez la recherche.',
    questionTooVague:
      'Cette question ne contient rien qui permette de la reconnaître.',
    articleNotForModel:
      'Publiez d’abord l’article pour le modèle de cette question.',
    tooManyPins:
      'Ce modèle a trop de réponses épinglées. Retirez-en d’abord quelques-unes.',
    glossaryFull: 'Le glossaire est plein. Retirez d’abord quelques termes.',
  },
  validation: { twoWords: 'Saisissez au moins deux mots différents.' },
};

export default strings;
