/** A fault that the operator can mend. The command line prints its message alone, without a stack. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}

/** The `code` of a system or PostgreSQL error, such as `ENOENT`. */
export function errorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}
