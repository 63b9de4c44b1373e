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
};

export const describeFailure = (
  { reason, seq }: VerificationFailure,
  language: Language,
): string => MESSAGES[language][reason](seq);
