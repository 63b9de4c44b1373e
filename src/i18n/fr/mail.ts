import type english from '@i18n/en/mail';

const strings: typeof english = {
  title: 'Boîte mail SAV',
  status: {
    none: 'Connectez la boîte à laquelle vos clients écrivent. Leurs e-mails deviennent des tickets, et vos réponses partent de cette boîte.',
    notPolled: 'La première relève aura lieu d’ici une minute.',
    polled: 'Dernière relève\u00a0: {{time}}',
  },
  account: {
    title: 'Compte',
    address: 'Adresse du SAV',
    addressHint: 'Les clients y écrivent, et les réponses en partent.',
    username: 'Nom d’utilisateur',
    password: 'Mot de passe',
    passwordHint:
      'Utilisez un mot de passe d’application si votre fournisseur en propose.',
    passwordStored:
      'Laissez vide pour garder le mot de passe enregistré. Il n’est jamais affiché.',
  },
  imap: {
    title: 'Courrier entrant',
    enabled: 'Relever le courrier par IMAP',
    hint: 'Les nouveaux e-mails sont relevés chaque minute et restent dans la boîte de réception.',
    host: 'Serveur IMAP',
    security: 'Chiffrement IMAP',
    port: 'Port IMAP',
  },
  smtp: {
    title: 'Courrier sortant',
    host: 'Serveur SMTP',
    security: 'Chiffrement SMTP',
    port: 'Port SMTP',
  },
  security: {
    tls: 'SSL/TLS',
    starttls: 'STARTTLS',
  },
  test: {
    run: 'Tester la connexion',
    passed: 'Connexion et authentification réussies.',
  },
  failure: {
    hostNotFound: 'Aucun serveur ne porte ce nom. Vérifiez l’orthographe.',
    hostNotPublic: 'Le serveur doit être joignable depuis l’internet public.',
    connection:
      'Le serveur n’a pas répondu ou a coupé la connexion. Vérifiez son nom et son port.',
    tls: 'Aucune connexion sécurisée n’a été possible. Vérifiez le chiffrement et le certificat du serveur.',
    login: 'Le serveur a refusé le nom d’utilisateur et le mot de passe.',
    senderRejected:
      'Le serveur n’autorise pas ce compte à envoyer depuis l’adresse du SAV.',
  },
  saved: {
    title: 'Boîte mail enregistrée',
    message:
      'Ajoutez les adresses de vos clients sous Contacts. Les e-mails des autres expéditeurs attendent au tri.',
  },
  disconnect: {
    label: 'Déconnecter',
    title: 'Déconnecter la boîte mail\u00a0?',
    message:
      'Le courrier n’est plus relevé et les contacts ne reçoivent plus de réponses. Les tickets restent tels quels.',
  },
  intake: {
    title: 'Réception HTTP',
    hint: 'Pour une passerelle de messagerie qui transmet chaque e-mail, signé avec une clé.',
    url: 'Adresse',
    confirm: 'Continuer',
    enable: {
      label: 'Créer une clé',
      message:
        'Quiconque détient la clé peut déposer des e-mails au nom de n’importe quel expéditeur.',
    },
    rotate: {
      label: 'Remplacer la clé',
      message: 'La clé actuelle cesse aussitôt de fonctionner.',
    },
    disable: {
      label: 'Désactiver la réception',
      message: 'La clé est supprimée et les e-mails transmis sont refusés.',
    },
  },
  original: {
    show: 'Voir l’e-mail d’origine',
    title: 'E-mail d’origine',
    from: 'De',
    to: 'À et Cc',
    subject: 'Objet',
  },
  automatic:
    'Réponse automatique. Elle ne change ni le statut ni les échéances.',
  undelivered:
    'Non distribué à {{name}}. Vérifiez l’adresse, puis écrivez à nouveau.',
  problem: {
    noMailbox: {
      label: 'Réponses non envoyées',
      message:
        'Les réponses ne parviennent aux contacts qu’une fois la boîte mail SAV connectée par un administrateur.',
    },
    smtpFailing: {
      label: 'E-mails retardés',
      message:
        'La boîte mail SAV ne peut pas envoyer pour l’instant. L’envoi sera retenté\u00a0; prévenez un administrateur.',
    },
  },
  validation: {
    host: 'Saisissez seulement le nom du serveur, comme mail.entreprise.fr.',
    port: 'Saisissez un nombre de 1 à 65535.',
  },
  refusals: {
    hostNotFound: 'Aucun serveur ne s’appelle {{host}}.',
    hostNotPublic: '{{host}} n’est pas sur l’internet public.',
    passwordRequired:
      'Saisissez le mot de passe. Il est redemandé quand le serveur ou le nom d’utilisateur change.',
  },
};

export default strings;
