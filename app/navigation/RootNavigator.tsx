import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { use, type ComponentType, type ReactNode } from 'react';

import { OverlayHost } from '@/components/ui/Overlay';
import { ScreenBoundary } from '@/features/recovery/components/ScreenBoundary';
import type { Routes } from '@/navigation/routes';
import { SchemeContext, useColors } from '@/theme/theme';

import { PAGES, SHEETS } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 120,
  contentStyle: { backgroundColor: 'transparent' },
};

function screenLayout({ children }: { children: ReactNode }) {
  return (
    <OverlayHost>
      <ScreenBoundary>{children}</ScreenBoundary>
    </OverlayHost>
  );
}

function listScreens(screens: typeof PAGES | typeof SHEETS) {
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name as keyof Routes} component={component as ComponentType} />
  ));
}

export function RootNavigator({ onReady }: { onReady: () => void }) {
  const { page, card, text, border, link } = useColors();
  const base = use(SchemeContext) === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: page, card, text, border, primary: link } };
  return (
    <NavigationContainer theme={theme} onReady={onReady} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {listScreens(PAGES)}
        <Stack.Group screenOptions={SHEET_OPTIONS}>{listScreens(SHEETS)}</Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
