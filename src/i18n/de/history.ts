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
  verify: {
    action: 'Prüfen',
    running: 'Alle Einträge werden geprüft\u00a0…',
    incomplete: 'Die Prüfung wurde nicht beendet',
    intact: 'Der Verlauf ist unversehrt',
    failed: 'Prüfung nicht bestanden',
    checked_one: 'Der einzige Eintrag passt zu seinem Hash.',
    checked_other:
      'Alle {{count, number}} Einträge passen zu ihren Hashes, lückenlos und in richtiger Reihenfolge.',
    matchesDevice:
      'Er stimmt bis Eintrag {{seq}} mit dem überein, was dieses Gerät zuvor gesehen hat.',
    matchesHash:
      'Ihr Hash gehört zu Eintrag {{seq}}. Bis zu diesem Eintrag wurde nichts umgeschrieben.',
    withheld_one:
      '1 Eintrag ist nicht für Sie freigegeben. Geprüft wurde nur seine Stelle im Verlauf.',
    withheld_other:
      '{{count, number}} Einträge sind nicht für Sie freigegeben. Geprüft wurde nur ihre Stelle im Verlauf.',
    redacted_one: '1 Eintrag hat eine erfasste Schwärzung.',
    redacted_other:
      '{{count, number}} Einträge haben eine erfasste Schwärzung.',
    headHash: 'Hash von Eintrag {{seq}}',
    differsFromDevice:
      'Ein Eintrag, den dieses Gerät zuvor gesehen hat, fehlt. Der Verlauf wurde gekürzt oder umgeschrieben.',
    failureAdvice:
      'Exportieren Sie den Verlauf als JSON und bewahren Sie ihn mit früheren Exporten und Lösungs-E-Mails auf. Informieren Sie dann die Stelle, die Serialwright für Sie betreibt.',
    compareEarlier: 'Mit früherem Hash vergleichen',
    hashLabel: 'Hash aus E-Mail oder Export',
    compare: 'Vergleichen',
  },
  export: {
    action: 'Exportieren',
    title: 'Verlauf exportieren',
    pdf: 'Servicenachweis (PDF)',
    pdfHint: 'Zum Lesen, Drucken und Weitergeben.',
    pdfRangeHint:
      'Zum Lesen, Drucken und Weitergeben. Nur der gewählte Zeitraum.',
    json: 'Prüfbare Datei (JSON)',
    jsonHint: 'Der gesamte Verlauf als Beleg, den jeder prüfen kann.',
    includeInternal: 'Mit internen Einträgen',
    includeInternalHint:
      'Ausgeschaltet lassen, wenn die Datei an den Kunden geht.',
    done: '{{name}} wurde erstellt.',
    doneButFailed: 'Exportiert, aber Prüfung nicht bestanden',
  },
  refusals: {
    historyTooLong:
      'Ein Export fasst bis zu {{eventCount, number}} Einträge und {{textLength, number}} Zeichen; dieser Verlauf ist länger. Prüfen können Sie ihn weiterhin.',
    serviceRecordTooLong:
      'Das ist zu viel für ein PDF. Es fasst bis zu {{eventCount, number}} Einträge, bei langen Texten weniger. Filtern Sie zuerst nach Datum oder exportieren Sie als JSON.',
  },
  validation: {
    hash: 'Ein Hash hat 64 Zeichen: Ziffern und die Buchstaben a bis f.',
  },
};

export default strings;
