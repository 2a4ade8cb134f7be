import { Screen } from '@/components/ui/Screen';
import { CompareRow } from '@/features/fleet/components/CompareRow';
import { MonthBreakdown } from '@/features/reports/components/MonthBreakdown';
import { MonthCard } from '@/features/reports/components/MonthCard';
import { PdfRows } from '@/features/reports/components/PdfRows';
import { useMonthFigures } from '@/features/reports/hooks/use-month-figures';
import { VehicleFilter } from '@/features/vehicles/components/VehicleFilter';
import { useVehicleChoice } from '@/features/vehicles/hooks/use-vehicles';
import { useLocale } from '@/i18n/locale';
import { useChosenMonth } from '@/providers/today';

export function ReportsScreen() {
  const { t } = useLocale();
  const choice = useVehicleChoice();
  const [month, setMonth] = useChosenMonth();
  const scope = { month, vehicleId: choice.vehicleId };
  const figures = useMonthFigures(scope);
  return (
    <Screen
      tab
      title={t('tab.reports')}
      titleAction={<VehicleFilter {...choice} />}
      aside={
        figures && (
          <>
            <CompareRow month={month} />
            <PdfRows scope={scope} />
          </>
        )
      }
    >
      {figures && <MonthCard figures={figures} month={month} onMonth={setMonth} />}
      {figures && <MonthBreakdown totals={figures.totals} />}
    </Screen>
  );
}
