/** Archiving and deleting, with the questions that they ask first. */
import { goBack } from '@/commands/navigation';
import { commit } from '@/commands/writes';
import { deleteTrack, deleteVersion, editTrack } from '@/db/actions/tracks';
import type { CountedVersion } from '@/db/reads/tracks';
import type { Track } from '@/domain/rows';
import { t } from '@/i18n';
import { pitchCount } from '@/i18n/terms';
import { askToConfirm } from '@/store/confirm';
import { showNotice } from '@/store/notices';

export const setArchived = ({ id }: Track, archived: boolean) =>
  commit(editTrack(id, { archived }), archived ? t('Track archived') : t('Track unarchived'));

export async function confirmTrackDelete(track: Track, versions: number, pitches: number) {
  const confirmed = await askToConfirm({
    title: t('Delete “{{name}}”?', { name: track.title }),
    body: t('This also deletes {{versions}} and {{pitches}}.', {
      versions: t('{{count}} versions', { count: versions }),
      pitches: pitchCount(pitches),
    }),
    yes: t('Delete'),
    destructive: true,
  });
  if (confirmed && (await commit(deleteTrack(track.id), t('Track deleted')))) goBack();
}

export async function deleteOrOfferArchive(track: Track, version: CountedVersion) {
  const name = version.label;
  if (version.pitchCount === 0)
    return commit(deleteVersion(version.id), t('{{name}} deleted', { name }));
  const reason = t('It is part of {{count}} pitches, whose history needs it.', {
    count: version.pitchCount,
  });
  const title = t('{{name}} cannot be deleted', { name });
  if (track.archived) return showNotice(`${title}. ${reason}`);
  const body = `${reason} ${t('You can archive the track instead.')}`;
  if (await askToConfirm({ title, body, yes: t('Archive track') })) await setArchived(track, true);
}
