import type { RecordCounts } from '@/domain/backup-policy';
import type { Locale } from '@/i18n/locale';

import { BackupError, problemOf } from './backup-error';

export function countsLabel({ trips, expenses, vehicles }: RecordCounts, { t, format }: Locale): string {
  const counted = (count: number) => ({ count, shown: format.digits(count) });
  return [
    t('backup.trips', counted(trips)),
    t('backup.expenses', counted(expenses)),
    t('backup.vehicles', counted(vehicles)),
  ].join(', ');
}

export function failureText(error: unknown, { t }: Locale): string {
  return t(`backup.problem.${problemOf(error)}`, { place: error instanceof BackupError ? error.place : '' });
}
