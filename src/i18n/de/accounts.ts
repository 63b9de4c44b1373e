import type english from '@i18n/en/accounts';

const strings: typeof english = {
  email: 'E-Mail-Adresse',
  yourName: 'Ihr Name',
  inviteCode: 'Einladungscode',
  role: 'Rolle',
  signedInAs: 'Angemeldet als {{email}}',
  signIn: {
    title: 'Anmelden',
    emailExample: 'name@firma.de',
    sendCode: 'Code senden',
    expired:
      'Ihre Anmeldung ist abgelaufen. Nicht Gesendetes bleibt erhalten und wird nach der Anmeldung gesendet.',
  },
  code: {
    label: 'Anmeldecode',
    sendAgain: 'Erneut senden',
  },
  welcome: {
    title: 'Loslegen',
    organizationName: 'Firmenname',
    join: {
      label: 'Organisation beitreten',
      detail: 'Ich habe einen Code',
      action: 'Beitreten',
    },
    recover: {
      label: 'Konto wiederherstellen',
      detail: 'Meine alte Anmeldung ist verloren',
      action: 'Wiederherstellen',
    },
    create: {
      label: 'Neue Organisation',
      detail: 'Wir bauen Maschinen',
      action: 'Organisation anlegen',
    },
  },
  awaiting: {
    offline: {
      title: 'Sie sind offline',
      message:
        'Ihr Konto ist auf diesem Gerät noch nicht gespeichert. Es öffnet sich, sobald Sie wieder online sind.',
    },
    error: {
      title: 'Ihr Konto ließ sich nicht öffnen',
      message:
        'Versuchen Sie es erneut. Hilft das nicht, melden Sie sich ab und wieder an.',
    },
  },
  deactivated: {
    title: 'Konto deaktiviert',
    message:
      'Dieses Konto hat keinen Zugang mehr. Bitten Sie Ihren Admin um Freischaltung, oder melden Sie sich ab, um ein anderes Konto zu verwenden.',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Offline gespeicherte Maschinen, Tickets und Handbücher werden von diesem Gerät entfernt.',
    kept_one:
      '{{count}} nicht gesendeter Eintrag bleibt auf diesem Gerät und wird gesendet, wenn Sie sich hier wieder anmelden.',
    kept_other:
      '{{count}} nicht gesendete Einträge bleiben auf diesem Gerät und werden gesendet, wenn Sie sich hier wieder anmelden.',
    lost_one:
      '{{count}} nicht gesendeter Eintrag und Ihre Entwürfe werden endgültig gelöscht.',
    lost_other:
      '{{count}} nicht gesendete Einträge und Ihre Entwürfe werden endgültig gelöscht.',
    discard: 'Nicht Gesendetes verwerfen',
  },
  invites: {
    title: 'Einladungen',
    new: 'Person einladen',
    terms: 'Ein Code gilt {{days}} Tage für eine Person.',
    powers: {
      customer:
        'Sieht nur Maschinen, Handbücher und Tickets der eigenen Firma.',
      agent: 'Sieht alle Maschinen und bearbeitet alle Tickets.',
      admin:
        'Darf alles, auch Personen einladen und Servicebedingungen festlegen.',
    },
    create: 'Code erstellen',
    open: 'Offene Einladungen',
    none: 'Keine offenen Einladungen',
    noneHint:
      'Erstellen Sie oben einen Code und geben Sie ihn weiter. Er steht hier, bis er eingelöst ist.',
    validUntil: 'Gültig bis {{time}}',
    share: 'Einladung teilen',
    copy: 'Einladung kopieren',
    copied: 'Kopiert. Fügen Sie den Text in eine E-Mail oder einen Chat ein.',
    message:
      '{{organization}} lädt Sie zu Serialwright ein. Melden Sie sich an und geben Sie dann diesen Einladungscode ein:\n\n{{code}}\n\nEr gilt einmal, bis {{time}}.',
    revoke: 'Widerrufen',
    revokeCode: '{{code}} widerrufen',
    revokeTitle: 'Einladung widerrufen?',
    revokeMessage: '{{code}} wird ungültig.',
  },
  refusals: {
    wrongSignInCode:
      'Der Code ist falsch oder abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.',
    tooManySignInCodes:
      'Es wurden zu viele Codes angefordert. Versuchen Sie es später erneut.',
    mailUnavailable:
      'Die E-Mail konnte nicht gesendet werden. Prüfen Sie die Adresse und versuchen Sie es erneut.',
    wrongInviteCode:
      'Der Einladungscode ist falsch, verbraucht oder abgelaufen. Bitten Sie Ihren Admin um einen neuen.',
  },
  validation: {
    signInCode: 'Geben Sie die 6 Ziffern des Codes ein.',
    inviteCode: 'Ein Einladungscode hat 12 Buchstaben und Ziffern.',
  },
};

export default strings;
