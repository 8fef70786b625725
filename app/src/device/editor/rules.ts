import type { Theme } from '../../ui/theme';
import { TYPE } from '../../ui/tokens';

/** The screen's own title is the only first-level heading. */
export const HEADING_LEVEL = 2;

/**
 * Patterns and replacements that turn a pasted table into a line for each row. Without them its cells run
 * together. They are text because they also have to reach the phone's editor page.
 */
export const PASTE_RULES = [
  ['<(/?)(?:table|thead|tbody|tfoot|tr)\\b[^>]*>', '<$1div>'],
  ['</t[dh]>\\s*<t[dh]\\b[^>]*>', ' '],
  ['\\s*</?t[dh]\\b[^>]*>\\s*', ''],
] as const;

/** How writing looks in both editors. */
export function editorCss({ colors, textScale, type }: Theme): string {
  const { size, line } = TYPE.reading;
  return `
    .ProseMirror {
      box-sizing: border-box;
      padding: 16px;
      color: ${colors.text};
      caret-color: ${colors.primary};
      font: ${size * textScale}px / ${line / size} ${type('reading').fontFamily}, serif;
      overflow-wrap: anywhere;
    }
    .ProseMirror:has(> p:only-child > br:only-child)::before {
      content: attr(aria-placeholder);
      float: left;
      height: 0;
      color: ${colors.textSoft};
      pointer-events: none;
    }
    .ProseMirror :is(p, h2, ul, ol, blockquote) { margin: 0 0 0.5em; unicode-bidi: plaintext; }
    .ProseMirror :is(ul, ol) { padding-inline-start: 1.4em; }
    .ProseMirror li p { margin: 0; }
    .ProseMirror h2 { font-size: 1.15em; }
    .ProseMirror :is(h2, strong) { font-family: ${type('heading').fontFamily}, serif; font-weight: 600; font-synthesis: style; }
    .ProseMirror p > em { font-family: ${type('quote').fontFamily}, serif; font-synthesis: none; }
    .ProseMirror blockquote { padding: 0 0 0 0.8em; border-left: 3px solid ${colors.outline}; }
  `;
}
