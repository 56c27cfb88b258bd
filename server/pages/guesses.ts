/** Limits wrong passwords and recovery codes. */
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { browserOf } from './browserCookie';
import { FormRefusal } from './refusal';
import { formOf, type Visit } from './visit';
import { foldName } from '../auth/credentials';
import { sha256 } from '../auth/secrets';
import { addressOf, createAllowance } from '../http/limits';

/** A browser that has signed in under the name counts alone, as strangers may share its address. */
function guesserOf(request: FastifyRequest) {
  const name = foldName(formOf(request).name);
  const { secret, accounts } = browserOf(request);
  return sha256(`${accounts.includes(name) ? secret : addressOf(request)} ${name}`);
}

export function limitGuesses(app: FastifyInstance, max: number) {
  const guesses = createAllowance(app, { max, minutes: 5, keyOf: guesserOf });

  /** Runs an attempt, which answers null for a wrong guess. Only those use up the allowance. */
  return async <Result>({ reply, t }: Visit, attempt: () => Promise<Result | null>) => {
    if (!(await guesses.take(reply))) {
      throw new FormRefusal(429, {
        form: t('The limit is {{max}} failed attempts in 5 minutes. Wait a little and try again.', {
          max,
        }),
      });
    }
    const result = await attempt();
    if (result) await guesses.giveBack(reply);
    return result;
  };
}
