import type { FastifyInstance } from 'fastify';
import { createAccessTokens } from './accounts/access-tokens';
import { createAccountFinder } from './accounts/account-finder';
import { loadSecrets } from './accounts/secrets';
import { endpoints } from './api/endpoints';
import { createHttpServer } from './api/http';
import { mountEndpoints } from './api/mount';
import type { Services } from './api/services';
import { Writes } from './api/writes';
import { webApp } from './http/web-app';
import { startJobs } from './jobs';
import { WakeUps } from './sync/wake-ups';

declare module 'fastify' {
  interface FastifyInstance {
    services: Services;
  }
}

export interface AppParts extends Pick<Services, 'db' | 'files' | 'settings' | 'log' | 'clock'> {
  /** For hearing of other processes' writes. Left out where there can be no other process. */
  databaseUrl?: string;
}

/** The whole server on a migrated database. Closing it ends its jobs and waiting requests, not the pool. */
export async function buildApp({ databaseUrl, ...parts }: AppParts): Promise<FastifyInstance> {
  const secrets = await loadSecrets(parts.db);
  const wakeUps = new WakeUps(parts.db, parts.log);
  const services: Services = {
    ...parts,
    secrets,
    accessTokens: createAccessTokens(secrets.accessToken),
    accounts: createAccountFinder(parts.db),
    wakeUps,
    writes: new Writes(() => services),
  };

  const app = await createHttpServer(services);
  app.decorate('services', services);
  mountEndpoints(app, services, endpoints);
  await webApp(app, parts.settings);

  if (databaseUrl) await wakeUps.listen(databaseUrl);
  const stopJobs = startJobs(services);
  app.addHook('preClose', async () => {
    await Promise.all([wakeUps.close(), stopJobs()]);
  });
  return app;
}
