import type english from '@i18n/en/signIn';

const strings: typeof english = {
  subtitle:
    'Aucun mot de passe Serialwright n’est nécessaire. Première visite\u00a0? Procédez de même.',
  or: 'ou',
  kind: {
    email: 'Adresse e-mail',
    phone: 'Numéro de mobile',
    provider: 'Compte d’entreprise',
    passkey: 'Clé d’accès',
  },
  use: {
    email: 'Code par e-mail',
    phone: 'Code par SMS',
    provider: 'Continuer avec {{provider}}',
    passkey: 'Utiliser une clé d’accès',
  },
  code: {
    title: {
      email: 'Consultez vos e-mails',
      phone: 'Consultez vos SMS',
    },
    sentTo: 'Nous avons envoyé un code à {{address}}.',
    hint: {
      email:
        '{{digits}} chiffres, valable {{minutes}} minutes. Rien reçu\u00a0? Regardez dans les indésirables.',
      phone: '{{digits}} chiffres, valable {{minutes}} minutes.',
    },
    sentAgain: 'Nous avons envoyé un nouveau code. Utilisez le plus récent.',
    long: 'De nombreux codes ont été demandés, nous n’en envoyons donc qu’un par heure. Utilisez le dernier code à {{digits}} chiffres, qui a pu arriver plus tôt.',
    tooShort: 'Saisissez les {{digits}} chiffres.',
    change: {
      email: 'Changer d’adresse',
      phone: 'Changer de numéro',
    },
    confirm: 'Confirmer',
  },
  signUp: {
    title: 'Confirmez votre adresse',
    message:
      'C’est votre première connexion avec {{provider}}. Confirmez une fois où vous joindre. Vous avez déjà un compte\u00a0? Utilisez son adresse pour associer les deux.',
    skip: 'Créer un compte sans adresse',
  },
  methods: {
    title: 'Modes de connexion',
    added: 'Ajout\u00a0: {{date}}',
    lastUsed: 'Dernier usage\u00a0: {{time}}',
    unusable: 'Plus disponible',
  },
  platform: {
    web: 'Créée dans un navigateur',
    ios: 'Créée dans l’appli iOS',
    android: 'Créée dans l’appli Android',
  },
  add: {
    title: 'Ajouter un mode',
    hint: 'Chaque mode ouvre ce même compte. Il en reste toujours au moins un.',
    email: 'Ajouter une adresse e-mail',
    phone: 'Ajouter un numéro de mobile',
    provider: 'Associer {{provider}}',
    passkey: 'Créer une clé d’accès',
  },
  replace: {
    email: 'Changer d’adresse e-mail',
    phone: 'Changer de numéro de mobile',
  },
  remove: {
    label: 'Retirer\u00a0: {{method}}',
    title: 'Retirer ce mode\u00a0?',
    message: {
      email:
        'Vous ne pourrez plus vous connecter avec cette adresse et ne recevrez plus d’alertes ni de réponses par e-mail.',
      phone:
        'Vous ne pourrez plus vous connecter avec ce numéro. Le numéro des alertes par SMS se règle sous Notifications.',
      provider:
        'Vous ne pourrez plus vous connecter avec ce compte d’entreprise.',
      passkey:
        'Vous ne pourrez plus vous connecter avec cette clé d’accès. Supprimez-la aussi de votre gestionnaire de mots de passe.',
    },
    action: 'Retirer',
  },
  devices: {
    title: 'Autres appareils',
    hint: 'Supprimer ou modifier une méthode les déconnecte aussi.',
    action: 'Déconnecter les autres appareils',
    message:
      'Seul cet appareil reste connecté. Ce qui n’a pas été envoyé est conservé sur les autres.',
    done: 'Vos autres appareils sont déconnectés.',
  },
  recovery: {
    action: 'Rétablir l’accès',
    message:
      'À utiliser si {{name}} ne peut plus se connecter. Vérifiez d’abord qui le demande. Une fois utilisé, le code remplace ses méthodes de connexion. Son ancienne adresse et les autres administrateurs sont prévenus.',
    create: 'Créer un code',
    code: 'Code de récupération',
    instructions:
      '{{name}} se connecte avec une nouvelle adresse ou un nouveau numéro, choisit «\u00a0Récupérer mon compte\u00a0» et saisit ce code.',
    warning:
      'Quiconque détient ce code obtient le compte. Il est valable une fois, pendant {{hours}} heures.',
    notice: 'Ce compte a été récupéré le {{time}} avec un code de {{name}}.',
  },
  reauthentication: {
    title: 'Confirmer votre identité',
    reason:
      'Pour ajouter ou retirer un mode, vous devez vous identifier à nouveau.',
    choose: 'Utilisez l’un de vos modes de connexion.',
    noMethod:
      'Aucun de vos modes ne fonctionne sur cet appareil. Ne vous déconnectez pas et contactez votre administrateur.',
    otherMethod: 'Autre mode',
  },
  refusals: {
    signInMethodOff:
      'Ce mode de connexion n’est plus proposé. Utilisez-en un autre.',
    signInFlowExpired: 'Cette connexion a expiré ou a déjà servi. Recommencez.',
    signInNotRecent:
      'Votre dernière connexion est trop ancienne. Confirmez votre identité, puis réessayez.',
    signInOfOtherAccount: 'Cet identifiant appartient à un autre compte.',
    wrongRecoveryCode:
      'Ce code de récupération est incorrect, déjà utilisé ou expiré. Demandez-en un nouveau à votre administrateur.',
    lastSignInMethod:
      'C’est votre dernier mode utilisable. Ajoutez-en d’abord un autre.',
    tooManySignInMethods:
      'Un compte a au plus {{limit}} modes de connexion. Retirez-en d’abord un.',
    tooManySignInAttempts:
      'Trop de connexions ont été lancées depuis ce réseau. Réessayez plus tard.',
    providerRefused:
      'La connexion avec votre compte d’entreprise a été annulée ou refusée.',
    providerUnavailable:
      'Le service de connexion est injoignable pour le moment.',
    passkeyRejected:
      'Cette clé d’accès n’a pas été acceptée. Elle a peut-être été retirée du compte.',
    passkeyNotUsed:
      'Aucune clé d’accès n’a été utilisée. Vous n’en avez pas\u00a0? Connectez-vous autrement et créez-en une dans les paramètres.',
    passkeyNotCreated:
      'Aucune clé d’accès n’a été créée. L’appareil doit avoir un verrouillage d’écran et un gestionnaire de mots de passe.',
    passkeyExists: 'Cet appareil a déjà une clé d’accès pour votre compte.',
  },
};

export default strings;
