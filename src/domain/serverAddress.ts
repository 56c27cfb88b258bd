/** A server's address, read from what someone typed or pasted. */
import { phrase, Refusal } from './phrase';

export const PRIVACY_PAGE = '/privacy';

/** In the title of each of the server's own pages, since the first release. */
export const PRODUCT_NAME = 'Music Pitching Tracker';

const ADDRESS =
  /^(?:([a-z]+):\/+)?([a-z\d-]+(?:\.[a-z\d-]+)*|\[[\da-f:]+\])\.?(?::(\d{1,5}))?(?:[/?#].*)?$/;
const LAST_PORT = 65_535;

/** Its HTTPS origin. Keyboards add capitals and spaces, and a copied address brings a path. */
export function readServerAddress(typed: string): string {
  const [, scheme = 'https', host, port = '443'] =
    ADDRESS.exec(typed.replace(/\s/g, '').toLowerCase()) ?? [];
  if (!host || Number(port) > LAST_PORT)
    throw new Refusal(phrase('Enter your server’s address, such as pitches.example.com.'));
  if (scheme !== 'https')
    throw new Refusal(phrase('The address must use https, which keeps your password private.'));
  return `https://${host}${Number(port) === 443 ? '' : `:${Number(port)}`}`;
}

/** Without the scheme that goes without saying. */
export const shownAddress = (server: string) => server.replace(/^https:\/\//, '');
