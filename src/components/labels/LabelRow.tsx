/** A saved label in its list. */
import { showLabel } from '@/commands/navigation';
import { LabelCircle } from '@/components/ui/Artwork';
import { NoteLine } from '@/components/ui/NoteLine';
import { Row } from '@/components/ui/Row';
import type { ListedLabel } from '@/db/reads/labels';
import { piecesOf } from '@/domain/excerpt';
import { matchIn } from '@/domain/search';
import { dotted } from '@/i18n';
import { METHOD_NAMES, pitchCount } from '@/i18n/terms';

import { FavouriteStar } from './FavouriteStar';

export function LabelRow({ label, search }: { label: ListedLabel; search: string }) {
  const { id, name, preferredMethod } = label;
  const match = matchIn([{ text: label.contactNote }], [name], search);
  return (
    <Row
      leading={<LabelCircle id={id} name={name} size={48} />}
      title={name}
      badge={label.favorite && <FavouriteStar />}
      subtitle={dotted(
        preferredMethod && METHOD_NAMES[preferredMethod],
        pitchCount(label.pitchCount),
      )}
      onPress={() => showLabel(id)}
    >
      {match && <NoteLine pieces={piecesOf(match)} />}
    </Row>
  );
}
