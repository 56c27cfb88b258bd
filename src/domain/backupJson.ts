/** The backup's JSON text, written and read a piece at a time so that it may be of any size. */
import { parseChunked, type ParseChunkedState } from '@discoveryjs/json-ext';

import { phrase, Refusal } from './phrase';

const PIECE_BYTES = 1024 * 1024;
/** A file up to this size is one piece, which is faster to read and may be kept in memory. */
export const ONE_PIECE_BYTES = 20 * PIECE_BYTES;

export interface BackupFile {
  size: number;
  /** Gives fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Adds text to the end of a file. */
export type Append = (text: string) => Promise<void> | void;

/** Reading takes a bare U+FFFD as the sign of another encoding, so one that was typed is escaped. */
const escaped = (json: string) => json.replace(/\uFFFD/g, '\\ufffd');

/** Writes one object: the fields of `header`, then each list, whose batches come as JSON lists. */
export async function writeInPieces(
  append: Append,
  header: object,
  lists: Record<string, AsyncIterable<string>>,
): Promise<void> {
  await append(escaped(JSON.stringify(header)).slice(0, -1));
  for (const [name, batches] of Object.entries(lists)) {
    await append(`,"${name}":[`);
    let separator = '';
    for await (const batch of batches) {
      await append(separator + escaped(batch).slice(1, -1));
      separator = ',';
    }
    await append(']');
  }
  await append('}');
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

function utf8(text: string) {
  if (!text.includes('\uFFFD')) return text;
  throw new Refusal(phrase('This file is not UTF-8 text. Save it as UTF-8 and try again.'));
}

type OnPiece = (piece: Piece) => Promise<void> | void;

async function parseAtOnce(file: BackupFile, onPiece: OnPiece) {
  const root: unknown = JSON.parse(utf8(new TextDecoder().decode(await file.read(0, file.size))));
  await onPiece({ root, items: takeItems(root, true), bytesRead: file.size });
  return root;
}

async function parsePieces(file: BackupFile, onPiece: OnPiece) {
  let parser: ParseChunkedState | undefined;
  let whole: { root: unknown } | undefined;

  async function* texts() {
    const decoder = new TextDecoder();
    for (let bytesRead = 0; ;) {
      const bytes = await file.read(bytesRead, PIECE_BYTES);
      if (bytes.length === 0) return;
      bytesRead += bytes.length;
      yield utf8(decoder.decode(bytes, { stream: true }));
      const root: unknown = parser?.currentRootValue;
      await onPiece({ root, items: takeItems(root, !!whole), bytesRead });
    }
  }

  await parseChunked(texts(), {
    onChunk: (_parsed, _text, _pending, state) => (parser = state),
    onRootValue: (root: unknown) => (whole = { root }),
  });
  // The parser raises no error for a file that is cut just after a bracket.
  if (!whole) throw notJson();
  return whole.root;
}

/**
 * Hands over the items of the file's lists piece by piece, and answers what remains of the file.
 * Throws a `Refusal` unless the whole file is JSON in UTF-8.
 */
export async function readInPieces(file: BackupFile, onPiece: OnPiece): Promise<unknown> {
  try {
    return await (file.size <= ONE_PIECE_BYTES ? parseAtOnce : parsePieces)(file, onPiece);
  } catch (error) {
    throw error instanceof SyntaxError ? notJson() : error;
  }
}
