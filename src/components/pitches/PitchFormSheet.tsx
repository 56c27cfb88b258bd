/** Corrects a pitch's version, label, method, dates or note, and its send's one link. */
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { LabelPicker } from '@/components/labels/LabelPicker';
import { LinkField } from '@/components/links/LinkField';
import { Hint } from '@/components/ui/blocks';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { FieldFrame, FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { inTurn } from '@/db/actions/compose';
import { editPitch } from '@/db/actions/pitches';
import { revivingPitches } from '@/db/actions/revivingPitches';
import { setPlaylistLink } from '@/db/actions/sends';
import type { PitchDetail } from '@/db/reads/pitchDetail';
import { followUpProblem } from '@/domain/pitchDates';
import { dateProblems, pitchForm, type PitchValues } from '@/domain/pitchEdit';
import { isOpen } from '@/domain/pitchState';
import { useDraftState } from '@/hooks/drafts';
import { useSchemaForm } from '@/hooks/forms';
import { useTrackWork } from '@/hooks/tracks';
import { say, t } from '@/i18n';
import { duplicateWarning } from '@/i18n/duplicates';
import { useToday } from '@/store/today';

import { FollowUpField, ReplyDateField, SentDateField } from './dateFields';
import { MethodChip } from './MethodChip';

const CHOICES = ['versionId', 'method', 'sentDate', 'followUpDate', 'respondedAt'] as const;

export function PitchFormSheet({ pitch, versions, sendSize }: PitchDetail) {
  const today = useToday();
  const opened = {
    ...pitchForm.parse({ ...pitch, note: '', playlistUrl: '' }),
    note: pitch.note ?? '',
    playlistUrl: pitch.playlistUrl ?? '',
  };
  const { form, editing } = useSchemaForm(pitchForm, opened);
  const edit = editing(({ playlistUrl, ...changed }) =>
    inTurn([
      editPitch(pitch.id, changed),
      ...(playlistUrl === undefined ? [] : [setPlaylistLink(pitch.id, playlistUrl)]),
    ]),
  );
  const [versionId, method, sentDate, followUpDate, respondedAt] = useWatch({
    control: form.control,
    name: CHOICES,
  });
  const [label, setLabel] = useDraftState('label', { id: pitch.labelId, name: pitch.labelName });
  const [pickingLabel, setPickingLabel] = useState(false);

  const isMoved = versionId !== pitch.versionId || label.id !== pitch.labelId;
  const twin = useTrackWork(isMoved ? [pitch.trackId] : [])?.pitches.find(
    (other) => isMoved && other.versionId === versionId && other.labelId === label.id,
  );

  const setter = (field: keyof PitchValues) => (value: string | null) =>
    form.setValue(field, value, { shouldDirty: true, shouldValidate: true });
  const problems = Object.values(
    dateProblems(opened, { sentDate, followUpDate, respondedAt }, today),
  ).filter((problem) => problem !== null);

  return (
    <>
      <FormSheet
        title={t('Edit pitch')}
        home={`/pitch/${pitch.id}`}
        form={form}
        action={(values) => revivingPitches([pitch.id], edit(values))}
        undoMessage={t('Pitch edited')}
        blocked={problems.length > 0}
      >
        <FieldFrame label={t('Version, label and method')}>
          <ChipWrap>
            <ChoiceChip
              name={t('Version')}
              value={versionId}
              choices={versions.map((version) => ({ value: version.id, label: version.label }))}
              onChange={setter('versionId')}
            />
            <Chip
              opens
              label={label.name}
              name={`${t('Label')}: ${label.name}`}
              onPress={() => setPickingLabel(true)}
            />
            <MethodChip value={method} onChange={setter('method')} />
          </ChipWrap>
          <Hint tone="warning" text={twin && duplicateWarning(twin, today)} />
        </FieldFrame>
        <FieldFrame label={t('Dates')}>
          <ChipWrap>
            <SentDateField value={sentDate} onChange={setter('sentDate')} />
            {(isOpen(pitch) || opened.followUpDate) && (
              <FollowUpField
                sentDate={sentDate}
                value={followUpDate}
                check={(day) => followUpProblem(day, sentDate)}
                onChange={setter('followUpDate')}
                onClear={() => setter('followUpDate')(null)}
              />
            )}
            {pitch.status !== 'pending' && (
              <ReplyDateField
                sentDate={sentDate}
                silent={pitch.status === 'no_response'}
                onClear={() => setter('respondedAt')(null)}
                value={respondedAt}
                onChange={setter('respondedAt')}
              />
            )}
          </ChipWrap>
          {problems.map((problem) => (
            <Hint key={problem.key} text={say(problem)} />
          ))}
        </FieldFrame>
        <FormField control={form.control} field="note" label={t('Note')} multiline />
        {(sendSize > 1 || !!opened.playlistUrl) && (
          <LinkField control={form.control} field="playlistUrl" label={t('One link for all')} />
        )}
      </FormSheet>
      {pickingLabel && (
        <LabelPicker
          title={t('Label')}
          chosenIds={[label.id]}
          onPick={(picked) => {
            setLabel(picked);
            setter('labelId')(picked.id);
          }}
          onClose={() => setPickingLabel(false)}
        />
      )}
    </>
  );
}
