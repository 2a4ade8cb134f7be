import { TireActionSheet } from '@/features/tires/components/TireActionSheet';
import { useActionOpening } from '@/features/tires/hooks/use-action-opening';
import type { ScreenProps } from '@/navigation/routes';

export function TireActionScreen({ route }: ScreenProps<'TireAction'>) {
  const opening = useActionOpening(route.params);
  return opening && <TireActionSheet {...opening} />;
}
