import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/settings';

import { en } from './locales/en';
import { es } from './locales/es';
import { pt } from './locales/pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof pt };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'pt',
    resources: { pt: { translation: pt }, en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // React and the PDF template each escape for themselves.
    interpolation: { escapeValue: false },
  });
  return instance;
}
