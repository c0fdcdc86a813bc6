import { errorSchema, idempotencyKeyField, parseInput, Refusal } from '@docflow/domain';
import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Account } from '../accounts/account';
import { authenticating } from './authenticate';
import { callOf, contextOf } from './call';
import { JsonText, type Command, type Endpoint, type QueryCall } from './endpoint';
import { isKnownKey } from './idempotency';
import type { Services } from './services';

const keyHeader = z.object({ 'idempotency-key': idempotencyKeyField.optional() });

const isUpload = (endpoint: Endpoint): boolean =>
  endpoint.kind === 'command' && endpoint.receive !== undefined;

function schemaOf(endpoint: Endpoint): FastifySchema {
  const { method, path, summary, input, reply, status = 200 } = endpoint;
  return {
    summary,
    tags: [path.split('/')[1] ?? ''],
    ...(endpoint.access === 'public' && { security: [] }),
    ...(path.includes(':id') && { params: z.object({ id: z.string() }) }),
    ...(endpoint.kind === 'command' && { headers: keyHeader }),
    ...(input && (method === 'GET' ? { querystring: input } : { body: input })),
    ...(isUpload(endpoint) && { consumes: ['multipart/form-data'], body: z.object({ file: z.file() }) }),
    response: { [status]: reply ?? z.undefined(), default: errorSchema },
  };
}

async function runDirectly(endpoint: Command, call: QueryCall<Account>): Promise<unknown> {
  const { services, actor, request } = call;
  await endpoint.throttle?.(call);
  const key = parseInput(keyHeader, { 'idempotency-key': request.headers['idempotency-key'] })[
    'idempotency-key'
  ];
  const received = await endpoint.receive?.(call, await isKnownKey(call.db, { caller: actor, key }));
  const id = call.id || undefined;
  const job = { endpoint, caller: actor, id, key, raw: call.raw, ...received };
  try {
    const record = await services.writes.run(job);
    await received?.settle((record as { id: string }).id);
    return record;
  } catch (error) {
    if (error instanceof Refusal) await received?.settle();
    throw error;
  }
}

async function answer(
  services: Services,
  endpoint: Endpoint,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<unknown> {
  const { id } = request.params as { id?: string };
  const raw = endpoint.method === 'GET' ? request.query : request.body;
  const call = {
    request,
    reply,
    ...callOf(endpoint, contextOf(services, services.db, request.account), { id, raw }),
  };
  const result = await (endpoint.kind === 'query'
    ? endpoint.run(call)
    : runDirectly(endpoint, call as QueryCall<Account>));
  if (reply.sent) return reply;
  reply.code(endpoint.status ?? 200);
  if (result instanceof JsonText)
    return reply.type('application/json; charset=utf-8').send(Buffer.from(result.text));
  return reply.send(endpoint.status === 204 ? undefined : result);
}

export function mountEndpoints(app: FastifyInstance, services: Services, endpoints: Endpoint[]): void {
  app.decorateRequest('account', null);
  // Use cases parse their own input, since 404, 403 and 409 come before 422; replies are typed at compile time.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => JSON.stringify);

  const mount = (scope: FastifyInstance, endpoint: Endpoint): void => {
    scope.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(endpoint),
      ...endpoint.transport,
      ...authenticating(services, endpoint),
      handler: (request, reply) => answer(services, endpoint, request, reply),
    });
  };
  for (const endpoint of endpoints) if (!isUpload(endpoint)) mount(app, endpoint);
  // In a scope of their own, so that no other call accepts a multipart body or pays for the plugin's hooks.
  void app.register(async (scope) => {
    await scope.register(multipart);
    for (const endpoint of endpoints.filter(isUpload)) mount(scope, endpoint);
  });
}
