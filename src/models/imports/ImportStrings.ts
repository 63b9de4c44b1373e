import type { Language } from '@models/common/Language';

const en = {
  lineColumn: 'Rejected line',
  reasonColumn: 'Reason',
  fileSuffix: 'rejected',
  moveValues: 'Move its values into the named columns.',
  fields: {
    serial: 'Serial number',
    model: 'Model',
    customer: 'Customer',
    installDate: 'Install date',
    site: 'Site',
    number: 'Part number',
    name: 'Name',
    price: 'Price',
    currency: 'Currency',
    stock: 'Stock',
  },
  reasons: {
    tooManyFields:
      'The line has {{count}} fields, but the header has {{expected}}. A text probably contains the separator without quotation marks.',
    totalsRow: 'This is a line of totals.',
    missingValue: '{{field}} is missing.',
    tooLong: '{{field}} has more than {{limit}} characters.',
    controlCharacter:
      '{{field}} contains a line break or a character that cannot be printed.',
    spreadsheetError: '{{field}} contains the spreadsheet error {{text}}.',
    exponentNotation:
      '{{field}} “{{text}}” was shortened by a spreadsheet. Format the column as text and enter it again.',
    invalidDate: '“{{text}}” is not a valid date. Write it like 2024-03-31.',
    ambiguousDate:
      'The date “{{text}}” is ambiguous: the day or the month could come first.',
    invalidPrice: '“{{text}}” is not a price.',
    invalidStock:
      'The stock “{{text}}” is not a whole number from 0 to {{limit}}.',
    ambiguousNumber:
      '{{field}} “{{text}}” is ambiguous: the mark could separate decimals or thousands.',
    tooManyDecimals:
      'The price “{{text}}” has more decimals than {{currency}} allows.',
    unknownCurrency:
      '“{{text}}” is not a known currency. Use a code such as EUR.',
    currencyMismatch: 'The price “{{text}}” is not in {{currency}}.',
    duplicateLine: 'Duplicate: {{key}} is already on line {{firstLine}}.',
    conflictInFile:
      'Conflict: {{key}} is “{{existing}}” on line {{firstLine}}, but “{{incoming}}” here.',
    conflictWithStored:
      'Conflict: {{key}} is already registered as “{{existing}}”, but is “{{incoming}}” here.',
  },
};

export type ImportStrings = typeof en;

const de: ImportStrings = {
  lineColumn: 'Abgelehnte Zeile',
  reasonColumn: 'Grund',
  fileSuffix: 'abgelehnt',
  moveValues: 'Verschieben Sie die Werte in die benannten Spalten.',
  fields: {
    serial: 'Seriennummer',
    model: 'Modell',
    customer: 'Kunde',
    installDate: 'Installationsdatum',
    site: 'Standort',
    number: 'Teilenummer',
    name: 'Name',
    price: 'Preis',
    currency: 'Währung',
    stock: 'Bestand',
  },
  reasons: {
    tooManyFields:
      'Die Zeile hat {{count}} Felder, die Kopfzeile aber {{expected}}. Vermutlich enthält ein Text das Trennzeichen ohne Anführungszeichen.',
    totalsRow: 'Dies ist eine Summenzeile.',
    missingValue: '{{field}} fehlt.',
    tooLong: '{{field}} hat mehr als {{limit}} Zeichen.',
    controlCharacter:
      '{{field}} enthält einen Zeilenumbruch oder ein nicht druckbares Zeichen.',
    spreadsheetError: '{{field}} enthält den Tabellenfehler {{text}}.',
    exponentNotation:
      '{{field}} „{{text}}“ wurde von einer Tabellenkalkulation gekürzt. Formatieren Sie die Spalte als Text und geben Sie den Wert neu ein.',
    invalidDate:
      '„{{text}}“ ist kein gültiges Datum. Schreiben Sie es wie 2024-03-31.',
    ambiguousDate:
      'Das Datum „{{text}}“ ist mehrdeutig: Tag oder Monat kann vorn stehen.',
    invalidPrice: '„{{text}}“ ist kein Preis.',
    invalidStock:
      'Der Bestand „{{text}}“ ist keine ganze Zahl von 0 bis {{limit}}.',
    ambiguousNumber:
      '{{field}} „{{text}}“ ist mehrdeutig: Das Zeichen kann Dezimalstellen oder Tausender trennen.',
    tooManyDecimals:
      'Der Preis „{{text}}“ hat mehr Dezimalstellen, als {{currency}} erlaubt.',
    unknownCurrency:
      '„{{text}}“ ist keine bekannte Währung. Verwenden Sie einen Code wie EUR.',
    currencyMismatch:
      'Der Preis „{{text}}“ ist nicht in {{currency}} angegeben.',
    duplicateLine: 'Doppelt: {{key}} steht bereits in Zeile {{firstLine}}.',
    conflictInFile:
      'Konflikt: {{key}} ist in Zeile {{firstLine}} „{{existing}}“, hier aber „{{incoming}}“.',
    conflictWithStored:
      'Konflikt: {{key}} ist bereits als „{{existing}}“ erfasst, hier aber als „{{incoming}}“.',
  },
};

const es: ImportStrings = {
  lineColumn: 'Línea rechazada',
  reasonColumn: 'Motivo',
  fileSuffix: 'rechazadas',
  moveValues: 'Mueva sus valores a las columnas con nombre.',
  fields: {
    serial: 'Número de serie',
    model: 'Modelo',
    customer: 'Cliente',
    installDate: 'Fecha de instalación',
    site: 'Ubicación',
    number: 'Referencia',
    name: 'Nombre',
    price: 'Precio',
    currency: 'Moneda',
    stock: 'Existencias',
  },
  reasons: {
    tooManyFields:
      'La línea tiene {{count}} campos, pero el encabezado tiene {{expected}}. Probablemente un texto contiene el separador sin comillas.',
    totalsRow: 'Es una línea de totales.',
    missingValue: '{{field}}: falta el valor.',
    tooLong: '{{field}}: más de {{limit}} caracteres.',
    controlCharacter:
      '{{field}}: contiene un salto de línea o un carácter no imprimible.',
    spreadsheetError:
      '{{field}}: contiene el error de hoja de cálculo {{text}}.',
    exponentNotation:
      '{{field}}: una hoja de cálculo ha abreviado «{{text}}». Dé formato de texto a la columna y vuelva a escribirlo.',
    invalidDate:
      '«{{text}}» no es una fecha válida. Escríbala como 2024-03-31.',
    ambiguousDate:
      'La fecha «{{text}}» es ambigua: puede empezar por el día o por el mes.',
    invalidPrice: '«{{text}}» no es un precio.',
    invalidStock:
      'Las existencias «{{text}}» no son un número entero de 0 a {{limit}}.',
    ambiguousNumber:
      '{{field}}: «{{text}}» es ambiguo, ya que el signo puede separar decimales o miles.',
    tooManyDecimals:
      'El precio «{{text}}» tiene más decimales de los que admite {{currency}}.',
    unknownCurrency:
      '«{{text}}» no es una moneda conocida. Use un código como EUR.',
    currencyMismatch: 'El precio «{{text}}» no está en {{currency}}.',
    duplicateLine: 'Duplicado: {{key}} ya figura en la línea {{firstLine}}.',
    conflictInFile:
      'Conflicto: {{key}} es «{{existing}}» en la línea {{firstLine}}, pero aquí es «{{incoming}}».',
    conflictWithStored:
      'Conflicto: {{key}} ya consta como «{{existing}}», pero aquí es «{{incoming}}».',
  },
};

const fr: ImportStrings = {
  lineColumn: 'Ligne rejetée',
  reasonColumn: 'Motif',
  fileSuffix: 'rejets',
  moveValues: 'Déplacez ses valeurs dans les colonnes nommées.',
  fields: {
    serial: 'Numéro de série',
    model: 'Modèle',
    customer: 'Client',
    installDate: 'Date d’installation',
    site: 'Site',
    number: 'Référence',
    name: 'Nom',
    price: 'Prix',
    currency: 'Devise',
    stock: 'Stock',
  },
  reasons: {
    tooManyFields:
      'La ligne compte {{count}} champs, mais l’en-tête en compte {{expected}}. Un texte contient sans doute le séparateur sans guillemets.',
    totalsRow: 'Il s’agit d’une ligne de totaux.',
    missingValue: '{{field}}\u00a0: la valeur manque.',
    tooLong: '{{field}}\u00a0: plus de {{limit}} caractères.',
    controlCharacter:
      '{{field}}\u00a0: contient un saut de ligne ou un caractère non imprimable.',
    spreadsheetError: '{{field}}\u00a0: contient l’erreur de tableur {{text}}.',
    exponentNotation:
      '{{field}}\u00a0: un tableur a abrégé «\u00a0{{text}}\u00a0». Mettez la colonne au format texte et ressaisissez la valeur.',
    invalidDate:
      '«\u00a0{{text}}\u00a0» n’est pas une date valide. Écrivez-la sous la forme 2024-03-31.',
    ambiguousDate:
      'La date «\u00a0{{text}}\u00a0» est ambiguë\u00a0: elle peut commencer par le jour ou par le mois.',
    invalidPrice: '«\u00a0{{text}}\u00a0» n’est pas un prix.',
    invalidStock:
      'Le stock «\u00a0{{text}}\u00a0» n’est pas un nombre entier de 0 à {{limit}}.',
    ambiguousNumber:
      '{{field}}\u00a0: «\u00a0{{text}}\u00a0» est ambigu, car le signe peut séparer les décimales ou les milliers.',
    tooManyDecimals:
      'Le prix «\u00a0{{text}}\u00a0» a plus de décimales que n’en admet {{currency}}.',
    unknownCurrency:
      '«\u00a0{{text}}\u00a0» n’est pas une devise connue. Utilisez un code tel que EUR.',
    currencyMismatch:
      'Le prix «\u00a0{{text}}\u00a0» n’est pas en {{currency}}.',
    duplicateLine:
      'Doublon\u00a0: {{key}} figure déjà à la ligne {{firstLine}}.',
    conflictInFile:
      'Conflit\u00a0: {{key}} correspond à «\u00a0{{existing}}\u00a0» à la ligne {{firstLine}}, mais ici à «\u00a0{{incoming}}\u00a0».',
    conflictWithStored:
      'Conflit\u00a0: {{key}} existe déjà en tant que «\u00a0{{existing}}\u00a0», mais correspond ici à «\u00a0{{incoming}}\u00a0».',
  },
};

const it: ImportStrings = {
  lineColumn: 'Riga scartata',
  reasonColumn: 'Motivo',
  fileSuffix: 'scartate',
  moveValues: 'Sposti i valori nelle colonne con intestazione.',
  fields: {
    serial: 'Matricola',
    model: 'Modello',
    customer: 'Cliente',
    installDate: 'Data di installazione',
    site: 'Sede',
    number: 'Codice ricambio',
    name: 'Nome',
    price: 'Prezzo',
    currency: 'Valuta',
    stock: 'Giacenza',
  },
  reasons: {
    tooManyFields:
      'La riga ha {{count}} campi, ma l’intestazione ne ha {{expected}}. Probabilmente un testo contiene il separatore senza virgolette.',
    totalsRow: 'È una riga di totali.',
    missingValue: '{{field}}: manca il valore.',
    tooLong: '{{field}}: più di {{limit}} caratteri.',
    controlCharacter:
      '{{field}}: contiene un’interruzione di riga o un carattere non stampabile.',
    spreadsheetError:
      '{{field}}: contiene l’errore del foglio di calcolo {{text}}.',
    exponentNotation:
      '{{field}}: un foglio di calcolo ha abbreviato «{{text}}». Formatti la colonna come testo e reinserisca il valore.',
    invalidDate: '«{{text}}» non è una data valida. La scriva come 2024-03-31.',
    ambiguousDate:
      'La data «{{text}}» è ambigua: può iniziare con il giorno o con il mese.',
    invalidPrice: '«{{text}}» non è un prezzo.',
    invalidStock:
      'La giacenza «{{text}}» non è un numero intero da 0 a {{limit}}.',
    ambiguousNumber:
      '{{field}}: «{{text}}» è ambiguo, perché il segno può separare i decimali o le migliaia.',
    tooManyDecimals:
      'Il prezzo «{{text}}» ha più decimali di quanti ne ammetta {{currency}}.',
    unknownCurrency:
      '«{{text}}» non è una valuta nota. Usi un codice come EUR.',
    currencyMismatch: 'Il prezzo «{{text}}» non è in {{currency}}.',
    duplicateLine: 'Duplicato: {{key}} compare già alla riga {{firstLine}}.',
    conflictInFile:
      'Conflitto: {{key}} è «{{existing}}» alla riga {{firstLine}}, ma qui è «{{incoming}}».',
    conflictWithStored:
      'Conflitto: {{key}} risulta già come «{{existing}}», ma qui è «{{incoming}}».',
  },
};

/** Shared by the screens, the server's file of rejected lines and the command line. */
export const IMPORT_STRINGS: Record<Language, ImportStrings> = {
  en,
  de,
  es,
  fr,
  it,
};
