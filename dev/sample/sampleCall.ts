import { SECOND } from '@models/common/Time';
import {
  answerCall,
  editCallSummary,
  leaveCall,
  startCall,
} from '@models/remote/RemoteOperations';
import type { Actor } from './actors';

/** A finished video call with its summary, starting at the instant `at`. */
export async function addSampleCall(
  agent: Actor,
  operator: Actor,
  ticketId: string,
  { at }: { at: number },
): Promise<void> {
  const delayBy = (seconds: number): { at: number } => ({
    at: at + seconds * SECOND,
  });
  const call = await agent.run(
    startCall,
    { ticketId, language: 'en', calleeId: operator.id },
    { at },
  );
  await operator.run(answerCall, { ...call, language: 'en' }, delayBy(10));
  await agent.run(leaveCall, call, delayBy(120));
  await agent.run(
    editCallSummary,
    {
      ...call,
      summary: 'The film starts at the wiper ring. The rod shows no scoring.',
      transcript: '',
    },
    delayBy(180),
  );
}
