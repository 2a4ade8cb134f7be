import { Button } from '@/components/ui/Button';
import { Card, Heading } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Figures';
import { Spread } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { BACKUP_SCHEDULES } from '@/domain/settings';
import { SettingChoice } from '@/features/settings/components/Preferences';
import { useLocale } from '@/i18n/locale';
import { useRuntime, useSaved } from '@/providers/runtime';

import { backUp } from '../back-up';
import { connect, disconnect } from '../connection';
import type { BackupWork } from '../hooks/use-backup-work';
import { useRestore } from '../hooks/use-restore';

const TITLE = 'Google Drive';
const TONES = { ok: 'gain', failed: 'warning', paused: 'warning', none: 'muted' } as const;

export function DriveCard(work: BackupWork) {
  const { t, format } = useLocale();
  const runtime = useRuntime();
  const { driveConnected, lastBackupAt, lastBackupStatus } = useSaved(runtime.settings);
  const { problem, paused, bytes, missingPhotos = 0 } = useSaved(runtime.backupState);
  const restore = useRestore(work);
  const { run, isBusy } = work;

  if (!runtime.services.google) {
    return (
      <Card title={TITLE}>
        <Text variant="hint">{t('backup.problem.notSetUp')}</Text>
      </Card>
    );
  }

  const problemNotice = problem && (
    <Notice kind="error" text={t(`backup.problem.${problem}`)} testID="notice.backupProblem" />
  );
  if (!driveConnected) {
    return (
      <Card title={TITLE}>
        <Text variant="hint">{t('backup.driveAbout')}</Text>
        {problemNotice}
        <Button
          variant="primary"
          icon="logo-google"
          label={t('backup.connect')}
          disabled={isBusy}
          onPress={() => run(connect)}
          testID="action.connectDrive"
        />
      </Card>
    );
  }

  const status = paused && lastBackupStatus !== 'failed' ? 'paused' : lastBackupStatus;
  return (
    <Card testID="card.drive">
      <Spread>
        <Heading>{TITLE}</Heading>
        <Pill tone={TONES[status]} label={t(`backup.status.${status}`)} testID="figure.backupStatus" />
      </Spread>
      {problemNotice}
      <Facts
        facts={[
          [t('backup.last'), lastBackupAt && format.moment(lastBackupAt)],
          [t('backup.size'), lastBackupAt && bytes !== undefined && format.fileSize(bytes)],
        ]}
      />
      {missingPhotos > 0 && (
        <Notice kind="warning" text={t('backup.missingPhotos', { count: missingPhotos })} />
      )}
      {!paused && (
        <Button
          variant="primary"
          icon="cloud-upload-outline"
          label={t('backup.now')}
          disabled={isBusy}
          onPress={() => run((context) => backUp(context))}
          testID="action.backUpNow"
        />
      )}
      <SettingChoice
        name="backupSchedule"
        hint={t('backup.scheduleHint')}
        options={BACKUP_SCHEDULES.map((value) => ({ value, label: t(`backup.schedule.${value}`) }))}
      />
      {!paused && (
        <Button
          icon="cloud-download-outline"
          label={t('backup.restoreDrive')}
          disabled={isBusy}
          onPress={restore.fromDrive}
          testID="action.restore"
        />
      )}
      <Button
        variant="quiet"
        label={t('backup.disconnect')}
        disabled={isBusy}
        onPress={() => run(disconnect)}
        testID="action.disconnectDrive"
      />
    </Card>
  );
}
