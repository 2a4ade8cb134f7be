import { once } from 'node:events';
import { createServer } from 'node:http';

import { NO_BACKUP_YET } from '@/domain/backup-policy';
import { defaultSettings } from '@/domain/settings';
import { BackupActivity } from '@/features/backup/backup-activity';
import { DriveStore } from '@/features/backup/drive/drive-store';
import { GoogleAccount } from '@/features/backup/drive/google-account';
import { SavedValue } from '@/storage/saved-value';

import { PhoneFiles } from './phone-files';
import { openStore } from './store';
import { FakeGoogle } from '../../dev/server/google/fake-google';
import { memoryKeyValue, nodeAccountServices } from '../../dev/stand-ins/node-services';

/** The stand-in for Google on a free loopback port. */
export async function startGoogle() {
  const google = new FakeGoogle();
  const server = createServer(google.serve).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(google, {
    url: `http://127.0.0.1:${server.address().port}/google`,
    stop: () => server.close().closeAllConnections(),
  });
}

/** The app's real backup code with no screens, as one phone. */
export async function aPhone(
  googleUrl,
  { documents = new PhoneFiles(), cache = new PhoneFiles(), timeoutMs = 30_000 } = {},
) {
  const services = { ...nodeAccountServices(googleUrl), documents, cache, keyValue: memoryKeyValue() };
  const account = new GoogleAccount(services, { timeoutMs, backOffMs: 1 });
  return {
    services,
    account,
    store: openStore(documents),
    settings: await SavedValue.load(services.keyValue, 'settings', defaultSettings('pt')),
    backupState: await SavedValue.load(services.keyValue, 'backup', NO_BACKUP_YET),
    remote: new DriveStore(account, cache),
    activity: new BackupActivity(),
  };
}
