import type english from '@i18n/en/tickets';
import ticketRefusals from './ticketRefusals';

const strings: typeof english = {
  ...ticketRefusals,
  unassigned: 'Non attribué',
  queue: {
    mine: 'Les miens',
    unassigned: 'Non attribués',
    atRisk: 'À risque',
    waiting: 'En attente',
    open: 'Ouverts',
    finished: 'Terminés',
  },
  list: {
    title: 'Tickets',
    queues: 'Files',
    waitingForYou: 'Réponse attendue',
    savedReplies: 'Réponses types',
    search: 'Chercher un ticket',
    searchPlaceholder: 'Numéro, n° de série ou mots',
    searchedCache:
      'Vous êtes hors ligne\u00a0: la recherche n’a porté que sur les tickets enregistrés sur cet appareil.',
    order: {
      deadline: 'Par échéance',
      finished: 'Derniers terminés d’abord',
      search: 'Toutes les files, récents d’abord',
    },
    noneOpen: {
      title: 'Choisissez un ticket',
      message: 'Il s’ouvre ici, à côté de la liste.',
    },
    showAllOpen: 'Voir les tickets ouverts',
  },
  empty: {
    mine: {
      title: 'Rien ne vous est attribué',
      message: 'Prenez le prochain ticket parmi ceux qui sont ouverts.',
    },
    unassigned: {
      title: 'Tout est attribué',
      message: 'Les nouveaux tickets attendent ici que quelqu’un les prenne.',
    },
    atRisk: {
      title: 'Aucune échéance à risque',
      message:
        'Un ticket s’affiche ici dès que 80\u00a0% de son délai est écoulé.',
    },
    waiting: {
      title: 'Rien en attente',
      message:
        'Un ticket s’affiche ici tant que l’équipe SAV attend une réponse.',
    },
    open: {
      title: 'Aucun ticket ouvert',
      message: 'Ouvrez-en un quand une machine pose problème.',
    },
    finished: {
      title: 'Rien de terminé',
      message: 'Les tickets résolus et clos sont conservés ici.',
    },
    filtered: {
      title: 'Aucun ticket pour ces filtres',
      message: 'Retirez un filtre pour en voir plus.',
    },
    search: {
      title: 'Aucun ticket trouvé',
      message: 'Essayez son numéro, le numéro de série ou moins de mots.',
    },
  },
  filter: {
    title: 'Filtres',
    status: 'Statut',
    priority: 'Priorité',
    machineId: 'Machine',
    customerId: 'Client',
    assigneeId: 'Responsable',
    any: 'Indifférent',
    show: 'Afficher',
    clear: 'Tout effacer',
    remove: 'Retirer le filtre {{name}}',
  },
  assign: {
    title: 'Attribuer à',
    me: '{{name}} (vous)',
    select: 'Sélectionner',
    selectAll: 'Tout cocher',
    selectNone: 'Tout décocher',
    selected: 'Sélection\u00a0: {{count}}',
    action: 'Attribuer',
    limit: 'Vous pouvez attribuer jusqu’à {{limit}} tickets à la fois.',
    assigned_one: '{{count}} ticket est attribué à {{name}}.',
    assigned_other: '{{count}} tickets sont attribués à {{name}}.',
    released_one: '{{count}} ticket n’est plus attribué.',
    released_other: '{{count}} tickets ne sont plus attribués.',
    skipped_one: '{{count}} ticket clos est resté inchangé.',
    skipped_other: '{{count}} tickets clos sont restés inchangés.',
  },
  form: {
    new: 'Nouveau ticket',
    edit: 'Ticket non envoyé',
    heading: 'Quel est le problème\u00a0?',
    title: 'Titre',
    titlePlaceholder: 'Le problème en bref',
    description: 'Description',
    descriptionPlaceholder:
      'Ce qui s’est passé, depuis quand, et le code défaut éventuel',
    priority: 'Priorité',
    priorityHint: {
      low: 'Une question ou un souhait. La machine fonctionne.',
      normal: 'Il y a un problème, mais le travail continue.',
      high: 'La production ou la qualité en pâtit.',
      critical: 'La machine est à l’arrêt ou dangereuse.',
    },
    channel: 'Canal',
    requester: 'Signalé par',
    ownRequest: 'Moi-même',
    requesterHint: 'Cette personne est informée des réponses.',
    attachments: 'Photos et fichiers',
    chooseMachine: 'Choisissez la machine.',
    send: 'Envoyer le ticket',
    sendsLater:
      'Vous êtes hors ligne. Le ticket est enregistré sur cet appareil et partira au retour de la connexion.',
    draftRestored: 'Voici le brouillon que vous aviez laissé.',
    discardDraft: 'Supprimer le brouillon',
    alreadyOpen_one: 'Cette machine a déjà un ticket ouvert',
    alreadyOpen_other: 'Cette machine a déjà des tickets ouverts',
    alreadyOpenHint: 'S’il s’agit du même problème, écrivez-y.',
    allOpen: 'Tout voir',
  },
  card: {
    unread: 'Non lu',
    unnumbered: 'Nouveau ticket',
    redactedTitle: 'Titre effacé',
  },
  outbox: {
    waiting: 'Pas encore envoyé. Il partira au retour de la connexion.',
    sending: 'Pas encore envoyé. Envoi…',
    sent: 'Envoyé',
    refused: 'Non envoyé',
    sendAgain: 'Renvoyer',
    discardTitle: 'Abandonner ce que vous avez écrit\u00a0?',
    discardMessage:
      'Ce texte n’a pas été envoyé et sera supprimé de cet appareil.',
    discardWithMessages_one:
      'Ce ticket et le message que vous y avez ajouté seront supprimés de cet appareil.',
    discardWithMessages_other:
      'Ce ticket et les {{count}} messages que vous y avez ajoutés seront supprimés de cet appareil.',
  },
};

export default strings;
