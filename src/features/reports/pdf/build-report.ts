import type { ReportRequest } from '@/navigation/routes';

import { freightReport } from './freight-report';
import { monthlyReport } from './monthly-report';
import { pageOf } from './page';
import type { Report, ReportContext } from './report';
import { tireReport } from './tire-report';

const LONGEST_NAME = 100;

/** Letters, digits and hyphens only, which every file system and messenger takes. */
function fileNameOf({ nameParts }: Report): string {
  const words = ['rendefrete', ...nameParts].join(' ').match(/[A-Za-z0-9]+/g) ?? [];
  return `${words.join('-').slice(0, LONGEST_NAME)}.pdf`;
}

/** Undefined when there is nothing to report. */
export async function buildReport(request: ReportRequest, context: ReportContext) {
  const report = await (request.kind === 'freight'
    ? freightReport(request.trip, context)
    : { monthly: monthlyReport, tires: tireReport }[request.kind](request, context));
  const title = context.locale.t(`pdf.title.${request.kind}`);
  return report && { fileName: fileNameOf(report), html: pageOf(title, report, context) };
}
