/** The pages' words in the browser's language. The English text is the key. */
import { createInstance } from 'i18next';

import spanish from '@/i18n/locales/server.es.json';

export const LANGUAGES = ['en', 'es'];

export type Translate = (english: keyof typeof spanish, values?: Record<string, number>) => string;

const i18n = createInstance();
void i18n.init({
  resources: { es: { translation: spanish } },
  fallbackLng: false,
  keySeparator: false,
  nsSeparator: false,
  initAsync: false,
});

export const translatorFor =
  (language: string): Translate =>
  (english, values) =>
    i18n.t(english, { lng: language, replace: values });
