import type english from '@i18n/en/chat';

const strings: typeof english = {
  refusals: {
    conversationFull:
      'Ein Gespräch fasst {{limit, number}} Fragen. Beginnen Sie ein neues.',
    passageGone:
      'Diese Textstelle wurde ersetzt oder entfernt. Suchen Sie erneut.',
    questionTooVague: 'Diese Frage nennt nichts, woran sie zu erkennen wäre.',
    articleNotForModel:
      'Veröffentlichen Sie den Artikel zuerst für das Modell dieser Frage.',
    tooManyPins:
      'Für dieses Modell lässt sich nichts mehr anheften. Entfernen Sie zuerst Einträge.',
    glossaryFull: 'Das Glossar ist voll. Entfernen Sie zuerst Begriffe.',
  },
  validation: {
    twoWords: 'Geben Sie mindestens zwei verschiedene Wörter ein.',
  },
};

export default strings;
