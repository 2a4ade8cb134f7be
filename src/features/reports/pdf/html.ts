const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

class SafeHtml {
  constructor(readonly markup: string) {}
}

/** Only `markup` can make one, so nothing reaches a page unescaped. */
export type Html = SafeHtml;
export type Content = Html | string | number | false | undefined | readonly Content[];

function render(content: Content): string {
  if (content instanceof SafeHtml) return content.markup;
  if (Array.isArray(content)) return content.map(render).join('');
  if (content === false || content === undefined) return '';
  return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? '');
}

/** A template whose every value is escaped, unless this same function made it. */
export function markup(strings: TemplateStringsArray, ...values: Content[]): Html {
  return new SafeHtml(strings.map((text, index) => text + render(values[index])).join(''));
}
