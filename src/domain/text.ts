/** Text as search and grouping see it: no accents, case or extra spaces. */
export function foldText(text: string): string {
  return tidyText(text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')).toLowerCase();
}

export function tidyText(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Orders by code unit, which suits days, months, ids and folded text. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** `abc-1234` and `ABC1234` are one plate. No national pattern is demanded: trucks cross borders. */
export function normalizePlate(plate: string): string {
  return foldText(plate)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}
