import { randomUUID } from 'node:crypto';
import {
  getQuiz,
  saveProgress,
  submitQuiz,
} from '@models/academy/LearningOperations';
import { saveContact } from '@models/contacts/ContactOperations';
import { logMapRun } from '@models/decisionMaps/MapOperations';
import { askManuals } from '@models/manuals/ChatOperations';
import { ingestMail } from '@server/mail/inbound/ingestMail';
import type { Server } from '@server/server';
import type { Actor } from './actors';
import { SAMPLE_QUIZ } from './sampleCourse';
import type { SampleMachine } from './sampleTickets';

/** The sample's actors otherwise run on a backdated clock. */
const atPresent = (): { at: number } => ({ at: Date.now() });

export async function addSampleRun(
  { operator, machineId }: SampleMachine,
  mapId: string,
): Promise<void> {
  await operator.run(
    logMapRun,
    {
      runId: randomUUID(),
      mapId,
      machineId,
      version: 1,
      path: ['1', '2', '4'],
      choices: [0, 0],
      finishedAt: Date.now(),
    },
    atPresent(),
  );
}

export async function addSampleCertificate(
  learner: Actor,
  { courseId, lessonIds }: { courseId: string; lessonIds: string[] },
): Promise<void> {
  for (const lessonId of lessonIds) {
    const progress = { courseId, lessonId, position: null, done: true };
    await learner.run(saveProgress, progress, atPresent());
  }
  const correctOptions = Object.values(SAMPLE_QUIZ).map(([first]) => first);
  const questions = await learner.run(getQuiz, { courseId });
  const answers = questions.map(({ id }, index) => ({
    questionId: id,
    option: correctOptions[index] as string,
  }));
  await learner.run(submitQuiz, { courseId, answers }, atPresent());
}

/** The manual does not cover it, so staff find it under "Questions to review". */
export async function addSampleQuestion({
  operator,
  machineId,
}: SampleMachine): Promise<void> {
  await operator.run(
    askManuals,
    {
      machineId,
      conversationId: randomUUID(),
      turnId: randomUUID(),
      question: 'Can a robot feeder be retrofitted?',
    },
    atPresent(),
  );
}

/** A contact, and a mail from them that names no machine and so waits in triage. */
export async function addSampleMail(
  server: Server,
  agent: Actor,
  customerId: string,
): Promise<void> {
  const email = 'purchasing@example.test';
  await agent.run(saveContact, {
    contactId: randomUUID(),
    customerId,
    name: 'Purchasing Office',
    email,
    language: 'en',
  });
  const source = Buffer.from(
    [
      `From: ${email}`,
      'Subject: Inspection during the summer break',
      '',
      'Could you inspect one of our presses while the plant is shut?',
    ].join('\r\n'),
  );
  await ingestMail(server, agent.orgId, {
    source,
    size: source.length,
    arrivedAt: server.now(),
  });
}
