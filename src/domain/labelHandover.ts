/**
 * What a label that is merged away gives to the one that remains, apart from its note. Devices that
 * have not heard of the merge go on editing it, so this runs again after every pull.
 */
import { logsOf, repair, stampEdit, withLog, wordingOf } from './edits';
import { TYPED_FIELDS } from './fields';
import type { Label } from './rows';
import { fieldTime, latestOf, stampAfter, STEP_MS } from './stamps';
import { nameKey } from './text';
import { isReplaced, withOthers, withReplaced } from './textLog';

interface Pair {
  kept: Label;
  gone: Label;
}

const SETTINGS = ['preferredMethod', 'followUpDays', 'favorite', 'closedUntil'] as const;

const timeOf = (label: Label, field: string) => fieldTime('labels', label, field);
const wasEdited = (label: Label, field: string) => timeOf(label, field) > label.createdAt;

const editedLater = ({ kept, gone }: Pair, field: string) =>
  wasEdited(gone, field) && timeOf(gone, field) > timeOf(kept, field);

function handOverSetting(pair: Pair, field: (typeof SETTINGS)[number]): Pair {
  const { kept, gone } = pair;
  if (!editedLater(pair, field)) return pair;
  return { gone, kept: stampEdit('labels', kept, { [field]: gone[field] }, timeOf(gone, field)) };
}

/** The text takes the field if it `leads`, and is kept beside it if not. Either happens once. */
function handOverText(pair: Pair, field: 'name' | 'submissionUrl', leads: boolean): Pair {
  const { kept } = pair;
  const wording = wordingOf('labels', pair.gone, field);
  if (!wording.text || isReplaced(logsOf(pair.gone)[field], wording)) return pair;
  const gone = withLog(pair.gone, field, (log) => withReplaced(log, [wording]));
  if (wording.text === kept[field]) return { kept, gone };
  if (!leads) return { gone, kept: withLog(kept, field, (log) => withOthers(log, [wording])) };
  const at = latestOf(wording.at, stampAfter(timeOf(kept, field), STEP_MS.repair));
  // The name that both labels began with is the one that the rename replaced.
  const unseen = field === 'name' && !wasEdited(kept, field) ? [] : [field];
  return { gone, kept: stampEdit('labels', kept, { [field]: wording.text }, at, unseen) };
}

function handOverName(pair: Pair): Pair {
  const { kept, gone } = pair;
  if (!wasEdited(gone, 'name')) return pair;
  const isTwin = nameKey(gone.name) === nameKey(kept.name);
  const leads = editedLater(pair, 'name') || !wasEdited(kept, 'name');
  const handed = handOverText(pair, 'name', leads);
  return isTwin ? { kept, gone: handed.gone } : handed;
}

function handOverLink(pair: Pair): Pair {
  const { kept, gone } = pair;
  const fills = !kept.submissionUrl && !(gone.mergedInto && wasEdited(kept, 'submissionUrl'));
  return handOverText(pair, 'submissionUrl', fills || editedLater(pair, 'submissionUrl'));
}

function handOverOthers(pair: Pair, field: string): Pair {
  const others = logsOf(pair.gone)[field]?.others ?? [];
  if (others.length === 0) return pair;
  return {
    kept: withLog(pair.kept, field, (log) => withOthers(log, others)),
    gone: withLog(pair.gone, field, (log) => withReplaced(log, others)),
  };
}

/** Both are one label, so an edit of either beats an earlier delete. */
function outliveDelete({ kept, gone }: Pair): Pair {
  const isLater = (field: string) => timeOf(gone, field) > timeOf(kept, 'deleted');
  const lives = kept.deleted && TYPED_FIELDS.labels.some(isLater);
  return { gone, kept: lives ? repair('labels', kept, { deleted: false }) : kept };
}

export function handOver(kept: Label, gone: Label): Pair {
  const withSettings = SETTINGS.reduce(handOverSetting, { kept, gone });
  const withTexts = handOverLink(handOverName(withSettings));
  return outliveDelete(TYPED_FIELDS.labels.reduce(handOverOthers, withTexts));
}
