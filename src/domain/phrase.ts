/** Words that a rule hands to the screen, which translates them. The English text is the key. */

export interface Phrase {
  key: string;
  values?: Record<string, string | number>;
}

export const phrase = (key: string, values?: Phrase['values']): Phrase => ({ key, values });

/** An action that a rule does not allow, with the reason to show. */
export class Refusal extends Error {
  readonly reason: Phrase;

  constructor(reason: Phrase) {
    super(reason.key);
    this.reason = reason;
  }
}

export function refuseIf(reason: Phrase | null): void {
  if (reason) throw new Refusal(reason);
}
