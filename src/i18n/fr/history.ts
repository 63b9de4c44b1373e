import type english from '@i18n/en/history';

const strings: typeof english = {
  title: 'Historique',
  entry: 'Entrée\u00a0{{seq}}',
  staffOnly: 'Interne',
  filter: {
    all: 'Tout',
    byKind: 'Type d’entrée',
    byDate: 'Filtrer par date',
    lastDays: '{{days}} derniers jours',
    from: 'Du',
    to: 'Au',
    reversed: 'Choisissez le premier jour ou un jour ultérieur.',
    apply: 'Afficher',
    since: 'Depuis le {{date}}',
    until: 'Jusqu’au {{date}}',
    remove: 'Retirer le filtre\u00a0: {{name}}',
    clear: 'Tout afficher',
    noMatches: 'Aucune entrée ne correspond',
    noMatchesHint: 'Choisissez un autre type ou d’autres dates.',
  },
  verify: {
    action: 'Vérifier',
    running: 'Vérification de chaque entrée…',
    incomplete: 'La vérification n’a pas pu aboutir',
    intact: 'L’historique est intact',
    failed: 'La vérification a échoué',
    checked_one: 'Son unique entrée correspond à son empreinte.',
    checked_other:
      'Les {{count, number}} entrées correspondent à leurs empreintes, dans l’ordre et sans lacune.',
    matchesDevice:
      'Il concorde avec ce que cet appareil a déjà vu, jusqu’à l’entrée {{seq}}.',
    matchesHash:
      'Votre empreinte est celle de l’entrée {{seq}}. Rien n’a été réécrit jusqu’à cette entrée.',
    withheld_one:
      '1 entrée n’est pas partagée avec vous. Seule sa place dans l’historique a été vérifiée.',
    withheld_other:
      '{{count, number}} entrées ne sont pas partagées avec vous. Seule leur place dans l’historique a été vérifiée.',
    redacted_one: '1 entrée a fait l’objet d’un effacement consigné.',
    redacted_other:
      '{{count, number}} entrées ont fait l’objet d’un effacement consigné.',
    headHash: 'Empreinte de l’entrée {{seq}}',
    differsFromDevice:
      'Une entrée que cet appareil avait vue a disparu. L’historique a été tronqué ou réécrit.',
    failureAdvice:
      'Exportez l’historique en JSON et conservez-le avec vos anciens exports et e-mails de résolution. Prévenez ensuite la personne qui exploite Serialwright pour vous.',
    compareEarlier: 'Comparer à une empreinte',
    hashLabel: 'Empreinte d’un e-mail ou d’un export',
    compare: 'Comparer',
  },
  export: {
    action: 'Exporter',
    title: 'Exporter l’historique',
    pdf: 'Carnet de service (PDF)',
    pdfHint: 'À lire, imprimer ou transmettre.',
    pdfRangeHint:
      'À lire, imprimer ou transmettre. Seulement les dates choisies.',
    json: 'Fichier vérifiable (JSON)',
    jsonHint: 'Tout l’historique, comme preuve que chacun peut vérifier.',
    includeInternal: 'Inclure les entrées internes',
    includeInternalHint: 'Laissez désactivé pour un fichier destiné au client.',
    done: '{{name}} a été créé.',
    doneButFailed: 'Exporté, mais la vérification a échoué',
  },
  refusals: {
    historyTooLong:
      'Un export contient au plus {{eventCount, number}} entrées et {{textLength, number}} caractères, et cet historique est plus long. Vous pouvez tout de même le vérifier.',
    serviceRecordTooLong:
      'C’est trop pour un PDF, qui contient au plus {{eventCount, number}} entrées, moins si elles sont longues. Filtrez d’abord par date ou exportez en JSON.',
  },
  validation: {
    hash: 'Une empreinte compte 64 caractères\u00a0: des chiffres et les lettres a à f.',
  },
};

export default strings;
