type Enqueue = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs one at a time, in the order given. A job that fails does not hold up the next. */
export function createQueue(): Enqueue {
  let latest: Promise<unknown> = Promise.resolve();
  return (job) => {
    const outcome = latest.then(job, job);
    latest = outcome;
    return outcome;
  };
}
