import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/i18n/locale';

import { useBackupWork } from '../hooks/use-backup-work';
import { DriveCard } from './DriveCard';
import { FileCopyCard } from './FileCopyCard';
import { PausedBackup } from './PausedBackup';
import { WorkStatus } from './WorkStatus';

export function BackupSettings() {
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
