import { Progress } from '@/components/ui/Bar';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/i18n/locale';

import type { BackupWork } from '../hooks/use-backup-work';

export function WorkStatus({ activity, failure }: BackupWork) {
  const { t } = useLocale();
  if (activity) return <Progress label={t(`backup.stage.${activity.stage}`)} done={activity.done} />;
  return failure ? <Notice kind="error" text={failure} testID="notice.failure" /> : null;
}
