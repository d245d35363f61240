import { escape } from 'es-toolkit';

/** Markup that is safe to embed. */
export interface Html {
  readonly markup: string;
}

/** Strings and numbers are escaped; `null` and `false` render nothing. */
type HtmlContent = Html | string | number | null | false | HtmlContent[];

function renderContent(content: HtmlContent): string {
  if (content === null || content === false) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  return typeof content === 'object' ? content.markup : escape(String(content));
}

/** A template tag that escapes every interpolated value except nested `Html`. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  const markup = literals.reduce(
    (text, literal, index) => text + renderContent(values[index - 1] ?? null) + literal,
  );
  return { markup };
}
