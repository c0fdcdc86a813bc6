import { z } from 'zod';
import { isFileKey } from '../files/file-store';

/** A backup is a folder with these three entries. */
export const MANIFEST = 'manifest.json';
export const DUMP = 'database.sql';
export const FILES = 'files';

export const manifestSchema = z.object({
  format: z.literal(1),
  madeAt: z.iso.datetime(),
  migrations: z.array(z.string()),
  dumpSha256: z.string(),
  files: z.array(z.object({ id: z.string().refine(isFileKey), sha256: z.string() })),
});

export type Manifest = z.infer<typeof manifestSchema>;
