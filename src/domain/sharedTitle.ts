/** Tells a pasted link from a search, and guesses the title of the track that it leads to. */
import { decoded, splitLink } from './links/linkParts';
import { cleanLine } from './text';

/** A name with a dot, such as "Mr.Fox", is a search. An address has a scheme, "www" or a path. */
export const holdsAddress = (text: string) => /https?:|:\/\/|www\.|\w\.[a-z]{2,}\/\S/i.test(text);

/** How services and people word it. A title may itself hold "by", so the last one counts. */
const SHARE_TEXTS = [
  /(?:listen to|stream|check out) (.+), an? (?:playlist|album|EP) by /i,
  /(?:listen to|stream|check out) (.+) by /i,
  /escuchar? (.+), una? (?:lista|álbum|EP)/i,
  /escuchar? (.+) (?:de|por) /i,
  /^(.+) by .+ on #?SoundCloud/i,
  /["“«](.+?)["”»]/,
];

const AUDIO_FILE = /\/([^/]+)\.(?:wav|mp3|aiff?|flac|m4a|aac|ogg)$/i;
const SOUNDCLOUD_TRACK = /^(?:www\.|m\.)?soundcloud\.com\/[^/]+\/(?:sets\/)?([^/]+)/;

function titleInAddress(url: string) {
  const { host, path } = splitLink(url);
  const [, name = ''] = AUDIO_FILE.exec(path) ?? SOUNDCLOUD_TRACK.exec(host + path) ?? [];
  return decoded(name)
    .replace(/[-_+]+/g, ' ')
    .replace(/(?:^| )\p{Ll}/gu, (start) => start.toUpperCase());
}

/** Empty where neither the words nor the address name the track. */
export function sharedTitle(pasted: string, url: string): string {
  const words = cleanLine(pasted.replace(/https?:\/\/\S+/gi, ' '));
  const named = SHARE_TEXTS.map((wording) => wording.exec(words)?.[1]).find(Boolean);
  return cleanLine(named?.replace(/^["“«](.+)["”»]$/, '$1') ?? titleInAddress(url));
}
