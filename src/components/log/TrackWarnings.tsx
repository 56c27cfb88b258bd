/** What to know about the ticked tracks before they go out, a line for each. */
import { Hint } from '@/components/ui/blocks';
import type { Day } from '@/domain/days';
import { describeLink } from '@/domain/links/services';
import { exclusivityOf } from '@/domain/pitchState';
import { shortened } from '@/domain/text';
import { acceptancesIn } from '@/domain/trackStanding';
import type { TrackPick } from '@/hooks/trackPicks';
import { say, t } from '@/i18n';
import { shortDay } from '@/i18n/dates';
import { useToday } from '@/store/today';

const short = (name: string) => shortened(name, 36);

function versionWarning({ track, current, version }: TrackPick) {
  const name = short(track.title);
  if (!current) return t('{{name}} has no version yet. Add one to pitch it.', { name });
  return version ? null : t('Choose a version of {{name}}.', { name });
}

function acceptedWarning({ track, pitches }: TrackPick) {
  const takers = new Set(acceptancesIn(pitches).map(({ labelName }) => short(labelName)));
  if (takers.size === 0) return null;
  return t('{{name}} was already accepted by {{labels}}.', {
    name: short(track.title),
    labels: [...takers].join(', '),
  });
}

/** Sending only to the label that has the exclusivity breaks no promise. */
function exclusiveWarning({ track, pitches }: TrackPick, labelIds: string[], today: Day) {
  for (const pitch of pitches) {
    const until = exclusivityOf(pitch, today);
    if (!until || (labelIds.length === 1 && labelIds[0] === pitch.labelId)) continue;
    return t('{{name}} is exclusive to {{label}} until {{day}}.', {
      name: short(track.title),
      label: short(pitch.labelName),
      day: shortDay(until, today),
    });
  }
  return null;
}

interface Props {
  picks: TrackPick[];
  playlistUrl: string | null;
  /** The ticked labels. */
  labelIds: string[];
}

export function TrackWarnings({ picks, playlistUrl, labelIds }: Props) {
  const today = useToday();
  const links = playlistUrl
    ? [playlistUrl]
    : picks.flatMap(({ version }) => version?.demoUrl ?? []);
  const expiry = links.map((url) => describeLink(url).expiry).find(Boolean);
  const warnings = picks.flatMap((pick) => [
    versionWarning(pick),
    acceptedWarning(pick),
    exclusiveWarning(pick, labelIds, today),
  ]);
  return [...warnings, expiry && say(expiry)].map((text, position) => (
    <Hint key={position} tone="warning" text={text} />
  ));
}
