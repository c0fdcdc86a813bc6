import { create, isAxiosError } from 'axios';
import type { AxiosAdapter, AxiosInstance, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import type { Account } from '../sync/account';
import { ApiError, cancelled, isFromApi, toApiError, unreachable } from './errors';
import { afterCall, beforeWrite } from './writes';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Whose call this is, fixed when it is made: it is never sent or answered as anyone else. */
    account?: Account | undefined;
  }
}

export type Ending = 'expired' | 'deactivated';
type Call = InternalAxiosRequestConfig;
type Answer = Promise<AxiosResponse>;

interface Host {
  serverUrl(): string;
  account(): Account | undefined;
  newKey(): string;
  end(account: Account, reason: Ending): Promise<void>;
}

const newAxios = (adapter: AxiosAdapter | undefined): AxiosInstance =>
  create({
    timeout: 20_000,
    responseType: 'json',
    transitional: { silentJSONParsing: false },
    ...(adapter && { adapter }),
  });

const accept = async (response: AxiosResponse): Answer =>
  isFromApi(response) ? response : Promise.reject(unreachable(response.status));

const reject = async (error: unknown): Answer => Promise.reject(await toApiError(error));

/** A client with no token, for the refresh itself and for repeating a call. */
export function createBareClient(adapter: AxiosAdapter | undefined): AxiosInstance {
  const bare = newAxios(adapter);
  bare.interceptors.response.use(accept, reject);
  return bare;
}

const isUnauthorized = (error: unknown): boolean =>
  error instanceof ApiError && error.kind === 'refused' && error.status === 401;

function authorize(call: Call, account: Account): Call {
  if (account.signal.aborted) throw cancelled();
  call.headers.Authorization = account.credentials.authorization;
  return call;
}

/** The app's client, with interceptors for the token, the refresh and the queue. It rejects with ApiError. */
export function createClient(adapter: AxiosAdapter | undefined, host: Host): AxiosInstance {
  const api = newAxios(adapter);
  const bare = createBareClient(adapter);

  /** One refresh and one repeat after a 401. A refresh that gets no answer signs nobody out. */
  async function refreshing(call: Call, account: Account, answer: Answer): Answer {
    try {
      return await answer.catch(async (error: unknown) => {
        if (!isUnauthorized(error) || account.signal.aborted) throw error;
        await account.credentials.renew(call.headers.Authorization);
        return bare.request(authorize(call, account));
      });
    } catch (error) {
      if (isUnauthorized(error)) await host.end(account, 'expired');
      else if ((error as ApiError).code === 'account_deactivated') await host.end(account, 'deactivated');
      throw error;
    }
  }

  async function conclude(call: Call | undefined, answer: Answer): Answer {
    const account = call?.account;
    if (!call || !account || /^\/auth\/(?!change-password)/.test(call.url ?? '')) return answer;
    const response = await refreshing(call, account, answer).catch(async (error: unknown) => {
      await afterCall(account, call, await toApiError(error));
      return reject(error);
    });
    await afterCall(account, call, null);
    if (account.signal.aborted) throw cancelled();
    return response;
  }

  api.interceptors.request.use(async (call) => {
    const account = (call.account ??= host.account());
    call.baseURL = account?.credentials.session.serverUrl ?? host.serverUrl();
    if (!account) return call;
    await beforeWrite(account, call, host.newKey);
    return authorize(call, account);
  });
  api.interceptors.response.use(
    (response) => conclude(response.config, accept(response)),
    (error: unknown) => conclude(isAxiosError(error) ? error.config : undefined, reject(error)),
  );
  return api;
}
