/** A pitch: how it stands, the link as it was sent, and the history of its track with its label. */
import { useLocalSearchParams } from 'expo-router';

import { goBack } from '@/commands/navigation';
import { showPitchAction, showPitchForm } from '@/commands/sheets';
import { commit } from '@/commands/writes';
import { LinkCard } from '@/components/links/LinkCard';
import { Holders, withdraw } from '@/components/pitches/Holders';
import { OldLinkNotice } from '@/components/pitches/OldLinkNotice';
import { PitchOverview } from '@/components/pitches/PitchOverview';
import { PitchRow } from '@/components/pitches/PitchRow';
import { Timeline } from '@/components/pitches/Timeline';
import { OtherTexts } from '@/components/sync/OtherTexts';
import { Fact, Hint, SectionTitle } from '@/components/ui/blocks';
import { TextButton } from '@/components/ui/buttons';
import { AbsentPage, HeroPage } from '@/components/ui/HeroPage';
import { deletePitch } from '@/db/actions/pitches';
import { isOpen, linkAsSent } from '@/domain/pitchState';
import { usePitchDetail } from '@/hooks/pitches';
import { dotted, t } from '@/i18n';
import { askToConfirm } from '@/store/confirm';

export default function PitchRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = usePitchDetail(id);
  if (!detail) return <AbsentPage row={detail} title={t('This pitch is not here')} />;

  const { pitch, history, edits, alsoSent, sentWith, sameVersion, holders, versions } = detail;
  const { labelName, versionLabel } = pitch;
  const url = linkAsSent(pitch);

  async function remove() {
    const confirmed = await askToConfirm({
      title: t('Delete this pitch?'),
      body: dotted(labelName, pitch.trackTitle, versionLabel),
      yes: t('Delete'),
      destructive: true,
    });
    if (confirmed && (await commit(deletePitch(id), t('Pitch deleted')))) goBack();
  }

  return (
    <HeroPage
      title={labelName}
      colourId={pitch.trackId}
      collapseAt={24}
      menu={[
        { icon: 'create-outline', label: t('Edit pitch'), onPress: () => showPitchForm(id) },
        ...(isOpen(pitch)
          ? [
              {
                icon: 'arrow-undo-outline' as const,
                label: t('Withdraw'),
                onPress: () => withdraw(pitch),
              },
            ]
          : []),
        { icon: 'trash-outline', tone: 'error', label: t('Delete pitch'), onPress: remove },
      ]}
      data={[...alsoSent, ...sentWith]}
      renderItem={({ item }) =>
        item.trackId === pitch.trackId ? (
          <PitchRow pitch={item} title={item.versionLabel} subtitle="" />
        ) : (
          <PitchRow pitch={item} title={item.trackTitle} subtitle={item.versionLabel} />
        )
      }
    >
      <PitchOverview pitch={pitch} versions={versions} />
      {pitch.playlistUrl && <LinkCard url={pitch.playlistUrl} of={t('the playlist')} />}
      {url ? (
        <LinkCard url={url} of={versionLabel} />
      ) : (
        !pitch.playlistUrl && (
          <Hint tone="textSoft" text={t('{{name}} has no demo link.', { name: versionLabel })} />
        )
      )}
      <OldLinkNotice pitches={sameVersion} only={pitch} />
      <Fact name={t('Note')} value={pitch.note} />
      <OtherTexts table="submissions" row={pitch} />
      <Fact name={t('Contact note')} value={pitch.contactNote} />
      <Holders holders={holders} />
      <SectionTitle
        title={t('History')}
        action={<TextButton label={t('Add note')} onPress={() => showPitchAction('note', pitch)} />}
      />
      <Timeline history={history} edits={edits} />
      {alsoSent.length + sentWith.length > 0 && (
        <SectionTitle title={t('Also sent to {{name}}', { name: labelName })} />
      )}
    </HeroPage>
  );
}
