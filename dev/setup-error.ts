/** A missing prerequisite. Its message says what to do, so it carries no stack trace. */
export class SetupError extends Error {
  override readonly stack = this.message;
}
