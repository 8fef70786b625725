import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { html, Html } from '@grief/shared/html';
import type { FastifyReply } from 'fastify';

const CSS = ['base', 'opening', 'sections', 'photos', 'print']
  .map((name) => readFileSync(new URL(`styles/${name}.css`, import.meta.url), 'utf8'))
  .join('')
  .replace(/\s+/g, ' ');

/** In the page itself, so that the first answer is enough to draw it. The policy names it by its hash. */
const STYLE = new Html(`<style>${CSS}</style>`);

export const PAGE_HEADERS = {
  'content-security-policy': [
    "default-src 'none'",
    `style-src 'sha256-${createHash('sha256').update(CSS).digest('base64')}'`,
    "img-src 'self'",
    "font-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow, noimageindex',
  'x-content-type-options': 'nosniff',
};

export function page(title: string, body: Html, head?: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="referrer" content="no-referrer" />
        <title>${title}</title>
        ${head} ${STYLE}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}

export async function sendPage(reply: FastifyReply, { markup }: Html): Promise<FastifyReply> {
  // Not `no-store`, with which some browsers forget what was typed in a form on going back to it.
  reply
    .type('text/html; charset=utf-8')
    .headers({ 'cache-control': 'private, no-cache', vary: 'accept-encoding' });
  if (!reply.request.headers['accept-encoding']?.includes('gzip')) return reply.send(markup);
  return reply.header('content-encoding', 'gzip').send(await promisify(gzip)(markup));
}
