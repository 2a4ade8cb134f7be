import { Screen } from '@/components/ui/Screen';
import { BackupNotice } from '@/features/backup/components/BackupNotice';
import { HomeActions } from '@/features/home/components/HomeActions';
import { LastTrips } from '@/features/home/components/LastTrips';
import { OpenTrips } from '@/features/home/components/OpenTrips';
import { useHomeTrips } from '@/features/home/hooks/use-home-trips';
import { MonthCard } from '@/features/reports/components/MonthCard';
import { useMonthFigures } from '@/features/reports/hooks/use-month-figures';
import { NoTripsYet } from '@/features/trips/components/NoTripsYet';
import { VehicleFilter } from '@/features/vehicles/components/VehicleFilter';
import { useVehicleChoice } from '@/features/vehicles/hooks/use-vehicles';
import { useChosenMonth } from '@/providers/today';

export function HomeScreen() {
  const choice = useVehicleChoice();
  const [month, setMonth] = useChosenMonth();
  const figures = useMonthFigures({ month, vehicleId: choice.vehicleId });
  const trips = useHomeTrips(choice.vehicleId);
  const hasTrips = trips && trips.last.length > 0;
  return (
    <Screen
      tab
      title="Rendefrete"
      titleAction={<VehicleFilter {...choice} />}
      aside={figures && hasTrips ? <LastTrips {...trips} /> : undefined}
    >
      {figures && trips && (
        <>
          <MonthCard figures={figures} month={month} onMonth={setMonth} />
          <BackupNotice />
          {!hasTrips && <NoTripsYet />}
          {/* A driver's one open trip comes first. A fleet's many would bury the actions. */}
          {trips.open.length === 1 && <OpenTrips {...trips} />}
          <HomeActions {...trips} />
          {trips.open.length > 1 && <OpenTrips {...trips} />}
        </>
      )}
    </Screen>
  );
}
