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

const spanish: RecordStrings = {
  title: 'Registro de servicio',
  model: 'Modelo',
  customer: 'Cliente',
  period: 'Periodo',
  wholeHistory: 'Todo el historial',
  since: date => `Desde el ${date}`,
  until: date => `Hasta el ${date}`,
  entriesShown: 'Entradas mostradas',
  countOf: (count, total) => `${count} de ${total}`,
  exportedAt: 'Exportado',
  timeZone: 'Zona horaria',
  intact: 'El historial estaba intacto al exportarlo',
  broken: 'Este historial no superó la verificación',
  headHash: seq => `Hash de la entrada ${seq}`,
  withheld: count =>
    `Entradas no compartidas con el cliente y no impresas: ${count}. Solo se comprobó su posición en el historial.`,
  redacted: count => `Entradas con una supresión registrada: ${count}.`,
  proof:
    'Conserve este hash. Introdúzcalo en Historial › Verificar para comprobar más adelante que nada ha cambiado hasta esta entrada. El hash cubre las entradas registradas, no este impreso ni los nombres que contiene, que son los del momento de la exportación. Como prueba, conserve también la exportación JSON.',
  fallbackFont:
    'Parte del texto usa una fuente sustituta que no enlaza las letras, y el texto de derecha a izquierda puede salir desordenado. Un carácter que no se puede imprimir aparece como [U+código]. La exportación JSON contiene el texto exacto.',
  entryColumn: 'N.º',
  timeColumn: 'Fecha',
  eventColumn: 'Suceso',
  noEntries: 'No hay entradas en este periodo.',
  page: (page, total) => `Página ${page} de ${total}`,
};

const french: RecordStrings = {
  title: 'Carnet de service',
  model: 'Modèle',
  customer: 'Client',
  period: 'Période',
  wholeHistory: 'Tout l’historique',
  since: date => `Depuis le ${date}`,
  until: date => `Jusqu’au ${date}`,
  entriesShown: 'Entrées affichées',
  countOf: (count, total) => `${count} sur ${total}`,
  exportedAt: 'Exporté',
  timeZone: 'Fuseau horaire',
  intact: 'L’historique était intact lors de l’export',
  broken: 'La vérification de cet historique a échoué',
  headHash: seq => `Empreinte de l’entrée ${seq}`,
  withheld: count =>
    `Entrées non partagées avec le client et non imprimées\u00a0: ${count}. Seule leur place dans l’historique a été vérifiée.`,
  redacted: count => `Entrées avec un effacement consigné\u00a0: ${count}.`,
  proof:
    'Conservez cette empreinte. Saisissez-la sous Historique › Vérifier pour contrôler plus tard que rien n’a changé jusqu’à cette entrée. L’empreinte couvre les entrées consignées, et non cette impression ni les noms qui y figurent, qui sont ceux du moment de l’export. Comme preuve, conservez aussi l’export JSON.',
  fallbackFont:
    'Une partie du texte utilise une police de substitution qui ne lie pas les lettres, et le texte de droite à gauche peut être dans le désordre. Un caractère non imprimable apparaît sous la forme [U+code]. L’export JSON contient le texte exact.',
  entryColumn: 'N°',
  timeColumn: 'Date',
  eventColumn: 'Événement',
  noEntries: 'Il n’y a aucune entrée sur cette période.',
  page: (page, total) => `Page ${page} sur ${total}`,
};

const italian: RecordStrings = {
  title: 'Registro di assistenza',
  model: 'Modello',
  customer: 'Cliente',
  period: 'Periodo',
  wholeHistory: 'Intera cronologia',
  since: date => `Dal ${date}`,
  until: date => `Fino al ${date}`,
  entriesShown: 'Voci mostrate',
  countOf: (count, total) => `${count} su ${total}`,
  exportedAt: 'Esportato',
  timeZone: 'Fuso orario',
  intact: 'La cronologia era integra al momento dell’esportazione',
  broken: 'Questa cronologia non ha superato la verifica',
  headHash: seq => `Hash della voce ${seq}`,
  withheld: count =>
    `Voci non condivise con il cliente e non stampate: ${count}. È stata verificata solo la loro posizione nella cronologia.`,
  redacted: count => `Voci con un oscuramento registrato: ${count}.`,
  proof:
    'Conservi questo hash. Lo inserisca in Cronologia › Verifica per controllare in seguito che fino a questa voce nulla sia cambiato. L’hash copre le voci registrate, non questa stampa né i nomi che contiene, che sono quelli al momento dell’esportazione. Come prova, conservi anche l’esportazione JSON.',
  fallbackFont:
    'Parte del testo usa un carattere sostitutivo che non lega le lettere, e il testo da destra a sinistra può risultare in disordine. Un carattere non stampabile appare come [U+codice]. L’esportazione JSON contiene il testo esatto.',
  entryColumn: 'N.',
  timeColumn: 'Data',
  eventColumn: 'Evento',
  noEntries: 'Non ci sono voci in questo periodo.',
  page: (page, total) => `Pagina ${page} di ${total}`,
};

export const RECORD_STRINGS: Record<Language, RecordStrings> = {
  en: english,
  de: german,
  es: spanish,
  fr: french,
  it: italian,
};
