import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { html, type Html } from '../../core/html';
import { prepareErrorReply } from '../errorHandling';
import { PAGE_STYLES } from './styles';

const LOGO = html`<svg viewBox="0 0 100 66" width="39" height="26" aria-hidden="true">
  <path
    d="M6 59L22 33L31 42L52 7"
    fill="none"
    stroke="#FF7A33"
    stroke-width="11"
    stroke-linecap="round"
    stroke-linejoin="round"
  />
  <path d="M57.2 5.2C65 29 75 52 100 64.5C70 60 56 35 46.8 8.8Z" fill="#FF7A33" />
</svg>`;

export function renderPage(title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <link rel="icon" href="data:," />
        <title>${title} · Taperline</title>
        ${PAGE_STYLES}
      </head>
      <body>
        <header>${LOGO} Taperline</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}

export function sendPage(reply: FastifyReply, page: Html): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(page.markup);
}

/** The error handler of routes that a browser opens. */
export function sendErrorPage(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { message } = prepareErrorReply(error, reply);
  // A validation message names a query parameter, which means nothing to an athlete.
  const reason = error.validation ? 'This link is incomplete or damaged.' : message;
  const content = html`<p>${reason} Close this page and start again from the app.</p>`;
  sendPage(reply, renderPage('That didn’t work', content));
}
