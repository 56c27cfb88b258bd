/** One line of a note in a row, with the words that a search found in bold. */
import type { ReactNode } from 'react';

import type { Piece } from '@/domain/excerpt';

import { useLargeText } from './largeText';
import { Words } from './Words';

interface Props {
  pieces: Piece[];
  /** Before the note, on its line. */
  children?: ReactNode;
}

export function NoteLine({ pieces, children }: Props) {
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
