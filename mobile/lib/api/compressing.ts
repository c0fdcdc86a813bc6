import { isAxiosError, type AxiosAdapter } from 'axios';

/** A shorter body fits in one packet as it is. */
const WORTHWHILE_CHARACTERS = 1_000;

/** How a proxy or a firewall turns away a body that it cannot read. */
const UNREAD = [400, 403, 406, 415, 501];

/** A transport that sends a long queue in about a quarter of the bytes, or as it is where that is refused. */
export const compressing =
  (send: AxiosAdapter, gzipped: (text: string) => Promise<string | ArrayBuffer>): AxiosAdapter =>
  async (call) => {
    const text: unknown = call.data;
    if (call.url !== '/sync' || typeof text !== 'string' || text.length < WORTHWHILE_CHARACTERS)
      return send(call);
    const data = await gzipped(text).catch(() => null);
    if (data === null) return send(call);
    try {
      const response = await send({
        ...call,
        data,
        headers: call.headers.concat({ 'Content-Encoding': 'gzip' }),
      });
      return { ...response, config: call };
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      if (UNREAD.includes(error.response?.status ?? 0)) return send(call);
      throw Object.assign(error, { config: call });
    }
  };
