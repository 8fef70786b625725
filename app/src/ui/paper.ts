import { html, type Html } from '@grief/shared/html';
import { PALETTES } from './tokens';

const { text, textSoft, line } = PALETTES.light;

/** A whole page for `device.print`, in ink on white whatever the theme. `styles` adds a document's own rules. */
export function paper(title: string, body: Html, styles?: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          @page {
            margin: 20mm;
          }
          body {
            margin: 0;
            color: ${text};
            font:
              13pt/1.6 Literata,
              Georgia,
              serif;
            overflow-wrap: break-word;
          }
          h1,
          h2,
          h3 {
            font-weight: 600;
            line-height: 1.25;
            break-after: avoid;
          }
          h1 {
            margin: 0 0 4pt;
            font-size: 24pt;
          }
          p,
          li,
          h1,
          h2,
          h3 {
            orphans: 2;
            widows: 2;
            unicode-bidi: plaintext;
          }
          p {
            white-space: pre-wrap;
          }
          blockquote {
            margin-inline: 0;
            padding-inline-start: 12pt;
            border-inline-start: 2pt solid ${line};
          }
          .soft {
            color: ${textSoft};
          }
        </style>
        ${styles}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
