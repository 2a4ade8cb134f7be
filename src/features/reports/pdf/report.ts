import type { Day } from '@/domain/calendar';
import { vehicleName } from '@/features/vehicles/vehicle-labels';
import { dotted } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import type { MonthScope } from '@/navigation/routes';
import type { Snapshot } from '@/storage/snapshot';

import type { Content } from './html';

export interface ReportContext {
  records: Snapshot;
  locale: Locale;
  today: Day;
  withPhotos: boolean;
}

export interface Report {
  subtitle: string;
  /** What tells this file from the others, such as its month and plate. */
  nameParts: (string | undefined)[];
  body: Content;
}

/** The heading and name of a month's report. A driver's only truck is named without being chosen. */
export function describeScope(
  { month, vehicleId }: MonthScope,
  { records, locale: { t, format } }: ReportContext,
) {
  const vehicle = records.vehicles.length === 1 ? records.vehicles[0] : records.vehicle(vehicleId);
  return {
    subtitle: dotted(format.period(month), vehicle ? vehicleName(vehicle) : t('vehicle.all')),
    nameParts: [month, vehicle?.plate],
  };
}
