/** The Quick log form while it is being filled, and what it would save. */
import { plusDays, type Day } from './days';
import type { Sending } from './newPitches';
import type { Label, Method, ResponseStatus } from './rows';
import { nameKey } from './text';

/** A saved label, or a typed name that becomes one when the pitch is saved. */
export interface LabelChoice extends Pick<
  Label,
  'id' | 'name' | 'preferredMethod' | 'followUpDays' | 'submissionUrl' | 'favorite'
> {
  nameKey: string;
  lastMethod: Method | null;
}

export const typedLabel = (name: string): LabelChoice => ({
  id: `typed ${nameKey(name)}`,
  name,
  nameKey: nameKey(name),
  preferredMethod: null,
  lastMethod: null,
  followUpDays: null,
  submissionUrl: null,
  favorite: false,
});

export const isTyped = ({ id }: LabelChoice) => id.startsWith('typed ');

/** What the user set for one label. The rest follows its defaults. */
export interface LabelTerms {
  method?: Method;
  followUpDate?: Day;
}

export interface PitchDraft {
  /** Ticked tracks, each with the version that the user picked, or null for the current one. */
  tracks: Record<string, string | null>;
  labels: Record<string, LabelTerms>;
  /** Null for today, so that a form left open overnight moves on. */
  sentDate: Day | null;
  outcome: ResponseStatus | null;
  respondedAt: Day | null;
  note: string;
}

export const EMPTY_DRAFT: PitchDraft = {
  tracks: {},
  labels: {},
  sentDate: null,
  outcome: null,
  respondedAt: null,
  note: '',
};

export function toggled<V>(ticked: Record<string, V>, id: string, value: V): Record<string, V> {
  const { [id]: _removed, ...rest } = ticked;
  return id in ticked ? rest : { ...rest, [id]: value };
}

export const termsFor = (
  label: LabelChoice,
  set: LabelTerms,
  sentDate: Day,
  defaultDays: number,
): Required<LabelTerms> => ({
  method: set.method ?? label.preferredMethod ?? label.lastMethod ?? 'email',
  followUpDate: set.followUpDate ?? plusDays(sentDate, label.followUpDays ?? defaultDays),
});

/** Only a pitch sent in the past can already have an outcome. */
export function outcomeOf(draft: PitchDraft, today: Day): Sending['outcome'] {
  if (!draft.outcome || (draft.sentDate ?? today) >= today) return null;
  return { status: draft.outcome, respondedAt: draft.respondedAt ?? today };
}

/** What "Save and add another" leaves in the form. */
export const nextDraft = ({ tracks, sentDate }: PitchDraft): PitchDraft => ({
  ...EMPTY_DRAFT,
  tracks,
  sentDate,
});
