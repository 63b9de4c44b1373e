import type english from '@i18n/en/knowledge';

const strings: typeof english = {
  title: 'Wissensdatenbank',
  writeArticle: 'Artikel schreiben',
  allModels: 'Alle Modelle',
  state: {
    draft: 'Entwurf',
    edited: 'Änderungen im Entwurf',
    published: 'Veröffentlicht',
  },
  list: {
    search: 'Artikel suchen',
    filter: { all: 'Alle', drafts: 'Entwürfe', published: 'Veröffentlicht' },
    empty: 'Noch keine Artikel',
    emptyForStaff:
      'Halten Sie fest, was ein Problem gelöst hat. Veröffentlichte Artikel beantworten auch Fragen ans Handbuch.',
    emptyForCustomer:
      'Hier erscheinen Artikel, die das Serviceteam für Ihre Maschinen veröffentlicht.',
    noMatch: 'Kein Artikel passt',
    noMatchHint:
      'Versuchen Sie weniger Wörter, ein Teil oder einen Fehlercode.',
    noMatchForFilter:
      'Wählen Sie einen anderen Filter oder ein anderes Modell.',
    offline: 'Sie sehen nur Artikel, die auf diesem Gerät geöffnet wurden.',
    truncated:
      'Das sind die ersten {{limit, number}} Artikel. Die übrigen finden Sie über die Suche.',
    unavailable: 'Keine Artikel verfügbar',
  },
  article: {
    title: 'Artikel',
    unavailable: 'Dieser Artikel ist nicht verfügbar',
    publishedOn: 'Veröffentlicht am {{date}}',
    editedBy: 'Bearbeitet am {{date}} von {{name}}',
    cached: 'Diese Kopie liegt auf Ihrem Gerät und kann veraltet sein.',
    cited: 'In der Antwort zitiert',
    draftHint:
      'Nur Ihr Team sieht diesen Entwurf. Er beantwortet noch keine Fragen.',
    editedHint:
      'Leser sehen die Fassung unten, bis Sie die Änderungen veröffentlichen.',
    continueEditing: 'Weiter bearbeiten',
    openTicket: 'Ursprüngliches Ticket öffnen',
    unpublish: 'Zurückziehen',
    unpublishTitle: 'Artikel zurückziehen?',
    unpublishMessage:
      'Er verschwindet sofort aus der Suche der Kunden und aus allen Antworten und bleibt hier als Entwurf.',
    delete: 'Artikel löschen',
    deleteTitle: 'Artikel löschen?',
    deleteMessage:
      'Er wird endgültig gelöscht und beantwortet keine Fragen mehr.',
  },
  editor: {
    newTitle: 'Neuer Artikel',
    editTitle: 'Artikel bearbeiten',
    title: 'Titel',
    titlePlaceholder: 'Problem oder Aufgabe',
    body: 'Text',
    bodyHint:
      'Beginnen Sie eine Zeile mit # für eine Überschrift, 1. für einen Schritt, - für einen Listenpunkt oder Warnung: für einen Sicherheitshinweis.',
    preview: 'Vorschau',
    publish: 'Veröffentlichen',
    saveDraft: 'Entwurf speichern',
    fromTicketTitle: 'Vor dem Veröffentlichen prüfen',
    fromTicket:
      'Interne Notizen fehlen, und erkannte Namen und Kontaktdaten sind ersetzt, etwa durch [Name]. Prüfen Sie, ob weitere übrig sind.',
    forQuestion: 'Der veröffentlichte Artikel beantwortet diese Frage',
    restriction:
      'Ein entferntes Modell oder „Nur intern“ gilt sofort beim Speichern, auch als Entwurf.',
    deleted:
      'Jemand aus Ihrem Team hat diesen Artikel gelöscht. Beim Speichern wird Ihr Text ein neuer Artikel.',
    invalid: 'Nichts wurde gespeichert. Prüfen Sie die markierten Felder oben.',
  },
  review: {
    title: 'Offene Fragen',
    state: { open: 'Offen', settled: 'Beantwortet', dismissed: 'Verworfen' },
    unanswered: '{{count}} ohne Antwort',
    unhelpful: '{{count}} nicht hilfreich',
    lastAsked: 'Zuletzt gefragt am {{date}}',
    empty: {
      open: {
        title: 'Nichts zu prüfen',
        message:
          'Hier erscheinen Fragen ans Handbuch, die keine oder keine hilfreiche Antwort bekamen.',
      },
      settled: {
        title: 'Noch keine beantwortet',
        message:
          'Wählen Sie eine offene Frage, und heften Sie eine Textstelle an oder schreiben Sie einen Artikel.',
      },
      dismissed: {
        title: 'Keine verworfen',
        message:
          'Verwerfen Sie eine offene Frage, wenn sie keine Antwort braucht.',
      },
    },
  },
  group: {
    title: 'Frage',
    askCount_one: 'Einmal gefragt',
    askCount_other: '{{count}}-mal gefragt',
    actions: 'Für das nächste Mal beantworten',
    replaceActions: 'Antwort ändern',
    pinPassage: 'Textstelle anheften',
    pinPassageHint: 'Die Antwort steht schon in einem Handbuch.',
    writeArticleHint: 'Die Antwort steht noch nirgends.',
    pinArticle: 'Artikel anheften',
    pinArticleHint: 'Ein veröffentlichter Artikel erklärt es.',
    addTerm: 'Ins Glossar aufnehmen',
    addTermHint: 'Das Handbuch verwendet ein anderes Wort.',
    termSaved:
      'Ins Glossar aufgenommen. Stellen Sie die Frage erneut, und verwerfen Sie sie, wenn sie jetzt beantwortet wird.',
    givenAnswer: 'Die Antwort war: {{quote}}',
    examples: 'Letzte Fragen',
    shortfall: { unanswered: 'Keine Antwort', unhelpful: 'Nicht hilfreich' },
    dismiss: 'Verwerfen',
    reopen: 'Wieder öffnen',
  },
  pins: {
    title: 'Angeheftete Antworten',
    current: 'Angeheftete Antwort',
    pinPassage: 'Diese Stelle anheften',
    pinArticle: 'Diesen Artikel anheften',
    staffOnlyHint: 'Kunden erhalten diese Antwort nicht.',
    withdrawnHint:
      'Die Quelle wurde ersetzt oder entfernt und antwortet nicht mehr.',
    openGroup: 'Frage öffnen',
    remove: 'Entfernen',
    removeTitle: 'Angeheftete Antwort entfernen?',
    removeMessage:
      'Ähnliche Fragen werden dann wieder wie üblich in den Handbüchern gesucht.',
    empty: 'Noch nichts angeheftet',
    emptyHint:
      'Wählen Sie eine offene Frage, und heften Sie die passende Textstelle an.',
    noArticle: 'Kein veröffentlichter Artikel passt',
    noArticleHint:
      'Versuchen Sie andere Wörter, oder schreiben Sie einen Artikel für dieses Modell.',
  },
  glossary: {
    title: 'Glossar',
    add: 'Wörter hinzufügen',
    edit: 'Wörter bearbeiten',
    words: 'Wörter für dieselbe Sache',
    wordsHint:
      'Trennen Sie sie mit Kommas, und nennen Sie auch das Wort aus dem Handbuch.',
    wordsPlaceholder: 'Bär, Stößel',
    empty: 'Noch keine Wörter',
    emptyHint:
      'Tragen Sie ein, wie Ihr Team und Ihre Kunden die Dinge nennen, damit ihre Fragen verstanden werden.',
    delete: '„{{word}}“ löschen',
    deleteTitle: '„{{word}}“ löschen?',
    deleteMessage: 'Diese Wörter gelten dann nicht mehr als gleichbedeutend.',
  },
  refusals: {
    ticketNotResolved:
      'Lösen Sie das Ticket, bevor Sie daraus einen Artikel schreiben.',
  },
  validation: {
    articleBodyRequired: 'Schreiben Sie vor dem Veröffentlichen den Text.',
    articleModelRequired:
      'Wählen Sie vor dem Veröffentlichen mindestens ein Modell.',
  },
};

export default strings;
