import { notFound } from '@docflow/domain';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, type FastifyReply } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { errorCode } from '../operator-error';
import { quickBrotli } from './compression';
import { refusalFor, Throttled } from './failures';
import type { Services } from './services';

/** Marks an answer as the API's own, so that a device can tell it from a captive portal's or a proxy's. */
const API_MARK = 'x-docflow';

function refuse(reply: FastifyReply, error: unknown): FastifyReply {
  // A caller that has gone ends the stream of its answer, which is no fault of the server's.
  if (reply.raw.destroyed && errorCode(error) === 'ERR_STREAM_PREMATURE_CLOSE') return reply.send();
  const refusal = refusalFor(error, reply.log);
  if (refusal instanceof Throttled) reply.header('retry-after', refusal.retryAfterSeconds);
  return reply
    .header(API_MARK, '1')
    .code(refusal.status)
    .type('application/json')
    .send(JSON.stringify(refusal.body));
}

/** Fastify with everything that is the same for every call. */
export async function createHttpServer({ settings, log }: Services): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    https: settings.tls ?? null,
    trustProxy: settings.trustProxy,
    requestTimeout: 30 * 60_000,
    return503OnClosing: true,
    frameworkErrors: (_error, _request, reply) => refuse(reply as FastifyReply, notFound()),
  }) as unknown as FastifyInstance;

  // Tokens travel in a header and never in a cookie, so another origin gains nothing by calling.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: [API_MARK, 'retry-after', 'content-disposition'],
    maxAge: 7_200,
  });
  // Fastify's plugin would set Helmet up anew for every request.
  const secure = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"], sandbox: [] },
    },
    strictTransportSecurity: settings.publicUrl.startsWith('https:') && { includeSubDomains: false },
  });
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, () => done()));
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    brotliOptions: quickBrotli,
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Office Document Workflow', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });

  // A call with nothing to say may send no body, whatever type its client declares by default.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (request, body, done) =>
    body.length === 0 ? done(null, undefined) : parseJson(request, String(body), done),
  );

  app.addHook('onRequest', ({ headers }, reply, done) => {
    // Some clients name their character set here.
    if (headers['content-encoding'] !== 'gzip') delete headers['content-encoding'];
    reply.header(API_MARK, '1');
    done();
  });
  app.setErrorHandler((error, _request, reply) => refuse(reply, error));
  app.setNotFoundHandler((_request, reply) => refuse(reply, notFound()));
  return app;
}
