// The conventions of manuals in English, German, Spanish, French, Italian, Chinese and Japanese.

const anyOf = (words: string): string =>
  words
    .trim()
    .split(/\s*,\s*/)
    .join('|');

export const CJK = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;
export const SENTENCE_END = /[.!?。！？]["”')]?$/;

export const BULLET =
  /^(?:[•·∙‣⁃・※■-◿☐-☒☞✓-➿⇒⇨→♦⚫]|[-–—*](?=\s|$)|o(?= [A-Z]|$))/;

const STEP =
  /^(?:(?:step|schritt|paso|étape|passo|fase|步骤|手順)\s*(\d{1,2})(?!\d)[.:：]?|[(（]?(\d{1,2})(?:\.?[)）]|[.．、](?!\d))|([①-⑳]))/i;

/** The number that a step begins with. */
export function stepNumber(text: string): number | null {
  const match = STEP.exec(text);
  return match && Number(match[1] ?? match[2] ?? match[3]?.normalize('NFKC'));
}

const LETTERED = /^(?:\(?(?:[a-z]|[ivx]{2,4})\)|[a-h]\.)(?=\s|$)/i;

export const startsListItem = (text: string): boolean =>
  BULLET.test(text) || STEP.test(text) || LETTERED.test(text);

export const isListMarker = (text: string): boolean =>
  text.length < 12 &&
  [BULLET, STEP, LETTERED].some(marker => marker.exec(text)?.[0] === text);

const SIGNAL_WORDS =
  anyOf(`danger, warning, caution, attention, notice, important,
  gefahr, warnung, vorsicht, achtung, wichtig, peligro, advertencia, precauci[oó]n, atenci[oó]n, aviso, cuidado,
  importante, avertissement, mise en garde, prudence, pericolo, avvertenza, avvertimento, attenzione, avviso,
  危险, 危険, 危險, 警告, 注意, 小心, 重要`);
const SIGNAL = new RegExp(
  `^[^\\p{L}\\p{N}]{0,5}(${SIGNAL_WORDS})(?![\\p{L}])(.*)`,
  'isu',
);

/** What follows the signal word of a safety notice, or null if the text is no such notice. */
export function afterSignalWord(text: string): string | null {
  const [, word, rest = ''] = SIGNAL.exec(text) ?? [];
  // "WARNING 12" and "WARNING/ALARM 4" name faults.
  if (!word || /^\s*(\/\s*\p{L}+\s*)?[A-Z]?\d/u.test(rest)) {
    return null;
  }
  const setOff =
    word === word.toUpperCase() || /^\s*([:!.：！–—]|- |$)/.test(rest);
  return setOff ? rest.replace(/^[^\p{L}\p{N}]+/u, '') : null;
}

const COLUMN_WORDS =
  anyOf(`no, nr, n\\.?[º°], pos, item, part, ref, code, name, description, designation, qty, quantity,
  parameter, function, meaning, value, unit, range, default, setting, symptom, problem, fault, error, trouble, cause,
  remedy, remedies, solution, action, remark, note, comment, interval, model, specification, signal, pin, terminal,
  bezeichnung, benennung, beschreibung, bedeutung, funktion, wert, einheit, menge, anzahl, störung, fehler, ursache,
  abhilfe, behebung, maßnahme, modell, código, descripción, función, valor, unidad, cantidad, problema, fallo, avería,
  causa, solución, modelo, désignation, fonction, valeur, unité, quantité, problème, panne, défaut, remède, modèle,
  codice, descrizione, funzione, valore, unità, quantità, guasto, rimedio, soluzione, modello`);
const CJK_COLUMN_WORDS =
  anyOf(`序号, 名称, 项目, 項目, 内容, 说明, 説明, 原因, 对策, 対策, 処置, 现象, 現象, 型号, 品名, 数量,
  单位, 単位, 代码, コード, 功能, 機能, 方法`);

export const COLUMN_TITLE = new RegExp(
  `^(?:\\p{L}+ )?(?:${COLUMN_WORDS})(?:s|n|e|en|es)?(?:[ /]+\\p{L}+)?[ .:#]*$|^.{0,4}(?:${CJK_COLUMN_WORDS})$`,
  'iu',
);

export const CONTENTS_TITLE = new RegExp(
  `^[\\d. ]*(?:${anyOf(`(?:table of )?contents?, (?:alphabetical )?index, list of (?:figures|tables|illustrations),
    inhalt, (?:inhalts|stichwort|abbildungs|tabellen)verzeichnis, [ií]ndice(?: \\p{L}+)?, (?:tabla de )?contenidos?,
    sommaire, table des matières, sommario, 目\\s*[录錄次], もくじ, 索\\s*引`)}):?$`,
  'iu',
);

export const TABLE_CAPTION =
  /^(?:table|tabelle|tabla|tableau|tabella|tab\.|表)\s*[A-Z]?[-.]?\d/i;
export const FIGURE_CAPTION =
  /^(?:fig(?:ure|ura)?|illustration|ilustración|abb(?:ildung)?|bild|photo|图|図|圖)\.?\s*[A-Z]?[-.]?\d/i;

export const NOTE_LABEL =
  /^\P{L}*(?:notes?|nb|tip|hinweis|tipp|nota|remarque|注|メモ)\P{L}*$/iu;

/** Labels that recur inside every entry of a reference, such as "Description:" under each parameter. */
export const FIELD_LABEL = new RegExp(
  `^(?:${anyOf(`description, function, meaning, (?:possible )?causes?, remed(?:y|ies), solutions?, actions?, procedure, process,
    results?, examples?, prerequisites?, requirements?, options, values, legend,
    beschreibung, funktion, bedeutung, (?:mögliche )?ursachen?, abhilfe, lösung, vorgehen(?:sweise)?, ergebnis, beispiele?,
    voraussetzung(?:en)?, legende, descripción, función, significado, causas?, solución, procedimiento, resultado,
    ejemplos?, requisitos, fonction, signification, remèdes?, procédure, résultat, exemples?, prérequis, légende,
    descrizione, funzione, significato, rimedio, soluzione, procedura, risultato, esempio?, requisiti`)})\\s*:?$`,
  'iu',
);

/** "P136 - Torque boost": a parameter's or fault's code, then its name. */
export const CODE_TITLE =
  /^(?:\p{L}{1,3}[-.]?|\d{1,2}-)\d{2,}(?:[-.]\d+)?[\s:–—-]+[[(“"]?\p{Lu}/u;

/** "6.2.5 Draining". */
export const SUBSECTION_TITLE =
  /^\d{1,2}(\.\d{1,2})+\.?\s*(\p{Lu}\p{L}{2}|\p{Lo})/u;

/** "Weight: 75 kg". */
export const LABELLED_VALUE = /^([^:：•]{2,48})(?:: |：)\s*(\S.*)$/s;
