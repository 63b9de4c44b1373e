import type english from '@i18n/en/documents';

const strings: typeof english = {
  refusals: {
    libraryFull:
      'Für weitere Dokumente oder Artikel ist kein Platz. Löschen Sie nicht mehr benötigte.',
    machineOfOtherModel:
      '{{serial}} gehört zu keinem der gewählten Modelle. Ergänzen Sie das Modell oder entfernen Sie die Maschine.',
    tooManyReaders:
      'Für so viele Modelle sind zu viele Maschinen aufgeführt. Entfernen Sie Modelle, zu denen keine davon gehört.',
    indexStateChanged:
      'Dieses Dokument hat sich inzwischen geändert. Prüfen Sie seinen Stand.',
  },
  validation: {},
};

export default strings;
