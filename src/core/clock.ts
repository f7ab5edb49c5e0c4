export interface Clock {
  /** Milliseconds on a clock that never runs backwards. */
  now(): number;
  /** Runs a task later, and returns the way to call it off. */
  after(ms: number, task: () => void): () => void;
}
