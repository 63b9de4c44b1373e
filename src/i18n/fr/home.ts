import type english from '@i18n/en/home';

const strings: typeof english = {
  title: 'Accueil',
  alerts: 'Alertes',
  seeAll: 'Tout voir',
  figure: {
    open: 'Tickets ouverts',
    atRisk: 'À risque',
    unassigned: 'Non attribués',
    waiting: 'Réponse attendue',
  },
  claims_one: '{{count}} machine à confirmer',
  claims_other: '{{count}} machines à confirmer',
  tickets: {
    title: 'Tickets ouverts',
    none: 'Aucun ticket ouvert',
    hint: 'Les nouveaux s’affichent ici par échéance.',
  },
  shortcuts: 'Raccourcis',
  shortcut: {
    Tickets: 'Tickets',
    Machines: 'Machines',
    ManualChat: 'Interroger le manuel',
    Documents: 'Documents',
    Articles: 'Base de connaissances',
    Alarms: 'Alarmes',
    OnCall: 'Astreinte',
    LogCall: 'Noter un appel',
    QuestionGroups: 'Questions à examiner',
    Reports: 'Rapports',
    Triage: 'Tri',
    Contacts: 'Contacts',
  },
  group: {
    service: 'Service',
    library: 'Savoir-faire',
  },
  setup: {
    title: 'Mise en route',
    progress: '{{done}} sur {{total}} terminées',
    step: {
      machines: 'Importer vos machines',
      manuals: 'Ajouter un premier manuel',
      terms: 'Définir vos délais de service',
      team: 'Inviter votre équipe',
      customers: 'Inviter un client',
      mailbox: 'Connecter votre boîte mail',
    },
    hide: 'Masquer',
    hideTitle: 'Masquer la mise en route\u00a0?',
    hideMessage:
      'Elle disparaît pour tous les administrateurs. Ses écrans restent dans les Paramètres et sur l’accueil.',
  },
};

export default strings;
