import type english from '@i18n/en/history';

const strings: typeof english = {
  title: 'Historial',
  entry: 'Entrada\u00a0{{seq}}',
  staffOnly: 'Solo interno',
  filter: {
    all: 'Todo',
    byKind: 'Tipo de entrada',
    byDate: 'Filtrar por fecha',
    lastDays: 'Últimos {{days}} días',
    from: 'Desde',
    to: 'Hasta',
    reversed: 'Elija un día igual o posterior al primero.',
    apply: 'Ver entradas',
    since: 'Desde el {{date}}',
    until: 'Hasta el {{date}}',
    remove: 'Quitar filtro: {{name}}',
    clear: 'Ver todas las entradas',
    noMatches: 'Ninguna entrada coincide',
    noMatchesHint: 'Elija otro tipo u otras fechas.',
  },
  verify: {
    action: 'Verificar',
    running: 'Comprobando cada entrada…',
    incomplete: 'La verificación no pudo terminar',
    intact: 'El historial está intacto',
    failed: 'La verificación ha fallado',
    checked_one: 'Su única entrada coincide con su hash.',
    checked_other:
      'Las {{count, number}} entradas coinciden con sus hashes, en orden y sin huecos.',
    matchesDevice:
      'Coincide con lo que este dispositivo vio antes, hasta la entrada {{seq}}.',
    matchesHash:
      'Su hash es el de la entrada {{seq}}. No se ha reescrito nada hasta esa entrada.',
    withheld_one:
      '1 entrada no se comparte con usted. Solo se comprobó su posición en el historial.',
    withheld_other:
      '{{count, number}} entradas no se comparten con usted. Solo se comprobó su posición en el historial.',
    redacted_one: '1 entrada tiene una supresión registrada.',
    redacted_other:
      '{{count, number}} entradas tienen una supresión registrada.',
    headHash: 'Hash de la entrada {{seq}}',
    differsFromDevice:
      'Falta una entrada que este dispositivo vio antes. El historial se ha recortado o reescrito.',
    failureAdvice:
      'Exporte el historial en JSON y guárdelo con sus exportaciones y correos de resolución anteriores. Después avise a quien le administra Serialwright.',
    compareEarlier: 'Comparar con un hash anterior',
    hashLabel: 'Hash de un correo o una exportación',
    compare: 'Comparar',
  },
  export: {
    action: 'Exportar',
    title: 'Exportar el historial',
    pdf: 'Registro de servicio (PDF)',
    pdfHint: 'Para leer, imprimir o entregar.',
    pdfRangeHint: 'Para leer, imprimir o entregar. Solo las fechas elegidas.',
    json: 'Archivo verificable (JSON)',
    jsonHint: 'Todo el historial, como prueba que cualquiera puede comprobar.',
    includeInternal: 'Incluir entradas internas',
    includeInternalHint: 'Déjelo desactivado si el archivo es para el cliente.',
    done: 'Se ha creado {{name}}.',
    doneButFailed: 'Exportado, pero la verificación ha fallado',
  },
  refusals: {
    historyTooLong:
      'Una exportación admite hasta {{eventCount, number}} entradas y {{textLength, number}} caracteres, y este historial es más largo. Aun así puede verificarlo.',
    serviceRecordTooLong:
      'Es demasiado para un PDF, que admite hasta {{eventCount, number}} entradas, o menos si son largas. Filtre antes por fecha o exporte en JSON.',
  },
  validation: {
    hash: 'Un hash tiene 64 caracteres: dígitos y letras de la a a la f.',
  },
};

export default strings;
