import { A4 } from '@/config/paper';
import { PALETTES } from '@/theme/tokens';

import { markup } from './html';
import type { Report, ReportContext } from './report';

// Paper is white, whatever the app's theme.
const { text, muted, border, inset, card, hero, heroBorder, action, gain, loss } = PALETTES.light;

const STYLE = markup`
  @page { size: A4; margin: ${A4.margin}pt; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: ${muted}; } }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  html { color-scheme: only light; }
  body { margin: 0; color: ${text}; background: ${card}; font: 9pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  header { display: flex; justify-content: space-between; gap: 16pt; padding-bottom: 10pt; margin-bottom: 12pt; border-bottom: 2pt solid ${action}; }
  header aside { flex: none; text-align: right; }
  header aside b { font-size: 13pt; color: ${action}; }
  h1 { margin: 0; font-size: 19pt; }
  h1 + p { margin: 0; font-size: 11pt; overflow-wrap: anywhere; }
  h2 { margin: 16pt 0 6pt; font-size: 12pt; break-after: avoid; page-break-after: avoid; }
  small { display: block; font-size: 8pt; font-weight: normal; color: ${muted}; }
  table { width: 100%; border-collapse: collapse; font-size: 8.5pt; }
  thead { display: table-header-group; }
  tr, figure, .tiles, .facts div { break-inside: avoid; page-break-inside: avoid; }
  th, td { padding: 4pt 5pt; text-align: left; vertical-align: top; }
  th { color: ${card}; background: ${text}; }
  td { border-bottom: 0.5pt solid ${border}; }
  td.text { overflow-wrap: anywhere; }
  td.code, td.number { white-space: nowrap; }
  .number { text-align: right; font-variant-numeric: tabular-nums; }
  tbody tr:nth-child(even) { background: ${inset}; }
  tr.total { break-before: avoid; }
  tr.total td { font-weight: bold; background: ${hero}; border-top: 1pt solid ${text}; }
  .tiles { display: flex; gap: 6pt; margin-bottom: 6pt; }
  .tiles div { flex: 1; padding: 7pt 9pt; border: 0.5pt solid ${heroBorder}; border-radius: 6pt; background: ${hero}; }
  .tiles b { font-size: 13pt; white-space: nowrap; }
  .facts { display: grid; grid-template-columns: 1fr 1fr; column-gap: 20pt; }
  .facts div { display: flex; justify-content: space-between; gap: 10pt; padding: 3pt 0; border-bottom: 0.5pt solid ${border}; }
  .facts b { text-align: right; overflow-wrap: anywhere; }
  .note { margin: 6pt 0 0; font-size: 8pt; color: ${muted}; }
  .gain { color: ${gain}; }
  .loss { color: ${loss}; }
  figure { display: inline-block; width: 50%; margin: 0; padding: 0 6pt 10pt 0; vertical-align: top; }
  figure img { display: block; max-width: 100%; max-height: 330pt; margin-top: 3pt; border: 0.5pt solid ${border}; }
`;

export function pageOf(
  title: string,
  { subtitle, body }: Report,
  { locale: { t, format }, today }: ReportContext,
): string {
  return markup`<!doctype html>
    <html lang="${format.tag}">
      <head><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style></head>
      <body>
        <header>
          <div><h1>${title}</h1><p>${subtitle}</p></div>
          <aside><b>Rendefrete</b><small>${t('pdf.issued', { day: format.day(today) })}</small></aside>
        </header>
        ${body}
      </body>
    </html>`.markup;
}
