import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';
import { useRuntime, useSaved } from '@/providers/runtime';

import { DriveCard } from './DriveCard';
import { FileCopyCard } from './FileCopyCard';
import { PausedBackup } from './PausedBackup';
import { WorkStatus } from './WorkStatus';
import { useBackupWork } from '../hooks/use-backup-work';

export function BackupSettings() {
  const { t } = useLocale();
  const work = useBackupWork();
  const navigation = useAppNavigation();
  const { problem, paused } = useSaved(useRuntime().backupState);
  const isDamaged = [problem, paused?.reason, work.problem].includes('damaged');
  return (
    <Screen
      title={t('backup.title')}
      aside={<FileCopyCard {...work} />}
      footer={(work.activity ?? work.failure) && <WorkStatus {...work} />}
    >
      <PausedBackup {...work} />
      {isDamaged && (
        <Button
          icon="medkit-outline"
          label={t('recovery.open')}
          onPress={() => navigation.navigate('Recovery')}
          testID="action.recovery"
        />
      )}
      <DriveCard {...work} />
    </Screen>
  );
}
