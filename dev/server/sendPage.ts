import { escapeUTF8 as escape } from 'entities';

import type { FastifyReply } from 'fastify';

const STYLE = `
  :root { color-scheme: light dark; }
  body { font: 1.125rem/1.6 Georgia, serif; max-width: 38rem; margin: 0 auto; padding: 1.25rem; }
  h1 { font-size: 1.9rem; line-height: 1.2; }
  header, aside, small, dd { font-family: system-ui, sans-serif; font-size: 0.9rem; }
  header { font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; border-bottom: 3px double; }
  aside { margin: 1.25rem 0; padding: 0.75rem 1rem; background: color-mix(in srgb, orange 20%, Canvas); }
  dd { margin: 0 0 1rem; }
  code { user-select: all; }`;

/** Answers with a small readable page. `html` must be escaped already. */
export function sendPage(
  reply: FastifyReply,
  page: { site: string; notice: string; title: string; html: string }
): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${escape(page.title)}</title>
<style>${STYLE}</style>
<header>${escape(page.site)}</header>
<aside>${escape(page.notice)}</aside>
<main><h1>${escape(page.title)}</h1>${page.html}</main>
</html>`);
}
