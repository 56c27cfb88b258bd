/** A saved label in its list. */
import { showLabel } from '@/commands/navigation';
import { LabelCircle } from '@/components/ui/Artwork';
import { NoteLine } from '@/components/ui/NoteLine';
import { Row } from '@/components/ui/Row';
import { Words } from '@/components/ui/Words';
import type { ListedLabel } from '@/db/reads/labels';
import { piecesOf } from '@/domain/excerpt';
import { matchIn } from '@/domain/search';
import type { SortOf } from '@/domain/sorts';
import { useItemLink } from '@/hooks/itemLink';
import { dotted, t } from '@/i18n';
import { dayInSentence } from '@/i18n/dates';
import { METHOD_NAMES, pitchCount } from '@/i18n/terms';
import { useToday } from '@/store/today';

import { FavouriteStar } from './FavouriteStar';
import { answeredWords, capitalised, closedWords } from './recordWords';

interface Props {
  label: ListedLabel;
  search?: string;
  sort?: SortOf<'labels'>;
}

export function LabelRow({ label, search = '', sort }: Props) {
  const { id, name, preferredMethod, lastSent } = label;
  const link = useItemLink(showLabel, id);
  const today = useToday();
  const match = matchIn([{ text: label.contactNote }], [name], search);
  const sent =
    sort === 'lastSent' && lastSent && t('sent {{day}}', { day: dayInSentence(lastSent, today) });
  const closed = closedWords(label, today);
  const answered = answeredWords(label.record);
  return (
    <Row
      leading={<LabelCircle id={id} name={name} size={48} />}
      title={name}
      badge={label.favorite && <FavouriteStar />}
      {...link}
    >
      <Words kind="caption" tone={closed ? 'warning' : undefined}>
        {dotted(
          closed ?? (preferredMethod && METHOD_NAMES[preferredMethod]),
          pitchCount(label.pitchCount),
          sent,
        )}
      </Words>
      {match ? (
        <NoteLine pieces={piecesOf(match)} />
      ) : (
        answered && <Words kind="caption">{capitalised(answered)}</Words>
      )}
    </Row>
  );
}
