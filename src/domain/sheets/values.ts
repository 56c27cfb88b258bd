/** Reads one cell as one kind of value, or says why it is not one. */
import { readPastedLink } from '../links/pastedLink';
import { phrase, type Phrase } from '../phrase';
import { rowSchemas, type CloseReason, type Method } from '../rows';
import { cleanLine, cleanNote } from '../text';
import { relationCount, withoutPagePath } from './cells';
import { methodIn, standingIn, type Meant, type Standing } from './vocabulary';

export type Reading<Value> = { value: Value; cause?: never } | { value?: never; cause: Phrase };
export type Reader<Value> = (text: string) => Reading<Value>;

const { tracks, versions, submissions } = rowSchemas;
const BPM = tracks.shape.bpm.unwrap().unwrap();

export const MAX_NOTE = submissions.shape.note.unwrap().unwrap().maxLength ?? Infinity;

export const EMPTY = phrase('It is empty.');

const within = (text: string, max: number | null): Reading<string> =>
  max !== null && text.length > max
    ? { cause: phrase('It is longer than {{max}} characters.', { max }) }
    : { value: text };

const line =
  ({ maxLength }: { maxLength: number | null }): Reader<string> =>
  (text) => {
    if (relationCount(text) > 1) return { cause: phrase('It names more than one.') };
    if (text.includes('\n')) return { cause: phrase('It has more than one line.') };
    const clean = cleanLine(withoutPagePath(text));
    return clean ? within(clean, maxLength) : { cause: EMPTY };
  };

export const readTitle = line(tracks.shape.title);
export const readLabelName = line(rowSchemas.labels.shape.name);
export const readVersion = line(versions.shape.label);
export const readGenre = line(tracks.shape.genre.unwrap().unwrap());
export const readKey = line(tracks.shape.musicalKey.unwrap().unwrap());
export const readNote: Reader<string> = (text) => within(cleanNote(text), MAX_NOTE);

export const readLink: Reader<string | null> = (text) => {
  // In a column of links, a site with a path is one, whatever its ending.
  const isBare = /^[\w-]+(?:\.[\w-]+)+\/\S*$/.test(text);
  const { url, problem } = readPastedLink(isBare ? `https://${text}` : text);
  return problem ? { cause: problem } : { value: url };
};

/** Keeps the decimals, so that the preview can say what it rounds. */
export const readBpm: Reader<number> = (text) => {
  const value = Number(/^(\d+(?:[.,]\d+)?)\s?(?:bpm)?$/i.exec(text)?.[1]?.replace(',', '.'));
  if (BPM.safeParse(Math.round(value)).success) return { value };
  const range = { min: BPM.minValue ?? 0, max: BPM.maxValue ?? 0 };
  return { cause: phrase('Enter a whole number from {{min}} to {{max}}.', range) };
};

export const readCount: Reader<number> = (text) =>
  /^\d{1,6}(?:[.,]0{1,2})?$/.test(text)
    ? { value: parseInt(text, 10) }
    : { cause: phrase('It is not a whole number.') };

const known = <Value>(value: Value | null): Reading<Value> =>
  value ? { value } : { cause: phrase('Its meaning is not clear.') };

export const readStanding: Reader<Meant<Standing>> = (text) => known(standingIn(text));
export const readMethod: Reader<Meant<Method>> = (text) => known(methodIn(text));

export const readCloseReason: Reader<CloseReason> = (text) => {
  const meaning = standingIn(text)?.meaning;
  return known(meaning === 'withdrawn' || meaning === 'replaced' ? meaning : null);
};
