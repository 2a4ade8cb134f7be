import type { Option } from '@/components/ui/Select';
import { LIMITS } from '@/domain/limits';
import type { Vehicle } from '@/domain/records';
import { dotted } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';

export function vehicleName(vehicle: Vehicle | undefined): string {
  return dotted(vehicle?.plate, vehicle?.nickname);
}

/** Vehicles in service, and an archived one only where a record already has it. */
export function vehicleOptions(vehicles: readonly Vehicle[], currentId?: string): Option[] {
  return vehicles
    .filter(({ id, archived }) => !archived || id === currentId)
    .map((vehicle) => ({ value: vehicle.id, label: vehicleName(vehicle) }));
}

export function axleOptions({ t }: Pick<Locale, 't'>): Option[] {
  return Array.from({ length: LIMITS.maxAxles - LIMITS.minAxles + 1 }, (_, index) => {
    const axles = LIMITS.minAxles + index;
    return { value: String(axles), label: t('vehicle.axleCount', { axles }) };
  });
}
