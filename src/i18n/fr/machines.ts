import type english from '@i18n/en/machines';

const strings: typeof english = {
  noCustomer: 'Pas encore de client',
  state: {
    claimed: 'À confirmer',
    archived: 'Archivée',
    rejected: 'Déclaration refusée',
  },
  picker: {
    machine: { label: 'Machine', search: 'Chercher par n° de série' },
    model: { label: 'Modèle', search: 'Chercher un modèle' },
    customer: { label: 'Client', search: 'Chercher un client' },
    models: 'Modèles',
    none: 'Aucun',
    searchOrAdd: 'Chercher ou ajouter un nom',
    add: 'Ajouter «\u00a0{{name}}\u00a0»',
    addFirst: 'Saisissez un nom pour ajouter le premier.',
    noMatch: 'Rien ne commence par «\u00a0{{name}}\u00a0».',
  },
  add: 'Ajouter une machine',
  register: 'Déclarer une machine',
  edit: 'Modifier la machine',
  field: {
    serial: 'Numéro de série',
    customer: 'Client',
    site: 'Site',
    operatingHours: 'Heures de marche',
    installDate: 'Date d’installation',
    position: 'Position GPS',
  },
  scanner: {
    title: 'Scanner une machine',
    starting: 'Démarrage de la caméra…',
    ready: 'Visez le code sur la plaque de la machine',
    denied: {
      title: 'Accès à la caméra désactivé',
      message:
        'Saisissez le numéro de série ci-dessous ou autorisez la caméra dans les réglages.',
    },
    unavailable: {
      title: 'Aucune caméra disponible',
      message: 'Saisissez ci-dessous le numéro de série de la plaque.',
    },
    openSettings: 'Ouvrir les réglages',
    torchOn: 'Allumer la lampe',
    torchOff: 'Éteindre la lampe',
    typeIt: 'Recopiez-le de la plaque',
    find: 'Trouver la machine',
    scanAgain: 'Scanner à nouveau',
  },
  lookup: {
    loading: 'Recherche de {{serial}}…',
    notASerial:
      'Ce n’est pas un numéro de série. Saisissez-le tel qu’il figure sur la plaque.',
    unknownTitle: 'Aucune machine trouvée pour {{serial}}',
    unknown: 'Vérifiez le numéro de série ou déclarez cette machine.',
    unknownAskAdmin:
      'Vérifiez le numéro de série ou demandez à un administrateur d’ajouter cette machine.',
    offlineTitle: '{{serial}} n’est pas enregistrée sur cet appareil',
    offline: 'La recherche se fera dès le retour de la connexion.',
    error: 'La recherche de {{serial}} a échoué.',
  },
  list: {
    title: 'Machines',
    group: {
      inService: 'En service',
      claims: 'En attente',
      archived: 'Archivées',
    },
    filter: 'Filtrer',
    clearFilters: 'Effacer les filtres',
    all: 'Tous',
    empty: {
      title: 'Aucune machine',
      admin:
        'Ajoutez votre première machine. Ses tickets, ses manuels et son historique sont liés à son numéro de série.',
      agent:
        'Les machines s’affichent ici dès qu’un administrateur les ajoute ou qu’un client en déclare une.',
      customer:
        'Déclarez une machine avec son numéro de série pour ouvrir des tickets et lire ses manuels.',
    },
    claims: {
      title: 'Rien à confirmer',
      message:
        'Les machines déclarées par les clients attendent ici la confirmation du fabricant.',
    },
    archived: {
      title: 'Aucune machine archivée',
      message:
        'Les machines supprimées qui ont un historique sont conservées ici.',
    },
    noMatch: {
      title: 'Aucune machine ne correspond',
      message:
        'Saisissez le numéro de série depuis son premier caractère et consultez les autres listes.',
    },
    labels: 'Imprimer des étiquettes',
  },
  form: {
    title: 'Détails de la machine',
    hint: {
      add: 'Seuls le numéro de série et le modèle sont requis.',
      register:
        'Vous pouvez ouvrir des tickets tout de suite. Les manuels suivent après confirmation du fabricant.',
      edit: 'Chaque modification est consignée dans l’historique.',
    },
    serialPlaceholder: 'Comme sur la plaque',
    sitePlaceholder: 'Usine, atelier ou ligne',
    customerHint: 'Sans client, seule votre équipe la voit.',
    claimRefused:
      'Ce numéro de série n’a pas pu être déclaré. Comparez-le à la plaque ou contactez le fabricant.',
  },
  remove: {
    action: 'Supprimer la machine',
    title: 'Supprimer {{serial}}\u00a0?',
    message:
      'Une machine qui a un historique est archivée\u00a0: ses tickets et son historique restent, et vous pouvez la restaurer. Sinon, elle est supprimée définitivement.',
  },
  detail: {
    title: 'Machine',
    ask: 'Interroger le manuel',
    newTicket: 'Nouveau ticket',
    tabs: 'À propos de cette machine',
    tab: {
      tickets: 'Tickets',
      maintenance: 'Maintenance',
      manuals: 'Manuels',
      parts: 'Pièces',
      history: 'Historique',
    },
    parts: {
      title: 'Aucune commande pour l’instant',
      message: 'Les commandes de cette machine apparaissent ici.',
    },
    maintenance: {
      title: 'Aucun ordre de travail',
      message: 'La maintenance planifiée et réalisée apparaît ici.',
    },
    tickets: {
      title: 'Aucun ticket',
      message: 'En cas de problème sur cette machine, ouvrez un ticket.',
    },
    manuals: {
      title: 'Aucun manuel',
      message:
        'Les manuels s’affichent ici dès que le fabricant les ajoute pour ce modèle.',
    },
    history: {
      title: 'Aucun historique',
      message: 'Tout ce qui arrive à cette machine est consigné ici.',
    },
    uploadHint: 'Un seul envoi vaut pour tout le modèle.',
    manualsLocked: 'Les manuels ne sont pas disponibles',
    documents: 'Tous les documents',
    articles: 'Base de connaissances',
    fullHistory: 'Filtrer, vérifier et exporter',
  },
  standing: {
    toConfirm:
      '{{customer}} a déclaré cette machine. Confirmez-la pour lui donner accès aux manuels.',
    claimed:
      'Vous pouvez déjà ouvrir des tickets. Les manuels suivront quand le fabricant aura confirmé cette machine.',
    archived:
      'Cette machine est hors service. Ses tickets et son historique sont conservés.',
    rejected:
      'Cette déclaration n’a pas été confirmée, le numéro de série est donc de nouveau libre.',
    confirm: 'Confirmer',
    reject: 'Refuser',
    restore: 'Restaurer la machine',
    confirmAfterAll: 'Confirmer finalement',
  },
  refusals: {
    duplicateSerial: 'Une machine porte déjà le numéro de série {{serial}}.',
    ownerIsFixed:
      'Un administrateur le modifie via «\u00a0Changer de client\u00a0», dans le menu de la machine.',
    machineArchived: 'Cette machine n’est plus en service.',
    claimDecided: 'Cette déclaration a déjà été traitée.',
    machineHasOpenTicket:
      'Le ticket {{ticket}} est encore ouvert. Résolvez-le d’abord.',
    claimPending:
      'Confirmez ou refusez d’abord la déclaration de cette machine.',
    previousCustomer: 'Cela appartient à l’ancien client de la machine.',
    transferDateInFuture: 'La date ne peut pas être dans le futur.',
  },
  validation: {
    sameCustomer: 'La machine appartient déjà à ce client.',
  },
  menu: {
    invite: 'Inviter ce client',
    transfer: 'Changer de client',
    label: 'Imprimer l’étiquette',
  },
  transfer: {
    reason: 'Motif',
    reasonLabel: {
      resale: 'Revendue',
      takeBack: 'Reprise',
      correction: 'Client erroné',
    },
    reasonHint: {
      resale: 'Le contrat de service prend fin et le site est effacé.',
      takeBack:
        'Seule votre équipe verra la machine. Le contrat de service prend fin et le site est effacé.',
      correction:
        'Le client a été saisi par erreur. Le contrat de service et le site sont conservés.',
    },
    newCustomer: 'Nouveau client',
    date: 'Date',
    dateHint: 'Pour l’historique. L’accès change dès votre confirmation.',
    effects:
      'Le client suivant ne voit jamais les tickets, commandes, discussions et mesures de {{customer}}. Les plans de maintenance, ordres de travail et manuels suivent la machine.',
    openTickets_one: '{{count}} ticket est encore ouvert. Résolvez-le d’abord.',
    openTickets_other:
      '{{count}} tickets sont encore ouverts. Résolvez-les d’abord.',
    showTickets: 'Voir les tickets',
    confirmTitle: 'La transférer à {{customer}}\u00a0?',
    confirmNoCustomerTitle: 'La laisser sans client\u00a0?',
    confirmMessage:
      '{{customer}} perd aussitôt l’accès à {{serial}}. Ses tickets résolus sont fermés et ses alarmes actives prennent fin.',
    noCustomerHint: 'Modifiez la machine pour lui en attribuer un.',
  },
  position: {
    locate: 'Utiliser ma position',
    remove: 'Retirer la position',
    denied:
      'L’accès à la position est désactivé. Vous pouvez enregistrer la machine sans position.',
    unavailable:
      'Position introuvable. Activez la localisation et réessayez, ou enregistrez sans.',
  },
};

export default strings;
