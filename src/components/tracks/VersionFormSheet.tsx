/** Adds or edits a version and its demo link. */
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { LinkField } from '@/components/links/LinkField';
import { Hint } from '@/components/ui/blocks';
import { FormField, FormSwitch } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { addVersion, editVersion } from '@/db/actions/tracks';
import { versionForm } from '@/domain/forms';
import type { Version } from '@/domain/rows';
import { nameKey } from '@/domain/text';
import { nextVersionLabel } from '@/domain/tracks';
import { useSchemaForm } from '@/hooks/forms';
import { useVersionsWithLink } from '@/hooks/tracks';
import { t } from '@/i18n';
import { trackAndVersion } from '@/i18n/terms';

interface Props {
  trackId: string;
  /** The track's versions. */
  siblings: Version[];
  version?: Version;
  /** The link that a new version starts with. */
  demoUrl?: string;
}

function SameLinkHint({ url, ownId }: { url: string; ownId?: string }) {
  const other = useVersionsWithLink(url)?.find(({ id }) => id !== ownId);
  const text =
    other &&
    t('{{version}} already has this link.', { version: trackAndVersion(other.title, other.label) });
  return <Hint tone="warning" text={text} />;
}

export function VersionFormSheet({ trackId, siblings, version, demoUrl }: Props) {
  const { form, editing } = useSchemaForm(versionForm, {
    label: version?.label ?? nextVersionLabel(siblings.map(({ label }) => label)),
    demoUrl: version?.demoUrl ?? '',
    notes: version?.notes ?? '',
    makeCurrent: !version,
  });
  const { control, setValue } = form;
  // Entered as if typed, so that it outlives a reload, and beats the link of an older draft.
  useEffect(() => {
    if (demoUrl) setValue('demoUrl', demoUrl, { shouldDirty: true, shouldValidate: true });
  }, [setValue, demoUrl]);
  const typed = nameKey(useWatch({ control, name: 'label' }));
  const namesake = siblings.find(({ id, label }) => id !== version?.id && nameKey(label) === typed);
  return (
    <FormSheet
      title={version ? t('Edit version') : t('Add version')}
      home={`/track/${trackId}`}
      form={form}
      action={
        version
          ? editing((changed) => editVersion(version.id, changed))
          : (values) => addVersion(trackId, values)
      }
      undoMessage={version && t('Version edited')}
      addsTo={version ? undefined : 'versions'}
    >
      <FormField
        control={control}
        field="label"
        label={t('Version label')}
        placeholder="v3 master"
        autoCapitalize="none"
      />
      <Hint
        tone="warning"
        text={
          namesake && t('This track already has a version “{{name}}”.', { name: namesake.label })
        }
      />
      <LinkField
        control={control}
        field="demoUrl"
        label={t('Demo link')}
        remark={(url) => <SameLinkHint url={url} ownId={version?.id} />}
      />
      <FormField control={control} field="notes" label={t('Notes')} multiline />
      {!version && <FormSwitch control={control} field="makeCurrent" label={t('Set as current')} />}
    </FormSheet>
  );
}
