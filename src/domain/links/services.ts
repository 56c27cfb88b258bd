/** The places where demos are hosted, recognised from a link's text alone. */
import { phrase, type Phrase } from '../phrase';
import { splitLink } from './linkParts';

interface Service {
  name: string;
  domains: string[];
  /** Query parameters that say how a link was shared, not what it opens. */
  tracking?: string[];
  expiry?: Phrase;
  fileNamesInPath?: boolean;
}

const SERVICES: Service[] = [
  {
    name: 'SoundCloud',
    domains: ['soundcloud.com', 'snd.sc', 'soundcloud.app.goo.gl'],
    tracking: ['si', 'ref', 'p', 'c', 'in', 'in_system_playlist'],
  },
  {
    name: 'Dropbox',
    domains: ['dropbox.com', 'db.tt', 'dropboxusercontent.com'],
    tracking: ['dl', 'st', 'e', 'raw'],
    fileNamesInPath: true,
  },
  {
    name: 'Google Drive',
    domains: ['drive.google.com', 'drive.usercontent.google.com'],
    tracking: ['usp', 'pli', 'ts', 'authuser'],
  },
  {
    name: 'WeTransfer',
    domains: ['wetransfer.com', 'we.tl'],
    tracking: ['trk', 't_exp', 't_lsid', 't_network', 't_rid', 't_s', 't_ts'],
    expiry: phrase('WeTransfer links expire within days. A label may listen weeks later.'),
  },
  { name: 'DISCO', domains: ['disco.ac'] },
  { name: 'untitled', domains: ['untitled.stream'] },
  { name: 'Samply', domains: ['samply.app'], tracking: ['si'] },
  { name: 'Bandcamp', domains: ['bandcamp.com'], tracking: ['from'] },
  { name: 'YouTube', domains: ['youtube.com', 'youtu.be'], tracking: ['si', 'feature', 'pp'] },
  { name: 'Audiomack', domains: ['audiomack.com'], tracking: ['share-user-id'] },
];

const TRACKING_ANYWHERE = /^(?:utm_\w+|fbclid|gclid|igsh|igshid|mc_cid|mc_eid)$/i;
const DROPBOX_TRANSFER_EXPIRY = phrase(
  'Dropbox Transfer links expire. A label may listen weeks later.',
);

export function serviceOf(host: string) {
  const service = SERVICES.find(({ domains }) =>
    domains.some((domain) => host === domain || host.endsWith(`.${domain}`)),
  );
  return service && { fileNamesInPath: false, ...service };
}

export function describeLink(url: string) {
  const { host, path, query } = splitLink(url);
  const service = serviceOf(host);
  const name = service?.name ?? host.replace(/^www\./, '');
  // The secret follows the artist and the title; a public track may itself be called "s-…".
  const hasSecret =
    /^\/[^/]+\/(?:sets\/[^/]+|(?!sets\/)[^/]+)\/s-\w+\/?$/.test(path) ||
    /[?&]secret_token=s-/.test(query);
  const isTransfer = name === 'Dropbox' && /^\/(?:t|transfer)\//.test(path);
  return {
    name,
    isPrivate: name === 'SoundCloud' && hasSecret,
    expiry: isTransfer ? DROPBOX_TRANSFER_EXPIRY : (service?.expiry ?? null),
  };
}

/** Equal for two links that open the same thing. It is for comparing only, never for opening. */
export function linkKey(url: string): string {
  const { host, path, query, fragment } = splitLink(url);
  const tracking = serviceOf(host)?.tracking ?? [];
  const parameters = query
    .slice(1)
    .split('&')
    .filter((pair) => {
      const [name = ''] = pair.split('=');
      return name && !TRACKING_ANYWHERE.test(name) && !tracking.includes(name);
    })
    .sort();
  const site = host.replace(/^(?:www|m)\./, '');
  const anchor = fragment.replace(/^#(?:t=[\d:%A]*)?$/, '');
  return `${site}${path.replace(/\/+$/, '')}?${parameters.join('&')}${anchor}`;
}
