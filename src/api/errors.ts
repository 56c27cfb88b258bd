/** Why a call to the server failed, in the ways that the app tells apart. */
import type { AxiosResponse } from 'axios';

import { ACCOUNT_DELETED, errorAnswerSchema } from '@/domain/protocol';

type Kind =
  | 'unreachable'
  | 'unauthorized'
  | 'accountDeleted'
  | 'tooLarge'
  /** Something on the way to the server would not carry so much. */
  | 'tooLargeToPass'
  | 'refused';

export class ApiError extends Error {
  readonly kind: Kind;

  constructor(kind: Kind, message: string) {
    super(message);
    this.kind = kind;
  }
}

export const failedAs = (error: unknown, ...kinds: Kind[]): error is ApiError =>
  error instanceof ApiError && kinds.includes(error.kind);

const REFUSALS: Record<number, Kind> = {
  400: 'refused',
  401: 'unauthorized',
  413: 'tooLarge',
  422: 'refused',
};

/** Only the server's own refusals are final. A proxy's or a Wi-Fi portal's page is tried again. */
export function errorFor({ status, data }: AxiosResponse<unknown>): ApiError {
  const refusal = errorAnswerSchema.safeParse(data).data;
  if (!refusal) {
    const kind = status === 413 ? 'tooLargeToPass' : 'unreachable';
    return new ApiError(kind, `Unexpected answer (HTTP ${status}).`);
  }
  const isDeleted = status === 401 && refusal.code === ACCOUNT_DELETED;
  const kind = isDeleted ? 'accountDeleted' : (REFUSALS[status] ?? 'unreachable');
  return new ApiError(kind, refusal.message);
}
