/** The source of the current time. Entry points inject one. */
export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
}
