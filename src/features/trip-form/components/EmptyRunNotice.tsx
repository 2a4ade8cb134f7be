import { Notice } from '@/components/ui/Notice';
import type { EmptyRun } from '@/domain/odometer';
import { useLocale } from '@/i18n/locale';

interface EmptyRunNoticeProps {
  run: EmptyRun | undefined;
  onCount: (startOdometer: number) => void;
}

export function EmptyRunNotice({ run, onCount }: EmptyRunNoticeProps) {
  const { t, format } = useLocale();
  if (!run) return null;
  return (
    <Notice
      kind="info"
      text={t('odometer.emptyRun', { km: format.km(run.km) })}
      action={{
        label: t('odometer.countEmptyRun'),
        onPress: () => onCount(run.from),
        testID: 'action.countEmptyKm',
      }}
      testID="notice.emptyKm"
    />
  );
}
