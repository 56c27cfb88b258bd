/** Every word on screen goes through `t`. The English text is the key; the device picks the language. */
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

import type { Phrase } from '@/domain/phrase';

import en from './locales/en.json';
import es from './locales/es.json';

const resources = { en: { translation: en }, es: { translation: es } };
const locales = getLocales();

/** The device's own tag, which decides how dates are written. */
export const localeTag = locales[0].languageTag;

const i18n = createInstance({
  lng: locales.map(({ languageCode }) => languageCode ?? '').find((code) => code in resources),
  fallbackLng: 'en',
  resources,
  keySeparator: false,
  nsSeparator: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});
void i18n.init();

export const t = (key: string, values?: Phrase['values']): string => i18n.t(key, { ...values });

export const say = ({ key, values }: Phrase) => t(key, values);

/** Joins the parts of a line that are present. */
export const dotted = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');
