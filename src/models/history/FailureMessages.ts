import type { Language } from '@models/common/Language';
import type { FailureReason, VerificationFailure } from './HistoryVerifier';

type Messages = Record<FailureReason, (seq: number | null) => string>;

/** Outside the app's string tables, because the PDF and the command line print them too. */
const MESSAGES: Record<Language, Messages> = {
  en: {
    malformed: seq =>
      `Entry ${seq} is damaged or has fields that do not belong to it.`,
    outOfSequence: seq =>
      `Entry ${seq} is missing, or another entry stands in its place.`,
    contentChanged: seq => `Entry ${seq} was changed after it was recorded.`,
    linkBroken: seq =>
      `Entry ${seq} does not follow from what was recorded before it.`,
    unrecordedErasure: seq =>
      `Text was removed from entry ${seq} without a recorded redaction.`,
    headMismatch: seq =>
      `The history does not end as stated. It differs from entry ${seq} on.`,
    serialMismatch: () =>
      'The stated serial number is not the one that the entries record.',
    knownHeadMissing: () =>
      'The history does not contain the earlier hash. It was cut short or rewritten, or the hash belongs to another machine or a later entry.',
  },
  de: {
    malformed: seq =>
      `Eintrag ${seq} ist beschädigt oder enthält fremde Felder.`,
    outOfSequence: seq =>
      `Eintrag ${seq} fehlt, oder ein anderer Eintrag steht an seiner Stelle.`,
    contentChanged: seq => `Eintrag ${seq} wurde nachträglich geändert.`,
    linkBroken: seq =>
      `Eintrag ${seq} schließt nicht an das zuvor Erfasste an.`,
    unrecordedErasure: seq =>
      `Aus Eintrag ${seq} wurde Text entfernt, ohne dass eine Schwärzung erfasst ist.`,
    headMismatch: seq =>
      `Der Verlauf endet nicht wie angegeben. Er weicht ab Eintrag ${seq} ab.`,
    serialMismatch: () =>
      'Die angegebene Seriennummer stimmt nicht mit den Einträgen überein.',
    knownHeadMissing: () =>
      'Der Verlauf enthält den früheren Hash nicht. Er wurde gekürzt oder umgeschrieben, oder der Hash gehört zu einer anderen Maschine oder einem späteren Eintrag.',
  },
  es: {
    malformed: seq =>
      `La entrada ${seq} está dañada o tiene campos que no le corresponden.`,
    outOfSequence: seq => `Falta la entrada ${seq}, u otra ocupa su lugar.`,
    contentChanged: seq =>
      `La entrada ${seq} se modificó después de registrarse.`,
    linkBroken: seq => `La entrada ${seq} no enlaza con lo registrado antes.`,
    unrecordedErasure: seq =>
      `Se quitó texto de la entrada ${seq} sin una supresión registrada.`,
    headMismatch: seq =>
      `El historial no termina como se indica. Difiere a partir de la entrada ${seq}.`,
    serialMismatch: () =>
      'El número de serie indicado no es el que consta en las entradas.',
    knownHeadMissing: () =>
      'El historial no contiene el hash anterior. Se ha recortado o reescrito, o el hash es de otra máquina o de una entrada posterior.',
  },
  fr: {
    malformed: seq =>
      `L’entrée ${seq} est endommagée ou contient des champs étrangers.`,
    outOfSequence: seq =>
      `L’entrée ${seq} manque, ou une autre a pris sa place.`,
    contentChanged: seq =>
      `L’entrée ${seq} a été modifiée après son enregistrement.`,
    linkBroken: seq =>
      `L’entrée ${seq} ne fait pas suite à ce qui a été consigné avant elle.`,
    unrecordedErasure: seq =>
      `Du texte a été retiré de l’entrée ${seq} sans effacement consigné.`,
    headMismatch: seq =>
      `L’historique ne se termine pas comme indiqué. Il diffère à partir de l’entrée ${seq}.`,
    serialMismatch: () =>
      'Le numéro de série indiqué n’est pas celui qui figure dans les entrées.',
    knownHeadMissing: () =>
      'L’historique ne contient pas l’empreinte antérieure. Il a été tronqué ou réécrit, ou l’empreinte est celle d’une autre machine ou d’une entrée ultérieure.',
  },
  it: {
    malformed: seq => `La voce ${seq} è danneggiata o contiene campi estranei.`,
    outOfSequence: seq =>
      `La voce ${seq} manca, o un’altra ha preso il suo posto.`,
    contentChanged: seq =>
      `La voce ${seq} è stata modificata dopo la registrazione.`,
    linkBroken: seq =>
      `La voce ${seq} non si collega a quanto registrato prima.`,
    unrecordedErasure: seq =>
      `Dalla voce ${seq} è stato tolto del testo senza un oscuramento registrato.`,
    headMismatch: seq =>
      `La cronologia non termina come indicato. Differisce a partire dalla voce ${seq}.`,
    serialMismatch: () =>
      'La matricola indicata non è quella registrata nelle voci.',
    knownHeadMissing: () =>
      'La cronologia non contiene l’hash precedente. È stata troncata o riscritta, oppure l’hash è di un’altra macchina o di una voce successiva.',
  },
};

export const describeFailure = (
  { reason, seq }: VerificationFailure,
  language: Language,
): string => MESSAGES[language][reason](seq);
