import { randomUUID } from 'node:crypto';
import type { ChatTurn } from '@models/manuals/Chat';
import {
  EXAMPLES_PER_GROUP,
  type GroupState,
  pins,
  type QuestionExample,
  type QuestionGroup,
  questionGroups,
} from '@models/manuals/ChatReview';
import { dismissGroup } from '@models/manuals/ChatReviewOperations';
import { loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import { loadAnswering } from './enquiries';
import { bytesOf, groupSheet } from './sheets';

/** Some 2,500 groups. Older ones stay listed, and no longer take in questions. */
const GROUP_SHEET_BYTES = 200_000;

const wholeQuestion = ({ answer, question }: ChatTurn): string =>
  answer.subject?.question ?? question;

function exampleOf(turn: ChatTurn): QuestionExample {
  const { answered, citations } = turn.answer;
  return {
    turnId: turn.id,
    userId: turn.userId,
    machineId: turn.machineId,
    question: wholeQuestion(turn),
    shortfall: answered ? 'unhelpful' : 'unanswered',
    cited: (answered && citations[0]) || null,
    askedAt: turn.createdAt,
  };
}

/** The group of a similar question, or a new, unsaved one. Null if the question has no key. */
async function findOrCreateGroup(
  work: UnitOfWork,
  turn: ChatTurn,
): Promise<QuestionGroup | null> {
  const { questionKey, mostSimilar } = await loadAnswering();
  const key = questionKey(wholeQuestion(turn), turn.lang);
  if (!key) {
    return null;
  }
  const sheet = groupSheet(turn.modelId);
  const entries = await sheet.load(work);
  const similar = mostSimilar(key, entries);
  if (similar) {
    return (
      (await work.get(questionGroups, similar.id)) ??
      emptyGroup(similar.id, turn)
    );
  }
  const id = randomUUID();
  let bytes = 0;
  sheet.save(
    work,
    turn.orgId,
    [{ id, key }, ...entries].filter(
      entry => (bytes += bytesOf(entry)) <= GROUP_SHEET_BYTES,
    ),
  );
  return emptyGroup(id, turn);
}

const emptyGroup = (id: string, turn: ChatTurn): QuestionGroup => ({
  id,
  orgId: turn.orgId,
  modelId: turn.modelId,
  question: wholeQuestion(turn),
  lang: turn.lang,
  count: 0,
  unanswered: 0,
  unhelpful: 0,
  examples: [],
  state: 'open',
  pinId: null,
  createdAt: turn.createdAt,
  lastAskedAt: turn.createdAt,
});

/** A complaint about an answer from before the pin says nothing against the pin. */
async function stateAfter(
  work: UnitOfWork,
  { state, pinId }: QuestionGroup,
  { createdAt }: ChatTurn,
): Promise<GroupState> {
  const pin = state === 'settled' && pinId && (await work.get(pins, pinId));
  return pin && pin.createdAt <= createdAt ? 'open' : state;
}

/** Counts an unanswered or unhelpful turn, and gives it back with its `groupId`. */
export async function addToGroup(
  work: UnitOfWork,
  turn: ChatTurn,
): Promise<ChatTurn> {
  const group = await findOrCreateGroup(work, turn);
  if (group) {
    const example = exampleOf(turn);
    work.put(questionGroups, {
      ...group,
      count: group.count + 1,
      [example.shortfall]: group[example.shortfall] + 1,
      examples: [example, ...group.examples].slice(0, EXAMPLES_PER_GROUP),
      state: await stateAfter(work, group, turn),
      lastAskedAt: Math.max(group.lastAskedAt, turn.createdAt),
    });
  }
  return { ...turn, groupId: group?.id ?? null };
}

/** For an answer that helped after all. */
export async function takeFromGroup(
  work: UnitOfWork,
  turn: ChatTurn,
): Promise<ChatTurn> {
  const group = turn.groupId && (await work.get(questionGroups, turn.groupId));
  if (group && group.count === 1 && !group.pinId) {
    work.remove(questionGroups, group.id);
  } else if (group) {
    work.put(questionGroups, {
      ...group,
      count: group.count - 1,
      unhelpful: group.unhelpful - 1,
      examples: group.examples.filter(({ turnId }) => turnId !== turn.id),
    });
  }
  return { ...turn, groupId: null };
}

export const dismissHandler = handle(dismissGroup, {
  reads: ({ groupId }) => [[questionGroups, groupId]],
  async apply(context, { groupId, dismissed }) {
    const group = await loadInOrganization(context, questionGroups, groupId);
    context.work.put(questionGroups, {
      ...group,
      state: dismissed ? 'dismissed' : 'open',
    });
    return null;
  },
});
