/** The first pitches of an import, as they will stand in the list. */
import { Badge, STATUS_LOOKS } from '@/components/pitches/StatusPill';
import { TrackArtwork } from '@/components/ui/Artwork';
import { SectionTitle } from '@/components/ui/blocks';
import { Row } from '@/components/ui/Row';
import { Words } from '@/components/ui/Words';
import type { NewPitch } from '@/domain/sheets/review';
import { dotted, t } from '@/i18n';
import { shortDay } from '@/i18n/dates';
import { STATUS_NAMES, trackAndVersion } from '@/i18n/terms';
import { useToday } from '@/store/today';

const ROWS_SHOWN = 8;

export function PreviewRows({ pitches }: { pitches: NewPitch[] }) {
  const today = useToday();
  if (pitches.length === 0) return null;
  const more = pitches.length - ROWS_SHOWN;
  return (
    <>
      <SectionTitle title={t('Preview')} />
      {pitches
        .slice(0, ROWS_SHOWN)
        .map(({ row, title, version, label, sentDate, status, closeReason }) => (
          <Row
            key={row}
            leading={<TrackArtwork id={version.stored?.trackId ?? title} title={title} />}
            title={label.values.name}
            subtitle={dotted(
              trackAndVersion(title, version.values.label),
              shortDay(sentDate, today).replace(/ /g, '\u00A0'),
            )}
            controls={
              <Badge
                label={STATUS_NAMES[closeReason ?? status]}
                {...STATUS_LOOKS[closeReason ?? status]}
              />
            }
          />
        ))}
      {more > 0 && <Words kind="caption">{t('And {{count}} more.', { count: more })}</Words>}
    </>
  );
}
