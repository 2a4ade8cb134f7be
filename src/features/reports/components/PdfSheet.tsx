import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Progress } from '@/components/ui/Bar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Toggle } from '@/components/ui/Toggle';
import { useLocale } from '@/i18n/locale';
import { useAppNavigation, type ReportRequest } from '@/navigation/routes';
import { useRuntime } from '@/providers/runtime';
import { useRecordsOnce } from '@/providers/use-records';
import { requireTripLog } from '@/storage/queries/trips';

import { usePdf } from '../hooks/use-pdf';

export function PdfSheet({ request }: { request: ReportRequest }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const [withPhotos, setWithPhotos] = useState(false);
  const { path, error, isWorking, done, retry } = usePdf(request, withPhotos);
  const hasPhotos = useRecordsOnce(
    async (records) =>
      request.kind === 'freight' &&
      (await requireTripLog(records, request.trip)).expenses.some(({ photoPath }) => photoPath),
  );

  function outcome() {
    if (isWorking) return <Progress label={t('pdf.working')} done={done} />;
    if (error)
      return (
        <Notice
          kind="error"
          text={t('pdf.failed', { reason: error.message })}
          action={{ label: t('common.retry'), onPress: retry }}
          testID="notice.pdfFailed"
        />
      );
    if (path) return <ReadyPdf path={path} />;
    return (
      <EmptyState
        icon="document-outline"
        title={t('pdf.nothing')}
        text={t(request.kind === 'tires' ? 'pdf.noTires' : 'pdf.emptyMonth')}
      />
    );
  }

  return (
    <Sheet title={t(`pdf.title.${request.kind}`)} onClose={navigation.goBack}>
      {hasPhotos && (
        <Toggle
          label={t('pdf.withPhotos')}
          value={withPhotos}
          onChange={setWithPhotos}
          testID="field.withPhotos"
        />
      )}
      {outcome()}
    </Sheet>
  );
}

function ReadyPdf({ path }: { path: string }) {
  const { t } = useLocale();
  const { printer, sharing } = useRuntime().services;
  const { mutate, error, isPending } = useMutation({ mutationFn: (open: () => Promise<void>) => open() });
  return (
    <>
      <EmptyState
        icon="document-text-outline"
        title={t('pdf.ready')}
        text={path.slice(path.lastIndexOf('/') + 1)}
      />
      {error && <Notice kind="error" text={t('pdf.openFailed', { reason: error.message })} />}
      <Button
        icon="eye-outline"
        label={t('pdf.preview')}
        disabled={isPending}
        onPress={() => mutate(() => printer.preview(path))}
        testID="action.preview"
      />
      <Button
        variant="primary"
        icon="share-social-outline"
        label={t('pdf.share')}
        disabled={isPending}
        onPress={() => mutate(() => sharing.share(path, 'pdf'))}
        testID="action.share"
      />
    </>
  );
}
