import { checked, day, flag, money, number, option, required, text } from '@/components/form/rules';
import type { TypedForm, Values } from '@/components/form/use-typed-form';
import type { Day } from '@/domain/calendar';
import type { TripInput } from '@/domain/changes/trip-changes';
import { STATE_PATTERN } from '@/domain/limits';
import { startOdometerAfter } from '@/domain/odometer';
import type { CommissionBase, Trip } from '@/domain/records';

const state = checked<string>(
  { read: (typed) => ({ value: typed.trim().toUpperCase() }), show: (value) => value },
  (value, { t }) => !STATE_PATTERN.test(value) && t('trip.badState'),
);

export const COMMISSION_RULES = {
  commissionPercent: number('percent'),
  commissionBase: required(option<CommissionBase>()),
};

export const ENDING_RULES = {
  freightAmount: required(money),
  endDate: day,
  endOdometer: number('odometer'),
  balanceReceived: flag,
  balanceReceivedOn: day,
};

export const TRIP_RULES = {
  vehicleId: required(option()),
  origin: required(text()),
  originState: state,
  destination: required(text()),
  destinationState: state,
  startDate: day,
  plannedKm: number('km'),
  startOdometer: number('odometer'),
  advanceAmount: money,
  clientName: text(),
  cargoDescription: text(),
  cargoWeightKg: number('kg'),
  pricePerTonne: money,
  driverName: text(),
  finished: flag,
  ...COMMISSION_RULES,
  ...ENDING_RULES,
};

export type TripValues = Values<typeof TRIP_RULES>;
export type TripFormState = TypedForm<typeof TRIP_RULES>;

/** What a new trip takes from its vehicle's last one. */
export function carriedOver(last: Trip | undefined, startDate: Day) {
  return {
    origin: last?.destination,
    originState: last?.destinationState ?? '',
    startOdometer: startOdometerAfter(last, startDate),
    driverName: last?.driverName,
    commissionPercent: last?.commissionPercent,
    commissionBase: last?.commissionBase ?? 'freight',
  } satisfies Partial<TripValues>;
}

export function valuesOfTrip(trip: Partial<TripInput> & { startDate: Day }): Partial<TripValues> {
  const endDate = trip.endDate ?? trip.startDate;
  return {
    ...trip,
    advanceAmount: trip.advanceAmount || undefined,
    commissionBase: trip.commissionBase ?? 'freight',
    finished: trip.status === 'finished',
    endDate,
    // A past trip copied from the notebook counts as paid unless the user says otherwise.
    balanceReceived: trip.status === undefined || trip.balanceReceivedOn !== undefined,
    balanceReceivedOn: trip.balanceReceivedOn ?? endDate,
  };
}

export function endingOf({ balanceReceived, ...values }: Values<typeof ENDING_RULES>) {
  const { freightAmount, endDate, endOdometer } = values;
  const balanceReceivedOn = balanceReceived ? values.balanceReceivedOn : undefined;
  return { status: 'finished' as const, freightAmount, endDate, endOdometer, balanceReceivedOn };
}

export function inputOf(values: TripValues, base: Partial<TripInput>): TripInput {
  const { finished, balanceReceived, advanceAmount = 0, commissionBase, ...typed } = values;
  const noArrival = base.endDate ? {} : { endDate: undefined, endOdometer: undefined };
  const notEnded = { status: base.status ?? 'open', balanceReceivedOn: base.balanceReceivedOn, ...noArrival };
  return {
    ...typed,
    advanceAmount,
    commissionBase: typed.commissionPercent === undefined ? undefined : commissionBase,
    minFreightRef: base.minFreightRef,
    ...(finished ? endingOf(values) : notEnded),
  };
}
