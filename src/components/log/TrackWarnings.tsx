/** What to know about the ticked tracks before they go out, a line for each. */
import { Hint } from '@/components/ui/blocks';
import { describeLink } from '@/domain/links/services';
import { shortened } from '@/domain/text';
import type { TrackPick } from '@/hooks/trackPicks';
import { say, t } from '@/i18n';

function warningOf({ track, current, version, pitches }: TrackPick) {
  const name = shortened(track.title, 36);
  if (!current) return t('{{name}} has no version yet. Add one to pitch it.', { name });
  if (!version) return t('Choose a version of {{name}}.', { name });
  const takers = pitches.filter(({ status }) => status === 'accepted');
  if (takers.length === 0) return null;
  const labels = [...new Set(takers.map(({ labelName }) => shortened(labelName, 36)))].join(', ');
  return t('{{name}} was already accepted by {{labels}}.', { name, labels });
}

interface Props {
  picks: TrackPick[];
  playlistUrl: string | null;
}

export function TrackWarnings({ picks, playlistUrl }: Props) {
  const links = playlistUrl
    ? [playlistUrl]
    : picks.flatMap(({ version }) => version?.demoUrl ?? []);
  const expiry = links.map((url) => describeLink(url).expiry).find(Boolean);
  return (
    <>
      {picks.map((pick) => (
        <Hint key={pick.track.id} tone="warning" text={warningOf(pick)} />
      ))}
      <Hint tone="warning" text={expiry && say(expiry)} />
    </>
  );
}
