import { buildServer, buildWebApp } from './lib/builds';

await buildServer();
await buildWebApp();
