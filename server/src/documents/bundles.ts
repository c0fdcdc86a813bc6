import type { DocumentBundle } from '@docflow/domain';
import type { Context } from '../api/endpoint';
import { loadThreads } from '../comments/threads';
import { loadSlices, viewOf } from './load';

export interface Bundled {
  bundle: DocumentBundle;
  /** It belongs on the user's devices: it is waiting, they sent or opened it, or their task links it. */
  kept: boolean;
}

const DOCUMENTS_A_QUERY = 125;

async function loadSome(context: Context, ids: string[]): Promise<Bundled[]> {
  const [slices, threadOf] = await Promise.all([loadSlices(context, ids), loadThreads(context, ids)]);
  return slices.flatMap((loaded) => {
    const viewed = viewOf(context, loaded);
    if (!viewed) return [];
    const { document } = viewed;
    const thread = document.access === 'task' ? { comments: [] } : threadOf(document.id);
    const linked = loaded.record.custodies.some((custody) => custody.taskReaders.includes(context.actor.id));
    const kept = document.waiting || document.sentAt !== null || loaded.readRevision !== null || linked;
    return [{ bundle: { document, steps: viewed.steps(), ...thread }, kept }];
  });
}

/**
 * The readable ones among the documents, whole and in the order given. PostgreSQL reads each part while the one
 * before is worked on here, and other calls get a turn between them.
 */
export async function loadBundles(context: Context, ids: string[]): Promise<Bundled[]> {
  const parts: Promise<Bundled[]>[] = [];
  for (let at = 0; at < ids.length; at += DOCUMENTS_A_QUERY) {
    const part = loadSome(context, ids.slice(at, at + DOCUMENTS_A_QUERY));
    // A failure is reported when its turn comes.
    part.catch(() => {});
    parts.push(part);
    await parts.at(-2);
  }
  return (await Promise.all(parts)).flat();
}
