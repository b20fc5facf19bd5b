import { InputError } from './InputError';

/** Prints the command's summary, or one message and exit code 1 if its input is at fault. */
export function runCommand(command: () => string): void {
  try {
    console.log(command());
  } catch (error) {
    if (!isInputError(error)) {
      throw error;
    }
    console.error(error.message);
    process.exitCode = 1;
  }
}

/** Node's file system and argument errors have a `code`, and name the path or the option. */
function isInputError(error: unknown): error is Error {
  return error instanceof InputError || (error instanceof Error && 'code' in error);
}
