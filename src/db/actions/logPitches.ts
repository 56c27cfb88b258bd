/** Saves Quick log: the pitches, the labels that were typed for them, and those that they replace. */
import { planNewLabel, reviveLabel } from '@/domain/labels';
import { planNewPitches, type Recipient, type Sending } from '@/domain/newPitches';
import { editRow, joinPlans, type Plan } from '@/domain/plan';

import type { Action } from '../localCopy';
import { inTurn } from './compose';
import { closePitch } from './pitches';
import { readLabelOrItsTwin, readLabelsNamed } from '../reads/labels';
import { loadRows } from '../storedRows';

export interface PitchesToLog extends Sending {
  versionIds: string[];
  /** A label that is not stored is created from its name. */
  labels: (Recipient & { name: string })[];
  replacedIds?: string[];
}

const addPitches =
  ({ versionIds, labels, ...sending }: PitchesToLog): Action =>
  async ({ db, today, newId }) => {
    const versions = await loadRows(db, 'versions', versionIds);
    const tracks = await loadRows(
      db,
      'tracks',
      versions.map(({ trackId }) => trackId),
    );
    const saved = await loadRows(
      db,
      'labels',
      labels.map(({ labelId }) => labelId),
    );

    const recipients = new Map<string, Recipient>();
    const labelPlans: Plan[] = [];
    for (const { name, ...recipient } of labels) {
      // While the form is open, a sync can bring a label of the typed name, or merge a ticked one.
      const own = saved.find(({ id }) => id === recipient.labelId);
      const twin = own?.mergedInto ? await readLabelOrItsTwin(db, own.id) : null;
      const label = twin ?? own ?? (await readLabelsNamed(db, name))[0];
      const labelId = label?.id ?? newId();
      recipients.set(labelId, { ...recipient, labelId });
      labelPlans.push(label ? { rows: reviveLabel(label) } : planNewLabel(labelId, { name }));
    }

    return joinPlans([
      { rows: tracks.flatMap((track) => editRow('tracks', track)) },
      { rows: versions.flatMap((version) => editRow('versions', version)) },
      ...labelPlans,
      planNewPitches(versions, [...recipients.values()], sending, today, newId),
    ]);
  };

/** The closings come first, so that the history reads them as part of the sending that follows. */
export const logPitches = ({ replacedIds = [], ...pitches }: PitchesToLog) =>
  inTurn([...replacedIds.map((id) => closePitch(id, 'replaced')), addPitches(pitches)]);
