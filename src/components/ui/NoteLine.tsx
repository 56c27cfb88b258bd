/** One line of a note in a row, with the words that a search found in bold. */
import type { ReactNode } from 'react';

import { excerptOf, piecesOfName } from '@/domain/excerpt';
import type { FoundNote } from '@/domain/search';

import { useLargeText } from './largeText';
import { Words } from './Words';

interface Props {
  note: FoundNote & { words?: string[] };
  /** Before the note, on its line. */
  children?: ReactNode;
}

export function NoteLine({ note: { name = '', text, isQuote, words = [] }, children }: Props) {
  const plain = (mark: string) => ({ text: mark, found: false });
  const excerpt = excerptOf(text ?? '', words);
  const pieces = [
    ...piecesOfName(name, words),
    ...(name && text ? [plain(': ')] : []),
    ...(isQuote ? [plain('“'), ...excerpt, plain('”')] : excerpt),
  ];
  return (
    <Words kind="caption" numberOfLines={useLargeText() ? 2 : 1}>
      {children}
      {pieces.map((piece, index) =>
        piece.found ? (
          <Words key={index} kind="tag">
            {piece.text}
          </Words>
        ) : (
          piece.text
        ),
      )}
    </Words>
  );
}
