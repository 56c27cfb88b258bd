/** Adds or edits a track. */
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Hint } from '@/components/ui/blocks';
import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { addTrack, editTrack } from '@/db/actions/tracks';
import { trackForm } from '@/domain/forms';
import type { Track } from '@/domain/rows';
import { cleanLine, nameKey } from '@/domain/text';
import { useSchemaForm } from '@/hooks/forms';
import { useFoundTracks } from '@/hooks/tracks';
import { t } from '@/i18n';
import { space } from '@/theme/tokens';

interface Props {
  track?: Track;
  /** The title that a new track starts with. */
  title?: string;
}

function useSameTitleWarning(title: string, ownId?: string) {
  const namesake = useFoundTracks(cleanLine(title))?.find(
    (other) => other.id !== ownId && nameKey(other.title) === nameKey(title),
  );
  if (!namesake) return null;
  return namesake.archived
    ? t('An archived track already has this title.')
    : t('Another track already has this title.');
}

export function TrackFormSheet({ track, title = '' }: Props) {
  const { form, editing } = useSchemaForm(trackForm, {
    title: track?.title ?? title,
    genre: track?.genre ?? '',
    bpm: String(track?.bpm ?? ''),
    musicalKey: track?.musicalKey ?? '',
    notes: track?.notes ?? '',
  });
  const { control } = form;
  const warning = useSameTitleWarning(useWatch({ control, name: 'title' }), track?.id);
  return (
    <FormSheet
      title={track ? t('Edit track') : t('Add track')}
      home={track ? `/track/${track.id}` : '/tracks'}
      form={form}
      action={track ? editing((changed) => editTrack(track.id, changed)) : addTrack}
      undoMessage={track && t('Track edited')}
      addsTo={track ? undefined : 'tracks'}
    >
      <FormField
        control={control}
        field="title"
        label={t('Title')}
        placeholder={t('Required')}
        autoCapitalize="words"
        autoFocus={!track}
      />
      <Hint tone="warning" text={warning} />
      <FormField control={control} field="genre" label={t('Genre')} />
      <View style={styles.pair}>
        <View style={styles.half}>
          <FormField control={control} field="bpm" label={t('BPM')} inputMode="numeric" />
        </View>
        <View style={styles.half}>
          <FormField control={control} field="musicalKey" label={t('Key')} autoCorrect={false} />
        </View>
      </View>
      <FormField control={control} field="notes" label={t('Notes')} multiline />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
