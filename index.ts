import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Paths } from 'expo-file-system';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { openExpoAuthSession } from '@/services/auth-session';
import { expoCrypto } from '@/services/crypto';
import { ExpoDatePicker } from '@/services/DatePicker';
import { expoDevice } from '@/services/device';
import { expoFileArea } from '@/services/files';
import { expoGoogleConfig } from '@/services/google-config';
import { expoSecrets } from '@/services/key-value';
import { expoPrinter } from '@/services/printer';
import { expoReceiptCamera } from '@/services/receipts';
import type { Services } from '@/services/services';
import { expoSharing } from '@/services/sharing';

import { App } from './app/App';

const services: Services = {
  documents: expoFileArea(Paths.document),
  cache: expoFileArea(Paths.cache),
  keyValue: AsyncStorage,
  secrets: expoSecrets,
  crypto: expoCrypto,
  device: expoDevice,
  camera: expoReceiptCamera,
  printer: expoPrinter,
  sharing: expoSharing,
  DatePicker: ExpoDatePicker,
  google: expoGoogleConfig(),
  openAuthSession: openExpoAuthSession,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
