import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/Confirm';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation } from '@/navigation/routes';
import { useRuntime, useSaved } from '@/providers/runtime';

import type { BackupContext } from '../backup-context';
import { failureText } from '../backup-labels';
import { eraseDriveBackup, erasePhoneData } from '../erase';
import { useTypedConfirmation } from './TypedConfirmation';
import { WorkStatus } from './WorkStatus';
import { useBackupWork } from '../hooks/use-backup-work';

export function EraseData() {
  const locale = useLocale();
  const { t } = locale;
  const { settings, queries } = useRuntime();
  const navigation = useAppNavigation();
  const work = useBackupWork();
  const confirm = useConfirm();
  const confirmByTyping = useTypedConfirmation();
  const { driveConnected, lastBackupAt } = useSaved(settings);
  const [alsoDrive, setAlsoDrive] = useState(false);

  async function wipePhone(context: BackupContext) {
    await erasePhoneData(context);
    queries.removeQueries();
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  const askAfterDriveFailed = (error: unknown) =>
    confirm({
      title: t('erase.driveFailed'),
      text: `${failureText(error, locale)} ${t('erase.driveFailedText')}`,
      choices: [{ label: t('erase.phoneOnly'), run: () => work.run(wipePhone) }],
    });

  // Drive goes first, because the wipe takes the tokens with it.
  const erase = (context: BackupContext) =>
    alsoDrive
      ? eraseDriveBackup(context).then(() => wipePhone(context), askAfterDriveFailed)
      : wipePhone(context);

  const ask = () =>
    confirmByTyping({
      title: t('erase.action'),
      text: t(alsoDrive ? 'erase.confirmWithDrive' : 'erase.confirm'),
      word: t('erase.word'),
      onConfirm: () => work.run(erase),
    });

  return (
    <Screen title={t('erase.title')} footer={<WorkStatus {...work} />}>
      <Card look="loss">
        <Text>{t('erase.about')}</Text>
        {driveConnected && (
          <Toggle
            label={t('erase.alsoDrive')}
            value={alsoDrive}
            onChange={setAlsoDrive}
            testID="field.alsoDrive"
          />
        )}
        {!driveConnected && lastBackupAt !== undefined && (
          <Text variant="hint">{t('erase.connectFirst')}</Text>
        )}
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('erase.action')}
          disabled={work.isBusy}
          onPress={ask}
          testID="action.erase"
        />
      </Card>
      <Button
        label={t('erase.copyFirst')}
        disabled={work.isBusy}
        onPress={() => navigation.navigate('Backup')}
      />
    </Screen>
  );
}
