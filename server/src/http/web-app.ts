import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type {} from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  // pdf.js decodes some scans with WebAssembly, in a worker.
  "script-src 'self' 'wasm-unsafe-eval'",
  "worker-src 'self' blob:",
  // react-native-web writes its style sheet at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "font-src 'self' blob: data:",
  "media-src 'self' blob:",
  // People can type another server's address on the sign-in screen.
  "connect-src 'self' https: http: blob: data:",
  "manifest-src 'self'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/;

/** Serves the web build under `/app`. Call it outside the scope of the API's sign-in hook. */
export async function webApp(app: FastifyInstance, { webDir }: Pick<Settings, 'webDir'>): Promise<void> {
  const options = { schema: { hide: true } };
  app.get('/', options, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', options, (_request, reply) => reply.redirect('/app/'));

  await app.register(async (scope) => {
    await scope.register(fastifyStatic, {
      root: webDir,
      serve: false,
      preCompressed: true,
      cacheControl: false,
      suppressWarning: true,
    });

    scope.get<{ Params: { '*': string } }>('/app/*', options, (request, reply) => {
      const asked = request.params['*'];
      // A screen's address has no extension, and the one page draws them all.
      const file = extname(asked) === '' ? 'index.html' : asked;
      if (file === 'index.html' && !existsSync(join(webDir, file))) {
        return reply.code(503).type('text/plain').send('The web app is not built. Run "npm run build".');
      }
      const lasting = HASHED_NAME.test(file) && existsSync(join(webDir, file));
      return reply
        .header('content-security-policy', CONTENT_SECURITY_POLICY)
        .header('x-content-type-options', 'nosniff')
        .header('referrer-policy', 'no-referrer')
        .header('vary', 'accept-encoding')
        .header('service-worker-allowed', '/')
        .header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache')
        .sendFile(file);
    });
  });
}
