import { configureGlobal } from 'fast-check';

// A fixed seed makes every run the same. Set these two to search further.
const { FAST_CHECK_SEED = 223, FAST_CHECK_RUNS = 100 } = process.env;

configureGlobal({ seed: Number(FAST_CHECK_SEED), numRuns: Number(FAST_CHECK_RUNS) });
