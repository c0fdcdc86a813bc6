import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en },
  initAsync: false,
  // React draws text as text, so escaping here would show the entities.
  interpolation: { escapeValue: false },
});

/** Translates a sentence from the domain or the server, which is its own key and its own default. */
export const translateMessage = (message: string): string =>
  i18n.t(message, {
    ns: 'messages',
    defaultValue: message,
    keySeparator: false,
    nsSeparator: false,
    skipInterpolation: true,
  });
