/** Why a call to the server failed, in the four ways that the app tells apart. */
import type { AxiosResponse } from 'axios';

import { errorAnswerSchema } from '@/domain/protocol';

type Kind = 'unreachable' | 'unauthorized' | 'tooLarge' | 'refused';

export class ApiError extends Error {
  readonly kind: Kind;

  constructor(kind: Kind, message: string) {
    super(message);
    this.kind = kind;
  }
}

/** Whatever the protocol does not name, such as a Wi-Fi portal's page, is worth trying again. */
export function errorFor({ status, data }: AxiosResponse<unknown>): ApiError {
  const reason = errorAnswerSchema.safeParse(data).data?.message;
  const message = reason ?? `Unexpected answer (HTTP ${status}).`;
  if (status === 401) return new ApiError('unauthorized', message);
  if (status === 413) return new ApiError('tooLarge', message);
  const refused = reason !== undefined && (status === 400 || status === 422);
  return new ApiError(refused ? 'refused' : 'unreachable', message);
}
