/** Correcting a pitch. Each changed field writes one event with its old and new value. */
import { z } from 'zod';

import type { Day } from './days';
import { linkInput, noteInput } from './forms';
import { reviveLabel } from './labels';
import { refuseIf } from './phrase';
import { followUpProblem, replyDateProblem, sentDateProblem } from './pitchDates';
import type { Pitch } from './pitchState';
import { changedValues, editRow, NO_CHANGE, type Plan } from './plan';
import { rowSchemas, type Label, type Track, type Version } from './rows';

const { versionId, labelId, method, sentDate, followUpDate, respondedAt } =
  rowSchemas.submissions.shape;

export const pitchForm = z.object({
  versionId,
  labelId,
  method,
  sentDate,
  followUpDate: followUpDate.unwrap(),
  respondedAt: respondedAt.unwrap(),
  note: noteInput,
  playlistUrl: linkInput,
});

export type PitchValues = z.output<typeof pitchForm>;
type Dates = Pick<PitchValues, 'sentDate' | 'followUpDate' | 'respondedAt'>;

/** Only dates that the edit touches are checked, since a merge can leave the others in any order. */
export function dateProblems(before: Dates, after: Dates, today: Day) {
  const touched = (field: keyof Dates) =>
    after[field] !== before[field] || after.sentDate !== before.sentDate;
  return {
    sentDate: touched('sentDate') ? sentDateProblem(after.sentDate, today) : null,
    followUpDate: touched('followUpDate')
      ? followUpProblem(after.followUpDate, after.sentDate)
      : null,
    respondedAt: touched('respondedAt')
      ? replyDateProblem(after.respondedAt, after.sentDate, today)
      : null,
  };
}

/** `parents` are those that the pitch has after the edit. */
export function planPitchEdit(
  pitch: Pitch,
  values: Partial<PitchValues>,
  parents: { track: Track; version: Version; label: Label },
  today: Day,
): Plan {
  const changed = changedValues(pitch, values);
  const fields = Object.keys(changed) as (keyof PitchValues)[];
  if (fields.length === 0) return NO_CHANGE;
  Object.values(dateProblems(pitch, { ...pitch, ...changed }, today)).forEach(refuseIf);

  const { track, version, label } = parents;
  const before = { ...pitch, versionId: pitch.versionLabel, labelId: pitch.labelName };
  const after = { ...changed, versionId: version.label, labelId: label.name };
  const set = changed.versionId ? { ...changed, sentUrl: version.demoUrl } : changed;
  return {
    rows: [
      { table: 'submissions', id: pitch.id, set },
      ...(changed.versionId ? [...editRow('versions', version), ...editRow('tracks', track)] : []),
      ...(changed.labelId ? reviveLabel(label) : []),
    ],
    events: fields.map((field) => ({
      submissionId: pitch.id,
      type: 'edited',
      field,
      fromValue: before[field],
      toValue: after[field],
      onDate: today,
    })),
  };
}
