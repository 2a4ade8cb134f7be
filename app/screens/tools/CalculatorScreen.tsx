import { USUAL_LAYOUT } from '@/domain/tires/positions';
import { Calculator } from '@/features/calculator/components/Calculator';
import { useRecordsOnce } from '@/providers/use-records';

export function CalculatorScreen() {
  const axles = useRecordsOnce(
    ({ vehicles }) => (vehicles.find(({ archived }) => !archived) ?? USUAL_LAYOUT).axles,
  );
  return axles !== undefined && <Calculator usualAxles={axles} />;
}
