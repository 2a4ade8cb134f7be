import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useScheduledBackup } from '@/features/backup/hooks/use-scheduled-backup';
import { useResumedDraft } from '@/features/expenses/hooks/use-resumed-draft';
import { ScreenBoundary } from '@/features/recovery/components/ScreenBoundary';
import type { TabRoutes } from '@/navigation/routes';
import { useHousekeeping } from '@/providers/use-housekeeping';

import { TABS } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function screenLayout({ children }: { children: ReactNode }) {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}

/** Mounted for as long as the app runs, so the work that belongs to no screen starts here. */
export function Tabs() {
  useResumedDraft();
  useScheduledBackup();
  useHousekeeping();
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
