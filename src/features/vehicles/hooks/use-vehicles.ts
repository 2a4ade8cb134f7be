import { useState } from 'react';

import type { Vehicle } from '@/domain/records';
import { useRecords } from '@/providers/use-records';

export function useVehicles(): Vehicle[] | undefined {
  return useRecords(['vehicles'], (records) => records.vehicles);
}

export type VehicleChoice = ReturnType<typeof useVehicleChoice>;

/** One vehicle or all. A choice that has since been deleted reads as all. */
export function useVehicleChoice() {
  const vehicles = useVehicles() ?? [];
  const [chosenId, choose] = useState('');
  return { vehicles, vehicleId: vehicles.find(({ id }) => id === chosenId)?.id, choose };
}
