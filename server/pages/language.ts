/** The pages' words in the browser's language. The English text is the key. */
import { createInstance } from 'i18next';

import spanish from '@/i18n/locales/server.es.json';

const LANGUAGES = ['en', 'es'];

export type Translate = (english: keyof typeof spanish, values?: Record<string, number>) => string;

const i18n = createInstance();
void i18n.init({
  resources: { es: { translation: spanish } },
  fallbackLng: false,
  keySeparator: false,
  nsSeparator: false,
  initAsync: false,
});

/** The best of our languages for an Accept-Language header. */
export function chooseLanguage(header = ''): string {
  const wishes = header.split(',').map((entry) => ({
    language: entry
      .trim()
      .toLowerCase()
      .replace(/[-;\s].*/, ''),
    weight: Number(/;\s*q=([\d.]+)/i.exec(entry)?.[1] ?? 1),
  }));
  const [best] = wishes
    .filter(({ language, weight }) => weight > 0 && LANGUAGES.includes(language))
    .sort((a, b) => b.weight - a.weight);
  return best?.language ?? 'en';
}

export const translatorFor =
  (language: string): Translate =>
  (english, values) =>
    i18n.t(english, { lng: language, replace: values });
