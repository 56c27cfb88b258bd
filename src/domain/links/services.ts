/** The places where demos are hosted, recognised from a link's text alone. */
import { phrase, type Phrase } from '../phrase';
import { decoded, parameterOf, splitLink } from './linkParts';

type LinkParts = ReturnType<typeof splitLink>;

/** A random code that opens a link. The pattern's one group is the code, and ends the match. */
interface Secret {
  pattern: RegExp;
  /** The lengths that the service gives out, where they are known. */
  lengths?: number[];
}

interface Service {
  name: string;
  domains: string[];
  /** Query parameters that say how a link was shared, not what it opens. */
  tracking?: string[];
  expiry?: Phrase;
  fileNamesInPath?: boolean;
  secrets?: Secret[];
  /** What a link opens, for a service that has several addresses for one thing. */
  target?: (link: LinkParts) => string | undefined;
}

// The secret follows the artist and the title; a public track may itself be called "s-…".
const SOUNDCLOUD_SECRET =
  /(?:soundcloud\.com\/[^/?#]+\/(?:sets\/[^/?#]+|(?!sets\/)[^/?#]+)\/|secret_token(?:=|%3D))s-([a-z\d]*)/i;

function soundCloudTarget({ host, path, query }: LinkParts): string | undefined {
  if (host === 'w.soundcloud.com') {
    const played = parameterOf(query, 'url');
    const token = parameterOf(query, 'secret_token');
    return (
      played && [soundCloudTarget(splitLink(played)) ?? played, token].filter(Boolean).join('/')
    );
  }
  if (!/^(?:(?:www|m|api)\.)?soundcloud\.com$/.test(host)) return undefined;
  const steps = [...path.split('/'), parameterOf(query, 'secret_token')];
  return path.startsWith('/search') ? undefined : steps.filter(Boolean).join('/');
}

/** The file's name is only for show. */
function dropboxTarget({ path, query }: LinkParts) {
  const file = /^\/(?:scl\/fi|s)\/[^/]+/.exec(path)?.[0];
  return file && `${file} ${parameterOf(query, 'rlkey') ?? ''}`;
}

function driveTarget({ path, query }: LinkParts) {
  const id = /\/(?:d|folders)\/([^/]+)/.exec(path)?.[1] ?? parameterOf(query, 'id');
  return id && `${id} ${parameterOf(query, 'resourcekey') ?? ''}`;
}

function youTubeTarget({ host, path, query }: LinkParts) {
  const inPath =
    host === 'youtu.be' ? /^\/([^/]+)/ : /^\/(?:shorts|live|embed(?!\/videos))\/([^/]+)/;
  return inPath.exec(path)?.[1] ?? parameterOf(query, 'v') ?? parameterOf(query, 'list');
}

const SERVICES: Service[] = [
  {
    name: 'SoundCloud',
    domains: ['soundcloud.com', 'snd.sc', 'soundcloud.app.goo.gl'],
    tracking: ['si', 'ref', 'p', 'c', 'in', 'in_system_playlist'],
    secrets: [
      { pattern: SOUNDCLOUD_SECRET, lengths: [5, 11] },
      { pattern: /on\.soundcloud\.com\/([a-z\d]*)/i, lengths: [5, 17, 18] },
    ],
    target: soundCloudTarget,
  },
  {
    name: 'Dropbox',
    domains: ['dropbox.com', 'db.tt', 'dropboxusercontent.com'],
    tracking: ['dl', 'st', 'e', 'raw'],
    fileNamesInPath: true,
    secrets: [
      { pattern: /[?&]rlkey=([a-z\d]*)/i, lengths: [25] },
      { pattern: /\.com\/t\/([a-z\d]+)/i, lengths: [16] },
    ],
    target: dropboxTarget,
  },
  {
    name: 'Google Drive',
    domains: ['drive.google.com', 'drive.usercontent.google.com'],
    tracking: ['usp', 'pli', 'ts', 'authuser'],
    secrets: [
      { pattern: /[?&]resourcekey=([\w-]*)/ },
      { pattern: /(?:\/d\/|\/folders\/|[?&]id=)([\w-]*)/, lengths: [28, 33, 44] },
    ],
    target: driveTarget,
  },
  {
    name: 'WeTransfer',
    domains: ['wetransfer.com', 'we.tl'],
    tracking: ['trk', 't_exp', 't_lsid', 't_network', 't_rid', 't_s', 't_ts'],
    secrets: [{ pattern: /we\.tl\/t-([a-z\d]*)/i, lengths: [10] }],
    expiry: phrase('WeTransfer links expire within days. A label may listen weeks later.'),
  },
  {
    name: 'DISCO',
    domains: ['disco.ac'],
    secrets: [{ pattern: /\/s\.disco\.ac\/([a-z\d]*)/i, lengths: [12] }],
  },
  {
    name: 'untitled',
    domains: ['untitled.stream'],
    secrets: [{ pattern: /\/(?:track|project)\/([\w-]+)/ }],
  },
  {
    name: 'Samply',
    domains: ['samply.app'],
    tracking: ['si'],
    secrets: [{ pattern: /\.app\/p\/([\w-]+)/ }],
  },
  { name: 'Bandcamp', domains: ['bandcamp.com'], tracking: ['from'] },
  {
    name: 'YouTube',
    domains: ['youtube.com', 'youtu.be'],
    tracking: ['si', 'feature', 'pp'],
    secrets: [{ pattern: /(?:youtu\.be\/|[?&]v=|\/shorts\/)([\w-]*)/, lengths: [11] }],
    target: youTubeTarget,
  },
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

/** The secrets in a link, each with the place where it ends. */
export function secretsOf(url: string) {
  return (serviceOf(splitLink(url).host)?.secrets ?? []).flatMap(({ pattern, lengths = [] }) => {
    const found = pattern.exec(url);
    return found ? { code: found[1] ?? '', end: found.index + found[0].length, lengths } : [];
  });
}

export function describeLink(url: string) {
  const { host, path } = splitLink(url);
  const service = serviceOf(host);
  const name = service?.name ?? host.replace(/^www\./, '');
  const isTransfer = name === 'Dropbox' && /^\/(?:t|transfer)\//.test(path);
  return {
    name,
    // An embedded player holds the track's own link, encoded.
    isPrivate: name === 'SoundCloud' && SOUNDCLOUD_SECRET.test(decoded(url)),
    expiry: isTransfer ? DROPBOX_TRANSFER_EXPIRY : (service?.expiry ?? null),
  };
}

/** Equal for two links that open the same thing. It is for comparing only, never for opening. */
export function linkKey(url: string): string {
  const link = splitLink(url);
  const { host, path, query, fragment } = link;
  const service = serviceOf(host);
  const target = service?.target?.(link);
  if (target) return `${service?.name} ${target}`;
  const tracking = service?.tracking ?? [];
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
  return `${site}${decoded(path).replace(/\/+$/, '')}?${parameters.join('&')}${anchor}`;
}
