import type { Day } from '@/domain/calendar';
import { doubtAbout, type Reading } from '@/domain/odometer';
import { useLocale } from '@/i18n/locale';
import { useRecords } from '@/providers/use-records';
import { latestOdometer, readingsBefore } from '@/storage/queries/odometer';

interface TypedOdometer {
  vehicleId: string | undefined;
  day: Day | undefined;
  km: number | undefined;
  /** The record being edited, whose stored readings do not count. */
  recordId?: string;
  /** An earlier reading of that same record. */
  since?: Partial<Reading>;
}

/** The hint and the warning of an odometer input. */
export function useOdometerAdvice({ vehicleId, day, km, recordId, since }: TypedOdometer) {
  const { t, format } = useLocale();
  const checkedDay = km === undefined ? undefined : day;
  const stored = useRecords(
    ['odometer', vehicleId, checkedDay, recordId],
    async (records) => ({
      latest: vehicleId ? await latestOdometer(records, vehicleId) : undefined,
      readings: vehicleId && checkedDay ? await readingsBefore(records, vehicleId, checkedDay, recordId) : [],
    }),
    { onlyAHint: true },
  );

  const own = since?.day && since.km !== undefined ? [{ day: since.day, km: since.km }] : [];
  const doubt =
    stored && day && km !== undefined ? doubtAbout({ day, km }, [...stored.readings, ...own]) : undefined;
  const shown = (reading: Reading) => ({ km: format.km(reading.km), day: format.day(reading.day) });
  return {
    hint: stored?.latest && t('odometer.latest', shown(stored.latest)),
    warning: doubt && t(`odometer.${doubt.kind}`, shown(doubt.earlier)),
  };
}
