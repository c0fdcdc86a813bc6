import { errorCode, OperatorError } from '../operator-error';

/** One line for a fault of the surroundings, and a stack for a fault of the program. */
export function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (errorCode(error) === 'ENOSPC') return 'The disk is full. Free some space and try again.';
  return error instanceof OperatorError || 'syscall' in error
    ? error.message
    : (error.stack ?? error.message);
}
