import type { Fact } from '@/components/ui/Figures';
import type { Cents } from '@/domain/money';

import { markup, type Content, type Html } from './html';

export interface Column<Row> {
  head: string;
  cell: (row: Row) => Content;
  /** `number` is right-aligned. Only `text` may break over lines. */
  kind?: 'number' | 'code' | 'text';
  total?: Content;
}

/** A titled table, or nothing when it has no rows. A column given as false is left out. */
export function table<Row>(title: string, rows: readonly Row[], listed: (Column<Row> | false)[]): Content {
  if (rows.length === 0) return undefined;
  const columns = listed.filter((column) => column !== false);
  const cells = (content: (column: Column<Row>) => Content) =>
    columns.map((column) => markup`<td class="${column.kind ?? 'number'}">${content(column)}</td>`);
  const heads = columns.map(({ head, kind = 'number' }) => markup`<th class="${kind}">${head}</th>`);
  // The total is a body row, because a table foot would repeat on every page.
  const total =
    columns.some((column) => column.total) &&
    markup`<tr class="total">${cells((column) => column.total)}</tr>`;
  const body = rows.map((row) => markup`<tr>${cells((column) => column.cell(row))}</tr>`);
  return markup`<h2>${title}</h2><table><thead><tr>${heads}</tr></thead><tbody>${body}${total}</tbody></table>`;
}

export function tiles(figures: readonly [label: string, value: Content][]): Html {
  return markup`<div class="tiles">${figures.map(([label, value]) => markup`<div><small>${label}</small><b>${value}</b></div>`)}</div>`;
}

export function facts(title: string, listed: readonly Fact[]): Html {
  const lines = listed.map(
    ([label, value]) => value && markup`<div><span>${label}</span><b>${value}</b></div>`,
  );
  return markup`<h2>${title}</h2><div class="facts">${lines}</div>`;
}

export function note(text: string | false | undefined): Content {
  return text && markup`<p class="note">${text}</p>`;
}

/** A main line over a quieter one. */
export function captioned(main: Content, caption: string | undefined): Html {
  return markup`${main}${caption && markup`<small>${caption}</small>`}`;
}

export function signed(amount: Cents, shown: string): Html {
  return markup`<span class="${amount < 0 ? 'loss' : 'gain'}">${shown}</span>`;
}
