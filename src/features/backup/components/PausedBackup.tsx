import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/locale';
import { useRuntime, useSaved } from '@/providers/runtime';

import { backUp } from '../back-up';
import { useTypedConfirmation } from './TypedConfirmation';
import type { BackupWork } from '../hooks/use-backup-work';
import { useRestore } from '../hooks/use-restore';

export function PausedBackup(work: BackupWork) {
  const { t } = useLocale();
  const { paused } = useSaved(useRuntime().backupState);
  const restore = useRestore(work);
  const confirm = useTypedConfirmation();
  if (!paused) return null;

  const backup = restore.describe(paused.remote);
  const askToReplace = () =>
    confirm({
      title: t('backup.replace'),
      text: t('backup.replaceText', { backup }),
      word: t('backup.replaceWord'),
      onConfirm: () => work.run((context) => backUp(context, paused.remote)),
    });

  return (
    <Card look="warning" title={t('backup.paused')} testID="card.paused">
      <Text>{t(`backup.pausedBecause.${paused.reason}`)}</Text>
      <Text variant="strong">{backup}</Text>
      <Button
        variant="primary"
        label={t('backup.restoreDrive')}
        disabled={work.isBusy}
        onPress={restore.fromDrive}
        testID="action.restore"
      />
      <Button
        variant="danger"
        label={t('backup.replace')}
        disabled={work.isBusy}
        onPress={askToReplace}
        testID="action.replaceBackup"
      />
    </Card>
  );
}
