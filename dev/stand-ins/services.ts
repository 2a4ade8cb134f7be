import AsyncStorage from '@react-native-async-storage/async-storage';

import { openExpoAuthSession } from '@/services/auth-session';
import { expoCrypto } from '@/services/crypto';
import { expoDevice } from '@/services/device';
import { expoReceiptCamera } from '@/services/receipts';
import type { Services } from '@/services/services';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileArea, databaseShelf, memoryShelf } from './files';
import { standInGoogleConfig } from './google-config';
import { browserPrinter, browserSharing } from './printing';
import { version } from '../../package.json';

export const SIGN_IN_RETURN_PATH = '/oauth2redirect';

const cache = browserFileArea(memoryShelf());
const secret = (key: string) => `secret.${key}`;

/** The real Expo services wherever they work in a browser, and stand-ins for the rest. */
export const browserServices: Services = {
  documents: browserFileArea(databaseShelf),
  cache,
  keyValue: AsyncStorage,
  secrets: {
    getItem: (key) => AsyncStorage.getItem(secret(key)),
    setItem: (key, value) => AsyncStorage.setItem(secret(key), value),
    removeItem: (key) => AsyncStorage.removeItem(secret(key)),
  },
  crypto: expoCrypto,
  device: {
    ...expoDevice,
    appVersion: version,
    openSettings: async () => alert('On a phone, this opens the system settings.'),
    themeSystemControls(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
  },
  camera: expoReceiptCamera,
  printer: browserPrinter(cache),
  sharing: browserSharing(cache),
  DatePicker: BrowserDatePicker,
  google: standInGoogleConfig(`${location.origin}/google`, location.origin + SIGN_IN_RETURN_PATH),
  openAuthSession: openExpoAuthSession,
};
