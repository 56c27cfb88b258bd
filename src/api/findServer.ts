/** Asks an address whether it is one of our servers. Nothing secret is sent. */
import { create } from 'axios';

import { PRODUCT_NAME } from '@/domain/serverAddress';
import { AUTH_PAGES } from '@/domain/session';

const TIMEOUT_MS = 10_000;

/** Any site may answer `/health`, so this asks for the sign-in page, which names the product. */
export async function findServer(baseURL: string): Promise<'ours' | 'another' | 'unreachable'> {
  const answer = await create({ baseURL, timeout: TIMEOUT_MS, validateStatus: null })
    .get<string>(AUTH_PAGES.signIn, { responseType: 'text' })
    .catch(() => null);
  // A proxy answers with a 5xx for a server that is down.
  if (!answer || answer.status >= 500) return 'unreachable';
  return answer.data.includes(`${PRODUCT_NAME}</title>`) ? 'ours' : 'another';
}
