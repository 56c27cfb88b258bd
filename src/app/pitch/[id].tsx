/** A pitch: how it stands, the link as it was sent, and its history. */
import { useLocalSearchParams } from 'expo-router';

import { goBack } from '@/commands/navigation';
import { showPitchForm } from '@/commands/sheets';
import { commit } from '@/commands/writes';
import { LinkCard } from '@/components/links/LinkCard';
import { Holders } from '@/components/pitches/Holders';
import { OldLinkNotice } from '@/components/pitches/OldLinkNotice';
import { PitchOverview } from '@/components/pitches/PitchOverview';
import { PitchRow } from '@/components/pitches/PitchRow';
import { Timeline } from '@/components/pitches/Timeline';
import { OtherTexts } from '@/components/sync/OtherTexts';
import { Fact, Hint, SectionTitle } from '@/components/ui/blocks';
import { AbsentPage, HeroPage } from '@/components/ui/HeroPage';
import { deletePitch } from '@/db/actions/pitches';
import { linkAsSent } from '@/domain/pitchState';
import { usePitchDetail } from '@/hooks/pitches';
import { dotted, t } from '@/i18n';
import { askToConfirm } from '@/store/confirm';

export default function PitchRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = usePitchDetail(id);
  if (!detail) return <AbsentPage row={detail} title={t('This pitch is not here')} />;

  const { pitch, history, alsoSent, sameVersion, labels } = detail;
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
        { icon: 'trash-outline', tone: 'error', label: t('Delete pitch'), onPress: remove },
      ]}
      data={alsoSent}
      renderItem={({ item }) => <PitchRow pitch={item} title={item.versionLabel} subtitle="" />}
    >
      <PitchOverview pitch={pitch} />
      {url ? (
        <LinkCard url={url} of={versionLabel} />
      ) : (
        <Hint tone="textSoft" text={t('{{name}} has no demo link.', { name: versionLabel })} />
      )}
      <OldLinkNotice pitches={sameVersion} only={pitch} />
      <Fact name={t('Note')} value={pitch.note} />
      <OtherTexts table="submissions" row={pitch} />
      <Fact name={t('Contact note')} value={labels[pitch.labelId]?.contactNote} />
      <Holders {...detail} />
      <SectionTitle title={t('History')} />
      <Timeline history={history} />
      {alsoSent.length > 0 && (
        <SectionTitle title={t('Also sent to {{name}}', { name: labelName })} />
      )}
    </HeroPage>
  );
}
