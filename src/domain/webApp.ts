/** What the web app's page, its service worker and the server agree on. */

/** The API, the server's own pages, and files. Any other path gets the app's one page. */
export const NOT_AN_APP_ROUTE = /^\/(auth|sync|account|health|privacy|assets|_expo)(\/|$)|\.[^/]*$/;

/** A file named after its content, which therefore never changes. */
export const HASHED_NAME = /[.-][0-9a-f]{32}(@[\d.]+x)?\.\w+$/;

/** The manifest's `share_target`. */
export const SHARE_PATH = '/share';

/** A tab as the service worker knows it, and the address that it shows. */
export interface Tab {
  id: string;
  address: string;
}

export type WorkerRequest = { type: 'activate' | 'identify' } | { type: 'reload'; tab: Tab };

/** Apps spread a share over these as they like, and often say the link or the title twice. */
export function joinShare({ title = '', text = '', url = '' }): string {
  const link = url.trim();
  const words = (text.includes(title.trim()) ? text : `${title} ${text}`).replace(
    /https?:\/\/\S+/gi,
    (found) => (link.startsWith(found) ? link : found),
  );
  return (words.includes(link) ? words : `${words} ${link}`).replace(/\s+/g, ' ').trim();
}
