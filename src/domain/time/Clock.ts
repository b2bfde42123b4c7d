/** The source of the current time. Entry points hand one in. */
export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
}
