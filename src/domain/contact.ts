/** The ways to reach a label, found in what the producer noted about it. */
import { find } from 'linkifyjs';

import { webLinkSchema, type Label } from './rows';

export type Contact = Pick<Label, 'contactNote' | 'submissionUrl'>;

const ADDRESS = /[\p{L}\p{N}][\p{L}\p{N}._%+'-]*@(?:[\p{L}\p{N}-]+\.)+\p{L}{2,}/u;

export function waysToReach({ contactNote, submissionUrl }: Contact) {
  const found = find(contactNote ?? '', { defaultProtocol: 'https' });
  const page = found.find(
    ({ type, href }) => type === 'url' && webLinkSchema.safeParse(href).success,
  );
  return {
    address: ADDRESS.exec(contactNote ?? '')?.[0] ?? null,
    page: page?.href ?? submissionUrl,
  };
}
