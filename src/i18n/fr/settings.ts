import type english from '@i18n/en/settings';

const strings: typeof english = {
  title: 'Paramètres',
  group: {
    account: 'Votre compte',
    organization: 'Organisation',
    service: 'Service',
    connections: 'Connexions',
    data: 'Données',
  },
  language: 'Langue',
  changeName: 'Modifier le nom',
  nameHint: 'Les autres le voient sur vos tickets et vos messages.',
  organizationNameHint:
    'Les clients le voient dans l’application et dans vos e-mails.',
  timeZone: 'Fuseau horaire',
  timeZoneHint:
    'La maintenance à échéance est signalée à 06:00 dans ce fuseau horaire.',
  version: 'Version {{version}}',
  modules: {
    title: 'Modules',
    heading: 'Ce que vous utilisez',
    alwaysOn: 'Les machines, les tickets et l’historique sont toujours actifs.',
    hint: {
      manuals: 'Des PDF par modèle et des réponses avec leurs sources',
      knowledge: 'Les articles de votre équipe SAV',
      maintenance: 'Plans, échéances et ordres de travail',
      decisionMaps: 'Dépannage pas à pas',
      parts: 'Catalogue, stock et commandes',
      iot: 'Désactivé, il refuse les mesures entrantes',
      onCall: 'Un planning et un numéro pour vos clients',
      academy: 'Cours, quiz et certificats',
      remoteSupport: 'Vidéo en direct avec annotations et sous-titres',
    },
    disable: 'Désactiver',
    disableTitle: 'Désactiver «\u00a0{{module}}\u00a0»\u00a0?',
    disableMessage:
      'Il disparaît aussitôt pour l’équipe et les clients, même si un contrat de service l’inclut. Ses données sont conservées et reviennent quand vous le réactivez.',
  },
};

export default strings;
