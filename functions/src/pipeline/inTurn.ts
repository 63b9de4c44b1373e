const lastInLine = new Map<string, Promise<unknown>>();

/** Within one process, tasks with the same key run one after another. With no key, at once. */
export async function inTurn<Result>(
  key: string | undefined,
  task: () => Promise<Result>,
): Promise<Result> {
  if (!key) {
    return task();
  }
  const turn = lastInLine.get(key)?.then(task, task) ?? task();
  lastInLine.set(key, turn);
  try {
    return await turn;
  } finally {
    if (lastInLine.get(key) === turn) {
      lastInLine.delete(key);
    }
  }
}
