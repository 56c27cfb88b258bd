/** The frame of every page, and a content security policy that allows nothing else. */
import { createHash } from 'node:crypto';

import { PRODUCT_NAME } from '@/domain/serverAddress';
import { palette } from '@/theme/tokens';

import { html, Markup } from './html';
import { STYLE } from './style';
import type { Reader, SignInLink } from './visit';

// The pages work without this. It stops a double tap, whose second request would be refused
// because the first went through, and it turns on the Copy button.
const SCRIPT = `
addEventListener('submit', (event) => {
  const form = event.target;
  if (form.hasAttribute('aria-busy')) return event.preventDefault();
  form.setAttribute('aria-busy', 'true');
  setTimeout(() => form.removeAttribute('aria-busy'), 10000);
});
addEventListener('pageshow', () => document.forms[0]?.removeAttribute('aria-busy'));
const copy = document.getElementById('copy');
if (copy && navigator.clipboard) {
  copy.hidden = false;
  copy.onclick = async () => {
    await navigator.clipboard.writeText(document.getElementById('recovery-code').textContent);
    copy.textContent = copy.dataset.done;
  };
}
`;

const hashSource = (text: string) =>
  `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

const POLICY = [
  "default-src 'none'",
  `style-src ${hashSource(STYLE)}`,
  `script-src ${hashSource(SCRIPT)}`,
  "font-src 'self'",
  "img-src 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Browsers hold the redirect after a form to `form-action` too. A deep link has only a scheme. */
function formTargets(link?: SignInLink) {
  if (!link) return "'none'";
  const { origin, protocol } = new URL(link.redirect_uri);
  return `'self' ${origin === 'null' ? protocol : origin}`;
}

export interface Page {
  title: string;
  lead: string;
  /** What went wrong, when it belongs to no single field. */
  problem?: string;
  content?: Markup;
  footer?: Markup;
}

export function sendPage(
  { reply, language, link }: Reader & { link?: SignInLink },
  status: number,
  { title, lead, problem, content, footer }: Page,
) {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${palette.page}" />
        <title>${title} · ${PRODUCT_NAME}</title>
        ${new Markup(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>
          <header>
            <p class="product">${PRODUCT_NAME}</p>
            <h1>${title}</h1>
            <p>${lead}</p>
          </header>
          ${problem && html`<p class="problem" role="alert">${problem}</p>`} ${content} ${footer}
        </main>
        ${new Markup(`<script>${SCRIPT}</script>`)}
      </body>
    </html>`;
  return reply
    .code(status)
    .header('content-security-policy', `${POLICY}; form-action ${formTargets(link)}`)
    .type('text/html; charset=utf-8')
    .send(page.source);
}
