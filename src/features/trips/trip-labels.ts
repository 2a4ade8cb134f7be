import type { Fact } from '@/components/ui/Figures';
import type { Cents } from '@/domain/money';
import type { Trip, Vehicle } from '@/domain/records';
import { shortOfMinimum, tripBalance, tripDistance } from '@/domain/trip-figures';
import { vehicleName } from '@/features/vehicles/vehicle-labels';
import type { Locale } from '@/i18n/locale';

/** A loss is named as well as coloured. */
export function profitLabel(profit: Cents, { t }: Pick<Locale, 't'>): string {
  return t(profit < 0 ? 'figure.loss' : 'figure.profit');
}

export function tripDates({ startDate, endDate, status }: Trip, { format }: Locale): string {
  if (status !== 'finished' || !endDate || endDate === startDate) return format.day(startDate);
  return `${format.shortDay(startDate)} – ${format.day(endDate)}`;
}

export function distanceLabel(trip: Trip, { t, format }: Locale): string {
  const distance = tripDistance(trip);
  return distance?.planned
    ? t('trip.plannedDistance', { km: format.km(distance.km) })
    : format.km(distance?.km);
}

export function commissionTerms(trip: Trip, { t, format }: Locale): string {
  return t(`commission.of.${trip.commissionBase ?? 'freight'}`, {
    percent: format.percent(trip.commissionPercent),
  });
}

export function balanceLabel(trip: Trip, { t, format }: Locale): string {
  const balance = tripBalance(trip);
  if (balance < 0) return t('balance.toReturn');
  if (balance === 0 || trip.status !== 'finished') return t('balance.label');
  return trip.balanceReceivedOn
    ? t('balance.receivedOn', { day: format.day(trip.balanceReceivedOn) })
    : t('balance.toReceive');
}

export function minimumWarning(
  freightAmount: Cents | undefined,
  minFreightRef: Cents | undefined,
  { t, format }: Locale,
) {
  const shortfall = freightAmount === undefined ? 0 : shortOfMinimum({ freightAmount, minFreightRef });
  if (shortfall === 0) return undefined;
  return t('trip.belowMinimum', { shortfall: format.money(shortfall), minimum: format.money(minFreightRef) });
}

export function advanceWarning(
  freightAmount: Cents | undefined,
  advanceAmount: Cents | undefined,
  { t, format }: Locale,
) {
  const balance =
    freightAmount === undefined ? 0 : tripBalance({ freightAmount, advanceAmount: advanceAmount ?? 0 });
  return balance < 0 ? t('balance.advanceTooLarge', { amount: format.money(-balance) }) : undefined;
}

/** A trip's header data, for its screen and its PDF. */
export function tripFacts(trip: Trip, vehicle: Vehicle | undefined, { t, format }: Locale): Fact[] {
  const known = (value: number | undefined, show: (value: number) => string) =>
    value !== undefined && show(value);
  return [
    [t('vehicle.label'), vehicleName(vehicle)],
    [t('trip.driver'), trip.driverName],
    [t('trip.client'), trip.clientName],
    [t('trip.cargo'), trip.cargoDescription],
    [t('trip.weight'), known(trip.cargoWeightKg, format.kg)],
    [t('trip.pricePerTonne'), known(trip.pricePerTonne, format.money)],
    [t('trip.minimum'), known(trip.minFreightRef, format.money)],
    [t('trip.plannedKm'), known(trip.plannedKm, format.km)],
    [t('trip.startOdometer'), known(trip.startOdometer, format.km)],
    [t('trip.endOdometer'), known(trip.endOdometer, format.km)],
  ];
}
