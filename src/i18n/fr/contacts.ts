import type english from '@i18n/en/contacts';

const strings: typeof english = {
  title: 'Contacts',
  new: 'Nouveau contact',
  edit: 'Modifier le contact',
  search: 'Chercher un contact',
  usesApp: 'Utilise l’appli',
  noAddress: 'Pas d’adresse e-mail',
  empty: {
    title: 'Aucun contact',
    message:
      'Ajoutez les personnes qui téléphonent ou écrivent au lieu d’utiliser l’appli. Leurs e-mails deviennent alors des tickets sur leur machine.',
  },
  noMatch: {
    title: 'Aucun contact trouvé',
    message: 'Essayez les premières lettres du nom.',
  },
  form: {
    name: 'Nom',
    email: 'Adresse e-mail',
    emailHint: 'Les réponses à ses tickets y sont envoyées.',
    phone: 'Téléphone',
    language: 'Langue des e-mails',
  },
  deletion: {
    label: 'Supprimer {{name}}',
    title: 'Supprimer {{name}}\u00a0?',
    message:
      'Cette personne ne recevra plus d’e-mails, et les siens attendront au tri. Son nom reste sur les anciens tickets.',
  },
  noPeople: 'Ce client n’a encore ni utilisateur ni contact.',
  recipients: { title: 'Qui reçoit les réponses' },
  cc: {
    label: 'Copies',
    hint: 'Ces personnes reçoivent chaque réponse publique par e-mail.',
    count: '+ {{count}} en copie',
    proposalCount: '{{count}} à approuver',
    proposed:
      '{{address}} figurait dans un e-mail sur ce ticket et ne reçoit aucune réponse sans votre accord.',
    approve: 'Approuver',
    decline: 'Refuser',
  },
  refusals: {
    addressTaken:
      '{{address}} appartient déjà à un autre utilisateur ou contact de votre organisation.',
    tooManyCc: 'Un ticket peut avoir au plus {{limit}} personnes en copie.',
  },
};

export default strings;
