import { GroupLabel } from '@/components/ui/Card';
import { RowCard } from '@/components/ui/Row';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation, type MonthScope } from '@/navigation/routes';

export function PdfRows({ scope }: { scope: MonthScope }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <>
      <GroupLabel>{t('reports.pdfs')}</GroupLabel>
      <RowCard
        main
        icon="document-text-outline"
        title={t('pdf.title.monthly')}
        hint={t('pdf.hint.monthly')}
        onPress={() => navigation.navigate('Pdf', { kind: 'monthly', ...scope })}
        testID="action.monthlyPdf"
      />
      <RowCard
        icon="document-outline"
        title={t('pdf.title.freight')}
        hint={t('pdf.hint.freight')}
        onPress={() => navigation.navigate('FreightChoice', scope)}
        testID="action.freightPdf"
      />
      <RowCard
        icon="disc-outline"
        title={t('pdf.title.tires')}
        hint={t('pdf.hint.tires')}
        onPress={() => navigation.navigate('Pdf', { kind: 'tires', ...scope })}
        testID="action.tirePdf"
      />
    </>
  );
}
