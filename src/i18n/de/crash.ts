import type english from '@i18n/en/crash';

const strings: typeof english = {
  title: 'Etwas ist schiefgelaufen',
  message:
    'Diese Ansicht konnte nicht angezeigt werden. Was Sie gespeichert oder zum Senden vorgemerkt haben, bleibt erhalten.',
  restart: 'Zurück zum Start',
  clearCacheHint:
    'Passiert das öfter, laden Sie Ihre Daten neu. Das braucht eine Verbindung und ersetzt die Offline-Kopien auf diesem Gerät.',
  clearCache: 'Daten neu laden',
};

export default strings;
