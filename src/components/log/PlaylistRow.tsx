/** "One link for all": the playlist link that the ticked tracks go out with. */
import { useFormState } from 'react-hook-form';

import { copyLink } from '@/commands/links';
import { linkTitle } from '@/components/links/LinkButtons';
import { LinkField } from '@/components/links/LinkField';
import { IconButton, PillButton } from '@/components/ui/buttons';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Words } from '@/components/ui/Words';
import { playlistForm } from '@/domain/forms';
import { useDraftState } from '@/hooks/drafts';
import { confirmDiscard } from '@/hooks/formExit';
import { useSchemaForm } from '@/hooks/forms';
import { dotted, t } from '@/i18n';

const NAME = t('One link for all');

interface Props {
  url: string | null;
  onChange: (url: string | null) => void;
}

function PlaylistSheet({ url, onChange, onClose }: Props & { onClose: () => void }) {
  const { form } = useSchemaForm(playlistForm, { playlistUrl: url ?? '' });
  const { isDirty, isValid } = useFormState({ control: form.control });
  const leave = async () => (!isDirty || (await confirmDiscard())) && onClose();
  const submit = form.handleSubmit(({ playlistUrl }) => {
    onClose();
    if (playlistUrl !== url) onChange(playlistUrl);
  });
  return (
    <Sheet
      title={NAME}
      onClose={leave}
      footer={<PillButton label={t('Done')} disabled={!isValid} onPress={submit} />}
    >
      <LinkField control={form.control} field="playlistUrl" label={t('Playlist link')} />
    </Sheet>
  );
}

export function PlaylistRow({ url, onChange }: Props) {
  const [editing, setEditing] = useDraftState('editing playlist', false);
  const detail = url ? linkTitle(url) : t('Add a playlist link');
  return (
    <>
      <Row
        aria-label={dotted(NAME, detail)}
        leading={<Icon name="link" tone={url ? 'accent' : undefined} />}
        mark={<Icon name="create-outline" />}
        onPress={() => setEditing(true)}
        controls={
          !!url && (
            <IconButton
              icon="copy-outline"
              label={t('Copy playlist link')}
              onPress={() => copyLink(url)}
            />
          )
        }
      >
        <Words kind="label">{NAME}</Words>
        <Words kind="caption">{detail}</Words>
      </Row>
      {editing && <PlaylistSheet url={url} onChange={onChange} onClose={() => setEditing(false)} />}
    </>
  );
}
