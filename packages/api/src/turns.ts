import pLimit, { type LimitFunction } from "p-limit";

export type TakeTurn = <Result>(who: string, work: () => Promise<Result>) => Promise<Result>;

/** Only `each` of one person's jobs are in the common queue, so their backlog delays them alone. */
export function turns({ atOnce, each = 1 }: { atOnce: number; each?: number }): TakeTurn {
  const everyone = pLimit(atOnce);
  const queues = new Map<string, { queue: LimitFunction; jobs: number }>();
  return async (who, work) => {
    const theirs = queues.get(who) ?? { queue: pLimit(each), jobs: 0 };
    queues.set(who, theirs);
    theirs.jobs++;
    try {
      return await theirs.queue(() => everyone(work));
    } finally {
      if (--theirs.jobs === 0) queues.delete(who);
    }
  };
}
