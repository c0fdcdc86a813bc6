import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export type Call = InternalAxiosRequestConfig;

/** What lies between a device and the server. `send` really delivers the call. */
export type Network = (call: Call, send: (call?: Call) => Promise<AxiosResponse>) => Promise<AxiosResponse>;

export const sound: Network = (_call, send) => send();

export const noSignal: Network = async (call) => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, call);
};

export const losesReplies: Network = async (call, send) => {
  await send().catch(() => undefined);
  return noSignal(call, send);
};

export const duplicates: Network = async (_call, send) => {
  const [first] = [send(), send().catch(() => undefined)];
  return first;
};

export const answers =
  (status: number, data: string, headers: Record<string, string> = {}): Network =>
  async (config) => {
    const response = { status, statusText: '', data, headers, config };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
    return response;
  };

export const captivePortal = (status = 200) =>
  answers(status, '<html>Sign in to the hotel Wi-Fi</html>', { 'content-type': 'text/html' });

export const apiFails = (status: number, code: string) =>
  answers(status, JSON.stringify({ code, message: 'The server failed' }), { 'x-docflow': '1' });

export const cutsReplies: Network = async (_call, send) => {
  const response = await send();
  return { ...response, data: response.data.slice(0, -1) };
};

/** Applies the fault to the next calls of this path, and is sound otherwise. */
export function on(path: string, fault: Network, times = 1): Network {
  return (call, send) => (call.url?.endsWith(path) && times-- > 0 ? fault(call, send) : send());
}

/** Holds a call's reply back until `release`. `arrived` resolves once the server has answered it. */
export function holdReply() {
  let release!: () => void;
  let arrive!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const arrived = new Promise<void>((resolve) => (arrive = resolve));
  const fault: Network = async (_call, send) => {
    const response = await send();
    arrive();
    await released;
    return response;
  };
  return { fault, arrived, release };
}
