import type { Vehicle } from '@/domain/records';
import type { TireRefusal } from '@/domain/tires/actions';
import type { TireGroup, TireStep } from '@/domain/tires/figures';
import { wheelOf } from '@/domain/tires/positions';
import { vehicleName } from '@/features/vehicles/vehicle-labels';
import { dotted } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';

export function positionName(position: string, { t }: Locale): string {
  const wheel = wheelOf(position);
  return wheel ? t('tire.wheel', { axle: wheel.axle, slot: t(`tire.slot.${wheel.slot}`) }) : t('tire.spare');
}

export function groupTitle(place: TireGroup['place'], { t }: Locale): string {
  return typeof place === 'string' ? t(`tire.status.${place}`) : vehicleName(place);
}

export function stepDetails({ event }: TireStep, vehicles: readonly Vehicle[], locale: Locale): string {
  if (!event) return '';
  const { vehicleId, fromVehicleId = vehicleId, fromPosition, toPosition, odometer } = event;
  const place = (id?: string, position?: string) =>
    position && dotted(vehicles.find((vehicle) => vehicle.id === id)?.plate, positionName(position, locale));
  const isSameVehicle = fromPosition && fromVehicleId === vehicleId;
  const way = [place(fromVehicleId, fromPosition), place(isSameVehicle ? undefined : vehicleId, toPosition)];
  return dotted(
    way.filter(Boolean).join(' → '),
    odometer !== undefined && locale.format.km(odometer),
    event.note,
  );
}

export function refusalText(refusal: TireRefusal, { t, format }: Locale): string {
  return t(`tire.refused.${refusal.refused}`, {
    tire: 'tire' in refusal ? refusal.tire.fireNumber : '',
    day: 'day' in refusal ? format.day(refusal.day) : '',
    km: 'minimum' in refusal ? format.km(refusal.minimum) : '',
  });
}
