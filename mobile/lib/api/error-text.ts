import { Refusal } from '@docflow/domain';
import { i18n, translateMessage } from '../i18n';
import { StorageFullError } from '../storage/layout';
import { ApiError, isOffline } from './errors';

/** What to tell the user about anything that a call or the queue threw. */
export function errorText(error: unknown): string {
  if (isOffline(error)) return i18n.t('sync:offlineError');
  if (error instanceof ApiError || error instanceof Refusal) return translateMessage(error.message);
  return i18n.t(error instanceof StorageFullError ? 'sync:storageFull' : 'sync:unknownError');
}
