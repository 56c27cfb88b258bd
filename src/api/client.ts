/** The server's endpoints. A call succeeds only when both status and body are the protocol's. */
import { create, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { pullPageSchema, pushAnswerSchema, type PushItem } from '@/domain/protocol';
import { sessionSchema } from '@/domain/session';

import { ApiError, errorFor } from './errors';

export { ApiError };

/** A push item whose row is JSON text already, as the outbox holds it. */
export type EncodedItem = Omit<PushItem, 'payload'> & { payload: string };

export type Api = ReturnType<typeof createApi>;

const TIMEOUT_MS = 30_000;

const compiledPage = z.compile(pullPageSchema);

const encodeItem = ({ table, rowId, op, payload }: EncodedItem) =>
  `{"table":"${table}","rowId":${JSON.stringify(rowId)},"op":"${op}","payload":${payload}}`;

const post = (url: string, json: string): AxiosRequestConfig => ({
  method: 'POST',
  url,
  data: json,
  headers: { 'Content-Type': 'application/json' },
  // By default axios parses a text body just to check it.
  transformRequest: [],
});

export function createApi(baseUrl: string, token?: string, timeoutMs = TIMEOUT_MS) {
  const http = create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });

  async function call<Body>(
    request: AxiosRequestConfig,
    statuses: number[],
    body: z.ZodType<Body>,
  ) {
    const answer = await http.request<unknown>(request).catch((error: Error) => {
      throw new ApiError('unreachable', error.message);
    });
    const parsed = statuses.includes(answer.status) ? body.safeParse(answer.data) : null;
    if (!parsed?.success) throw errorFor(answer);
    return parsed.data;
  }

  async function remove(url: string) {
    await call({ method: 'DELETE', url }, [204], z.unknown());
  }

  return {
    createSession: (grant: { code: string; codeVerifier: string }) =>
      call(post('/auth/session', JSON.stringify(grant)), [200], sessionSchema),
    endSession: () => remove('/auth/session'),
    deleteAccount: () => remove('/account'),

    /** Answers the items that the server refused. It has stored all the others. */
    async push(items: EncodedItem[], signal?: AbortSignal) {
      const request = post('/sync', `{"items":[${items.map(encodeItem).join(',')}]}`);
      return (await call({ ...request, signal }, [200, 422], pushAnswerSchema)).rejected;
    },

    pull: (since: string | null, signal?: AbortSignal) =>
      call({ url: '/sync', params: { since }, signal }, [200], compiledPage),
  };
}
