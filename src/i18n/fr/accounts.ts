import type english from '@i18n/en/accounts';

const strings: typeof english = {
  email: 'Adresse e-mail',
  yourName: 'Votre nom',
  inviteCode: 'Code d’invitation',
  role: 'Rôle',
  signedInAs: 'Connecté avec {{email}}',
  signIn: {
    title: 'Se connecter',
    emailExample: 'nom@entreprise.fr',
    sendCode: 'Envoyer le code',
    expired:
      'Votre session a expiré. Les éléments non envoyés sont conservés et partiront à votre prochaine connexion.',
  },
  code: {
    label: 'Code de connexion',
    sendAgain: 'Renvoyer',
  },
  welcome: {
    title: 'Pour commencer',
    organizationName: 'Nom de l’entreprise',
    join: {
      label: 'Rejoindre une organisation',
      detail: 'J’ai un code d’invitation',
      action: 'Rejoindre',
    },
    recover: {
      label: 'Récupérer mon compte',
      detail: 'J’ai perdu mon ancien accès',
      action: 'Récupérer le compte',
    },
    create: {
      label: 'Créer une organisation',
      detail: 'Nous fabriquons des machines',
      action: 'Créer l’organisation',
    },
  },
  awaiting: {
    offline: {
      title: 'Vous êtes hors ligne',
      message:
        'Votre compte n’est pas encore enregistré sur cet appareil. Il s’ouvrira dès le retour de la connexion.',
    },
    error: {
      title: 'Impossible d’ouvrir votre compte',
      message:
        'Réessayez. Si cela ne suffit pas, déconnectez-vous puis reconnectez-vous.',
    },
  },
  deactivated: {
    title: 'Compte désactivé',
    message:
      'Ce compte n’a plus accès. Demandez à votre administrateur de le rétablir, ou déconnectez-vous pour utiliser un autre compte.',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter\u00a0?',
    message:
      'Les machines, tickets et manuels enregistrés pour l’usage hors ligne seront retirés de cet appareil.',
    kept_one:
      '{{count}} élément non envoyé reste sur cet appareil et partira à votre prochaine connexion ici.',
    kept_other:
      '{{count}} éléments non envoyés restent sur cet appareil et partiront à votre prochaine connexion ici.',
    lost_one:
      '{{count}} élément non envoyé et vos brouillons seront supprimés définitivement.',
    lost_other:
      '{{count}} éléments non envoyés et vos brouillons seront supprimés définitivement.',
    discard: 'Supprimer les éléments non envoyés',
  },
  invites: {
    title: 'Invitations',
    new: 'Inviter quelqu’un',
    terms: 'Un code vaut pour une personne pendant {{days}} jours.',
    powers: {
      customer:
        'Ne voit que les machines, manuels et tickets de son entreprise.',
      agent: 'Voit toutes les machines et traite tous les tickets.',
      admin:
        'Peut tout faire, y compris inviter des personnes et fixer les conditions de service.',
    },
    create: 'Créer un code',
    open: 'Invitations en attente',
    none: 'Aucune invitation en attente',
    noneHint:
      'Créez un code ci-dessus et transmettez-le. Il figure ici jusqu’à son utilisation.',
    validUntil: 'Valable jusqu’au {{time}}',
    share: 'Partager l’invitation',
    copy: 'Copier l’invitation',
    copied: 'Copiée. Collez-la dans un e-mail ou une discussion.',
    message:
      '{{organization}} vous invite sur Serialwright. Connectez-vous, puis saisissez ce code d’invitation\u00a0:\n\n{{code}}\n\nIl est valable une seule fois, jusqu’au {{time}}.',
    revoke: 'Révoquer',
    revokeCode: 'Révoquer {{code}}',
    revokeTitle: 'Révoquer cette invitation\u00a0?',
    revokeMessage: '{{code}} ne fonctionnera plus.',
  },
  refusals: {
    wrongSignInCode:
      'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un autre.',
    tooManySignInCodes: 'Trop de codes ont été demandés. Réessayez plus tard.',
    mailUnavailable:
      'L’e-mail n’a pas pu être envoyé. Vérifiez l’adresse et réessayez.',
    wrongInviteCode:
      'Ce code d’invitation est incorrect, déjà utilisé ou expiré. Demandez-en un autre à votre administrateur.',
  },
  validation: {
    signInCode: 'Saisissez les 6 chiffres du code.',
    inviteCode: 'Un code d’invitation compte 12 lettres et chiffres.',
  },
};

export default strings;
