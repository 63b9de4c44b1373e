export const sumOf = <T>(
  items: readonly T[],
  value: (item: T) => number,
): number => items.reduce((sum, item) => sum + value(item), 0);

export const countOf = <T>(
  items: readonly T[],
  test: (item: T) => boolean,
): number => items.reduce((count, item) => (test(item) ? count + 1 : count), 0);

/** From 0 to 1; 0 for an empty list. */
export const shareOf = <T>(
  items: readonly T[],
  test: (item: T) => boolean,
): number => countOf(items, test) / (items.length || 1);

export const quantile = (values: readonly number[], share: number): number =>
  values.toSorted((a, b) => a - b)[Math.round(share * (values.length - 1))] ??
  0;

/** Each item with the one before it. */
export const pairsOf = <T>(items: readonly T[]): [T, T][] =>
  items.slice(1).map((item, index) => [items[index] as T, item]);

export type Run<T> = [T, ...T[]];

export const lastOf = <T>(run: Run<T>): T => run[run.length - 1] as T;

/** Cuts a list before each item that `startsRun` accepts. */
export function runsOf<T>(
  items: readonly T[],
  startsRun: (item: T, open: Run<T>, index: number) => boolean,
): Run<T>[] {
  const runs: Run<T>[] = [];
  items.forEach((item, index) => {
    const open = runs[runs.length - 1];
    if (open && !startsRun(item, open, index)) {
      open.push(item);
    } else {
      runs.push([item]);
    }
  });
  return runs;
}

/** The first item with the highest value. */
export function bestOf<T>(items: Run<T>, value: (item: T) => number): T;
export function bestOf<T>(
  items: readonly T[],
  value: (item: T) => number,
): T | undefined;
export function bestOf<T>(
  items: readonly T[],
  value: (item: T) => number,
): T | undefined {
  let best: T | undefined;
  let highest = -Infinity;
  for (const item of items) {
    const worth = value(item);
    if (best === undefined || worth > highest) {
      best = item;
      highest = worth;
    }
  }
  return best;
}
