import { showToast } from '@/components/ui/Toasts';
import type { RemoteBackup } from '@/domain/backup-policy';
import { dotted } from '@/i18n/format';
import { useLocale } from '@/i18n/locale';

import type { BackupContext } from '../backup-context';
import { BackupError } from '../backup-error';
import { countsLabel } from '../backup-labels';
import { useTypedConfirmation } from '../components/TypedConfirmation';
import { type Restored } from '../file/restore-backup';
import { restoreFromDrive, restoreFromFile } from '../restore';
import type { BackupWork } from './use-backup-work';
import { checkSize } from '../file/format';

export function useRestore({ run }: BackupWork) {
  const locale = useLocale();
  const { t, format } = locale;
  const confirm = useTypedConfirmation();

  const describe = ({ savedAt, counts, bytes }: RemoteBackup) =>
    dotted(format.moment(savedAt), counts && countsLabel(counts, locale), format.fileSize(bytes));

  function announce({ counts, missingPhotos }: Restored) {
    const text = t('backup.restored', { counts: countsLabel(counts, locale) });
    showToast(
      missingPhotos > 0
        ? { kind: 'warning', text: `${text} ${t('backup.missingPhotos', { count: missingPhotos })}` }
        : { kind: 'done', text },
    );
  }

  const ask = (backup: string, restore: (context: BackupContext) => Promise<Restored>) =>
    confirm({
      title: t('backup.restore'),
      text: t('backup.restoreText', { backup }),
      word: t('backup.restoreWord'),
      onConfirm: () => run((context) => restore(context).then(announce)),
    });

  return {
    describe,
    fromDrive: () =>
      run(async ({ remote, activity }) => {
        const found = await activity.run(() => remote.find());
        if (!found) throw new BackupError('noBackup');
        ask(describe(found), restoreFromDrive);
      }),
    fromFile: () =>
      run(async ({ services }) => {
        const file = await services.sharing.pickFile();
        if (!file) return;
        checkSize(file.size);
        ask(format.fileSize(file.size), (context) => restoreFromFile(context, file));
      }),
  };
}
