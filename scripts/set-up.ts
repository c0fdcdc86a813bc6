import { ensurePostgres } from './lib/system-packages';

// The demo always runs a database of its own.
if (!process.env.DATABASE_URL || process.env.npm_lifecycle_event === 'predemo') await ensurePostgres();
await import('./build');
