/** Only `markup` creates one, so its `source` never holds unescaped text. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type { Markup };

/** `undefined` and `false` print nothing, for optional content. */
export type Content = Markup | string | number | undefined | false | readonly Content[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};
const SPECIAL_CHARACTERS = /[&<>"']/g;

const escapeCharacter = (character: string) => ENTITIES[character] ?? '';

function formatContent(content: Content): string {
  if (typeof content === 'string') return content.replace(SPECIAL_CHARACTERS, escapeCharacter);
  if (content === undefined || content === false) return '';
  if (content instanceof Markup || typeof content === 'number') return content.toString();
  return content.map(formatContent).join('');
}

/**
 * A template tag for HTML that escapes every interpolated string. The web view that prints a PDF
 * runs scripts, so all report HTML goes through it.
 */
export function markup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  let source = '';
  for (let index = 0; index < literals.length; index += 1) {
    source += (literals[index] ?? '') + formatContent(values[index]);
  }
  return new Markup(source);
}
