/** The account's tracks, versions and labels, as an import finds them and adds to them. */
import { linkKey } from '../links/services';
import { phrase, type Phrase } from '../phrase';
import { editRow, type Edits, type RowChange } from '../plan';
import type { FieldsOf, Label, RowOf, Submission, Track, Version } from '../rows';
import { nameKey } from '../text';
import { nextVersionLabel } from '../tracks';
import { onceEach } from './cells';
import type { LabelEntry, TrackEntry } from './entries';
import { MAX_NOTE } from './values';

export interface Existing {
  tracks: Track[];
  /** Oldest first. */
  versions: Version[];
  labels: Label[];
  pitches: Pick<Submission, 'versionId' | 'labelId' | 'sentDate'>[];
}

type Parent = 'tracks' | 'versions' | 'labels';

/** A row's values as they will be. One that is `stored` only gains what it lacked. */
export interface Draft<T extends Parent> {
  id: string;
  values: FieldsOf<T>;
  stored?: RowOf<T>;
}

const draftOf = <T extends Parent>(row: RowOf<T>) =>
  ({ id: row.id, values: { ...row }, stored: row }) as Draft<T>;

const changesOf = <T extends Parent>(table: T, drafts: Set<Draft<T>>) =>
  [...drafts].flatMap(({ id, values, stored }): RowChange[] =>
    stored
      ? editRow(table, stored, values as Edits<T>)
      : [{ table, id, create: values } as RowChange],
  );

const FIRST_VERSION = 'v1';

export function openCatalogue(existing: Existing, newId: () => string) {
  const [keyOf, linkKeyOf] = [onceEach(nameKey), onceEach(linkKey)];
  const used = {
    tracks: new Set<Draft<'tracks'>>(),
    versions: new Set<Draft<'versions'>>(),
    labels: new Set<Draft<'labels'>>(),
  };
  const remarks = new Map<string, Phrase>();
  const remark = (said: Phrase) => remarks.set(JSON.stringify(said), said);

  const labels = new Map(existing.labels.map((row) => [keyOf(row.name), draftOf<'labels'>(row)]));
  // Tracks can share a title, which a sheet cannot tell apart. Their versions are looked up together.
  const titles = new Map<string, { track: Draft<'tracks'>; versions: Draft<'versions'>[] }>();
  const titleOf = new Map(existing.tracks.map(({ id, title }) => [id, keyOf(title)]));
  for (const row of existing.tracks)
    if (!titles.has(keyOf(row.title)))
      titles.set(keyOf(row.title), { track: draftOf(row), versions: [] });
  for (const row of existing.versions)
    titles.get(titleOf.get(row.trackId) ?? '')?.versions.push(draftOf(row));

  function withLines(note: string | null, added: string | null, name: string) {
    if (!added || note?.includes(added)) return note;
    const known = note?.split('\n') ?? [];
    const whole = [...known, ...added.split('\n').filter((line) => !known.includes(line))].join(
      '\n',
    );
    if (whole.length <= MAX_NOTE) return whole;
    remark(phrase('The note of {{name}} is full, so some of its lines are left out.', { name }));
    return note;
  }

  function takeLabel({ name, contact, demoPage, preferredMethod }: LabelEntry) {
    const label = labels.get(keyOf(name)) ?? {
      id: newId(),
      values: { name, favorite: false } as FieldsOf<'labels'>,
    };
    labels.set(keyOf(name), label);
    used.labels.add(label);
    const { values } = label;
    values.submissionUrl ??= demoPage;
    values.preferredMethod ??= preferredMethod;
    const otherPage = demoPage === values.submissionUrl ? null : demoPage;
    values.contactNote = withLines(
      withLines(values.contactNote ?? null, contact, name),
      otherPage,
      name,
    );
    return label;
  }

  /** With no version named, the link tells which it is. With neither, it is the track's first. */
  function versionLabelFor({ version, link }: TrackEntry, versions: Draft<'versions'>[]) {
    if (version) return version;
    const all = versions.map(({ values }) => values);
    const first = all.find(({ label }) => keyOf(label) === FIRST_VERSION);
    if (!link) return (first ?? versions[0]?.stored)?.label ?? FIRST_VERSION;
    const known =
      all.find(({ demoUrl }) => demoUrl && linkKeyOf(demoUrl) === linkKeyOf(link)) ??
      (first?.demoUrl ? null : first);
    return known?.label ?? nextVersionLabel(all.map(({ label }) => label));
  }

  function takeTrack(entry: TrackEntry) {
    const { title, genre, bpm, musicalKey, notes } = entry;
    const found = titles.get(keyOf(title)) ?? {
      track: { id: newId(), values: { title, archived: false } as FieldsOf<'tracks'> },
      versions: [],
    };
    titles.set(keyOf(title), found);
    used.tracks.add(found.track);
    const { values } = found.track;

    values.bpm ??= bpm && Math.round(bpm);
    values.genre ??= genre;
    values.musicalKey ??= musicalKey;
    values.notes = withLines(values.notes ?? null, notes, title);
    return found;
  }

  /** Takes entries oldest first, so that a new track ends on the version and link sent last. */
  function takeVersion(entry: TrackEntry) {
    const { track, versions } = takeTrack(entry);
    const label = versionLabelFor(entry, versions);
    const present = versions.filter(({ stored }) => stored?.trackId === track.id).at(-1);
    let version = versions.find(({ values }) => keyOf(values.label) === keyOf(label));
    if (!version) {
      version = { id: newId(), values: { trackId: track.id, label, demoUrl: null, notes: null } };
      versions.push(version);
      // Naming the present one keeps the new one from becoming the fallback.
      track.values.currentVersionId ??= present?.id ?? null;
    }
    if (!present && version.values.trackId === track.id) track.values.currentVersionId = version.id;
    if (entry.link && !version.stored?.demoUrl) version.values.demoUrl = entry.link;
    used.versions.add(version);
    return version;
  }

  const versionNames = new Map(
    existing.versions.map(({ id, trackId, label }) => [
      id,
      `${titleOf.get(trackId)}\n${keyOf(label)}`,
    ]),
  );
  const unmatched = new Map<string, number>();
  for (const { versionId, labelId, sentDate } of existing.pitches) {
    const key = `${versionNames.get(versionId)}\n${labelId} ${sentDate}`;
    unmatched.set(key, (unmatched.get(key) ?? 0) + 1);
  }

  /** Each stored pitch answers for one row, so a pitch that was sent twice in a day stays two. */
  function claimStored(versionId: string, labelId: string, sentDate: string): boolean {
    const key = `${versionNames.get(versionId)}\n${labelId} ${sentDate}`;
    const left = unmatched.get(key) ?? 0;
    if (left > 0) unmatched.set(key, left - 1);
    return left > 0;
  }

  const changes = () => [
    ...changesOf('tracks', used.tracks),
    ...changesOf('versions', used.versions),
    ...changesOf('labels', used.labels),
  ];

  return { takeLabel, takeVersion, claimStored, changes, remarks: () => [...remarks.values()] };
}
