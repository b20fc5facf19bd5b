/** A fault in a command's arguments or input files. Commands print it without a stack trace. */
export class InputError extends Error {
  /** Prefixes the message of an error that a library threw because of the input. */
  static wrap(context: string, cause: unknown): InputError {
    return new InputError(`${context}: ${cause instanceof Error ? cause.message : cause}`);
  }
}
