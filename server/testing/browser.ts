/** Just enough of a browser for the sign-in pages: cookies, links, hidden fields and buttons. */
import { send, type Answer } from './http';

export interface OpenPage extends Answer {
  url: string;
  /** The messages that the page shows as problems. */
  problems: string[];
  recoveryCode?: string;
  press(button: string, fields?: Record<string, string>): Promise<OpenPage>;
  follow(link: string): Promise<OpenPage>;
  /** Opens another address with this page's cookies. */
  visit(url: string): Promise<OpenPage>;
}

const unescape = (text: string) =>
  text.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)));

function withCookies(headers: Record<string, string>, setCookie: string[] = []) {
  const cookies = [...(headers.cookie?.split('; ') ?? []), ...setCookie].map(
    (line) => line.split(';')[0],
  );
  const latest = new Map(cookies.map((cookie) => [cookie.split('=')[0], cookie]));
  return { ...headers, cookie: [...latest.values()].join('; ') };
}

export async function openPage(
  url: string,
  headers: Record<string, string> = {},
  body?: string,
): Promise<OpenPage> {
  const post = { 'content-type': 'application/x-www-form-urlencoded' };
  const answer = await send(
    url,
    body === undefined ? { headers } : { method: 'POST', headers: { ...headers, ...post }, body },
  );
  const nextHeaders = withCookies(headers, answer.headers['set-cookie']);
  const all = (pattern: RegExp) => Array.from(answer.text.matchAll(pattern));
  const problems = all(/class="problem"[^>]*>([^<]*)</g).map((match) => unescape(match[1]));

  function attributesOf(tag: string, label: string) {
    const match = new RegExp(`<${tag}\\b([^>]*)>\\s*${label}\\s*</${tag}`).exec(answer.text);
    if (match) return match[1];
    throw new Error(`No "${label}" on the page (${answer.status}). ${problems.join(' ')}`);
  }
  function addressIn(markup: string, attribute: string) {
    const target = new RegExp(`\\b${attribute}="([^"]*)"`).exec(markup)?.[1];
    return target && url.replace(/^(\w+:\/\/[^/]+).*/, '$1') + unescape(target);
  }

  return {
    ...answer,
    url,
    problems,
    recoveryCode: /id="recovery-code"[^>]*>([^<]*)</.exec(answer.text)?.[1],
    visit: (address) => openPage(address, nextHeaders),
    follow: (link) => openPage(addressIn(attributesOf('a', link), 'href')!, nextHeaders),
    press(button, fields = {}) {
      const action =
        addressIn(attributesOf('button', button), 'formaction') ?? addressIn(answer.text, 'action');
      const hidden = all(/type="hidden" name="(\w+)" value="([^"]*)"/g).map(([, name, value]) => [
        name,
        unescape(value),
      ]);
      const form = new URLSearchParams({ ...Object.fromEntries(hidden), ...fields });
      return openPage(action!, nextHeaders, form.toString());
    },
  };
}
