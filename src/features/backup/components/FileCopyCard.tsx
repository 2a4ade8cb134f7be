import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { useLocale } from '@/i18n/locale';

import { shareBackup } from '../back-up';
import type { BackupContext } from '../backup-context';
import type { BackupWork } from '../hooks/use-backup-work';
import { useRestore } from '../hooks/use-restore';

export function FileCopyCard(work: BackupWork) {
  const { t } = useLocale();
  const restore = useRestore(work);

  async function share(context: BackupContext) {
    const count = await shareBackup(context);
    if (count > 0) showToast({ kind: 'warning', text: t('backup.missingPhotos', { count }) });
  }

  return (
    <Card title={t('backup.fileTitle')}>
      <Text variant="hint">{t('backup.fileAbout')}</Text>
      <Button
        icon="share-social-outline"
        label={t('backup.shareFile')}
        disabled={work.isBusy}
        onPress={() => work.run(share)}
        testID="action.shareBackup"
      />
      <Button
        icon="folder-open-outline"
        label={t('backup.restoreFile')}
        disabled={work.isBusy}
        onPress={restore.fromFile}
        testID="action.restoreFile"
      />
    </Card>
  );
}
