import type english from '@i18n/en/catalogues';

const strings: typeof english = {
  title: 'Ersatzteilkatalog',
  listTitle: 'Ersatzteilkataloge',
  create: 'Ersatzteilkatalog anlegen',
  entryHint: 'Ersatzteil finden und bestellen',
  cartCount_one: '{{count}} Ersatzteil, noch nicht bestellt',
  cartCount_other: '{{count}} Ersatzteile, noch nicht bestellt',
  locked: 'Ersatzteile sind nicht verfügbar',
  missing: 'Kein Katalog für dieses Modell',
  missingHint: 'Im Warenkorb können Sie nach Teilenummer bestellen.',
  noModelsHint:
    'Jeder Katalog gehört zu einem Modell. Legen Sie zuerst das Modell an.',
  fitted: '{{quantity, number}} verbaut',
  openSheet: 'Preis und Bestellung',
  enquire: 'Teil anfragen',
  noNumberHint:
    'Dieses Teil hat noch keine Teilenummer. Öffnen Sie ein Ticket, dann ermittelt das Serviceteam sie.',
  enquiryTitle: 'Teil benötigt: {{name}}',
  notSold: 'Dieses Teil wird nicht als Ersatzteil verkauft.',
  view: {
    mesh: '3D-Ansicht',
    picture: 'Bild',
    explode: 'Zerlegen',
    fitAll: 'Ganze Maschine zeigen',
    fitSelection: 'Auswahl vergrößern',
    failed:
      'Dieses Gerät konnte die 3D-Ansicht nicht darstellen. Alle Teile stehen in der Liste.',
    notLoaded:
      'Die 3D-Ansicht konnte nicht geladen werden. Alle Teile stehen in der Liste.',
  },
  state: {
    draft: 'Nicht veröffentlicht',
    edited: 'Änderungen offen',
    published: 'Veröffentlicht',
  },
  itemState: {
    matched: 'Zugeordnet',
    suggested: 'Vorschlag',
    unmatched: 'Ohne Nummer',
    hidden: 'Ausgeblendet',
  },
  source: {
    title: '3D-Ansicht oder Bild',
    hint: {
      none: 'Laden Sie eine STEP-, glTF- oder GLB-Datei bis {{megabytes}} MB hoch. Kunden erhalten nie die Datei selbst. Ohne CAD genügt eine Zeichnung oder ein Foto.',
      mesh: 'Bei einer neuen Revision bleiben Ihre Zuordnungen erhalten.',
      picture: 'Öffnen Sie unten ein Teil, um es im Bild zu markieren.',
    },
    addCad: 'CAD-Datei hochladen',
    replaceCad: 'Neue Revision hochladen',
    addPicture: 'Bild hinzufügen',
    replacePicture: 'Bild ersetzen',
    converting: 'Umwandlung läuft',
    stage: {
      queued: 'Wartet auf den Start. Sie können diese Seite verlassen.',
      reading: 'Baugruppen werden gelesen.',
      meshing:
        'Die Teile werden in 3D aufgebaut. Eine große Datei braucht einige Minuten.',
      packing: 'Die Ansicht wird gespeichert, Teilenummern werden gesucht.',
    },
    failed: '{{name}} wurde nicht umgewandelt',
    unchanged: 'Der Katalog bleibt unverändert.',
  },
  editor: {
    parts: 'Teile',
    all: 'Alle',
    emptyHint:
      'Laden Sie eine CAD-Datei hoch oder fügen Sie Teile einzeln hinzu.',
    preview: 'Vorschau',
    suggested_one: '{{count}} CAD-Name passt zu einer Teilenummer.',
    suggested_other: '{{count}} CAD-Namen passen zu Teilenummern.',
    acceptAll: 'Alle übernehmen',
    unmatched_one:
      '{{count}} Teil hat keine Nummer. Kunden sehen den CAD-Namen und können es nicht bestellen.',
    unmatched_other:
      '{{count}} Teile haben keine Nummer. Kunden sehen die CAD-Namen und können sie nicht bestellen.',
    suggest: 'Nummern suchen',
    noSuggestions:
      'Kein CAD-Name passt zu einer Teilenummer. Öffnen Sie jedes Teil, um eine zu wählen.',
  },
  item: {
    assembly: 'Baugruppe',
    assemblyHint:
      'Wählen Sie nur dann ein Ersatzteil, wenn Sie die Baugruppe komplett verkaufen.',
    unmatch: 'Zuordnung entfernen',
    hide: 'Wird nicht verkauft',
    hideHint: 'Fehlt in der Liste. Die 3D-Ansicht zeigt es weiterhin grau.',
    hideAssemblyHint:
      'Fehlt samt ihren Teilen in der Liste. Die 3D-Ansicht zeigt sie weiterhin grau.',
    quantity: 'Anzahl in der Maschine',
    invalidQuantity:
      'Geben Sie eine ganze Zahl von 1 bis {{limit, number}} ein.',
    remove: 'Aus dem Katalog entfernen',
  },
  hotspots: {
    title: 'Im Bild markieren',
    hint: 'Tippen Sie auf das Teil. Eine blaue Marke entfernen Sie durch Antippen.',
    done: 'Fertig',
    marked: 'Im Bild',
    unmarked: 'Nicht im Bild',
  },
  action: {
    publish: {
      label: 'Veröffentlichen',
      title: 'Katalog veröffentlichen?',
      message: 'Kunden mit diesem Modell sehen ihn sofort.',
    },
    withdraw: {
      label: 'Zurückziehen',
      title: 'Katalog zurückziehen?',
      message:
        'Kunden sehen ihn nicht mehr. Sie können ihn erneut veröffentlichen.',
    },
    removeView: {
      label: 'Ansicht entfernen',
      title: 'Ansicht aus dem Entwurf entfernen?',
      message:
        'Ihre CAD-Teile oder Marken werden mit entfernt. Selbst hinzugefügte Teile bleiben.',
    },
    delete: {
      label: 'Löschen',
      title: 'Katalog löschen?',
      message:
        'Entwurf, Zuordnungen und der veröffentlichte Katalog werden gelöscht. Ersatzteile und Bestellungen bleiben.',
    },
  },
  refusals: {
    cadUnknownFormat:
      'Das ist keine STEP-, glTF-2- oder GLB-Datei. Exportieren Sie in einem dieser Formate.',
    cadTruncated:
      'Die Datei bricht vor ihrem Ende ab. Exportieren oder kopieren Sie sie erneut.',
    cadDamaged:
      'Die Datei ist nicht lesbar. Exportieren Sie sie erneut. Detail: {{detail}}',
    cadExternalFiles:
      'Die Datei verweist auf andere Dateien oder Adressen. Exportieren Sie sie als einzelne GLB-Datei.',
    cadNoGeometry:
      'Die Datei enthält keine lesbaren Körper oder Flächen. Exportieren Sie die ganze Baugruppe in eine Datei.',
    cadTooManyParts:
      'Die Datei enthält mehr als {{limit, number}} Teile und Baugruppen. Lassen Sie Kleinteile weg.',
    cadTooDeep:
      'Baugruppen sind tiefer als {{limit}} Ebenen verschachtelt oder enthalten sich selbst.',
    cadTooDetailed:
      'Das Modell hat mehr als {{limit, number}} Dreiecke. Exportieren Sie ein vereinfachtes.',
    cadTimeout:
      'Die Umwandlung dauerte länger als {{minutes}} Minuten. Exportieren Sie ein vereinfachtes Modell.',
    cadInterrupted:
      'Die Umwandlung brach mehrmals ab. Versuchen Sie es erneut oder exportieren Sie ein vereinfachtes Modell.',
    catalogueTooLarge:
      'Der Katalog würde zu groß. Er fasst bis zu {{itemCount, number}} verschiedene Teile in {{nodeCount, number}} Zeilen, bei langen Namen weniger.',
    catalogueEmpty:
      'Fügen Sie vor dem Veröffentlichen ein Teil hinzu oder blenden Sie eines ein.',
    partAlreadyListed: '{{number}} steht bereits in diesem Katalog.',
    tooManyHotspots: 'Ein Teil kann höchstens {{limit}} Marken haben.',
  },
};

export default strings;
