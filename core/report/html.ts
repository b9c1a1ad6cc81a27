/** Text that is already valid HTML. */
export class Markup {
  constructor(readonly source: string) {}
}

type Content = Markup | string | number | false | null | undefined | readonly Content[];

function escapeHtml(text: string): string {
  return text
    .replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`)
    .replace(/(?![\t\n\r])\p{Cc}/gu, '\uFFFD');
}

function renderContent(content: Content): string {
  if (content == null || content === false) return '';
  if (content instanceof Markup) return content.source;
  if (typeof content === 'object') return content.map(renderContent).join('');
  return escapeHtml(String(content));
}

/** A template tag that escapes every interpolated value except other `Markup`. */
export function buildHtml(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(parts.map((part, index) => part + renderContent(contents[index])).join(''));
}
