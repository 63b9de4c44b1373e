import type english from '@i18n/en/people';

const strings: typeof english = {
  title: 'Personnes',
  person: 'Personne',
  search: 'Nom ou adresse e-mail',
  invite: 'Inviter des personnes',
  deactivated: 'Compte désactivé',
  group: {
    staff: 'Équipe',
    customers: 'Clients',
    deactivated: 'Désactivés',
  },
  empty: {
    title: 'Personne ici',
    staff: 'Invitez vos collègues.',
    customers:
      'Les personnes apparaissent ici dès qu’elles acceptent une invitation.',
    deactivated: 'Les personnes dont vous retirez l’accès figurent ici.',
    search: 'Saisissez le nom ou l’adresse depuis la première lettre.',
  },
  role: {
    action: 'Changer le rôle',
    title: 'Changer le rôle de {{name}}\u00a0?',
  },
  deactivate: {
    action: 'Désactiver',
    title: 'Désactiver {{name}}\u00a0?',
    message:
      'L’accès, les alertes et les e-mails cessent aussitôt. Ce que cette personne a écrit est conservé.',
  },
  reactivate: {
    action: 'Réactiver',
    title: 'Réactiver {{name}}\u00a0?',
    message: 'L’accès est aussitôt rétabli, avec le même rôle.',
  },
  consequence: {
    self: 'C’est votre propre compte\u00a0: seul un autre administrateur pourra revenir en arrière.',
    staff:
      'Les tickets et ordres de travail ouverts sont désattribués, et les astreintes supprimées.',
    admin:
      'Les invitations de cet administrateur expirent et les clés d’API qu’il a créées sont révoquées. Donnez d’abord de nouvelles clés aux systèmes connectés.',
  },
  mail: {
    addresses: 'Adresses e-mail',
    addressesHint:
      'Jusqu’à {{limit}}, chacune avec son code. Laissez vide pour transmettre un code vous-même.',
    language: 'Langue de l’e-mail',
    send: 'Envoyer les invitations',
    sent_one: '{{count}} invitation est en route.',
    sent_other: '{{count}} invitations sont en route.',
    skipped: 'Déjà dans Personnes, donc sans invitation\u00a0: {{addresses}}',
  },
  refusals: {
    lastAdmin:
      'Une organisation a besoin d’un administrateur. Nommez d’abord une autre personne, ou supprimez l’organisation dans Confidentialité.',
    inviteMailUnavailable:
      'Ce serveur ne peut pas envoyer d’e-mails. Laissez les adresses vides et transmettez un code.',
    tooManyInvites:
      'Cela dépasse la limite quotidienne d’invitations, aucune n’a été envoyée. Continuez demain ou transmettez des codes.',
    tooManyInvitesTo:
      '{{address}} a reçu trop d’invitations aujourd’hui. Retirez-la pour envoyer les autres.',
  },
  validation: {
    addressList:
      'Saisissez des adresses comme nom@entreprise.fr, séparées par des virgules ou des lignes.',
  },
};

export default strings;
