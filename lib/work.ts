/** A long job that can be set aside at each `yield`, which tells how far it is, from 0 to 1. */
export type Work<Outcome> = Generator<number, Outcome, void>;
