/** The search box and chips above Pitches. They all combine. */
import { useState, type Ref } from 'react';

import { LabelPicker } from '@/components/labels/LabelPicker';
import { TrackPicker } from '@/components/tracks/TrackPicker';
import { Chip, ChipStrip, ChipWrap } from '@/components/ui/Chip';
import { SearchBox, type SearchBoxHandle } from '@/components/ui/inputs';
import type { PitchFilter, StatusCounts } from '@/db/reads/pitches';
import { STATUSES, type Status } from '@/domain/rows';
import { t } from '@/i18n';
import { STATUS_NAMES } from '@/i18n/terms';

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
  status?: Status;
  count: number | undefined;
  checked: boolean;
}

function StatusChip({ status, count, checked, onChange }: StatusChipProps) {
  const name = status ? STATUS_NAMES[status] : t('All');
  const label = count === undefined ? name : `${name} ${count}`;
  return <Chip label={label} checked={checked} onPress={() => onChange({ status })} />;
}

export function PitchFilters({ filter, counts, onChange, onClear, searchRef }: Props) {
  const [picking, setPicking] = useState<'track' | 'label' | null>(null);
  const [names, setNames] = useState({ track: '', label: '' });
  const { status, trackId, labelId } = filter;
  const total = Object.values(counts ?? {}).reduce((sum, count) => sum + count, 0);

  const pickerChip = (
    kind: 'track' | 'label',
    name: string,
    id: string | undefined,
    clear: PitchFilter,
  ) =>
    id ? (
      <Chip
        filled
        icon="close"
        label={names[kind]}
        name={t('Remove filter: {{name}}', { name: names[kind] })}
        onPress={() => onChange(clear)}
      />
    ) : (
      <Chip opens label={name} onPress={() => setPicking(kind)} />
    );

  return (
    <>
      <SearchBox
        ref={searchRef}
        name={t('Search pitches')}
        placeholder={t('Track, label, version or note')}
        onChange={(search) => onChange({ search })}
      />
      <ChipStrip>
        <StatusChip count={counts && total} checked={!status} onChange={onChange} />
        {STATUSES.map((each) => (
          <StatusChip
            key={each}
            status={each}
            count={counts && (counts[each] ?? 0)}
            checked={status === each}
            onChange={onChange}
          />
        ))}
      </ChipStrip>
      <ChipWrap>
        {pickerChip('track', t('Track'), trackId, { trackId: undefined })}
        {pickerChip('label', t('Label'), labelId, { labelId: undefined })}
        {onClear && <Chip label={t('Clear filters')} tone="accent" onPress={onClear} />}
      </ChipWrap>
      {picking === 'track' && (
        <TrackPicker
          title={t('Track')}
          chosenIds={[]}
          onPick={({ id, title }) => {
            setNames({ ...names, track: title });
            onChange({ trackId: id });
          }}
          onClose={() => setPicking(null)}
        />
      )}
      {picking === 'label' && (
        <LabelPicker
          title={t('Label')}
          chosenIds={[]}
          onPick={({ id, name }) => {
            setNames({ ...names, label: name });
            onChange({ labelId: id });
          }}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}
