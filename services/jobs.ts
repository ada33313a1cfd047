import type { Work } from '@/lib/work';

/** Short enough that the scheduler and a tap on Cancel never wait long. */
const SLICE_MS = 30;

type Enqueue = <T>(job: () => Promise<T>) => Promise<T>;

/** Is told how far a job has come, from 0 to 1. */
export type OnProgress = (done: number) => void;

/** Runs jobs one at a time, in the order given. A job that fails does not hold up the next. */
export function createQueue(): Enqueue {
  let latest: Promise<unknown> = Promise.resolve();
  return (job) => {
    const outcome = latest.then(job, job);
    latest = outcome;
    return outcome;
  };
}

/** Does a long job with pauses in which all else can run. Resolves to nothing if it is cancelled. */
export function inSlices<Outcome>(work: Work<Outcome>, onProgress?: OnProgress): Promise<Outcome>;
export function inSlices<Outcome>(
  work: Work<Outcome>,
  onProgress: OnProgress,
  signal: AbortSignal,
): Promise<Outcome | undefined>;
export async function inSlices<Outcome>(
  work: Work<Outcome>,
  onProgress?: OnProgress,
  signal?: AbortSignal,
): Promise<Outcome | undefined> {
  let sliceBegan = performance.now();
  while (!signal?.aborted) {
    const { done, value } = work.next();
    if (done) return value;
    if (performance.now() - sliceBegan < SLICE_MS) continue;
    onProgress?.(value);
    await sleep(0);
    sliceBegan = performance.now();
  }
  return undefined;
}

export function sleep(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}
