import type english from '@i18n/en/notifications';

const strings: typeof english = {
  title: 'Notifications',
  intro:
    'Toutes les alertes figurent sous Alertes. Quand l’appli est fermée, seuls les e-mails et SMS vous parviennent.',
  introWithoutSms:
    'Toutes les alertes figurent sous Alertes. Quand l’appli est fermée, seuls les e-mails vous parviennent.',
  introWithoutEmail:
    'Toutes les alertes figurent sous Alertes. Votre compte n’a pas d’adresse e-mail, vous ne recevez donc aucun e-mail.',
  channel: { device: 'Notification', email: 'E-mail', sms: 'SMS' },
  category: {
    urgent: 'Urgent',
    messages: 'Messages',
    tickets: 'Tickets',
    deadlines: 'Échéances',
    machines: 'Machines',
  },
  categoryHint: {
    urgent:
      'Tickets critiques ou à risque et demandes de rappel qui vous attendent. Envoi immédiat.',
    messages: 'Nouveaux messages sur vos tickets.',
    tickets: 'Ouverture, résolution et autres changements.',
    deadlines:
      'À risque ou dépassées, sur les tickets que vous suivez ou supervisez.',
    machines: 'Déclarations, alarmes, maintenance et commandes.',
  },
  delayHint:
    'Les alertes lues dans l’appli sous 2 minutes ne sont pas envoyées par e-mail.',
  permission: {
    undetermined:
      'Autorisez les notifications pour voir les alertes quand l’appli est active.',
    allow: 'Autoriser les notifications',
    denied:
      'Les notifications sont bloquées sur cet appareil. Autorisez-les dans ses réglages.',
    openSettings: 'Ouvrir les réglages',
  },
  sms: {
    title: 'Mobile pour les SMS',
    none: 'Ajoutez un numéro pour recevoir les alertes par SMS.',
    verified: 'Vérifié',
    add: 'Ajouter un numéro',
    change: 'Changer de numéro',
    remove: 'Retirer le numéro',
    phone: 'Numéro de mobile',
    sendCode: 'Envoyer le code',
    codeSent: 'Nous avons envoyé un code au {{phone}}.',
    code: 'Code reçu par SMS',
    wrongCode: 'Ce code est incorrect. Vérifiez le SMS et réessayez.',
    verify: 'Vérifier',
    restart: 'Nouveau code',
  },
  escalation: {
    callRequested: 'Rappel demandé',
    critical: 'Critique',
    atRisk: 'Échéance à risque',
    level: {
      assignee: 'Responsable alerté',
      onCall: 'Astreinte alertée',
      admins: 'Administrateurs alertés',
    },
    acknowledge: 'Acquitter',
  },
  refusals: {
    smsUnavailable: 'Les SMS ne sont pas configurés sur ce serveur.',
    smsNotSent: 'Le SMS n’a pas pu être envoyé. Réessayez plus tard.',
    notMobileNumber: 'Ce n’est pas un numéro de mobile.',
    smsCountryBlocked: 'Ce serveur n’envoie pas de SMS vers ce pays.',
    tooManySmsCodes: 'Trop de codes ont été demandés. Réessayez plus tard.',
    smsCodeExpired: 'Ce code n’est plus valable. Demandez-en un autre.',
  },
};

export default strings;
