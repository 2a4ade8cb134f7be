import Constants from 'expo-constants';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Settings } from '@/domain/settings';

export interface Device {
  appVersion: string;
  language(): string | undefined;
  openSettings(): Promise<void>;
  /** A short buzz, so that a save can be felt without looking. */
  confirmByTouch(): void;
  /** Makes the keyboard and the system's own pickers follow the app's theme. */
  themeSystemControls(theme: Settings['theme']): void;
  paintBackground(color: string): void;
  hideSplash(): void;
}

// A phone without a vibration motor, say, is no reason to disturb the user.
const ignore = () => undefined;

export const expoDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  language: () => getLocales()[0].languageCode ?? undefined,
  openSettings,
  confirmByTouch: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  themeSystemControls: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  paintBackground: (color) => void setBackgroundColorAsync(color).catch(ignore),
  hideSplash: hide,
};
