import { compact } from 'es-toolkit';
import { type HistoryEvent, historyEvents } from '@models/history/HistoryEvent';
import { type ArSession, arSessions } from '@models/remote/ArSession';
import { discardUpload } from '@server/media/attachments';
import type { Context } from '@server/pipeline/context';
import { endCall } from '@server/remote/ending';
import { defineScanStep, type ErasureStep } from './erasureStep';
import { eraseFromEvents } from './historyStep';

const selectTranscript = ({ texts: { transcript } }: HistoryEvent): string[] =>
  transcript?.value ? [transcript.digest] : [];

async function eraseSpeech(
  context: Context,
  session: ArSession,
): Promise<void> {
  const { work } = context;
  const [events] = await Promise.all([
    Promise.all(session.eventIds.map(id => work.get(historyEvents, id))),
    ...session.recordings.map(({ key }) => discardUpload(context, key)),
  ]);
  await eraseFromEvents(context, compact(events), selectTranscript);
  work.put(arSessions, {
    ...session,
    transcript: '',
    recordings: [],
    recorderIds: [],
  });
}

/** Runs `step` on the person's calls, with one query for each side. */
const restrictToOwnCalls = (step: ErasureStep<ArSession>): ErasureStep[] =>
  ['participants.staff', 'participants.customer'].map(field => ({
    ...step,
    getFilters: ({ ids }) => [[field, 'in', ids]],
  }));

const liveCallStep = defineScanStep(
  arSessions,
  ({ status }) => status !== 'ended',
  (context, session) =>
    endCall({ ...context, cases: [] }, session, 'abandoned'),
);

export const callSteps: ErasureStep[] = [
  // A call that is still live would store its transcript after the erasure.
  ...restrictToOwnCalls(liveCallStep),
  ...restrictToOwnCalls(defineScanStep(arSessions, () => true, eraseSpeech)),
];
