import type { TFunction, TOptions } from 'i18next';
import type { en } from '@/locales/en';
import { i18n } from '.';

const MOST_KEPT = 1_000;
const kept = new Map<string, string>();

function lookUp(key: string, values?: TOptions): string {
  const name = `${i18n.language} ${key} ${JSON.stringify(values)}`;
  if (kept.size > MOST_KEPT) kept.clear();
  if (!kept.has(name)) kept.set(name, String(i18n.t(key as never, values as never)));
  return kept.get(name) as string;
}

/** `t` for what every row of a list says, where `useTranslation` would cost more than the rest of the row. */
export const phrase = lookUp as TFunction<['common', ...(keyof typeof en)[]]>;
