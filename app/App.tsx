import { useEffect, useState } from 'react';

import { Toasts } from '@/components/ui/Toasts';
import { AppProviders } from '@/providers/AppProviders';
import { createRuntime, type Runtime } from '@/providers/runtime';
import type { Services } from '@/services/services';
import { loadFonts } from '@/theme/fonts';

import { RootNavigator } from './navigation/RootNavigator';

/** Shows nothing until the settings are read, so the first screen has the right theme and language. */
export function App({ services }: { services: Services }) {
  const [runtime, setRuntime] = useState<Runtime>();
  useEffect(() => {
    void Promise.all([createRuntime(services), loadFonts()]).then(([created]) => setRuntime(created));
  }, [services]);

  if (!runtime) return null;
  return (
    <AppProviders runtime={runtime}>
      <RootNavigator onReady={services.device.hideSplash} />
      <Toasts />
    </AppProviders>
  );
}
