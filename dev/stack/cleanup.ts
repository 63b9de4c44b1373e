export type Stop = () => Promise<void>;
export type OnStop = (step: () => unknown) => void;

/**
 * Starts something made of several parts. The steps given to `onStop` run
 * once, last first: when `stop()` is called, or when starting fails.
 */
export async function withCleanup<Started extends object>(
  start: (onStop: OnStop) => Promise<Started>,
): Promise<Started & { stop: Stop }> {
  let unwind: Stop = async () => {};
  let stopping: Promise<void> | undefined;
  const stop: Stop = () => (stopping ??= unwind());
  const onStop: OnStop = step => {
    const earlierSteps = unwind;
    unwind = async () => {
      try {
        await step();
      } finally {
        await earlierSteps();
      }
    };
  };

  try {
    return { ...(await start(onStop)), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
