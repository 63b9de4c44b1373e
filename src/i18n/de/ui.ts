import type english from '../en/ui';

const strings: typeof english = {
  back: 'Zurück',
  done: 'Fertig',
  search: 'Suchen',
  clearSearch: 'Suche leeren',
  clearField: '{{label}} leeren',
  choose: 'Auswählen',
  loading: 'Wird geladen\u00a0…',
  showMore: 'Mehr anzeigen',
  tagline: 'Jede Maschine, eine Historie',
  noMatches: 'Keine Treffer. Versuchen Sie andere Wörter.',
  noChoices: 'Es gibt noch nichts zur Auswahl.',
  moreChoices:
    '{{hidden, number}} weitere. Grenzen Sie die Liste mit der Suche ein.',
  error: {
    title: 'Das hat nicht geklappt',
    loadTitle: 'Laden fehlgeschlagen',
    message: 'Es ist nichts verloren. Versuchen Sie es gleich noch einmal.',
    stale: 'Diese Liste konnte nicht aktualisiert werden.',
  },
  offline: {
    title: 'Sie sind offline',
    message:
      'Dies ist noch nicht auf Ihrem Gerät gespeichert. Es wird geladen, sobald Sie wieder online sind.',
    more: 'Weitere Einträge werden geladen, sobald Sie wieder online sind.',
  },
  reconnecting: {
    title: 'Verbindungsaufbau\u00a0…',
    retry: 'Jetzt versuchen',
  },
};

export default strings;
