import type { RichText } from './rich-text';

/** Markup that is safe to put in a page. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | number | false | null | undefined | Part[];

function render(part: Part): string {
  if (part instanceof Html) return part.markup;
  if (Array.isArray(part)) return part.map(render).join('');
  if (!part && part !== 0) return '';
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template in which every value stays text, unless it is `Html` itself. */
export function html(markup: TemplateStringsArray, ...parts: Part[]): Html {
  return new Html(markup.map((piece, index) => piece + render(parts[index])).join(''));
}

const TAGS = {
  doc: 'div',
  paragraph: 'p',
  heading: 'h2',
  bulletList: 'ul',
  orderedList: 'ol',
  listItem: 'li',
  blockquote: 'blockquote',
  bold: 'strong',
  italic: 'em',
};

function element(type: keyof typeof TAGS, inside: Part, start?: number): Html {
  return html`<${TAGS[type]}${start !== undefined && ` start=${Number(start)}`}>${inside}</${TAGS[type]}>`;
}

export function richTextHtml({ type, text, marks = [], content = [], attrs }: RichText): Html {
  if (type === 'hardBreak') return html`<br />`;
  if (type === 'text') return marks.reduce((inside, mark) => element(mark.type, inside), html`${text}`);
  return element(type, content.map(richTextHtml), attrs?.start);
}
