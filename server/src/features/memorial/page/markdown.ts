import { html, type Html } from '@grief/shared/html';
import { Lexer, type MarkedToken, type Token } from 'marked';

/** The parser's time grows with the square of these, and no life story needs more. */
const MOST_MARKS = 300;

/** Only the elements named here can be made. All else, HTML and images included, shows as it was typed. */
function render(token: MarkedToken): Html {
  const inside = (tokens: Token[]): Html[] => tokens.map((each) => render(each as MarkedToken));
  switch (token.type) {
    case 'space':
      return html``;
    case 'br':
      return html`<br />`;
    case 'hr':
      return html`<hr />`;
    case 'paragraph':
      return html`<p dir="auto">${inside(token.tokens)}</p>`;
    case 'heading':
      return html`<h3 dir="auto">${inside(token.tokens)}</h3>`;
    case 'blockquote':
      return html`<blockquote>${inside(token.tokens)}</blockquote>`;
    case 'list':
      return token.ordered
        ? html`<ol>
            ${inside(token.items)}
          </ol>`
        : html`<ul>
            ${inside(token.items)}
          </ul>`;
    case 'list_item':
      // Each keeps its own number, because in a life story they are often years.
      return html`<li dir="auto" value="${/^\d+/.exec(token.raw)?.[0]}">${inside(token.tokens)}</li>`;
    case 'strong':
      return html`<strong>${inside(token.tokens)}</strong>`;
    case 'em':
      return html`<em>${inside(token.tokens)}</em>`;
    case 'link':
      return /^(https?:\/\/|mailto:)/i.test(token.href)
        ? html`<a href="${token.href}" rel="nofollow ugc">${inside(token.tokens)}</a>`
        : html`${token.raw}`;
    case 'escape':
      return html`${token.text}`;
    case 'text':
      return html`${token.tokens ? inside(token.tokens) : token.raw}`;
    default:
      return token.raw.includes('\n') ? html`<span class="typed">${token.raw}</span>` : html`${token.raw}`;
  }
}

export function markdown(source: string): Html {
  if ((source.match(/[*_~[]/g)?.length ?? 0) > MOST_MARKS)
    return html`<p class="typed" dir="auto">${source}</p>`;
  // An indented paragraph would be read as code, and markers nested without end would overflow the stack.
  const flat = source
    .replace(/^[ \t]+/gm, '')
    .replace(/^(?=(?:>[ \t]*|(?:[*+-]|\d+[.)])[ \t]+){6})/gm, '\u2060');
  return html`${Lexer.lex(flat, { gfm: true, breaks: true }).map((token) => render(token as MarkedToken))}`;
}
