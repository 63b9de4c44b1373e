import type { Language } from '@models/common/Language';

const english = {
  title: 'Service record',
  model: 'Model',
  customer: 'Customer',
  period: 'Period',
  wholeHistory: 'Whole history',
  since: (date: string): string => `From ${date}`,
  until: (date: string): string => `Up to ${date}`,
  entriesShown: 'Entries shown',
  countOf: (count: string, total: string): string => `${count} of ${total}`,
  exportedAt: 'Exported',
  timeZone: 'Time zone',
  intact: 'The history was intact when it was exported',
  broken: 'This history failed verification',
  headHash: (seq: number): string => `Hash of entry ${seq}`,
  withheld: (count: string): string =>
    `Entries that are not shared with the customer, and not printed: ${count}. Only their place in the history was checked.`,
  redacted: (count: string): string =>
    `Entries with a recorded redaction: ${count}.`,
  proof:
    'Keep this hash. Enter it under History › Verify to check later that nothing up to this entry has changed. The hash covers the recorded entries, not this printout or the names in it, which are those at the time of export. For evidence, keep the JSON export too.',
  fallbackFont:
    'Some text is set in a substitute font that does not join letters, and right-to-left text may be out of order. A character that cannot be printed appears as [U+code]. The JSON export holds the exact text.',
  entryColumn: 'No.',
  timeColumn: 'When',
  eventColumn: 'What happened',
  noEntries: 'There are no entries in this period.',
  page: (page: number, total: number): string => `Page ${page} of ${total}`,
};

export type RecordStrings = typeof english;

const german: RecordStrings = {
  title: 'Servicenachweis',
  model: 'Modell',
  customer: 'Kunde',
  period: 'Zeitraum',
  wholeHistory: 'Gesamter Verlauf',
  since: date => `Ab ${date}`,
  until: date => `Bis ${date}`,
  entriesShown: 'Gezeigte Einträge',
  countOf: (count, total) => `${count} von ${total}`,
  exportedAt: 'Exportiert',
  timeZone: 'Zeitzone',
  intact: 'Der Verlauf war beim Export unversehrt',
  broken: 'Dieser Verlauf hat die Prüfung nicht bestanden',
  headHash: seq => `Hash von Eintrag ${seq}`,
  withheld: count =>
    `Nicht für den Kunden freigegebene und nicht gedruckte Einträge: ${count}. Geprüft wurde nur ihre Stelle im Verlauf.`,
  redacted: count => `Einträge mit erfasster Schwärzung: ${count}.`,
  proof:
    'Bewahren Sie diesen Hash auf. Unter Verlauf › Prüfen können Sie damit später feststellen, ob bis zu diesem Eintrag alles unverändert ist. Der Hash sichert die erfassten Einträge, nicht diesen Ausdruck und nicht die Namen darin, die dem Stand beim Export entsprechen. Bewahren Sie als Beleg auch den JSON-Export auf.',
  fallbackFont:
    'Ein Teil des Textes ist in einer Ersatzschrift gesetzt, die Buchstaben nicht verbindet; linksläufiger Text kann in falscher Reihenfolge stehen. Nicht druckbare Zeichen erscheinen als [U+Code]. Der JSON-Export enthält den genauen Text.',
  entryColumn: 'Nr.',
  timeColumn: 'Zeitpunkt',
  eventColumn: 'Ereignis',
  noEntries: 'In diesem Zeitraum gibt es keine Einträge.',
  page: (page, total) => `Seite ${page} von ${total}`,
};

export const RECORD_STRINGS: Record<Language, RecordStrings> = {
  en: english,
  de: german,
};
