/** A bare client of the sync API, and rows to send with it. */
import { randomUUID } from 'node:crypto';

import { createSession, type TestAccount } from './accounts';
import { callApi } from './http';
import { pullPageSchema } from '../../src/domain/protocol';
import { rowSchemas, type AnyRow, type TableName } from '../../src/domain/rows';

export const minute = (count: number) => new Date(Date.UTC(2026, 0, 1, 0, count)).toISOString();

const bookkeeping = () => ({
  id: randomUUID(),
  userId: 'unset',
  createdAt: minute(0),
  updatedAt: minute(0),
});

export const aTrack = (fields = {}) =>
  rowSchemas.tracks.parse({ ...bookkeeping(), title: 'Night Drive', archived: false, ...fields });

export const aPitch = (fields = {}) =>
  rowSchemas.submissions.parse({
    ...bookkeeping(),
    trackId: randomUUID(),
    versionId: randomUUID(),
    labelId: randomUUID(),
    method: 'email',
    sentDate: '2026-01-01',
    status: 'pending',
    postponeCount: 0,
    ...fields,
  });

export const upsert = (row: AnyRow, table: TableName = 'tracks') => ({
  table,
  rowId: row.id,
  op: 'upsert',
  payload: row,
});

export const newTracks = (count: number, fields = {}) =>
  Array.from({ length: count }, () => upsert(aTrack(fields)));

export function clientOf(url: string, token: string) {
  const call = (method: string, path: string, body?: unknown, headers = {}) =>
    callApi(method, url + path, token, body, headers);

  async function pull(since?: string) {
    const { body } = await call(
      'GET',
      since ? `/sync?since=${encodeURIComponent(since)}` : '/sync',
    );
    return pullPageSchema.parse(body);
  }

  /** Every row but the profile, through all pages. */
  async function rows() {
    const pages = [await pull()];
    while (pages.at(-1)!.hasMore) pages.push(await pull(pages.at(-1)!.cursor));
    return pages.flatMap(({ changes }) =>
      changes.filter(({ table }) => table !== 'profile').map(({ row }) => row),
    );
  }

  return { call, pull, rows, push: (items: unknown[]) => call('POST', '/sync', { items }) };
}

export async function signUp(url: string, account?: TestAccount) {
  const session = await createSession(url, account);
  return { ...session, ...clientOf(url, session.token) };
}
