import type { FastifyRequest, RouteShorthandOptions } from 'fastify';
import { unauthorized, type Account } from '../accounts/account';
import type { Endpoint } from './endpoint';
import type { Services } from './services';

declare module 'fastify' {
  interface FastifyRequest {
    account: Account | null;
  }
}

async function sessionOf({ accessTokens, clock }: Services, request: FastifyRequest): Promise<string> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const sessionId = token && (await accessTokens.verify(token, clock()));
  if (!sessionId) throw unauthorized();
  return sessionId;
}

/** The hooks that give an endpoint's requests their `account`, before the body is read. */
export function authenticating(
  services: Services,
  endpoint: Endpoint,
): Pick<RouteShorthandOptions, 'onRequest' | 'errorHandler'> {
  const { accounts } = services;
  // It does nothing before its transaction, which reads the caller again.
  const checksLater =
    endpoint.kind === 'command' && endpoint.document && !endpoint.throttle && !endpoint.receive;
  return {
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      if (endpoint.access === 'public') return;
      const sessionId = await sessionOf(services, request);
      request.account = (checksLater && accounts.lastSeen(sessionId)) || (await accounts.current(sessionId));
    },
    ...(checksLater && {
      // 401 and `account_deactivated` come before any refusal of the request's form.
      async errorHandler(error, { account }) {
        const { status, statusCode = status ?? 500 } = error as { status?: number; statusCode?: number };
        if (account && statusCode < 500) await accounts.current(account.sessionId);
        throw error;
      },
    }),
  };
}
