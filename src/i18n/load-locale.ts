import { createInstance } from 'i18next';

import type { CurrencyLabel, Language } from '@/domain/settings';

import { createFormat } from './format';
import type { Locale } from './locale';
import { pt } from './locales/pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof pt };
  }
}

const TEXTS = {
  pt: async () => pt,
  en: async () => (await import('./locales/en')).en,
  es: async () => (await import('./locales/es')).es,
};

export async function loadLocale(language: Language, currency: CurrencyLabel): Promise<Locale> {
  const t = await createInstance().init({
    lng: language,
    fallbackLng: 'pt',
    resources: { pt: { translation: pt }, [language]: { translation: await TEXTS[language]() } },
    // React and the PDF template each escape for themselves.
    interpolation: { escapeValue: false },
  });
  return { t, format: createFormat(language, currency) };
}
