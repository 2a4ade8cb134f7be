import type { Tire, Vehicle } from '../records';

export const SPARE = 'SPARE';

// A tractor with a three-axle trailer, on dual tires behind the steering axle.
export const USUAL_LAYOUT = { axles: 5, singleAxles: [1] };

const SINGLE_SLOTS = ['L', 'R'] as const;
const DUAL_SLOTS = ['LO', 'LI', 'RI', 'RO'] as const;

export type WheelSlot = (typeof SINGLE_SLOTS)[number] | (typeof DUAL_SLOTS)[number];

/** Front to back and left to right, then the spare. */
export function positionsOf({ axles, singleAxles }: Pick<Vehicle, 'axles' | 'singleAxles'>): string[] {
  const wheels = Array.from({ length: axles }, (_, index) => index + 1).flatMap((axle) =>
    (singleAxles.includes(axle) ? SINGLE_SLOTS : DUAL_SLOTS).map((slot) => `${axle}${slot}`),
  );
  return [...wheels, SPARE];
}

export function wheelOf(position: string): { axle: number; slot: WheelSlot } | undefined {
  return position === SPARE ? undefined : { axle: Number(position[0]), slot: position.slice(1) as WheelSlot };
}

export function tireAt(tires: readonly Tire[], vehicleId?: string, position?: string): Tire | undefined {
  return tires.find(
    (tire) => tire.status === 'in_use' && tire.vehicleId === vehicleId && tire.position === position,
  );
}

/** A tire on the vehicle in a position that the vehicle does not have. */
export function strandedTire(
  tires: readonly Tire[],
  vehicle: Pick<Vehicle, 'id' | 'axles' | 'singleAxles'>,
): Tire | undefined {
  const positions = positionsOf(vehicle);
  return tires.find((tire) => tire.vehicleId === vehicle.id && !positions.includes(tire.position ?? ''));
}
