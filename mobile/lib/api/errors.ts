import type { ErrorBody } from '@docflow/domain';
import { isAxiosError, isCancel, type AxiosResponse } from 'axios';
import { parseStored } from '../storage/layout';

/** Every rejection of the API client. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string> | undefined;

  constructor(
    readonly kind: 'offline' | 'refused',
    /** 0 when nothing answered. */
    readonly status: number,
    { code, message, fields }: ErrorBody,
  ) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

export const isOffline = (error: unknown): boolean => error instanceof ApiError && error.kind === 'offline';

export const cancelled = (): ApiError =>
  new ApiError('offline', 0, { code: 'cancelled', message: 'The call was cancelled' });

export const unreachable = (status = 0): ApiError =>
  new ApiError('offline', status, { code: 'offline', message: 'The server cannot be reached' });

/** False for a captive portal's or a proxy's page, whatever its status. */
export const isFromApi = (response: AxiosResponse): boolean => Boolean(response.headers['x-docflow']);

const awayStatuses = [408, 502, 503, 504];

/** The error that an API answer with this status and body stands for. */
export const answeredError = (status: number, body: ErrorBody | undefined): ApiError =>
  awayStatuses.includes(status) || typeof body?.message !== 'string'
    ? unreachable(status)
    : new ApiError('refused', status, body);

// A call that asked for a file gets its error in that form too.
async function errorBody(data: unknown): Promise<ErrorBody | undefined> {
  if (typeof data === 'string') return parseStored(data);
  if (data instanceof Blob || data instanceof ArrayBuffer)
    return parseStored(await new Response(data).text());
  return data as ErrorBody | undefined;
}

export async function toApiError(error: unknown): Promise<ApiError> {
  if (error instanceof ApiError) return error;
  if (isCancel(error)) return cancelled();
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response || !isFromApi(response) || response.status < 400) return unreachable(response?.status);
  return answeredError(response.status, await errorBody(response.data));
}
