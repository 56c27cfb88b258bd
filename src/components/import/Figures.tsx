/** What an import adds, in three tiles, and what becomes of its other rows. */
import { Hint } from '@/components/ui/blocks';
import { FigureTiles, type Figure } from '@/components/ui/FigureTiles';
import { Words } from '@/components/ui/Words';
import type { Review } from '@/domain/sheets/review';
import { dotted, say, t } from '@/i18n';

const REMARKS_SHOWN = 5;

export function Figures({ review, saved }: { review: Review; saved?: boolean }) {
  const { pitches, tracks, versions, labels, already, waiting, skipped, filledIn, remarks } =
    review;
  const leftOut = skipped + (saved ? waiting : 0);
  const tiles: Figure[] = [
    [pitches.length, t('pitches', { count: pitches.length })],
    [tracks, t('new tracks', { count: tracks })],
    [labels, t('new labels', { count: labels })],
  ];
  const rest = dotted(
    versions > 0 && t('{{count}} new versions', { count: versions }),
    already > 0 && t('{{count}} are already here', { count: already }),
    filledIn > 0 && t('details added to {{count}} that you had', { count: filledIn }),
    !saved && waiting > 0 && t('{{count}} need an answer', { count: waiting }),
    leftOut > 0 && t('{{count}} rows left out', { count: leftOut }),
  );
  const moreRemarks = remarks.length - REMARKS_SHOWN;
  return (
    <>
      <FigureTiles figures={tiles} />
      <Words kind="caption" aria-live="polite">
        {rest}
      </Words>
      {remarks.slice(0, REMARKS_SHOWN).map((remark, at) => (
        <Hint key={at} tone="textSoft" text={say(remark)} />
      ))}
      {moreRemarks > 0 && (
        <Words kind="caption">{t('And {{count}} more.', { count: moreRemarks })}</Words>
      )}
    </>
  );
}
