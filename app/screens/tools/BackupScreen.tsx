import { Screen } from '@/components/ui/Screen';
import { DriveCard } from '@/features/backup/components/DriveCard';
import { FileCopyCard } from '@/features/backup/components/FileCopyCard';
import { PausedBackup } from '@/features/backup/components/PausedBackup';
import { WorkStatus } from '@/features/backup/components/WorkStatus';
import { useBackupWork } from '@/features/backup/hooks/use-backup-work';
import { useLocale } from '@/i18n/locale';

export function BackupScreen() {
  const { t } = useLocale();
  const work = useBackupWork();
  return (
    <Screen
      title={t('backup.title')}
      aside={<FileCopyCard {...work} />}
      footer={(work.activity ?? work.failure) && <WorkStatus {...work} />}
    >
      <PausedBackup {...work} />
      <DriveCard {...work} />
    </Screen>
  );
}
