import { isStaff } from '@models/accounts/Access';
import { organizations } from '@models/accounts/Organization';
import type { PayloadOf } from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import {
  CHAT_LIMITS,
  type ChatTurn,
  chatTurns,
  type Conversation,
  conversations,
  QUESTION_EVENT,
  quotedCitations,
} from '@models/manuals/Chat';
import { askManuals } from '@models/manuals/ChatOperations';
import { loadMachineWithLog, machineReads } from '@server/machines/loadMachine';
import { sourceReads } from '@server/manuals/library/sources';
import type { Context } from '@server/pipeline/context';
import { handle, type Read } from '@server/pipeline/handler';
import { queueQuestionRow } from '@server/reports/pendingRows';
import { findOwn } from './conversations';
import { loadAnswering, loadEnquiry } from './enquiries';
import { addToGroup } from './groups';
import { glossarySheet, groupSheet, pinSheet } from './sheets';

type Asking = PayloadOf<typeof askManuals>;

function askingReads(asking: Asking): Read[] {
  const { turnId, conversationId, machineId, modelId, orgId } = asking;
  const ofOrganization: Read[] = orgId
    ? [[organizations, orgId], glossarySheet(orgId).read]
    : [];
  return [
    [chatTurns, turnId],
    [conversations, conversationId],
    ...sourceReads(asking),
    ...(machineId ? machineReads({ machineId }) : []),
    ...(modelId ? [pinSheet(modelId).read, groupSheet(modelId).read] : []),
    ...ofOrganization,
  ];
}

async function conversationFor(
  context: Context,
  { conversationId, machineId, question }: Asking,
  modelId: string,
): Promise<Conversation> {
  const { caller, now } = context;
  const earlier = await findOwn(context, conversations, conversationId);
  if (!earlier) {
    return {
      id: conversationId,
      orgId: caller.orgId,
      userId: caller.id,
      customerId: caller.customerId,
      machineId,
      modelId,
      title: question,
      turnCount: 0,
      subject: null,
      createdAt: now,
      lastAskedAt: 0,
    };
  }
  if ((earlier.machineId ?? earlier.modelId) !== (machineId ?? modelId)) {
    throw new Refusal('invalid', { field: 'conversationId' });
  }
  const limit = CHAT_LIMITS.turnsPerConversation;
  if (earlier.turnCount >= limit) {
    throw new Refusal('conversationFull', { limit });
  }
  return { ...earlier, modelId };
}

async function recordInHistory(
  context: Context,
  machineId: string,
  { id, question, answer }: ChatTurn,
): Promise<void> {
  const { machine, log } = await loadMachineWithLog(context, machineId);
  const cited = quotedCitations(answer);
  const [first] = cited;
  const citations = cited
    .map(({ sourceTitle, page }) => `${sourceTitle} (${page})`)
    .join('\n');
  log.append({
    kind: QUESTION_EVENT,
    refId: id,
    customerId: machine.customerId,
    audience: isStaff(context.caller) ? 'staff' : 'everyone',
    facts: {
      answered: answer.answered,
      sourceId: first?.sourceId ?? null,
      sourceKind: first?.kind ?? null,
      page: first?.page ?? null,
    },
    texts: first ? { question, citations } : { question },
  });
}

async function answerAnew(context: Context, asking: Asking): Promise<ChatTurn> {
  const { server, work, caller, now } = context;
  const { turnId, machineId, question } = asking;
  const enquiry = await loadEnquiry(context, asking, question);
  const [conversation, pins] = await Promise.all([
    conversationFor(context, asking, enquiry.modelId),
    pinSheet(enquiry.modelId).load(work),
  ]);
  const { chatAnswer } = await loadAnswering();
  const answer = await chatAnswer(
    server,
    `${caller.id}_${turnId}`,
    { ...enquiry, previous: conversation.subject },
    pins,
  );
  const asked: ChatTurn = {
    id: turnId,
    orgId: caller.orgId,
    userId: caller.id,
    customerId: caller.customerId,
    machineId,
    modelId: enquiry.modelId,
    conversationId: conversation.id,
    question,
    lang: enquiry.language,
    answer,
    helpful: null,
    groupId: null,
    createdAt: Math.max(now, conversation.lastAskedAt + 1),
  };
  const turn = answer.answered ? asked : await addToGroup(work, asked);

  work.put(chatTurns, turn);
  queueQuestionRow(work, turn);
  work.put(conversations, {
    ...conversation,
    turnCount: conversation.turnCount + 1,
    subject: answer.subject,
    lastAskedAt: turn.createdAt,
  });
  if (machineId) {
    await recordInHistory(context, machineId, turn);
  }
  return turn;
}

export const askHandler = handle(askManuals, {
  reads: askingReads,
  apply: async (context, asking) =>
    (await findOwn(context, chatTurns, asking.turnId)) ??
    answerAnew(context, asking),
});
