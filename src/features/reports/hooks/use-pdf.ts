import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { PDF_FOLDER } from '@/config/temporary-files';
import { useLocale } from '@/i18n/locale';
import type { ReportRequest } from '@/navigation/routes';
import { useRuntime } from '@/providers/runtime';
import { useToday } from '@/providers/today';
import { DamagedRecordsError } from '@/storage/errors';
import { TurnQueue } from '@/storage/turn-queue';

import { buildReport } from '../pdf/build-report';

// The printer tells nothing of its own progress, so the bar moves by stages.
const STAGES = { reading: 0.15, printing: 0.6 };

// Each PDF clears the last one away, so two must not be made at once.
const printing = new TurnQueue();

/** Makes a PDF. Its `path` is null when there is nothing to report. */
export function usePdf(request: ReportRequest, withPhotos: boolean) {
  const { store, services } = useRuntime();
  const locale = useLocale();
  const today = useToday();
  const [done, setDone] = useState(0);

  async function make() {
    setDone(STAGES.reading);
    const report = await store.hold((records) =>
      buildReport(request, { records, locale, today, withPhotos }),
    );
    if (!report) return null;
    setDone(STAGES.printing);
    const path = `${PDF_FOLDER}/${report.fileName}`;
    await services.cache.remove(PDF_FOLDER);
    await services.printer.printToPdf(report.html, path);
    return path;
  }

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['pdf', useId(), withPhotos],
    queryFn: () => printing.run(make),
    gcTime: 0,
    throwOnError: (failure) => failure instanceof DamagedRecordsError,
  });
  return { path: data, error, isWorking: isFetching, done, retry: () => void refetch() };
}
