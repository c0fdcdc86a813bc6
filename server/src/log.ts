import type { FastifyReply, FastifyRequest } from 'fastify';
import { type DestinationStream, type Logger, pino } from 'pino';
import { errorCode } from './operator-error';
import type { Settings } from './settings';

export type Log = Logger;

/** JSON lines that say what happened and never what was typed. Pass it to Fastify as `loggerInstance`. */
export function createLog(level: Settings['logLevel'], destination?: DestinationStream): Log {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: {
        // The route's pattern, not the address, which can hold a search or an invitation code.
        req: (request: FastifyRequest) => ({
          method: request.method,
          route: request.routeOptions?.url,
          ip: request.ip,
        }),
        res: (reply: FastifyReply) => ({ status: reply.statusCode }),
        err: describeError,
        error: describeError,
      },
      hooks: {
        logMethod(args, write) {
          const [first, second] = args as unknown[];
          if (typeof first === 'string') return write.call(this, withoutValues(first));
          const fields = (first instanceof Error ? { err: first } : first) as { err?: unknown };
          // Left without a message, pino would copy the error's own.
          write.call(this, fields, withoutValues(typeof second === 'string' ? second : 'failed'));
        },
      },
    },
    destination,
  );
}

/** Parsers and PostgreSQL quote the input that they refuse; an address carries it after the question mark. */
function withoutValues(message: string): string {
  return message.replace(/["“][^]*|\?\S+/g, '…');
}

function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { table, constraint } = error as { table?: string; constraint?: string };
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length);
  return {
    type: error.name,
    code: errorCode(error),
    message: withoutValues(error.message),
    table,
    constraint,
    stack: frames?.split('\n').filter((line) => line.startsWith('    at ')),
  };
}
