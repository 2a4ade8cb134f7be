import { PdfSheet } from '@/features/reports/components/PdfSheet';
import type { ScreenProps } from '@/navigation/routes';

export function PdfScreen({ route }: ScreenProps<'Pdf'>) {
  return <PdfSheet request={route.params} />;
}
