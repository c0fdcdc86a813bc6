// What every call that needs a connection does around its request, so that no screen has to.
import type { InternalAxiosRequestConfig } from 'axios';
import type { Account } from '../sync/account';
import { childOf, ignore } from '../sync/timing';
import type { ApiError } from './errors';

type Call = InternalAxiosRequestConfig;

/** A submission that got no answer, and so may or may not have been applied. */
interface Unanswered {
  key: string;
  body: string;
}

const KEY_HEADER = 'Idempotency-Key';

// The write has been applied by then, so a slow pull must not hold its screen any longer.
const SYNC_WAIT_MS = 5_000;

const isEngineCall = (call: Call): boolean => /^\/(sync|auth)\b/.test(call.url ?? '');
const isWrite = (call: Call): boolean => call.method !== 'get' && !isEngineCall(call);
const keptName = (call: Call): string => `unanswered ${call.method} ${call.url}`;

function subjectIdOf({ url, data }: Call): string | undefined {
  const inPath = /^\/(?:documents|tasks)\/([^/?]+)/.exec(url ?? '')?.[1];
  return inPath ?? (data as { documentId?: string | null } | undefined)?.documentId ?? undefined;
}

async function keyFor(account: Account, call: Call, newKey: () => string): Promise<string> {
  const fields = (call.data ?? {}) as object;
  if ('password' in fields) return newKey();
  const body = JSON.stringify(fields);
  const earlier = account.stores.kept.getState()[keptName(call)] as Unanswered | undefined;
  if (earlier?.body === body) return earlier.key;
  const key = newKey();
  await account.keep(keptName(call), { key, body } satisfies Unanswered).catch(ignore);
  return key;
}

export async function beforeWrite(account: Account, call: Call, newKey: () => string): Promise<void> {
  if (!isWrite(call)) return;
  const subjectId = subjectIdOf(call);
  if (subjectId) await account.engine.drain(subjectId);
  call.headers[KEY_HEADER] ??= await keyFor(account, call, newKey);
}

export async function afterCall(account: Account, call: Call, failure: ApiError | null): Promise<void> {
  if (isEngineCall(call) || failure?.code === 'cancelled') return;
  const answered = failure?.kind !== 'offline';
  if (answered !== account.stores.status.getState().online)
    void (answered ? account.engine.syncQuietly() : account.engine.checkSignal());
  if (!isWrite(call) || !answered || (failure?.status ?? 0) >= 500) return;
  await account.keep(keptName(call), undefined).catch(ignore);
  if (failure && failure.status !== 409 && failure.status !== 404) return;
  const waiting = childOf(account.signal);
  await Promise.race([account.engine.pullOnce(), account.clock.sleep(SYNC_WAIT_MS, waiting.signal)]);
  waiting.abort();
}
