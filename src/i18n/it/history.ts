import type english from '@i18n/en/history';

const strings: typeof english = {
  title: 'Cronologia',
  entry: 'Voce\u00a0{{seq}}',
  staffOnly: 'Solo interno',
  filter: {
    all: 'Tutto',
    byKind: 'Tipo di voce',
    byDate: 'Filtra per data',
    lastDays: 'Ultimi {{days}} giorni',
    from: 'Dal',
    to: 'Al',
    reversed: 'Scelga un giorno uguale o successivo al primo.',
    apply: 'Mostra voci',
    since: 'Dal {{date}}',
    until: 'Fino al {{date}}',
    remove: 'Rimuovi filtro: {{name}}',
    clear: 'Mostra tutte le voci',
    noMatches: 'Nessuna voce corrisponde',
    noMatchesHint: 'Scelga un altro tipo o altre date.',
  },
  verify: {
    action: 'Verifica',
    running: 'Verifica di ogni voce…',
    incomplete: 'Impossibile completare la verifica',
    intact: 'La cronologia è integra',
    failed: 'Verifica non superata',
    checked_one: 'La sua unica voce corrisponde al proprio hash.',
    checked_other:
      'Tutte le {{count, number}} voci corrispondono ai loro hash, in ordine e senza lacune.',
    matchesDevice:
      'Coincide con ciò che questo dispositivo ha già visto, fino alla voce {{seq}}.',
    matchesHash:
      'Il suo hash è quello della voce {{seq}}. Fino a quella voce nulla è stato riscritto.',
    withheld_one:
      '1 voce non è condivisa con lei. È stata verificata solo la sua posizione nella cronologia.',
    withheld_other:
      '{{count, number}} voci non sono condivise con lei. È stata verificata solo la loro posizione nella cronologia.',
    redacted_one: '1 voce ha un oscuramento registrato.',
    redacted_other: '{{count, number}} voci hanno un oscuramento registrato.',
    headHash: 'Hash della voce {{seq}}',
    differsFromDevice:
      'Manca una voce che questo dispositivo aveva già visto. La cronologia è stata troncata o riscritta.',
    failureAdvice:
      'Esporti la cronologia in JSON e la conservi con le esportazioni e le e-mail di risoluzione precedenti. Poi avvisi chi gestisce Serialwright per lei.',
    compareEarlier: 'Confronta con un hash',
    hashLabel: 'Hash da un’e-mail o un’esportazione',
    compare: 'Confronta',
  },
  export: {
    action: 'Esporta',
    title: 'Esporta la cronologia',
    pdf: 'Registro di assistenza (PDF)',
    pdfHint: 'Da leggere, stampare o inoltrare.',
    pdfRangeHint: 'Da leggere, stampare o inoltrare. Solo le date scelte.',
    json: 'File verificabile (JSON)',
    jsonHint: 'L’intera cronologia, come prova che chiunque può verificare.',
    includeInternal: 'Includi le voci interne',
    includeInternalHint: 'Lo lasci disattivato se il file è per il cliente.',
    done: '{{name}} è stato creato.',
    doneButFailed: 'Esportata, ma la verifica non è stata superata',
  },
  refusals: {
    historyTooLong:
      'Un’esportazione contiene fino a {{eventCount, number}} voci e {{textLength, number}} caratteri, e questa cronologia è più lunga. Può comunque verificarla.',
    serviceRecordTooLong:
      'È troppo per un PDF, che contiene fino a {{eventCount, number}} voci, o meno se sono lunghe. Filtri prima per data o esporti in JSON.',
  },
  validation: {
    hash: 'Un hash ha 64 caratteri: cifre e lettere dalla a alla f.',
  },
};

export default strings;
