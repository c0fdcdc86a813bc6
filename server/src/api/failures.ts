import { Refusal } from '@docflow/domain';
import type { Log } from '../log';
import { errorCode } from '../operator-error';

/** Too many attempts; answered with `Retry-After`. */
export class Throttled extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(message: string, retryAfterSeconds: number) {
    super(429, 'too_many_attempts', message);
    this.retryAfterSeconds = Math.max(1, Math.ceil(retryAfterSeconds));
  }
}

const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
// Network errors, and PostgreSQL's classes for a lost connection, a shutdown and a lack of resources.
const AWAY_CODE = /^(E(CONN\w+|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)|08...|57P0.|53...)$/;
const AWAY_MESSAGE =
  /^connect |Connection terminated|timeout exceeded when trying to connect|is not queryable/;

/** The answer to any error. Only what is not the caller's doing is logged. */
export function refusalFor(error: unknown, log: Pick<Log, 'error'>): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message = '' } = error as { statusCode?: number; message?: string };
  if (statusCode === 413)
    return new Refusal(413, 'too_large', 'The request is larger than its limit: 4 MB for sync, else 1 MB');
  if (statusCode < 500)
    return new Refusal(400, 'unreadable', 'The request could not be read. Send the body as JSON.');

  log.error({ err: error }, 'call failed');
  const code = String(errorCode(error));
  if (DISK_FULL.test(code))
    return new Refusal(
      507,
      'disk_full',
      "The server's disk is full, so nothing was saved. Tell its operator.",
    );
  if (AWAY_CODE.test(code) || AWAY_MESSAGE.test(message))
    return new Refusal(503, 'unavailable', 'The server is not available just now. Try again shortly.');
  return new Refusal(500, 'internal', 'Something went wrong on the server, and nothing was saved');
}
