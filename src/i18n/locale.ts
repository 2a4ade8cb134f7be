import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

import type { Format } from './format';

/** The words and the number and date forms of the chosen language. */
export interface Locale {
  t: TFunction;
  format: Format;
}

export const LocaleContext = createContext<Locale | undefined>(undefined);

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) throw new Error('useLocale needs a LocaleContext above it');
  return locale;
}
