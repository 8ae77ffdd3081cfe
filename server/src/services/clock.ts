/** The only source of the current time, in SQL too: statements take it as a parameter. */
export interface Clock {
  now: () => Date;
}

export const systemClock: Clock = { now: () => new Date() };
