/** The server's endpoints. A call succeeds only when both status and body are the protocol's. */
import { create, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';

import {
  accountSchema,
  pullPageSchema,
  pushAnswerSchema,
  SYNC_HEADERS,
  type PushItem,
} from '@/domain/protocol';
import { sessionSchema } from '@/domain/session';

import { ApiError, errorFor } from './errors';

/** A push item whose row is JSON text already, as the outbox holds it. */
export type EncodedItem = Omit<PushItem, 'payload'> & { payload: string };

export type Api = ReturnType<typeof createApi>;

/** What every sync call takes beside its own arguments. */
export interface SyncCall {
  /** The server's checkpoints that this device relies on. */
  checkpoints?: string[];
  /** A push and a waiting pull that give the same name do not wake each other. */
  device?: string;
  signal?: AbortSignal;
}

/** What every sync answer tells of the server. The first release's server tells none of it. */
export interface Standing {
  checkpoint: string | null;
  /** It lacks one of the call's checkpoints, as after it was restored from a backup. */
  lost: boolean;
  /** It held the call until it had news, or for as long as was asked. */
  waited: boolean;
  time: number | null;
}

export interface PullQuery {
  since?: string;
  limit?: number;
  /** Seconds to wait for a change. */
  wait?: number;
}

const standingIn = ({ headers }: AxiosResponse): Standing => ({
  checkpoint: String(headers[SYNC_HEADERS.latest] ?? '') || null,
  lost: headers[SYNC_HEADERS.lost] === 'true',
  waited: headers[SYNC_HEADERS.waited] === 'true',
  time: Number(headers[SYNC_HEADERS.time]) || null,
});

const TIMEOUT_MS = 30_000;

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
    return { body: parsed.data, standing: standingIn(answer) };
  }

  const asSyncCall = (
    request: AxiosRequestConfig,
    { checkpoints = [], device, signal }: SyncCall,
  ) => ({
    ...request,
    signal,
    headers: {
      ...request.headers,
      [SYNC_HEADERS.known]: checkpoints.join(',') || undefined,
      [SYNC_HEADERS.device]: device,
    },
  });

  async function remove(url: string) {
    await call({ method: 'DELETE', url }, [204], z.unknown());
  }

  return {
    timeoutMs,
    createSession: async (grant: { code: string; codeVerifier: string }) =>
      (await call(post('/auth/session', JSON.stringify(grant)), [200], sessionSchema)).body,
    isReachable: () =>
      call({ url: '/health' }, [204], z.unknown()).then(
        () => true,
        () => false,
      ),
    endSession: () => remove('/auth/session'),
    readAccount: async () => (await call({ url: '/account' }, [200], accountSchema)).body,
    deleteAccount: () => remove('/account'),

    /** Answers the items that the server refused. It has stored all the others. */
    push(items: EncodedItem[], options: SyncCall = {}) {
      const request = post('/sync', `{"items":[${items.map(encodeItem).join(',')}]}`);
      return call(asSyncCall(request, options), [200, 422], pushAnswerSchema);
    },

    pull(params: PullQuery = {}, options: SyncCall = {}) {
      const timeout = timeoutMs + 1000 * (params.wait ?? 0);
      return call(asSyncCall({ url: '/sync', params, timeout }, options), [200], pullPageSchema);
    },
  };
}
