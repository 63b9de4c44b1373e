import { Duration } from 'luxon';
import { appendColon, supportedLanguage } from '@models/common/Language';
import { HISTORY_WORDS } from '@models/history/Voice';
import { type ArSession, CALL_LIMITS } from '@models/remote/ArSession';
import { type Caption, captionsNewestFirst } from '@models/remote/Caption';
import type { Attempt } from '@server/pipeline/context';
import { readPages } from '@server/pipeline/runQuery';

const TRUNCATION_MARK = ' […]';

function truncateTranscript(transcript: string): string {
  const { transcriptLength } = CALL_LIMITS;
  const end = transcriptLength - TRUNCATION_MARK.length;
  return transcript.length > transcriptLength
    ? transcript.slice(0, end).toWellFormed() + TRUNCATION_MARK
    : transcript;
}

/** One line per caption, such as `01:05 Customer: text`, followed by `(es) translation` if it has one. */
export async function buildTranscript(
  { server }: Attempt,
  { id: sessionId, participants, languages, answeredAt }: ArSession,
): Promise<string> {
  const captions: Caption[] = [];
  const query = captionsNewestFirst({ sessionId });
  for await (const page of readPages(server.db, query)) {
    captions.push(...page);
  }
  const language = supportedLanguage(languages.staff);
  // Speakers are given by role, because records hold no names.
  const { field } = HISTORY_WORDS[language];

  function formatCaption({
    at,
    speakerId,
    text,
    translation,
  }: Caption): string {
    const offset = Duration.fromMillis(Math.max(0, at - (answeredAt ?? at)));
    const role =
      speakerId === participants.staff ? field.agentId : field.operatorId;
    const speaker = appendColon(role, language);
    const line = `${offset.toFormat('mm:ss')} ${speaker} ${text}`;
    return translation
      ? `${line}\n(${translation.language}) ${translation.text}`
      : line;
  }
  return truncateTranscript(captions.reverse().map(formatCaption).join('\n'));
}
