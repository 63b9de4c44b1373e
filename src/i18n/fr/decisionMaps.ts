import type english from '@i18n/en/decisionMaps';

const strings: typeof english = {
  title: 'Arbres de décision',
  mapCount_one: '{{count}} guide pas à pas',
  mapCount_other: '{{count}} guides pas à pas',
  step: 'Étape {{number}}',
  stepCount_one: '{{count}} étape',
  stepCount_other: '{{count}} étapes',
  version: 'Version {{version}}',
  unavailable: 'Indisponible pour cette machine',
  kind: {
    question: 'Question',
    fix: 'Solution',
    orderPart: 'Commander la pièce',
    openTicket: 'Ouvrir un ticket',
    blank: 'Vide',
  },
  state: {
    draft: 'Brouillon',
    edited: 'Modifications non publiées',
    published: 'Publié',
    withdrawn: 'Retiré',
  },
  list: {
    chooseMachine: 'Quelle machine est en panne\u00a0?',
    chooseMachineHint:
      'Choisissez-la ci-dessus pour voir les arbres de décision de son modèle.',
    empty: 'Aucun arbre de décision pour ce modèle',
    emptyHint:
      'Les arbres apparaissent ici une fois publiés. En attendant, ouvrez un ticket depuis la machine.',
    inProgress: 'En cours',
  },
  runner: {
    finish: 'Terminer',
    restart: 'Recommencer',
    enlargeImage: 'Agrandir l’image',
    superseded:
      'Une version plus récente a été publiée. Terminez ce parcours ou recommencez pour l’utiliser.',
    withdrawn:
      'Cet arbre a été retiré et ses étapes ne sont peut-être plus valables. En cas de doute, arrêtez et ouvrez un ticket.',
    cannotOrder:
      'Les pièces de cette machine ne peuvent pas être commandées dans l’application. Ouvrez un ticket pour demander celle-ci.',
  },
  run: {
    title: 'Parcours de l’arbre',
    user: 'Effectué par',
    finishedAt: 'Terminé',
    path: 'Chemin suivi',
  },
  ticket: {
    heading:
      'Étapes suivies dans l’arbre de décision «\u00a0{{title}}\u00a0», version {{version}}\u00a0:',
    outcome: 'Résultat\u00a0: {{text}}',
  },
  drafts: {
    title: 'Modifier les arbres',
    add: 'Nouvel arbre',
    empty: 'Aucun arbre de décision',
    emptyHint:
      'Un arbre mène l’opérateur du symptôme à une solution, une pièce ou un ticket. Commencez par votre panne la plus fréquente.',
  },
  form: {
    title: 'Titre',
    titleHint:
      'Nommez le symptôme comme le ferait un opérateur, par exemple «\u00a0Pas de pression\u00a0».',
    create: 'Créer',
  },
  editor: {
    title: 'Modifier l’arbre',
    addStep: 'Ajouter une étape',
    rename: 'Renommer',
    publish: 'Publier',
    publishTitle: 'Publier la version {{version}}\u00a0?',
    publishMessage:
      'Les nouveaux parcours l’utiliseront. Ceux déjà commencés se terminent avec leur version.',
    withdraw: 'Retirer',
    withdrawTitle: 'Retirer cet arbre\u00a0?',
    withdrawMessage:
      'Personne ne pourra le lancer avant une nouvelle publication. Un téléphone hors ligne le garde jusqu’à sa reconnexion.',
    deleteTitle: 'Supprimer cet arbre\u00a0?',
    deleteMessage:
      'Ses étapes et images sont supprimées définitivement. Ses parcours restent dans l’historique des machines.',
  },
  node: {
    kind: 'Type d’étape',
    text: 'Instruction',
    blankText: 'Pas encore d’instruction',
    part: 'Pièce',
    image: 'Image',
    addImage: 'Ajouter une image',
    removeImage: 'Retirer l’image',
    start: 'Départ',
    makeStart: 'Commencer l’arbre à cette étape',
    answers: 'Réponses',
    answersHint: 'Une seule suffit pour une simple instruction.',
    yes: 'Oui',
    no: 'Non',
    answer: 'Réponse {{number}}',
    addAnswer: 'Ajouter une réponse',
    removeAnswer: 'Retirer la réponse {{number}}',
    target: 'La réponse {{number}} mène à',
    newTarget: 'Une nouvelle étape',
    deletedTarget: 'Une étape supprimée',
    delete: 'Supprimer cette étape',
    deleteTitle: 'Supprimer cette étape\u00a0?',
    deleteMessage:
      'Les réponses qui mènent ici devront mener à une autre étape avant la publication.',
    deleted: 'Quelqu’un a supprimé cette étape. L’enregistrer la rétablit.',
  },
  flag: {
    danglingLink: 'Lien rompu',
    unreachable: 'Inaccessible',
    closedLoop: 'Boucle sans issue',
  },
  problem: {
    title_one: '{{count}} problème à résoudre',
    title_other: '{{count}} problèmes à résoudre',
    hint: 'Choisissez un problème pour ouvrir son étape.',
    blank: 'L’étape {{number}} est vide.',
    danglingLink:
      'À l’étape {{number}}, la réponse «\u00a0{{label}}\u00a0» mène à une étape supprimée.',
    unreachable: 'L’étape {{number}} est inaccessible depuis le départ.',
    closedLoop_one: 'L’étape {{numbers}} ne mène qu’à elle-même.',
    closedLoop_other: 'Les étapes {{numbers}} forment une boucle sans issue.',
  },
  overview: {
    title: 'Vue d’ensemble',
    partial:
      'L’arbre continue aux étapes en pointillés. Choisissez-en une pour voir la suite.',
    toStart: 'Revenir au départ',
  },
  trial: {
    title: 'Essai',
    hint: 'Vous essayez le brouillon. Rien n’est enregistré.',
    end: 'Terminer l’essai',
  },
  refusals: {
    mapHasProblems:
      'L’arbre ne peut pas encore être publié. Vérifiez ces étapes\u00a0: {{steps}}.',
    mapIsPublished: 'Retirez l’arbre avant de le supprimer.',
    mapTooLarge:
      'Cet arbre a plus de {{limit}} étapes ou trop de texte. Divisez-le en plusieurs arbres.',
    notAnImage:
      '{{name}} n’est pas une image prise en charge. Utilisez JPEG ou PNG.',
    pathNotInMap:
      'Ces réponses ne mènent à aucun résultat dans la version {{version}} de l’arbre. Recommencez le parcours.',
    startNodeRequired:
      'L’arbre commence à cette étape. Choisissez d’abord une autre étape de départ.',
  },
  validation: {
    duplicateLabel: 'Une autre réponse a le même texte.',
  },
};

export default strings;
