/** The backup's JSON text, written and read a piece at a time so that it may be of any size. */
import { parseChunked, type ParseChunkedState } from '@discoveryjs/json-ext';

import { phrase, Refusal } from './phrase';

const PIECE_BYTES = 1024 * 1024;

export interface BackupFile {
  size: number;
  /** Up to `length` bytes, and none at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Adds text to the end of a file. */
export type Append = (text: string) => Promise<void> | void;

/** Reading takes a bare U+FFFD as the sign of another encoding, so one that was typed is escaped. */
const toJson = (value: unknown) => JSON.stringify(value).replace(/\uFFFD/g, '\\ufffd');

/** Writes one object: the fields of `header`, then each list as its batches arrive. */
export async function writeInPieces(
  append: Append,
  header: object,
  lists: Record<string, AsyncIterable<object[]>>,
): Promise<void> {
  let before = toJson(header).slice(0, -1);
  for (const [name, batches] of Object.entries(lists)) {
    before += `,${toJson(name)}:[`;
    for await (const batch of batches) {
      if (batch.length === 0) continue;
      await append((before || ',') + toJson(batch).slice(1, -1));
      before = '';
    }
    before += ']';
  }
  await append(`${before}}`);
}

interface Piece {
  /** The file's value so far, without the list items that were handed over. */
  root: unknown;
  /** The items that this piece completed, by the name of their list. */
  items: Record<string, unknown[]>;
  bytesRead: number;
}

/** Moves the complete items out of the root's lists, which keeps the root small. */
function takeItems(root: unknown, ended: boolean): Piece['items'] {
  if (typeof root !== 'object' || root === null || Array.isArray(root)) return {};
  return Object.fromEntries(
    Object.entries(root).flatMap(([name, value], position, fields) => {
      if (!Array.isArray(value)) return [];
      // The parser may still be filling the last item of the last field.
      const unfinished = !ended && position === fields.length - 1 ? 1 : 0;
      return [[name, value.splice(0, value.length - unfinished)]];
    }),
  );
}

const notJson = () =>
  new Refusal(phrase('This file is not valid JSON in UTF-8. It may be cut short.'));

/**
 * Hands over the items of the file's lists piece by piece, and answers what remains of the file.
 * Throws a `Refusal` unless the whole file is JSON in UTF-8.
 */
export async function readInPieces(
  file: BackupFile,
  onPiece: (piece: Piece) => Promise<void> | void,
): Promise<unknown> {
  let parser: ParseChunkedState | undefined;
  let whole: { root: unknown } | undefined;

  async function* texts() {
    const decoder = new TextDecoder();
    for (let bytesRead = 0; ;) {
      const bytes = await file.read(bytesRead, PIECE_BYTES);
      if (bytes.length === 0) return;
      bytesRead += bytes.length;
      const text = decoder.decode(bytes, { stream: true });
      if (text.includes('\uFFFD'))
        throw new Refusal(phrase('This file is not UTF-8 text. Save it as UTF-8 and try again.'));
      yield text;
      const root: unknown = parser?.currentRootValue;
      await onPiece({ root, items: takeItems(root, !!whole), bytesRead });
    }
  }

  await parseChunked(texts(), {
    onChunk: (_parsed, _text, _pending, state) => (parser = state),
    onRootValue: (root: unknown) => (whole = { root }),
  }).catch((error: unknown) => {
    throw error instanceof SyntaxError ? notJson() : error;
  });
  // The parser raises no error for a file that is cut just after a bracket.
  if (!whole) throw notJson();
  return whole.root;
}
