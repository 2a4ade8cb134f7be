import type { ComponentType } from 'react';

import type { OpenAuthSession } from './auth-session';
import type { CryptoService } from './crypto';
import type { DatePickerProps } from './DatePicker';
import type { Device } from './device';
import type { FileArea } from './files';
import type { GoogleConfig } from './google-config';
import type { KeyValue } from './key-value';
import type { Printer } from './printer';
import type { ReceiptCamera } from './receipts';
import type { Sharing } from './sharing';

/** All that the app needs from a device. The entry point hands it to the root component. */
export interface Services {
  documents: FileArea;
  cache: FileArea;
  keyValue: KeyValue;
  secrets: KeyValue;
  crypto: CryptoService;
  device: Device;
  camera: ReceiptCamera;
  printer: Printer;
  sharing: Sharing;
  DatePicker: ComponentType<DatePickerProps>;
  google: GoogleConfig | undefined;
  openAuthSession: OpenAuthSession;
}
