import { recentConsumption, recentDays } from '@/domain/recent';
import { totalsOf } from '@/domain/totals';
import { suggestedReserve } from '@/domain/truck-costs';
import { useToday } from '@/providers/today';
import { useRecords } from '@/providers/use-records';
import { latestOdometer } from '@/storage/queries/odometer';
import { lastTwelveMonths, vehicleHistory } from '@/storage/queries/vehicle-history';

export type VehiclePage = NonNullable<ReturnType<typeof useVehiclePage>>;

export function useVehiclePage(vehicleId: string) {
  const today = useToday();
  return useRecords(['vehicle-page', vehicleId, today], async (records) => {
    const vehicle = records.vehicle(vehicleId);
    if (!vehicle) return null;
    const year = await lastTwelveMonths(records, vehicleId, today);
    return {
      vehicle,
      totals: totalsOf(year.summaries),
      months: year.months.map((month, index) => ({
        month,
        profit: totalsOf(year.summaries.slice(index, index + 1)).profit,
      })),
      reservePerKm: suggestedReserve(year),
      consumption: recentConsumption(await vehicleHistory(records, vehicleId, recentDays(today)), today),
      odometer: await latestOdometer(records, vehicleId),
    };
  });
}
