/** A label: how it answers, how to reach it, and the pitches sent to it. */
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { goBack, showQuickLog } from '@/commands/navigation';
import { showLabelForm } from '@/commands/sheets';
import { commit } from '@/commands/writes';
import { ContactLine } from '@/components/labels/ContactLine';
import { LabelFigures } from '@/components/labels/LabelFigures';
import { MergeSheets } from '@/components/labels/MergeSheets';
import { closedWords } from '@/components/labels/recordWords';
import { LinkCard } from '@/components/links/LinkCard';
import { PitchRow } from '@/components/pitches/PitchRow';
import { OtherTexts } from '@/components/sync/OtherTexts';
import { LabelCircle } from '@/components/ui/Artwork';
import { Card, Hint, SectionTitle } from '@/components/ui/blocks';
import { Hero, HERO_PICTURE_SIZE } from '@/components/ui/Hero';
import { AbsentPage, HeroPage } from '@/components/ui/HeroPage';
import { Words } from '@/components/ui/Words';
import { deleteLabel } from '@/db/actions/labels';
import { useLabelDetail } from '@/hooks/labels';
import { usePitchPages } from '@/hooks/pitchPages';
import { dotted, t } from '@/i18n';
import { METHOD_NAMES, pitchCount } from '@/i18n/terms';
import { askToConfirm } from '@/store/confirm';
import { useToday } from '@/store/today';

export default function LabelRoute() {
  const params = useLocalSearchParams<{ id: string }>();
  const label = useLabelDetail(params.id);
  const { id } = label ?? params;
  const { rows, loadMore, live } = usePitchPages({ labelId: id });
  const today = useToday();
  const [merging, setMerging] = useState(false);
  if (!label) return <AbsentPage row={label} title={t('This label is not here')} />;

  const { name, pitchCount: count, preferredMethod, followUpDays } = label;
  const facts = dotted(
    label.favorite && t('Favourite'),
    preferredMethod && METHOD_NAMES[preferredMethod],
    followUpDays !== null && t('follow up after {{count}} days', { count: followUpDays }),
    pitchCount(count),
  );

  async function remove() {
    if (count === 0)
      return (await commit(deleteLabel(id), t('{{name}} deleted', { name }))) && goBack();
    const rename = await askToConfirm({
      title: t('{{name}} cannot be deleted', { name }),
      body: `${t('It is part of {{count}} pitches, whose history needs it.', { count })} ${t('You can rename it instead.')}`,
      yes: t('Rename'),
    });
    if (rename) showLabelForm({ id });
  }

  return (
    <HeroPage
      title={name}
      colourId={id}
      collapseAt={70}
      menu={[
        { icon: 'create-outline', label: t('Edit label'), onPress: () => showLabelForm({ id }) },
        {
          icon: 'git-merge-outline',
          label: t('Merge with another label'),
          onPress: () => setMerging(true),
        },
        { icon: 'trash-outline', tone: 'error', label: t('Delete label'), onPress: remove },
      ]}
      data={rows}
      onEndReached={loadMore}
      ListEmptyComponent={rows && <Words tone="textSoft">{t('Nothing sent here yet.')}</Words>}
      renderItem={({ item }) =>
        live(item, <PitchRow pitch={item} title={item.trackTitle} subtitle={item.versionLabel} />)
      }
    >
      <Hero
        picture={<LabelCircle id={label.id} name={name} size={HERO_PICTURE_SIZE} />}
        name={name}
        facts={facts}
        onLogPitch={() => showQuickLog({ labelIds: id })}
      />
      <Hint tone="warning" text={closedWords(label, today)} />
      <LabelFigures label={label} />
      {label.contactNote && (
        <Card>
          <ContactLine whole name={name} contact={{ ...label, submissionUrl: null }} />
        </Card>
      )}
      {label.submissionUrl && <LinkCard url={label.submissionUrl} of={name} />}
      <OtherTexts table="labels" row={label} />
      <SectionTitle title={t('Sent to them')} />
      {merging && <MergeSheets label={label} onClose={() => setMerging(false)} />}
    </HeroPage>
  );
}
