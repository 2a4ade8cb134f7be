import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';

import { useScheduledBackup } from '@/features/backup/hooks/use-scheduled-backup';
import { useResumedDraft } from '@/features/expenses/hooks/use-resumed-draft';
import { ScreenBoundary } from '@/features/recovery/components/ScreenBoundary';
import type { TabRoutes } from '@/navigation/routes';
import { useHousekeeping } from '@/providers/use-housekeeping';

import { loadLaterScreens, TABS } from './screens';
import { TabBar } from './TabBar';

// After Home has drawn, and before the user has read it and taps.
const PRELOAD_AFTER_MS = 800;

const Tab = createBottomTabNavigator<TabRoutes>();

function screenLayout({ children }: { children: ReactNode }) {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}

/** Mounted for as long as the app runs, so the work that belongs to no screen starts here. */
export function Tabs() {
  useResumedDraft();
  useScheduledBackup();
  useHousekeeping();
  useEffect(() => {
    const timer = setTimeout(loadLaterScreens, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.entries(TABS).map(([name, component]) => (
        <Tab.Screen key={name} name={name as keyof TabRoutes} component={component} />
      ))}
    </Tab.Navigator>
  );
}
