import type { TFunction, TOptions } from 'i18next';
import { rememberTexts } from '@/lib/remembered';
import type { en } from '@/locales/en';
import { i18n } from '.';

const recall = rememberTexts();

const lookUp = (key: string, values?: TOptions): string =>
  recall(`${i18n.language} ${key} ${JSON.stringify(values)}`, () =>
    String(i18n.t(key as never, values as never)),
  );

/** `t` for what is drawn often, such as rows, where `useTranslation` would cost more than the drawing. */
export const phrase = lookUp as TFunction<['common', ...(keyof typeof en)[]]>;
