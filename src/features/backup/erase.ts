import { TEMPORARY } from '@/config/temporary-files';
import { dropDraft } from '@/features/expenses/expense-draft';

import type { BackupContext } from './backup-context';

// Where Expo's modules leave their copies of receipts and PDFs.
const LIBRARY_CACHES = ['ImagePicker', 'ImageManipulator', 'Print'];

export function eraseDriveBackup({ remote, activity }: BackupContext): Promise<void> {
  return activity.run(() => remote.remove());
}

export function erasePhoneData({
  account,
  store,
  settings,
  backupState,
  services,
  activity,
}: BackupContext): Promise<void> {
  return activity.run(async () => {
    activity.enter('erasing');
    // Drive goes out of reach first, so that a wipe cut short cannot be backed up over the only copy.
    await account.forget();
    await backupState.reset();
    await dropDraft(services.keyValue);
    for (const folder of [TEMPORARY, ...LIBRARY_CACHES]) await services.cache.remove(folder);
    await store.erase();
    await settings.reset();
  });
}
