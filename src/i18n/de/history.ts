import type english from '@i18n/en/history';

const strings: typeof english = {
  title: 'Verlauf',
  entry: 'Eintrag\u00a0{{seq}}',
  staffOnly: 'Nur intern',
  filter: {
    all: 'Alle',
    byKind: 'Art des Eintrags',
    byDate: 'Nach Datum filtern',
    lastDays: 'Letzte {{days}} Tage',
    from: 'Von',
    to: 'Bis',
    reversed: 'Das Ende darf nicht vor dem Anfang liegen.',
    apply: 'Einträge zeigen',
    since: 'Ab {{date}}',
    until: 'Bis {{date}}',
    remove: 'Filter entfernen: {{name}}',
    clear: 'Alle Einträge zeigen',
    noMatches: 'Keine passenden Einträge',
    noMatchesHint: 'Wählen Sie eine andere Art oder einen anderen Zeitraum.',
  },
  refusals: {},
  validation: {},
};

export default strings;
