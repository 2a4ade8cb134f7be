import { Notice } from '@/components/ui/Notice';
import { FAILURES_BEFORE_NOTICE } from '@/domain/backup-policy';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';
import { useRuntime, useSaved } from '@/providers/runtime';

/** Tells Home that the records are no longer being backed up. */
export function BackupNotice() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { paused, problem, failuresInARow } = useSaved(useRuntime().backupState);
  // A lost sign-in is not retried, so it would never reach three failures.
  const isFailing = problem && (problem === 'signIn' || failuresInARow >= FAILURES_BEFORE_NOTICE);
  if (!paused && !isFailing) return null;
  return (
    <Notice
      kind="warning"
      text={isFailing ? `${t('backup.failing')} ${t(`backup.problem.${problem}`)}` : t('backup.pausedNotice')}
      action={{
        label: t('backup.open'),
        onPress: () => navigation.navigate('Backup'),
        testID: 'action.openBackup',
      }}
      testID="notice.backup"
    />
  );
}
