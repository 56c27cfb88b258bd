/** How a label answers: its three figures, and the plot of its replies once there are enough. */
import { FigureTiles, type Figure } from '@/components/ui/FigureTiles';
import type { LabelDetail } from '@/db/reads/labels';
import { REPLIES_TO_PLOT } from '@/domain/labelRecord';
import { t } from '@/i18n';

import { ReplyTimes } from './ReplyTimes';

export function LabelFigures({ label }: { label: LabelDetail }) {
  const { record, replies, tracksAccepted } = label;
  const { answered, settled, usualWait } = record;
  if (settled === 0) return null;
  const wait = usualWait === 0 ? t('Same day') : t('{{count}} days', { count: usualWait ?? 0 });
  const figures: Figure[] = [
    [t('{{answered}} of {{settled}}', { answered, settled }), t('sends answered')],
    ...(usualWait === null ? [] : [[wait, t('usual wait')] as const]),
    [tracksAccepted, t('tracks accepted', { count: tracksAccepted })],
  ];
  return (
    <>
      <FigureTiles figures={figures} />
      {usualWait !== null && replies.length >= REPLIES_TO_PLOT && (
        <ReplyTimes label={label} usualWait={usualWait} />
      )}
    </>
  );
}
