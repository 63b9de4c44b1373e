import type english from '@i18n/en/decisionMaps';

const strings: typeof english = {
  title: 'Entscheidungs\u00adbäume',
  mapCount_one: '{{count}} Schritt-für-Schritt-Anleitung',
  mapCount_other: '{{count}} Schritt-für-Schritt-Anleitungen',
  step: 'Schritt {{number}}',
  stepCount_one: '{{count}} Schritt',
  stepCount_other: '{{count}} Schritte',
  version: 'Version {{version}}',
  unavailable: 'Für diese Maschine nicht verfügbar',
  kind: {
    question: 'Frage',
    fix: 'Lösung',
    orderPart: 'Ersatzteil bestellen',
    openTicket: 'Ticket eröffnen',
    blank: 'Leer',
  },
  state: {
    draft: 'Entwurf',
    edited: 'Änderungen offen',
    published: 'Veröffentlicht',
    withdrawn: 'Zurückgezogen',
  },
  list: {
    chooseMachine: 'Welche Maschine hat die Störung?',
    chooseMachineHint:
      'Wählen Sie sie oben aus, um die Entscheidungsbäume für ihr Modell zu sehen.',
    empty: 'Für dieses Modell gibt es noch nichts',
    emptyHint:
      'Veröffentlichte Entscheidungsbäume erscheinen hier. Eröffnen Sie bis dahin ein Ticket zur Maschine.',
    inProgress: 'Begonnen',
  },
  runner: {
    finish: 'Abschließen',
    restart: 'Neu beginnen',
    enlargeImage: 'Bild vergrößern',
    superseded:
      'Es gibt eine neuere Version. Schließen Sie diesen Durchlauf ab oder beginnen Sie mit der neuen Version von vorn.',
    withdrawn:
      'Dieser Entscheidungsbaum wurde zurückgezogen; seine Schritte stimmen möglicherweise nicht mehr. Brechen Sie im Zweifel ab und eröffnen Sie ein Ticket.',
    cannotOrder:
      'Für diese Maschine lassen sich in der App keine Ersatzteile bestellen. Fragen Sie das Teil per Ticket an.',
  },
  run: {
    title: 'Durchlauf',
    user: 'Ausgeführt von',
    finishedAt: 'Beendet',
    path: 'Gewählter Weg',
  },
  ticket: {
    heading: 'Schritte im Entscheidungsbaum „{{title}}“, Version {{version}}:',
    outcome: 'Ergebnis: {{text}}',
  },
  drafts: {
    title: 'Bäume bearbeiten',
    add: 'Neuer Baum',
    empty: 'Noch kein Baum angelegt',
    emptyHint:
      'Ein Entscheidungsbaum führt vom Symptom zu einer Lösung, einem Ersatzteil oder einem Ticket. Beginnen Sie mit Ihrer häufigsten Störung.',
  },
  form: {
    title: 'Titel',
    titleHint:
      'Nennen Sie das Symptom so, wie es Bediener sagen, etwa „Kein Druck“.',
    create: 'Anlegen',
  },
  editor: {
    title: 'Baum bearbeiten',
    addStep: 'Schritt hinzufügen',
    rename: 'Umbenennen',
    publish: 'Veröffentlichen',
    publishTitle: 'Version {{version}} veröffentlichen?',
    publishMessage:
      'Neue Durchläufe verwenden diese Version. Begonnene bleiben bei ihrer bisherigen.',
    withdraw: 'Zurückziehen',
    withdrawTitle: 'Diesen Baum zurückziehen?',
    withdrawMessage:
      'Niemand kann ihn starten, bis Sie ihn erneut veröffentlichen. Ein Telefon ohne Verbindung behält ihn, bis es wieder online ist.',
    deleteTitle: 'Diesen Baum löschen?',
    deleteMessage:
      'Schritte und Bilder werden endgültig gelöscht. Die Durchläufe bleiben im Verlauf der Maschinen.',
  },
  node: {
    kind: 'Art des Schritts',
    text: 'Anweisung',
    blankText: 'Noch keine Anweisung',
    part: 'Ersatzteil',
    image: 'Bild',
    addImage: 'Bild hinzufügen',
    removeImage: 'Bild entfernen',
    start: 'Start',
    makeStart: 'Mit diesem Schritt beginnen',
    answers: 'Antworten',
    answersHint: 'Für eine reine Anweisung genügt eine.',
    yes: 'Ja',
    no: 'Nein',
    answer: 'Antwort {{number}}',
    addAnswer: 'Antwort hinzufügen',
    removeAnswer: 'Antwort {{number}} entfernen',
    target: 'Antwort {{number}} führt zu',
    newTarget: 'Neuer Schritt',
    deletedTarget: 'Gelöschter Schritt',
    delete: 'Diesen Schritt löschen',
    deleteTitle: 'Diesen Schritt löschen?',
    deleteMessage:
      'Antworten, die hierher führen, brauchen vor dem Veröffentlichen ein neues Ziel.',
    deleted:
      'Jemand hat diesen Schritt gelöscht. Speichern stellt ihn wieder her.',
  },
  flag: {
    danglingLink: 'Ziel fehlt',
    unreachable: 'Nicht erreichbar',
    closedLoop: 'Endlosschleife',
  },
  problem: {
    title_one: 'Zuerst {{count}} Problem beheben',
    title_other: 'Zuerst {{count}} Probleme beheben',
    hint: 'Wählen Sie ein Problem, um den Schritt zu öffnen.',
    blank: 'Schritt {{number}} ist leer.',
    danglingLink:
      'In Schritt {{number}} führt die Antwort „{{label}}“ zu einem gelöschten Schritt.',
    unreachable: 'Schritt {{number}} ist vom Start aus nicht erreichbar.',
    closedLoop_one: 'Schritt {{numbers}} führt nur zu sich selbst.',
    closedLoop_other:
      'Die Schritte {{numbers}} bilden eine Schleife ohne Ausweg.',
  },
  overview: {
    title: 'Übersicht',
    partial:
      'An den gestrichelten Schritten geht es weiter. Wählen Sie einen, um die Fortsetzung zu sehen.',
    toStart: 'Zurück zum Start',
  },
  trial: {
    title: 'Probelauf',
    hint: 'Sie testen den Entwurf. Nichts wird protokolliert.',
    end: 'Probelauf beenden',
  },
  refusals: {
    mapHasProblems:
      'Der Baum kann noch nicht veröffentlicht werden. Prüfen Sie diese Schritte: {{steps}}.',
    mapIsPublished: 'Ziehen Sie den Baum zurück, bevor Sie ihn löschen.',
    mapTooLarge:
      'Dieser Baum hat mehr als {{limit}} Schritte oder zu viel Text. Teilen Sie ihn auf.',
    notAnImage:
      '{{name}} ist kein unterstütztes Bild. Verwenden Sie JPEG oder PNG.',
    pathNotInMap:
      'Diese Antworten führen in Version {{version}} des Baums zu keinem Ergebnis. Starten Sie ihn erneut.',
    startNodeRequired:
      'Der Baum beginnt mit diesem Schritt. Legen Sie zuerst einen anderen als Start fest.',
  },
  validation: {
    duplicateLabel: 'Eine andere Antwort hat denselben Text.',
  },
};

export default strings;
