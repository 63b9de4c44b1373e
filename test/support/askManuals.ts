import { answerText } from '@models/manuals/Answer';
import { answerQuestion } from '@server/manuals/engine';
import { type SourceScope, sourcesFor } from '@server/manuals/library/sources';
import { openServer } from '@server/openServer';
import type { Context } from '@server/pipeline/context';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Actor } from '../../dev/sample/actors';

export const TORQUE_QUESTION =
  'What is the tightening torque for the flange bolts?';

export function contextOf(caller: Actor, server = openServer()): Context {
  return {
    server,
    caller,
    work: new UnitOfWork(server.db),
    now: Date.now(),
    actorType: 'user',
    channel: 'app',
  };
}

export const titlesFor = async (caller: Actor, scope: SourceScope) =>
  (await sourcesFor(contextOf(caller), scope)).map(({ title }) => title).sort();

export async function ask(
  caller: Actor,
  scope: SourceScope,
  question = TORQUE_QUESTION,
  server = openServer(),
) {
  const sources = await sourcesFor(contextOf(caller, server), scope);
  const answer = answerQuestion({ question, language: 'en', sources });
  return { ...answer, text: answerText(answer) };
}
