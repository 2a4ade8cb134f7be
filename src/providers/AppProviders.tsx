import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { loadLocale } from '@/i18n/load-locale';
import { LocaleContext, type Locale } from '@/i18n/locale';
import { SchemeContext } from '@/theme/theme';
import { PALETTES } from '@/theme/tokens';

import { RuntimeContext, useSaved, type Runtime } from './runtime';
import { TodayContext, useClockDay } from './today';

export function AppProviders({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  const { device } = runtime.services;
  const { theme, language, currency } = useSaved(runtime.settings);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const [locale, setLocale] = useState<Locale>();
  const today = useClockDay();

  useLayoutEffect(() => device.themeSystemControls(theme), [device, theme]);
  useLayoutEffect(() => device.paintBackground(PALETTES[scheme].page), [device, scheme]);
  useLayoutEffect(() => {
    let isCurrent = true;
    void loadLocale(language, currency).then((loaded) => isCurrent && setLocale(loaded));
    return () => {
      isCurrent = false;
    };
  }, [language, currency]);

  if (!locale) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queries}>
        <LocaleContext value={locale}>
          <SchemeContext value={scheme}>
            <TodayContext value={today}>
              <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
            </TodayContext>
          </SchemeContext>
        </LocaleContext>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
