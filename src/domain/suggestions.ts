import { foldText } from './text';

// More would slide under the keyboard of a small phone.
const MOST_SUGGESTIONS = 4;

/** Names that start with the typed text, shortest first, then names with a later word that does. */
export function bestMatches<Entry extends { folded: string }>(
  entries: readonly Entry[],
  typed: string,
): Entry[] {
  const text = foldText(typed);
  if (!text) return [];
  const starting = entries
    .filter(({ folded }) => folded.startsWith(text))
    .sort((a, b) => a.folded.length - b.folded.length);
  const containing = entries.filter(({ folded }) => !folded.startsWith(text) && folded.includes(` ${text}`));
  // Five states have a Bom Jesus, and typing more cannot tell them apart.
  const exact = starting.filter(({ folded }) => folded === text).length;
  return [...starting, ...containing].slice(0, Math.max(MOST_SUGGESTIONS, exact));
}
