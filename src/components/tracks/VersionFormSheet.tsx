/** Adds or edits a version and its demo link. */
import { createdId } from '@/commands/writes';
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
  onAdded?: (id: string) => void;
  onClose: () => void;
}

function SameLinkHint({ url, ownId }: { url: string; ownId?: string }) {
  const other = useVersionsWithLink(url)?.find(({ id }) => id !== ownId);
  const text =
    other && t('{{version}} already has this link.', { version: dotted(other.title, other.label) });
  return <Hint tone="warning" text={text} />;
}

export function VersionFormSheet({ trackId, siblings, version, onAdded, onClose }: Props) {
  const { form, onlyChanged } = useSchemaForm(versionForm, {
    label: version?.label ?? nextVersionLabel(siblings.map(({ label }) => label)),
    demoUrl: version?.demoUrl ?? '',
    notes: version?.notes ?? '',
    makeCurrent: !version,
  });
  const { control } = form;
  return (
    <FormSheet
      title={version ? t('Edit version') : t('Add version')}
      form={form}
      action={(values) =>
        version ? editVersion(version.id, onlyChanged(values)) : addVersion(trackId, values)
      }
      undoMessage={version && t('Version edited')}
      onSaved={(receipt) => onAdded?.(createdId(receipt, 'versions'))}
      onClose={onClose}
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
