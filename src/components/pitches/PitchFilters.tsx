/** The search box and chips above Pitches. They all combine. */
import { useState, type Ref } from 'react';

import { shareSheet } from '@/account/spreadsheets';
import { LabelPicker } from '@/components/labels/LabelPicker';
import { TrackPicker } from '@/components/tracks/TrackPicker';
import { Chip, ChipStrip, ChipWrap } from '@/components/ui/Chip';
import { SearchBox, type SearchBoxHandle } from '@/components/ui/inputs';
import type { ListedStatus, PitchFilter, StatusCounts } from '@/db/reads/pitches';
import { STATUSES } from '@/domain/rows';
import { useLabel } from '@/hooks/labels';
import { useTrackChoicesById } from '@/hooks/tracks';
import { t } from '@/i18n';
import { STATUS_NAMES } from '@/i18n/terms';
import { useWide } from '@/store/panes';

const LISTED_STATUSES: ListedStatus[] = [...STATUSES, 'withdrawn'];

interface Props {
  filter: PitchFilter;
  counts: StatusCounts | undefined;
  onChange: (part: PitchFilter) => void;
  /** Null while nothing is filtered. */
  onClear: (() => void) | null;
  searchRef: Ref<SearchBoxHandle>;
}

interface StatusChipProps extends Pick<Props, 'onChange'> {
  /** None for "All". */
  status?: ListedStatus;
  count: number | undefined;
  checked: boolean;
}

function StatusChip({ status, count, checked, onChange }: StatusChipProps) {
  const name = status ? STATUS_NAMES[status] : t('All');
  const label = count === undefined ? name : `${name} ${count}`;
  return <Chip label={label} checked={checked} onPress={() => onChange({ status })} />;
}

interface PickerChipProps {
  kind: string;
  isSet: boolean;
  /** The present name of what is chosen, once it is read. */
  name: string | undefined;
  onOpen: () => void;
  onRemove: () => void;
}

function PickerChip({ kind, isSet, name = kind, onOpen, onRemove }: PickerChipProps) {
  if (!isSet) return <Chip opens label={kind} onPress={onOpen} />;
  return (
    <Chip
      filled
      icon="close"
      label={name}
      name={t('Remove filter: {{name}}', { name })}
      onPress={onRemove}
    />
  );
}

export function PitchFilters({ filter, counts, onChange, onClear, searchRef }: Props) {
  const [picking, setPicking] = useState<'track' | 'label' | null>(null);
  const { status, trackId, labelId } = filter;
  const track = useTrackChoicesById(trackId ? [trackId] : [])?.find(({ id }) => id === trackId);
  const label = useLabel(labelId);
  const total = Object.values(counts ?? {}).reduce((sum, count) => sum + count, 0);
  // Beside an open item the chips wrap, and take fewer lines as one group.
  const wide = useWide();
  const statuses = (
    <>
      <StatusChip count={counts && total} checked={!status} onChange={onChange} />
      {LISTED_STATUSES.map((each) => (
        <StatusChip
          key={each}
          status={each}
          count={counts && (counts[each] ?? 0)}
          checked={status === each}
          onChange={onChange}
        />
      ))}
    </>
  );

  return (
    <>
      <SearchBox
        ref={searchRef}
        name={t('Search pitches')}
        placeholder={t('Track, label, version or note')}
        onChange={(search) => onChange({ search })}
      />
      {!wide && <ChipStrip>{statuses}</ChipStrip>}
      <ChipWrap>
        {wide && statuses}

        <PickerChip
          kind={t('Track')}
          isSet={!!trackId}
          name={track?.title}
          onOpen={() => setPicking('track')}
          onRemove={() => onChange({ trackId: undefined })}
        />
        <PickerChip
          kind={t('Label')}
          isSet={!!labelId}
          name={label?.name}
          onOpen={() => setPicking('label')}
          onRemove={() => onChange({ labelId: undefined })}
        />
        <Chip
          icon="share-outline"
          label=""
          name={t('Export these pitches')}
          onPress={() => shareSheet(filter)}
        />
        {onClear && <Chip label={t('Clear filters')} tone="accent" onPress={onClear} />}
      </ChipWrap>
      {picking === 'track' && (
        <TrackPicker
          withArchived
          title={t('Track')}
          chosenIds={[]}
          onPick={({ id }) => onChange({ trackId: id })}
          onClose={() => setPicking(null)}
        />
      )}
      {picking === 'label' && (
        <LabelPicker
          title={t('Label')}
          chosenIds={[]}
          onPick={({ id }) => onChange({ labelId: id })}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}
