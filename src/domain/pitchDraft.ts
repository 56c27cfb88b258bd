/** The Quick log form while it is being filled, and what it would save. */
import { plusDays, type Day } from './days';
import type { LabelRecord } from './labelRecord';
import { lookalikeKey } from './lookalikes';
import type { Sending } from './newPitches';
import type { Label, Method, ResponseStatus } from './rows';
import { nameKey } from './text';
import type { SetLink, SentVersions, TrackSet } from './trackSets';

/** A saved label, or a typed name that becomes one when the pitch is saved. */
export interface LabelChoice extends Pick<
  Label,
  'id' | 'name' | 'preferredMethod' | 'followUpDays' | 'submissionUrl' | 'favorite' | 'closedUntil'
> {
  nameKey: string;
  lookalikeKey: string;
  lastMethod: Method | null;
  record: LabelRecord;
}

export const typedLabel = (name: string): LabelChoice => ({
  id: `typed ${nameKey(name)}`,
  name,
  nameKey: nameKey(name),
  lookalikeKey: lookalikeKey(name),
  preferredMethod: null,
  lastMethod: null,
  followUpDays: null,
  submissionUrl: null,
  favorite: false,
  closedUntil: null,
  record: { answered: 0, settled: 0, usualWait: null, liked: null, owesAnswer: false },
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
  playlist: SetLink | null;
  labels: Record<string, LabelTerms>;
  /** Null for today, so that a form left open overnight moves on. */
  sentDate: Day | null;
  outcome: ResponseStatus | null;
  /** Null while it is unknown. */
  respondedAt: Day | null;
  note: string;
  /** Whether the same tracks' open pitches at these labels close as replaced. */
  replaces: boolean;
}

export const EMPTY_DRAFT: PitchDraft = {
  tracks: {},
  playlist: null,
  labels: {},
  sentDate: null,
  outcome: null,
  respondedAt: null,
  note: '',
  replaces: false,
};

export function toggled<V>(ticked: Record<string, V>, id: string, value: V): Record<string, V> {
  const { [id]: _removed, ...rest } = ticked;
  return id in ticked ? rest : { ...rest, [id]: value };
}

/** Ticks a set's current versions and brings its link, or unticks them if they all were. */
export function withSetToggled(draft: PitchDraft, { trackIds, playlist }: TrackSet): PitchDraft {
  const others = Object.entries(draft.tracks).filter(([id]) => !trackIds.includes(id));
  if (trackIds.every((id) => id in draft.tracks))
    return { ...draft, tracks: Object.fromEntries(others) };
  const wasTyped = draft.playlist && !draft.playlist.versionIds;
  return {
    ...draft,
    tracks: Object.fromEntries([...others, ...trackIds.map((id) => [id, null] as const)]),
    playlist: wasTyped ? draft.playlist : playlist,
  };
}

/** A playlist is the whole send. A version's own link joins what is ticked, as an EP's links do. */
export const withLinked = (
  draft: PitchDraft,
  versions: SentVersions,
  playlistUrl: string | null,
): PitchDraft =>
  playlistUrl
    ? { ...draft, tracks: versions, playlist: { url: playlistUrl } }
    : { ...draft, tracks: { ...draft.tracks, ...versions } };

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
  return { status: draft.outcome, respondedAt: draft.respondedAt };
}

/** What "Save and add another" leaves in the form. */
export const nextDraft = ({ tracks, playlist, sentDate }: PitchDraft): PitchDraft => ({
  ...EMPTY_DRAFT,
  tracks,
  playlist,
  sentDate,
});
