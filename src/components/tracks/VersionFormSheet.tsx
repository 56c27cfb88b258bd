/** Adds or edits a version and its demo link. */
import { LinkField } from '@/components/links/LinkField';
import { Hint } from '@/components/ui/blocks';
import { FormField, FormSwitch } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { addVersion, editVersion } from '@/db/actions/tracks';
import { versionForm } from '@/domain/forms';
import type { Version } from '@/domain/rows';
import { nextVersionLabel } from '@/domain/tracks';
import { useSchemaForm } from '@/hooks/forms';
import { useVersionsWithLink } from '@/hooks/tracks';
import { dotted, t } from '@/i18n';

interface Props {
  trackId: string;
  /** The track's versions. */
  siblings: Version[];
  version?: Version;
}

function SameLinkHint({ url, ownId }: { url: string; ownId?: string }) {
  const other = useVersionsWithLink(url)?.find(({ id }) => id !== ownId);
  const text =
    other && t('{{version}} already has this link.', { version: dotted(other.title, other.label) });
  return <Hint tone="warning" text={text} />;
}

export function VersionFormSheet({ trackId, siblings, version }: Props) {
  const { form, editing } = useSchemaForm(versionForm, {
    label: version?.label ?? nextVersionLabel(siblings.map(({ label }) => label)),
    demoUrl: version?.demoUrl ?? '',
    notes: version?.notes ?? '',
    makeCurrent: !version,
  });
  const { control } = form;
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
